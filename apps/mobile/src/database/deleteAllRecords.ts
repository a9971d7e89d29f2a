import { sql } from 'drizzle-orm'
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Transaction } from './database'
import * as schema from './schema'

const countForeignKeys = (table: SQLiteTable): number =>
  getTableConfig(table).foreignKeys.length

/**
 * Referencing tables come first. Deleting a referenced row searches them, which
 * is slow unless they are empty.
 */
const TABLES = Object.values(schema).sort(
  (left, right) => countForeignKeys(right) - countForeignKeys(left)
)

/** Building an index once is faster than updating it for every row. */
const runWithoutIndexes = async (
  transaction: Transaction,
  task: () => Promise<void>
): Promise<void> => {
  const indexes = await transaction.values<[name: string, definition: string]>(
    sql`SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL`
  )
  for (const [name] of indexes) {
    await transaction.run(sql`DROP INDEX ${sql.identifier(name)}`)
  }
  await task()
  for (const [, definition] of indexes) {
    await transaction.run(sql.raw(definition))
  }
}

/** Empties every table, then calls `insertRecords`, which has no indexes to read. */
export const replaceAllRecords = async (
  transaction: Transaction,
  insertRecords: () => Promise<void>
): Promise<void> => {
  // Checks references at the commit, so the order of the tables is free.
  await transaction.run(sql`PRAGMA defer_foreign_keys = ON`)
  // Overwrites the freed pages, so that the file keeps no deleted text.
  await transaction.run(sql`PRAGMA secure_delete = ON`)
  await runWithoutIndexes(transaction, async () => {
    for (const table of TABLES) await transaction.delete(table)
    await insertRecords()
  })
}

export const deleteAllRecords = (transaction: Transaction): Promise<void> =>
  replaceAllRecords(transaction, async () => {})

import { getTableName, sql } from 'drizzle-orm'
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Transaction } from './database'
import * as schema from './schema'

const countForeignKeys = (table: SQLiteTable): number =>
  getTableConfig(table).foreignKeys.length

/**
 * Referencing tables come first, because SQLite deletes the rows of a table
 * that is still referenced one at a time.
 */
const TABLES = Object.values(schema).sort(
  (left, right) => countForeignKeys(right) - countForeignKeys(left)
)

const readDefinitions = async (
  transaction: Transaction,
  type: 'table' | 'index'
): Promise<string[]> => {
  const rows = await transaction.values<[string]>(
    sql`SELECT sql FROM sqlite_schema WHERE type = ${type} AND tbl_name IN ${TABLES.map(getTableName)} AND sql IS NOT NULL`
  )
  return rows.flat()
}

const runStatements = async (
  transaction: Transaction,
  statements: string[]
): Promise<void> => {
  for (const statement of statements) await transaction.run(sql.raw(statement))
}

/**
 * Drops and recreates every table, then calls `insertRecords`. The indexes are
 * built after it, which is faster than updating them for every row.
 */
export const replaceAllRecords = async (
  transaction: Transaction,
  insertRecords: () => Promise<void>
): Promise<void> => {
  // Checks references at the commit, so the order of the inserts is free.
  await transaction.run(sql`PRAGMA defer_foreign_keys = ON`)

  const tableDefinitions = await readDefinitions(transaction, 'table')
  const indexDefinitions = await readDefinitions(transaction, 'index')
  for (const table of TABLES) await transaction.run(sql`DROP TABLE ${table}`)
  await runStatements(transaction, tableDefinitions)
  await insertRecords()
  await runStatements(transaction, indexDefinitions)
}

export const deleteAllRecords = (transaction: Transaction): Promise<void> =>
  replaceAllRecords(transaction, async () => {})

import { sql } from 'drizzle-orm'
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Transaction } from './database'
import * as schema from './schema'

const countForeignKeys = (table: SQLiteTable): number =>
  getTableConfig(table).foreignKeys.length

/** Referencing tables come first, so that no deletion cascades row by row. */
const TABLES = Object.values(schema).sort(
  (left, right) => countForeignKeys(right) - countForeignKeys(left)
)

export const deleteAllRecords = async (
  transaction: Transaction
): Promise<void> => {
  // Checks references at the commit, so the order of the tables is free.
  await transaction.run(sql`PRAGMA defer_foreign_keys = ON`)
  // Overwrites the freed pages, so that the file keeps no deleted text.
  await transaction.run(sql`PRAGMA secure_delete = ON`)
  for (const table of TABLES) await transaction.delete(table)
}

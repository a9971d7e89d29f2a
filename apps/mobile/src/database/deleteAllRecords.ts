import { sql } from 'drizzle-orm'
import type { Transaction } from './database'
import * as schema from './schema'

export const deleteAllRecords = async (
  transaction: Transaction
): Promise<void> => {
  // Checks references at the commit, so the order of the tables is free.
  await transaction.run(sql`PRAGMA defer_foreign_keys = ON`)
  // Overwrites the freed pages, so that the file keeps no deleted text.
  await transaction.run(sql`PRAGMA secure_delete = ON`)
  for (const table of Object.values(schema)) await transaction.delete(table)
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Transaction } from './database'

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250

/** Inserts any number of rows, including none. */
export const insertRows = async <Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
  onBatchInserted?: (rowCount: number) => void
): Promise<void> => {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT)
    await transaction.insert(table).values(batch)
    onBatchInserted?.(batch.length)
  }
}

import { getTableColumns, getTableName } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { SqlValue } from './connection'
import type { Transaction } from './database'

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 250

const encodeValue = (column: SQLiteColumn, field: unknown): SqlValue => {
  const value = field === undefined ? (column.default ?? null) : field
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue)
}

/**
 * Inserts any number of rows, including none. It writes the statement itself,
 * because Drizzle takes longer to build a large one than SQLite to run it.
 */
export const insertRows = async <Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][]
): Promise<void> => {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table))
  const columnNames = columns.map(([, { name }]) => `"${toSnakeCase(name)}"`)
  const target = `"${getTableName(table)}" (${columnNames.join()})`
  const placeholders = `(${columns.map(() => '?').join()})`

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT)
    await transaction.executeStatement(
      `INSERT INTO ${target} VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap((row: Record<string, unknown>) =>
        columns.map(([key, column]) => encodeValue(column, row[key]))
      )
    )
  }
}

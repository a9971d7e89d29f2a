import initSqlJs from 'sql.js'
import type { SqlConnection } from '../src/database/connection'

/**
 * Opens an in-memory SQLite database, empty or from a file's bytes. `close`
 * keeps the data, as closing a file would.
 */
export const openSqlJsConnection = async (
  fileBytes?: Uint8Array
): Promise<SqlConnection & { exportBytes(): Uint8Array }> => {
  const sqlite = await initSqlJs()
  const database = new sqlite.Database(fileBytes)
  return {
    executeScript: async (script) => {
      database.exec(script)
    },
    executeStatement: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters)
      try {
        const rows = []
        while (statement.step()) rows.push(statement.get())
        return rows
      } finally {
        statement.free()
      }
    },
    close: async () => {},
    exportBytes: () => database.export(),
  }
}

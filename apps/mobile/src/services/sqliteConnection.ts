import { openDatabaseAsync } from 'expo-sqlite'
import type { SqlConnection } from '../database/connection'

export const openSqliteConnection = async (
  fileName: string
): Promise<SqlConnection> => {
  const database = await openDatabaseAsync(fileName)
  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql)
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(
            parameters
          )
        return await result.getAllAsync()
      } finally {
        // Finalizing repeats the statement's own error, which is already thrown.
        await statement.finalizeAsync().catch(() => undefined)
      }
    },
    close: () => database.closeAsync(),
  }
}

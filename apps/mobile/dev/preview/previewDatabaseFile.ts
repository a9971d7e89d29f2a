import type { DatabaseFileService } from '../../src/services/databaseFile'
import { openSqliteConnection } from '../../src/services/sqliteConnection'
import { createFaultyConnection } from '../faultInjection'
import { exposeToTests } from '../testHandle'

const FILE_NAME_KEY = 'databaseFileName'

const getFileName = (): string =>
  localStorage.getItem(FILE_NAME_KEY) ?? 'pennypot.db'

const createFileName = (): string => `pennypot-${Date.now()}.db`

/** A browser cannot rename or share the file, so archiving picks a new name. */
export const previewDatabaseFile: DatabaseFileService = {
  open: async () => {
    const connection = createFaultyConnection(
      await openSqliteConnection(getFileName())
    )
    exposeToTests({ connection })
    return connection
  },
  share: () => Promise.reject(new Error('The preview has no database file')),
  archive: async () => localStorage.setItem(FILE_NAME_KEY, createFileName()),
  replace: async (write) => {
    const fileName = createFileName()
    const connection = await openSqliteConnection(fileName)
    await write(connection).finally(() => connection.close())
    localStorage.setItem(FILE_NAME_KEY, fileName)
  },
  deleteArchives: async () => undefined,
}

import type { DatabaseFileService } from '../../src/services/databaseFile'
import { openSqliteConnection } from '../../src/services/sqliteConnection'
import { createFaultyConnection } from '../faultInjection'
import { exposeToTests } from '../testHandle'

const FILE_NAME_KEY = 'databaseFileName'

const getFileName = (): string =>
  localStorage.getItem(FILE_NAME_KEY) ?? 'pennypot.db'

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
  archive: async () =>
    localStorage.setItem(FILE_NAME_KEY, `pennypot-${Date.now()}.db`),
  deleteArchives: async () => undefined,
}

import { Directory, File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { defaultDatabaseDirectory } from 'expo-sqlite'
import type { SqlConnection } from '../database/connection'
import { openSqliteConnection } from './sqliteConnection'

export interface DatabaseFileService {
  open(): Promise<SqlConnection>
  /** Offers the file in the share sheet. Its connection must be closed. */
  share(): Promise<void>
  /** Renames the file and keeps it, so that `open` creates an empty one. */
  archive(): Promise<void>
  /**
   * Lets `write` fill a new file, then archives the current one and takes the
   * new one in its place. If `write` rejects, the current file stays.
   */
  replace(write: (connection: SqlConnection) => Promise<void>): Promise<void>
  /** Deletes every file that `archive` kept. */
  deleteArchives(): Promise<void>
}

const FILE_NAME = 'pennypot.db'
const ARCHIVE_PREFIX = 'archived-'

// expo-sqlite gives a path; expo-file-system takes a URI.
const getDirectory = (): Directory =>
  new Directory(`file://${defaultDatabaseDirectory}`)

const listFiles = (namePrefix: string): File[] =>
  getDirectory()
    .list()
    .filter((entry): entry is File => entry instanceof File)
    .filter((file) => file.name.startsWith(namePrefix))

const createArchivePrefix = (): string => `${ARCHIVE_PREFIX}${Date.now()}-`

const archiveFile = async (): Promise<void> => {
  const prefix = createArchivePrefix()
  // The name prefix also matches the rollback journal, which must follow.
  for (const file of listFiles(FILE_NAME)) file.rename(prefix + file.name)
}

export const databaseFile: DatabaseFileService = {
  open: () => openSqliteConnection(FILE_NAME),

  share: () =>
    shareAsync(new File(getDirectory(), FILE_NAME).uri, {
      mimeType: 'application/vnd.sqlite3',
      UTI: 'public.database',
    }),

  archive: archiveFile,

  replace: async (write) => {
    // With this prefix, `deleteArchives` also removes an unfinished file.
    const fileName = `${createArchivePrefix()}replacement.db`
    const connection = await openSqliteConnection(fileName)
    await write(connection).finally(() => connection.close())
    await archiveFile()
    new File(getDirectory(), fileName).rename(FILE_NAME)
  },

  deleteArchives: async () => {
    for (const file of listFiles(ARCHIVE_PREFIX)) file.delete()
  },
}

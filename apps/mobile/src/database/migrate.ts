import { runAtomically, type SqlConnection } from './connection'

/** The database was written by a version of the app with more migrations. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database version ${storedVersion} exceeds supported version ${supportedVersion}`
    )
  }
}

/** Applies each script that `user_version` does not cover, atomically. */
export const applyMigrations = async (
  connection: SqlConnection,
  scripts: string[]
): Promise<void> => {
  const rows = await connection.executeStatement('PRAGMA user_version', [])
  const storedVersion = Number(rows[0]?.[0])
  if (storedVersion > scripts.length) {
    throw new NewerDatabaseError(storedVersion, scripts.length)
  }

  // A generated table rebuild drops the old table, which would cascade to its
  // child rows. The pragma has no effect inside a transaction.
  await connection.executeScript('PRAGMA foreign_keys = OFF')
  for (let version = storedVersion; version < scripts.length; version += 1) {
    await runAtomically(connection, () =>
      connection.executeScript(
        `${scripts[version]}\n;PRAGMA user_version = ${version + 1}`
      )
    )
  }
  await connection.executeScript('PRAGMA foreign_keys = ON')
}

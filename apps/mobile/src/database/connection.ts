export type SqlValue = string | number | null

/** The SQLite operations that the database layer needs from a driver. */
export interface SqlConnection {
  /** Runs any number of statements that have no parameters. */
  executeScript(script: string): Promise<void>
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>
  close(): Promise<void>
}

/** Commits the statements of `task`, or none of them if it rejects. */
export const runAtomically = async <Result>(
  connection: SqlConnection,
  task: () => Promise<Result>
): Promise<Result> => {
  await connection.executeScript('BEGIN')
  try {
    const result = await task()
    await connection.executeScript('COMMIT')
    return result
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and
    // ROLLBACK fails; that failure must not replace `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined)
    throw error
  }
}

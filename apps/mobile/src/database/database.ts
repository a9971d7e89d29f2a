import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { createTaskQueue } from '../domain/taskQueue'
import { runAtomically, type SqlConnection, type SqlValue } from './connection'
import { applyMigrations } from './migrate'
import migrationScripts from './migrations/scripts.json'

/** The query builder, valid only inside the task that received it. */
export type Transaction = Omit<SqliteRemoteDatabase, 'transaction'> &
  Pick<SqlConnection, 'executeStatement'>

export interface Database {
  /**
   * Runs `task` atomically, after every earlier task. A nested call deadlocks:
   * pass `transaction` on instead.
   */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>
  ): Promise<Result>
  /** Rewrites the file without its free pages, which hold deleted text. */
  compactFile(): Promise<void>
}

/** The default of 2 MB is smaller than the indexes of ten years of records. */
const PAGE_CACHE_KIBIBYTES = 32_768

/** Drizzle's wrapper lists the query's parameters, which hold users' text. */
const removeQueryParameters = (error: unknown): never => {
  throw error instanceof DrizzleQueryError ? error.cause : error
}

export const openDatabase = async (
  connection: SqlConnection
): Promise<Database> => {
  await applyMigrations(connection, migrationScripts)
  await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`)

  const queryBuilder = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters)
      // Drizzle's `get` takes the row itself, undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' }
  )

  const transaction: Transaction = Object.assign(queryBuilder, {
    executeStatement: (sql: string, parameters: SqlValue[]) =>
      connection.executeStatement(sql, parameters),
  })

  // One connection has one transaction at a time, so tasks form a queue.
  const enqueueTask = createTaskQueue()
  return {
    runTransaction: (task) =>
      enqueueTask(() =>
        runAtomically(connection, () => task(transaction))
      ).catch(removeQueryParameters),
    compactFile: () => enqueueTask(() => connection.executeScript('VACUUM')),
  }
}

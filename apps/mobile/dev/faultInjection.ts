import type { SqlConnection } from '../src/database/connection'

export interface FaultyConnection extends SqlConnection {
  /** Lets `successCount` write statements succeed, then fails the next. */
  failWriteAfter(successCount?: number): void
  /** While true, every SELECT fails. */
  setReadsFailing(isFailing: boolean): void
}

/** Wraps a connection so that its statements can be made to fail. */
export const createFaultyConnection = (
  connection: SqlConnection
): FaultyConnection => {
  let remainingWriteCount = Infinity
  let areReadsFailing = false
  return {
    ...connection,
    failWriteAfter: (successCount = 0) => {
      remainingWriteCount = successCount
    },
    setReadsFailing: (isFailing) => {
      areReadsFailing = isFailing
    },
    executeStatement: async (sql, parameters) => {
      const isWrite = /^\s*(insert|update|delete|drop|create)/i.test(sql)
      if (isWrite ? remainingWriteCount-- === 0 : areReadsFailing) {
        throw new Error('disk I/O error')
      }
      return connection.executeStatement(sql, parameters)
    },
  }
}

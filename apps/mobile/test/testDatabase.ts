import { openDatabase } from '../src/database/database'
import { openSqlJsConnection } from './sqlJsConnection'

/** Wraps a connection so that a test can fail one of its writes. */
export const createFaultyConnection = (connection) => {
  let remainingWriteCount = Infinity
  return {
    ...connection,
    /** Lets `successCount` write statements succeed, then fails the next. */
    failWriteAfter: (successCount = 0) => {
      remainingWriteCount = successCount
    },
    executeStatement: async (sql, parameters) => {
      const isWrite = /^\s*(insert|update|delete)/i.test(sql)
      if (isWrite && remainingWriteCount-- === 0) {
        throw new Error('database or disk is full')
      }
      return connection.executeStatement(sql, parameters)
    },
  }
}

/** Opens a migrated, empty database. */
export const openTestDatabase = async () => {
  const connection = createFaultyConnection(await openSqlJsConnection())
  return { ...(await openDatabase(connection)), connection }
}

import { createFaultyConnection } from '../dev/faultInjection'
import { openDatabase } from '../src/database/database'
import { openSqlJsConnection } from './sqlJsConnection'

/** Opens a migrated, empty database whose `connection` can be made to fail. */
export const openTestDatabase = async () => {
  const connection = createFaultyConnection(await openSqlJsConnection())
  return { ...(await openDatabase(connection)), connection }
}

import { openSqlJsConnection } from '../../test/sqlJsConnection'
import { openTestDatabase } from '../../test/testDatabase'
import { applyMigrations, NewerDatabaseError } from './migrate'
import { hasStampBook, startStampBook } from './savings/stampBooks'
import { stampBooks } from './schema'

const startBook = (transaction) =>
  startStampBook(transaction, { size: 5, treatName: 'Secret' }, new Date())

test('a task that rejects leaves no row', async () => {
  const database = await openTestDatabase()
  await database
    .runTransaction(async (transaction) => {
      await startBook(transaction)
      throw new Error('task failed')
    })
    .catch(() => undefined)
  expect(await database.runTransaction(hasStampBook)).toBe(false)
})

test('concurrent tasks start only one unredeemed book', async () => {
  const database = await openTestDatabase()
  await Promise.all([1, 2, 3].map(() => database.runTransaction(startBook)))
  const books = await database.runTransaction((transaction) =>
    transaction.select().from(stampBooks)
  )
  expect(books).toHaveLength(1)
})

test('an error holds no query parameter', async () => {
  const database = await openTestDatabase()
  database.connection.failWriteAfter(0)
  await expect(database.runTransaction(startBook)).rejects.toThrow(
    /^disk I\/O error$/
  )
})

describe('migrations', () => {
  const CREATE_TABLE = 'CREATE TABLE items (id); INSERT INTO items VALUES (1)'

  test('an applied script does not run again', async () => {
    const connection = await openSqlJsConnection()
    await applyMigrations(connection, [CREATE_TABLE])
    await applyMigrations(connection, [CREATE_TABLE, 'UPDATE items SET id = 2'])
    const rows = await connection.executeStatement('SELECT id FROM items', [])
    expect(rows).toEqual([[2]])
  })

  test('a script that fails part-way changes nothing', async () => {
    const connection = await openSqlJsConnection()
    const scripts = [CREATE_TABLE, 'DELETE FROM items; INVALID']
    await applyMigrations(connection, scripts).catch(() => undefined)
    const rows = await connection.executeStatement('SELECT id FROM items', [])
    expect(rows).toEqual([[1]])
  })

  test('a newer database is refused', async () => {
    const connection = await openSqlJsConnection()
    await connection.executeScript('PRAGMA user_version = 2')
    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(
      NewerDatabaseError
    )
  })
})

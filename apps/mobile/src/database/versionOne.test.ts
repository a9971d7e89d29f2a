// The two fixtures hold the same records as version 1 stored them. Every later
// version must open them whole, so they are never regenerated.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { readEveryTable } from '../../test/backupFixtures'
import { openSqlJsConnection } from '../../test/sqlJsConnection'
import { openTestDatabase } from '../../test/testDatabase'
import { parseBackup } from './backup/parseBackup'
import { deleteRestoredPreferences, writeBackup } from './backup/writeBackup'
import { openDatabase } from './database'
import { getCurrentBook } from './savings/stampBooks'
import { getSavingsTotal } from './savings/totals'

const readFixture = (name) =>
  new Uint8Array(readFileSync(join(__dirname, '../../test/fixtures', name)))

const openStoredDatabase = async () =>
  openDatabase(await openSqlJsConnection(readFixture('database-v1.db')))

test('a version 1 database keeps its savings', async () => {
  const { runTransaction } = await openStoredDatabase()
  expect(await runTransaction(getSavingsTotal)).toEqual({
    savings: 19_600,
    mealCount: 7,
  })
})

test('a version 1 database keeps its current stamps', async () => {
  const { runTransaction } = await openStoredDatabase()
  expect((await runTransaction(getCurrentBook)).stamps).toHaveLength(2)
})

test('a version 1 backup keeps its preferences', async () => {
  const { backup } = await parseBackup(readFixture('backup-v1.json'))
  expect(backup.preferences).toMatchObject({
    currency: 'EUR',
    treatName: 'Gelato',
  })
})

test('a version 1 backup restores the records of the version 1 database', async () => {
  const { backup } = await parseBackup(readFixture('backup-v1.json'))
  const restoredDatabase = await openTestDatabase()
  await restoredDatabase.runTransaction(async (transaction) => {
    await writeBackup(transaction, backup)
    await deleteRestoredPreferences(transaction)
  })
  const storedDatabase = await openStoredDatabase()

  expect(await restoredDatabase.runTransaction(readEveryTable)).toEqual(
    await storedDatabase.runTransaction(readEveryTable)
  )
})

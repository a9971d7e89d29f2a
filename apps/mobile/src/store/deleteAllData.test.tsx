import { insertEveryKindOfRecord } from '../../test/backupFixtures'
import { createTestServices } from '../../test/testServices'
import { openDatabase } from '../database/database'
import { deleteAllRecords } from '../database/deleteAllRecords'
import { deleteAllData } from './deleteAllData'
import { openStore } from './openStore'

const PRIVATE_TEXT = 'Anniversary dinner'

let services, database
beforeEach(async () => {
  services = await createTestServices()
  database = await openDatabase(services.databaseFile.connection)
  await database.runTransaction((transaction) =>
    insertEveryKindOfRecord(transaction, {
      meals: Array(60).fill({ note: PRIVATE_TEXT.repeat(100) }),
    })
  )
})

const hasPrivateText = () =>
  Buffer.from(services.databaseFile.connection.exportBytes()).includes(
    PRIVATE_TEXT
  )

test('the file keeps no deleted text', async () => {
  const store = await openStore(services)
  await store.dispatch(deleteAllData())
  expect(hasPrivateText()).toBe(false)
})

test('a launch removes the text that an interrupted deletion left', async () => {
  await database.runTransaction(deleteAllRecords)
  expect(hasPrivateText()).toBe(true)
  await openStore(services)
  expect(hasPrivateText()).toBe(false)
})

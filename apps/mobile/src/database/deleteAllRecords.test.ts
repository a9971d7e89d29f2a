import { insertEveryKindOfRecord } from '../../test/backupFixtures'
import { openTestDatabase } from '../../test/testDatabase'
import { deleteAllRecords } from './deleteAllRecords'

let database
const readFile = () => database.connection.exportBytes()
const readSchema = () =>
  database.connection.executeStatement(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
    []
  )

beforeEach(async () => {
  database = await openTestDatabase()
})

test('a compacted file has its first size', async () => {
  const emptyByteCount = readFile().length
  await database.runTransaction((transaction) =>
    insertEveryKindOfRecord(transaction, { meals: Array(60).fill({}) })
  )
  await database.runTransaction(deleteAllRecords)
  await database.compactFile()
  expect(readFile()).toHaveLength(emptyByteCount)
})

test('every table and index remains', async () => {
  const expectedSchema = await readSchema()
  await database.runTransaction(deleteAllRecords)
  expect(await readSchema()).toEqual(expectedSchema)
})

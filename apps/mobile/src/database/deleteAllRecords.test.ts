import { insertEveryKindOfRecord } from '../../test/backupFixtures'
import { openTestDatabase } from '../../test/testDatabase'
import { deleteAllRecords } from './deleteAllRecords'

const PRIVATE_TEXT = 'anniversary'

let database
const readFile = () => Buffer.from(database.connection.exportBytes())
const readSchema = () =>
  database.connection.executeStatement(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
    []
  )

const insertRecords = () =>
  database.runTransaction((transaction) =>
    insertEveryKindOfRecord(transaction, {
      title: PRIVATE_TEXT,
      meals: Array(60).fill({
        name: PRIVATE_TEXT,
        note: PRIVATE_TEXT.repeat(500),
      }),
    })
  )

beforeEach(async () => {
  database = await openTestDatabase()
})

test('a compacted file keeps no deleted text', async () => {
  await insertRecords()
  expect(readFile().includes(PRIVATE_TEXT)).toBe(true)
  await database.runTransaction(deleteAllRecords)
  await database.compactFile()
  expect(readFile().includes(PRIVATE_TEXT)).toBe(false)
})

test('a compacted file has its first size', async () => {
  const emptyByteCount = readFile().length
  await insertRecords()
  await database.runTransaction(deleteAllRecords)
  await database.compactFile()
  expect(readFile()).toHaveLength(emptyByteCount)
})

test('every table and index remains', async () => {
  const expectedSchema = await readSchema()
  await database.runTransaction(deleteAllRecords)
  expect(await readSchema()).toEqual(expectedSchema)
})

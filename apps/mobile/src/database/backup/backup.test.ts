import fc from 'fast-check'
import {
  createBackupText,
  insertEveryKindOfRecord,
  readEveryTable,
} from '../../../test/backupFixtures'
import { getTestNow } from '../../../test/mealFixtures'
import { openTestDatabase } from '../../../test/testDatabase'
import { DEFAULT_PREFERENCES } from '../../domain/preferences'
import { deleteAllRecords } from '../deleteAllRecords'
import * as schema from '../schema'
import { TABLE_NAMES } from './backupTables'
import { createBackup } from './createBackup'
import { parseBackup } from './parseBackup'
import { deleteRestoredPreferences, writeBackup } from './writeBackup'

const parseText = (text) => parseBackup(new Uint8Array(Buffer.from(text)))

test('a backup covers every table that holds records', () => {
  const otherNames = Object.keys(schema).filter(
    (name) => !TABLE_NAMES.includes(name)
  )
  expect(otherNames.sort()).toEqual(['changedPrices', 'restoredPreferences'])
})

test('backup, delete all and restore gives equal data', async () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1 })
  const meal = fc.record({
    name: text,
    note: text,
    homeCost: fc.nat(1000),
    outsidePrice: fc.nat(10_000),
  })
  const content = fc.record({
    title: text,
    meals: fc.array(meal, { maxLength: 12 }),
  })
  const context = { preferences: DEFAULT_PREFERENCES, now: getTestNow() }

  await fc.assert(
    fc.asyncProperty(content, async (options) => {
      const { runTransaction } = await openTestDatabase()
      await runTransaction((transaction) =>
        insertEveryKindOfRecord(transaction, options)
      )
      const expectedTables = await runTransaction(readEveryTable)

      const { backup } = await parseText(
        await runTransaction((transaction) =>
          createBackup(transaction, context)
        )
      )
      await runTransaction(deleteAllRecords)
      await runTransaction((transaction) => writeBackup(transaction, backup))
      await runTransaction(deleteRestoredPreferences)

      expect(await runTransaction(readEveryTable)).toEqual(expectedTables)
    }),
    { seed: 1, numRuns: 20 }
  )
})

test('a failure at any write of a restore leaves the old data whole', async () => {
  const { backup } = await parseText(await createBackupText())
  const { runTransaction, connection } = await openTestDatabase()
  await runTransaction((transaction) =>
    insertEveryKindOfRecord(transaction, { title: 'Old recipe' })
  )
  const oldTables = await runTransaction(readEveryTable)

  const isRestoreFailing = (successCount) => {
    connection.failWriteAfter(successCount)
    return runTransaction((transaction) =>
      writeBackup(transaction, backup)
    ).then(
      () => false,
      () => true
    )
  }

  let successCount = 0
  for (; await isRestoreFailing(successCount); successCount += 1) {
    expect(await runTransaction(readEveryTable)).toEqual(oldTables)
  }
  expect(successCount).toBeGreaterThan(2 * TABLE_NAMES.length)
})

test('a backup holds no AI consent', async () => {
  expect(await createBackupText({ aiConsent: true })).not.toContain('aiConsent')
})

describe('parsing', () => {
  let text
  beforeAll(async () => {
    text = await createBackupText()
  })

  const parseEdited = (editFile) => {
    const file = JSON.parse(text)
    editFile(file)
    return parseText(JSON.stringify(file))
  }

  test.each([
    ['a byte order mark', (json) => `\ufeff${json}`],
    ['indentation', (json) => JSON.stringify(JSON.parse(json), null, 2)],
    ['a final CRLF', (json) => `${json}\r\n`],
  ])('a file saved with %s gives the same backup', async (_change, resave) => {
    expect(await parseText(resave(text))).toEqual(await parseText(text))
  })

  test('a file cut anywhere after its header is truncated', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 30, max: text.length - 1 }),
        async (length) => {
          const bytes = Buffer.from(text).subarray(0, length)
          expect(await parseBackup(bytes)).toEqual({ error: 'truncated' })
        }
      ),
      { seed: 1 }
    )
  })

  test.each(['', 'Date,Meal', '[]', 'null', '{"format":"other","version":1}'])(
    'the file %j is foreign',
    async (otherText) => {
      expect(await parseText(otherText)).toEqual({ error: 'foreign' })
    }
  )

  test('a later version is newer, whatever else it holds', async () => {
    const newerText = '{"format":"pennypot-backup","version":2}'
    expect(await parseText(newerText)).toEqual({ error: 'newer' })
  })

  test.each([
    ['meals', 'day', '2027-02-30'],
    ['meals', 'homeCost', -1],
    ['meals', 'homeCost', '600'],
    ['meals', 'comparison', 'takeaway'],
    ['meals', 'recipeId', 'missing'],
    ['recipes', 'servings', 0],
    ['stamps', 'bookId', 'missing'],
    ['stampBooks', 'redeemedAt', null],
  ])('%s.%s set to %j is invalid', async (tableName, column, value) => {
    const result = await parseEdited(({ tables }) => {
      const { columns, rows } = tables[tableName]
      rows[0][columns.indexOf(column)] = value
    })
    expect(result).toEqual({ error: 'invalid' })
  })

  test.each([
    ['a missing table', ({ tables }) => delete tables.meals],
    [
      'a repeated row',
      ({ tables }) => tables.meals.rows.push(tables.meals.rows[0]),
    ],
    ['an unknown currency', ({ preferences }) => (preferences.currency = '$')],
  ])('a file with %s is invalid', async (_fault, editFile) => {
    expect(await parseEdited(editFile)).toEqual({ error: 'invalid' })
  })

  test('validating many rows reports increasing progress', async () => {
    const file = JSON.parse(text)
    for (let index = 0; index < 1000; index += 1) {
      file.tables.staples.rows.push([`food ${index}`, 'Food'])
    }
    const fractions = []

    await parseBackup(Buffer.from(JSON.stringify(file)), (fraction) => {
      fractions.push(fraction)
    })

    expect(fractions).toHaveLength(4)
    expect(fractions).toEqual([...new Set(fractions)].sort())
  })

  test('a file with any cell replaced is restored or refused', async () => {
    const { runTransaction } = await openTestDatabase()
    const edit = fc.tuple(
      fc.constantFrom(...TABLE_NAMES),
      fc.nat(),
      fc.jsonValue()
    )
    await fc.assert(
      fc.asyncProperty(edit, async ([tableName, index, value]) => {
        const { backup, error } = await parseEdited(({ tables }) => {
          const [row] = tables[tableName].rows
          row[index % row.length] = value
        })
        const outcome =
          error ??
          (await runTransaction((transaction) =>
            writeBackup(transaction, backup)
          ))
        expect(['invalid', undefined]).toContain(outcome)
      }),
      { seed: 1, numRuns: 150 }
    )
  })
})

test('a restore keeps every index', async () => {
  const { backup } = await parseText(await createBackupText())
  const { runTransaction, connection } = await openTestDatabase()
  const readSchema = () =>
    connection.executeStatement('SELECT sql FROM sqlite_schema ORDER BY 1', [])
  const expectedSchema = await readSchema()

  await runTransaction((transaction) => writeBackup(transaction, backup))

  expect(await readSchema()).toEqual(expectedSchema)
})

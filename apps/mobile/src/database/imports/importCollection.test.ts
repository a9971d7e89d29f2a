import { strToU8, zipSync } from 'fflate'
import {
  createFile,
  encodeMelaRecipe,
  encodePaprikaCollection,
  encodePaprikaRecipe,
} from '../../../test/fixtures/recipeCollections'
import { openTestDatabase } from '../../../test/testDatabase'
import { recipes, steps } from '../schema'
import { importCollection } from './importCollection'

const now = new Date('2027-01-13T12:00:00Z')

let database
beforeEach(async () => {
  database = await openTestDatabase()
})

const importBytes = (bytes, options = {}) =>
  importCollection(database, createFile(bytes), { now, ...options })

const readRows = (table) =>
  database.runTransaction((transaction) => transaction.select().from(table))

test('saves every recipe of a collection as imported', async () => {
  expect(await importBytes(encodePaprikaCollection(['Dal', 'Pho']))).toEqual({
    outcome: 'complete',
    importedCount: 2,
    duplicateCount: 0,
    failures: [],
  })
  expect(await readRows(recipes)).toMatchObject([
    { title: 'Dal', source: 'import', isFavorite: true },
    { title: 'Pho', source: 'import', isFavorite: true },
  ])
})

test('saves a recipe without a yield as one serving', async () => {
  await importBytes(encodeMelaRecipe({ yield: null }))
  expect(await readRows(recipes)).toMatchObject([{ servings: 1 }])
})

test('splits a long step without losing text', async () => {
  const instructions = 'Stir the pot well. '.repeat(40).trim()
  await importBytes(encodeMelaRecipe({ instructions }))
  const texts = (await readRows(steps)).map(({ text }) => text)
  expect(texts).toHaveLength(2)
  expect(texts.join(' ')).toBe(instructions)
})

describe('duplicates', () => {
  test.each([
    [
      'title and ingredients',
      { name: 'KASESPATZLE', source_url: '', source: '' },
    ],
    ['title and link', { ingredients: '500 g flour' }],
  ])('skips a recipe with a saved %s', async (_fields, changes) => {
    await importBytes(encodePaprikaRecipe())
    expect(await importBytes(encodePaprikaRecipe(changes))).toMatchObject({
      importedCount: 0,
      duplicateCount: 1,
    })
  })

  test('skips a recipe that the file holds twice', async () => {
    const bytes = zipSync({
      'a.melarecipe': encodeMelaRecipe(),
      'b.melarecipe': encodeMelaRecipe(),
    })
    expect(await importBytes(bytes)).toMatchObject({
      importedCount: 1,
      duplicateCount: 1,
    })
  })

  test('imports a different recipe with a saved title', async () => {
    await importBytes(encodeMelaRecipe())
    expect(
      await importBytes(encodeMelaRecipe({ ingredients: '1 block tofu' }))
    ).toMatchObject({ importedCount: 1 })
  })
})

test('names an entry that failed and imports the others', async () => {
  const bytes = encodePaprikaCollection(['Dal'], {
    'Soups/Pho.paprikarecipe': strToU8('{"name": "P'),
  })
  expect(await importBytes(bytes)).toMatchObject({
    importedCount: 1,
    failures: [{ name: 'Pho', error: 'damaged' }],
  })
})

test.each([
  ['a ZIP of other files', zipSync({ 'letter.txt': strToU8('Hello') })],
  ['JSON of another kind', strToU8('{"meals": []}')],
])('does not recognise %s', async (_kind, bytes) => {
  expect((await importBytes(bytes)).outcome).toBe('unknownFormat')
})

test('keeps the recipes saved before a stop', async () => {
  const controller = new AbortController()
  const names = Array.from({ length: 80 }, (_, index) => `Dish ${index}`)
  const report = await importBytes(encodePaprikaCollection(names), {
    signal: controller.signal,
    onProgress: ({ fraction }) => {
      if (fraction >= 0.5) controller.abort()
    },
  })
  expect(report.outcome).toBe('stopped')
  expect(await readRows(recipes)).toHaveLength(40)
})

test('leaves no part of a recipe whose write fails', async () => {
  database.connection.failWriteAfter(1)
  expect(await importBytes(encodePaprikaRecipe())).toMatchObject({
    outcome: 'writeFailed',
    importedCount: 0,
  })
  expect(await readRows(recipes)).toEqual([])
})

test('reports a file that cannot be read', async () => {
  const file = {
    name: 'export',
    byteCount: 100,
    readBytes: () => Promise.reject(new Error('EIO')),
  }
  expect((await importCollection(database, file, { now })).outcome).toBe(
    'readFailed'
  )
})

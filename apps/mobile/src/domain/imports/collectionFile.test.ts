import { randomBytes } from 'node:crypto'
import { deflateRawSync, gzipSync } from 'node:zlib'
import fc from 'fast-check'
import {
  strFromU8,
  strToU8,
  Zip,
  ZipDeflate,
  ZipPassThrough,
  zipSync,
} from 'fflate'
import {
  createFile,
  encodeMelaRecipe,
  encodePaprikaCollection,
  encodePaprikaRecipe,
} from '../../../test/fixtures/recipeCollections'
import {
  MAX_ENTRY_COUNT,
  MAX_ENTRY_MEGABYTES,
  readCollectionFile,
} from './collectionFile'

// Written by Python's zipfile, with every size and offset in a ZIP64 field.
const ZIP64_COLLECTION = Buffer.from(
  'UEsDBC0AAAAAAAAAIQAvrhVk//////////8MABQAYS5tZWxhcmVjaXBlAQAQAA8AAAAAAAAADwAAAAAAAAB7InRpdGxlIjoiRGFsIn1QSwECLQMtAAAAAAAAACEAL64VZP//////////DAAcAAAAAAAAAAAAgAH/////YS5tZWxhcmVjaXBlAQAYAA8AAAAAAAAADwAAAAAAAAAAAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABWAAAAAAAAAE0AAAAAAAAAUEsGBwAAAACjAAAAAAAAAAEAAABQSwUGAAAAAAEAAQBWAAAATQAAAAAA',
  'base64'
)

const createOversizedBytes = () => new Uint8Array(MAX_ENTRY_MEGABYTES * 1e6 + 1)

/** Returns each entry's title or error, and how the read ended. */
const readTitles = async (file, onProgress = async () => true) => {
  const titles = []
  const outcome = await readCollectionFile(file, {
    onProgress,
    onEntry: async (entry) => {
      const recipe = entry.bytes && JSON.parse(strFromU8(entry.bytes))
      titles.push(entry.error ?? recipe.name ?? recipe.title)
    },
  })
  return { titles, outcome }
}

/** Writes sizes after each entry's data, as streaming ZIP writers do. */
const writeStreamedZip = (entries) => {
  const chunks = []
  const zip = new Zip((_error, chunk) => chunks.push(chunk))
  for (const [entry, bytes] of entries) {
    zip.add(entry)
    entry.push(bytes, true)
  }
  zip.end()
  return Buffer.concat(chunks)
}

const createMelaEntry = (title) => [
  new ZipDeflate(`${title}.melarecipe`),
  encodeMelaRecipe({ title }),
]

const createPrecompressedEntry = (compression, bytes) => [
  Object.assign(new ZipPassThrough('first.melarecipe'), { compression }),
  bytes,
]

test.each([
  ['a Paprika collection', encodePaprikaCollection(['Dal'])],
  ['a single Paprika recipe', encodePaprikaRecipe({ name: 'Dal' })],
  [
    'a Mela collection',
    zipSync({ 'Recipes/Dal.melarecipe': encodeMelaRecipe({ title: 'Dal' }) }),
  ],
  ['a single Mela recipe', encodeMelaRecipe({ title: 'Dal' })],
  ['a streamed ZIP', writeStreamedZip([createMelaEntry('Dal')])],
])('reads %s', async (_format, bytes) => {
  expect(await readTitles(createFile(bytes))).toEqual({
    titles: ['Dal'],
    outcome: 'complete',
  })
})

test('ignores macOS metadata, directories and photos', async () => {
  const bytes = encodePaprikaCollection(['Dal'], {
    '__MACOSX/._Dal.paprikarecipe': strToU8('metadata'),
    photos: { 'dal.jpg': randomBytes(40_000) },
  })
  expect(await readTitles(createFile(bytes))).toEqual({
    titles: ['Dal'],
    outcome: 'complete',
  })
})

test('reads no more than one entry at a time', async () => {
  const recipe = encodeMelaRecipe({ images: ['A'.repeat(100_000)] })
  const file = createFile(
    zipSync({ 'a.melarecipe': recipe, 'b.melarecipe': recipe }, { level: 0 })
  )
  const readBytes = jest.spyOn(file, 'readBytes')
  await readTitles(file)
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(
    recipe.length
  )
})

test('reads a streamed entry whose data holds a ZIP signature', async () => {
  const recipe = encodePaprikaRecipe({ name: 'Dal' })
  // The four bytes of the gzip timestamp may have any value.
  recipe.set([0x50, 0x4b, 0x03, 0x04], 4)
  const bytes = writeStreamedZip([
    createPrecompressedEntry(0, recipe),
    createMelaEntry('Pho'),
  ])
  expect((await readTitles(createFile(bytes))).titles).toEqual(['Dal', 'Pho'])
})

test('reads a ZIP64 file', async () => {
  expect((await readTitles(createFile(ZIP64_COLLECTION))).titles).toEqual([
    'Dal',
  ])
})

test.each([
  [
    'damaged',
    'invalid DEFLATE data',
    () => createPrecompressedEntry(8, Uint8Array.of(7, 7, 7, 7)),
  ],
  [
    'damaged',
    'an unknown compression method',
    () => createPrecompressedEntry(99, strToU8('{}')),
  ],
  [
    'tooLarge',
    'oversized DEFLATE data',
    () => createPrecompressedEntry(8, deflateRawSync(createOversizedBytes())),
  ],
  [
    'tooLarge',
    'oversized gzip data',
    () => createPrecompressedEntry(0, gzipSync(createOversizedBytes())),
  ],
])(
  'reports %s for %s and reads the next entry',
  async (error, _cause, createEntry) => {
    const bytes = writeStreamedZip([createEntry(), createMelaEntry('Dal')])
    expect((await readTitles(createFile(bytes))).titles).toEqual([error, 'Dal'])
  }
)

test('refuses a truncated file', async () => {
  const bytes = encodePaprikaCollection(['Dal', 'Pho'])
  expect(
    await readTitles(createFile(bytes.slice(0, bytes.length * 0.6)))
  ).toEqual({
    titles: [],
    outcome: 'incomplete',
  })
})

test('stops when asked to', async () => {
  const file = createFile(encodePaprikaCollection(['Dal']))
  expect((await readTitles(file, async () => false)).outcome).toBe('stopped')
})

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'export', byteCount: 5e9, readBytes: jest.fn() }
  expect((await readTitles(file)).outcome).toBe('fileTooLarge')
  expect(file.readBytes).not.toHaveBeenCalled()
})

test('refuses a file that declares too many entries', async () => {
  const bytes = Buffer.from(encodePaprikaCollection(['Dal']))
  bytes.writeUInt16LE(MAX_ENTRY_COUNT + 1, bytes.length - 12)
  expect(await readTitles(createFile(bytes))).toEqual({
    titles: [],
    outcome: 'tooManyEntries',
  })
})

test.each(['', '%PDF-1.7', 'name,servings'])(
  'does not recognise the content %j',
  async (text) => {
    expect((await readTitles(createFile(strToU8(text)))).outcome).toBe(
      'unknownFormat'
    )
  }
)

test('ends with an outcome whichever byte is corrupted', async () => {
  const bytes = encodePaprikaCollection(['Dal', 'Pho'])
  const reader = {
    onProgress: async () => true,
    onEntry: async () => undefined,
  }
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, value) => {
        const file = createFile(bytes.with(index, value))
        expect(await readCollectionFile(file, reader)).toEqual(
          expect.any(String)
        )
      }
    ),
    { seed: 7, numRuns: 500 }
  )
})

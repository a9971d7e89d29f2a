import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { databaseFile } from './databaseFile'
import { filePicker } from './filePicker'
import { sharing } from './sharing'
import { openSqliteConnection } from './sqliteConnection'
import { temporaryFiles } from './temporaryFiles'

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
}))
jest.mock('./sqliteConnection')
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}))

const databaseDirectory = new Directory(Paths.document, 'SQLite')

const writeFile = (directory, name, text = '') => {
  const file = new File(directory, name)
  file.create({ intermediates: true })
  file.write(text)
  return file
}

const listNames = (directory) =>
  directory
    .list()
    .map(({ name }) => name)
    .sort()

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete()
  }
})

test('archiving renames the database and its journal', async () => {
  writeFile(databaseDirectory, 'pennypot.db')
  writeFile(databaseDirectory, 'pennypot.db-journal')
  await databaseFile.archive()
  expect(listNames(databaseDirectory)).toEqual([
    expect.stringMatching(/^archived-\d+-pennypot\.db$/),
    expect.stringMatching(/^archived-\d+-pennypot\.db-journal$/),
  ])
})

describe('replacing the database', () => {
  const readDatabase = () => new File(databaseDirectory, 'pennypot.db').text()

  beforeEach(() => {
    writeFile(databaseDirectory, 'pennypot.db', 'old')
    openSqliteConnection.mockImplementation(async (fileName) => {
      writeFile(databaseDirectory, fileName, 'new')
      return { close: async () => {} }
    })
  })

  test('the written file becomes the database', async () => {
    await databaseFile.replace(async () => {})
    expect(await readDatabase()).toBe('new')
  })

  test('the old file is archived', async () => {
    await databaseFile.replace(async () => {})
    expect(listNames(databaseDirectory)).toEqual([
      expect.stringMatching(/^archived-\d+-pennypot\.db$/),
      'pennypot.db',
    ])
  })

  test('a failed write leaves the old file as the database', async () => {
    const error = new Error('database or disk is full')
    await expect(
      databaseFile.replace(() => Promise.reject(error))
    ).rejects.toBe(error)
    expect(await readDatabase()).toBe('old')
  })
})

test('deleting the archives keeps the current database', async () => {
  writeFile(databaseDirectory, 'archived-1-pennypot.db')
  writeFile(databaseDirectory, 'pennypot.db')
  await databaseFile.deleteArchives()
  expect(listNames(databaseDirectory)).toEqual(['pennypot.db'])
})

test('a shared file replaces an earlier one of the same name', async () => {
  await sharing.shareFile({ name: 'a.csv', type: 'csv', text: 'first text' })
  await sharing.shareFile({ name: 'a.csv', type: 'csv', text: 'second' })
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second')
})

test('deleting temporary files removes exports, picked files and reports', async () => {
  writeFile(Paths.cache, 'pennypot-backup.json')
  writeFile(Paths.cache, 'DocumentPicker/picked.json')
  writeFile(Paths.cache, 'bugsnag/report.json')
  writeFile(Paths.cache, 'font.ttf')
  await temporaryFiles.deleteAll()
  expect(listNames(Paths.cache)).toEqual(['font.ttf'])
})

test('a picked file is read from an offset', async () => {
  const { uri } = writeFile(Paths.cache, 'picked', 'abcdef')
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'picked' }] })
  const file = await filePicker.pickFile()
  expect(Buffer.from(await file.readBytes(2, 3)).toString()).toBe('cde')
})

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await filePicker.pickFile()).toBeNull()
})

import { Gunzip, Inflate } from 'fflate'
import {
  findZipDirectory,
  type RandomAccessFile,
  readZipEntryBytes,
  readZipRecord,
  type ZipEntry,
} from './zipDirectory'

export const MAX_COLLECTION_GIGABYTES = 4
export const MAX_ENTRY_MEGABYTES = 50
export const MAX_ENTRY_COUNT = 50_000

const MAX_COLLECTION_BYTES = MAX_COLLECTION_GIGABYTES * 1e9
const MAX_ENTRY_BYTES = MAX_ENTRY_MEGABYTES * 1e6
/** DEFLATE expands by at most 1,032 times, so one slice gives at most 17 MB. */
const SLICE_BYTES = 16 * 1024
const STORED_METHOD = 0
const DEFLATE_METHOD = 8
const RECIPE_ENTRY_PATTERN = /\.(?:paprikarecipe|melarecipe|json)$/i
const MACOS_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/

export interface CollectionFile extends RandomAccessFile {
  name: string
}

/** The JSON of one recipe, or the reason that it could not be read. */
export type EntryContent =
  { bytes: Uint8Array } | { error: 'tooLarge' | 'damaged' }

export type CollectionEntry = EntryContent & { name: string }

export interface CollectionReader {
  onEntry(entry: CollectionEntry): Promise<void>
  /** Receives the fraction of the entries read. Resolves to false to stop. */
  onProgress(fraction: number): Promise<boolean>
}

export type ReadOutcome =
  | 'complete'
  | 'stopped'
  | 'incomplete'
  | 'fileTooLarge'
  | 'tooManyEntries'
  | 'unknownFormat'

const isGzip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x1f && bytes[1] === 0x8b

/** Decompresses in slices, since the sizes that a file declares can be false. */
function decompressBytes(
  bytes: Uint8Array,
  Decoder: typeof Inflate | typeof Gunzip
): EntryContent {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  const decoder = new Decoder((chunk) => {
    chunks.push(chunk)
    byteCount += chunk.length
  })
  try {
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      decoder.push(bytes.subarray(offset, offset + SLICE_BYTES))
      if (byteCount > MAX_ENTRY_BYTES) return { error: 'tooLarge' }
    }
  } catch {
    return { error: 'damaged' }
  }

  const output = new Uint8Array(byteCount)
  let outputOffset = 0
  for (const chunk of chunks) {
    output.set(chunk, outputOffset)
    outputOffset += chunk.length
  }
  return { bytes: output }
}

/** Paprika compresses each recipe with gzip; Mela stores plain JSON. */
function extractJson(bytes: Uint8Array): EntryContent {
  return isGzip(bytes) ? decompressBytes(bytes, Gunzip) : { bytes }
}

async function readEntryContent(
  file: CollectionFile,
  entry: ZipEntry
): Promise<EntryContent> {
  if (entry.compressedSize > MAX_ENTRY_BYTES) return { error: 'tooLarge' }
  const bytes = await readZipEntryBytes(file, entry)
  if (bytes && entry.compressionMethod === STORED_METHOD)
    return extractJson(bytes)
  if (!bytes || entry.compressionMethod !== DEFLATE_METHOD)
    return { error: 'damaged' }
  const content = decompressBytes(bytes, Inflate)
  return 'bytes' in content ? extractJson(content.bytes) : content
}

async function readZip(
  file: CollectionFile,
  reader: CollectionReader
): Promise<ReadOutcome> {
  const directory = await findZipDirectory(file)
  if (!directory) return 'incomplete'
  if (directory.entryCount > MAX_ENTRY_COUNT) return 'tooManyEntries'

  let { offset } = directory
  for (let index = 0; index < directory.entryCount; index += 1) {
    if (!(await reader.onProgress(index / directory.entryCount)))
      return 'stopped'
    const record = await readZipRecord(file, offset)
    if (!record) return 'incomplete'
    offset = record.nextOffset

    const { name } = record.entry
    if (RECIPE_ENTRY_PATTERN.test(name) && !MACOS_METADATA_PATTERN.test(name)) {
      await reader.onEntry({
        name,
        ...(await readEntryContent(file, record.entry)),
      })
    }
  }
  return 'complete'
}

/**
 * Passes the recipes of a Paprika or Mela export to `reader`, one at a time.
 * The format is recognised by content, since pickers and mail rename files.
 */
export async function readCollectionFile(
  file: CollectionFile,
  reader: CollectionReader
): Promise<ReadOutcome> {
  if (file.byteCount > MAX_COLLECTION_BYTES) return 'fileTooLarge'
  const head = await file.readBytes(0, Math.min(file.byteCount, 16))
  const headText = String.fromCharCode(...head)
  if (headText.startsWith('PK')) return readZip(file, reader)

  const isJsonObject = /^(?:\xef\xbb\xbf)?\s*\{/.test(headText)
  if (!isGzip(head) && !isJsonObject) return 'unknownFormat'
  const content: EntryContent =
    file.byteCount > MAX_ENTRY_BYTES
      ? { error: 'tooLarge' }
      : extractJson(await file.readBytes(0, file.byteCount))
  await reader.onEntry({ name: file.name, ...content })
  return 'complete'
}

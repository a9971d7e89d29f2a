import { Gunzip, Unzip, type UnzipFile, UnzipInflate } from 'fflate'

export const MAX_COLLECTION_GIGABYTES = 4
export const MAX_ENTRY_MEGABYTES = 50
export const MAX_ENTRY_COUNT = 50_000

const MAX_COLLECTION_BYTES = MAX_COLLECTION_GIGABYTES * 1e9
const MAX_ENTRY_BYTES = MAX_ENTRY_MEGABYTES * 1e6
const READ_BYTES = 256 * 1024
/** DEFLATE expands by at most 1,032 times, so one slice gives at most 17 MB. */
const SLICE_BYTES = 16 * 1024
const END_RECORD_BYTES = 22
const MAX_ZIP_COMMENT_BYTES = 0xffff
const END_RECORD_SIGNATURE = 0x06054b50
const RECIPE_ENTRY_PATTERN = /\.(?:paprikarecipe|melarecipe|json)$/i
const MACOS_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/

export interface CollectionFile {
  name: string
  byteCount: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

export type EntryContent =
  { json: Uint8Array } | { error: 'tooLarge' | 'damaged' }

export type CollectionEntry = EntryContent & { name: string }

export interface CollectionReader {
  onEntry(entry: CollectionEntry): Promise<void>
  /** Receives the fraction of the file read. Resolves to false to stop. */
  onProgress(fraction: number): Promise<boolean>
}

export type ReadOutcome =
  | 'complete'
  | 'stopped'
  | 'incomplete'
  | 'fileTooLarge'
  | 'tooManyEntries'
  | 'unknownFormat'

/** Collects the decompressed chunks of one entry, up to the entry limit. */
class EntryBuffer {
  private chunks: Uint8Array[] = []
  private byteCount = 0

  /** Returns false when `chunk` takes the entry over the limit. */
  append(chunk: Uint8Array): boolean {
    this.byteCount += chunk.length
    if (this.isOverLimit()) this.chunks = []
    else this.chunks.push(chunk)
    return !this.isOverLimit()
  }

  isOverLimit(): boolean {
    return this.byteCount > MAX_ENTRY_BYTES
  }

  takeBytes(): Uint8Array {
    const bytes = new Uint8Array(this.byteCount)
    let offset = 0
    for (const chunk of this.chunks.splice(0)) {
      bytes.set(chunk, offset)
      offset += chunk.length
    }
    return bytes
  }
}

/** fflate's synchronous decoder keeps inflating after `UnzipFile.terminate`. */
class TerminableInflate extends UnzipInflate {
  private isTerminated = false

  terminate(): void {
    this.isTerminated = true
  }

  override push(chunk: Uint8Array, isFinal: boolean): void {
    if (!this.isTerminated) super.push(chunk, isFinal)
  }
}

function splitIntoSlices(bytes: Uint8Array): Uint8Array[] {
  return Array.from(
    { length: Math.ceil(bytes.length / SLICE_BYTES) },
    (_, index) => bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES)
  )
}

const isGzip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x1f && bytes[1] === 0x8b

/** Paprika compresses each recipe with gzip; Mela stores plain JSON. */
function decompressEntry(bytes: Uint8Array): EntryContent {
  if (!isGzip(bytes)) return { json: bytes }
  const buffer = new EntryBuffer()
  const gunzip = new Gunzip((chunk) => buffer.append(chunk))
  try {
    for (const slice of splitIntoSlices(bytes)) {
      gunzip.push(slice)
      if (buffer.isOverLimit()) return { error: 'tooLarge' }
    }
  } catch {
    return { error: 'damaged' }
  }
  return { json: buffer.takeBytes() }
}

/** Returns the number of entries that the ZIP declares, or null if it is cut off. */
async function readDeclaredEntryCount(
  file: CollectionFile
): Promise<number | null> {
  const length = Math.min(
    file.byteCount,
    END_RECORD_BYTES + MAX_ZIP_COMMENT_BYTES
  )
  const tail = await file.readBytes(file.byteCount - length, length)
  const view = new DataView(tail.buffer, tail.byteOffset, tail.byteLength)
  for (let offset = tail.length - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return view.getUint16(offset + 10, true)
    }
  }
  return null
}

/** Calls `onEnd` with the bytes of `zipEntry`, unless it is not a recipe. */
function startEntry(
  zipEntry: UnzipFile,
  onEnd: (decompress: () => CollectionEntry) => void
): void {
  const { name } = zipEntry
  const buffer = new EntryBuffer()
  let isOpen =
    RECIPE_ENTRY_PATTERN.test(name) && !MACOS_METADATA_PATTERN.test(name)
  const endEntry = (getContent: () => EntryContent): void => {
    isOpen = false
    onEnd(() => ({ name, ...getContent() }))
  }
  zipEntry.ondata = (error, chunk, isFinal) => {
    if (!isOpen) zipEntry.terminate()
    else if (error) endEntry(() => ({ error: 'damaged' }))
    else if (!buffer.append(chunk)) endEntry(() => ({ error: 'tooLarge' }))
    else if (isFinal) endEntry(() => decompressEntry(buffer.takeBytes()))
  }
  try {
    // fflate buffers an entry that is not started, so skipped ones start too.
    zipEntry.start()
  } catch {
    // An unknown compression method throws after `ondata` has reported it.
  }
}

async function readZip(
  file: CollectionFile,
  reader: CollectionReader
): Promise<ReadOutcome> {
  const declaredCount = await readDeclaredEntryCount(file)
  if ((declaredCount ?? 0) > MAX_ENTRY_COUNT) return 'tooManyEntries'

  let entryCount = 0
  const endedEntries: (() => CollectionEntry)[] = []
  const unzip = new Unzip((zipEntry) => {
    entryCount += 1
    startEntry(zipEntry, (decompress) => endedEntries.push(decompress))
  })
  unzip.register(TerminableInflate)

  for (let offset = 0; offset < file.byteCount; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, file.byteCount - offset)
    const slices = splitIntoSlices(await file.readBytes(offset, length))
    for (const [index, slice] of slices.entries()) {
      unzip.push(slice)
      for (const decompress of endedEntries.splice(0)) {
        await reader.onEntry(decompress())
      }
      const readCount = offset + index * SLICE_BYTES + slice.length
      if (!(await reader.onProgress(readCount / file.byteCount)))
        return 'stopped'
      if (entryCount > MAX_ENTRY_COUNT) return 'incomplete'
    }
  }
  return entryCount === declaredCount ? 'complete' : 'incomplete'
}

/**
 * Streams the recipes of a Paprika or Mela export to `reader`, one at a time.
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
      : decompressEntry(await file.readBytes(0, file.byteCount))
  await reader.onEntry({ name: file.name, ...content })
  return 'complete'
}

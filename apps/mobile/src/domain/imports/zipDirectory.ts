/**
 * Locates the entries of a ZIP file through its central directory.
 *
 * fflate reads the directory only from a file that is whole in memory. Its
 * streaming reader finds the end of an entry by searching for a signature,
 * which compressed photos contain by chance about once in 1.4 GB.
 * docs/importing.md gives the reasons against other ZIP libraries.
 */
import { strFromU8 } from 'fflate'

export interface RandomAccessFile {
  byteCount: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

export interface ZipDirectory {
  entryCount: number
  offset: number
}

export interface ZipEntry {
  name: string
  compressionMethod: number
  compressedSize: number
  headerOffset: number
}

const END_SIGNATURE = 0x06054b50
const END_BYTES = 22
const MAX_COMMENT_BYTES = 0xffff
const ZIP64_END_SIGNATURE = 0x06064b50
const ZIP64_END_BYTES = 56
const RECORD_SIGNATURE = 0x02014b50
const RECORD_BYTES = 46
const LOCAL_HEADER_BYTES = 30
const ZIP64_FIELD_ID = 1
const ZIP64_PLACEHOLDER = 0xffffffff

/** Returns a view of fewer than `length` bytes at the end of the file. */
async function readView(
  file: RandomAccessFile,
  offset: number,
  length: number
): Promise<DataView> {
  const availableLength = Math.min(length, file.byteCount - offset)
  const bytes =
    availableLength > 0
      ? await file.readBytes(offset, availableLength)
      : new Uint8Array()
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

/** Returns null when the end of the file, which holds the directory, is missing. */
export async function findZipDirectory(
  file: RandomAccessFile
): Promise<ZipDirectory | null> {
  const tailOffset = Math.max(0, file.byteCount - END_BYTES - MAX_COMMENT_BYTES)
  const tail = await readView(file, tailOffset, file.byteCount - tailOffset)
  let index = tail.byteLength - END_BYTES
  while (index >= 0 && tail.getUint32(index, true) !== END_SIGNATURE) index -= 1
  if (index < 0) return null

  // The ZIP64 record precedes its 20-byte locator. Files are below 4 GiB, so
  // the low half of each 64-bit value is all of it.
  const zip64Index = index - 20 - ZIP64_END_BYTES
  const isZip64 =
    zip64Index >= 0 && tail.getUint32(zip64Index, true) === ZIP64_END_SIGNATURE
  return isZip64
    ? {
        entryCount: tail.getUint32(zip64Index + 32, true),
        offset: tail.getUint32(zip64Index + 48, true),
      }
    : {
        entryCount: tail.getUint16(index + 10, true),
        offset: tail.getUint32(index + 16, true),
      }
}

/** Replaces each placeholder in `values` from the ZIP64 field of `extra`. */
function resolveZip64Values(
  values: number[],
  extra: DataView,
  start: number
): number[] {
  let index = start
  while (
    index + 4 <= extra.byteLength &&
    extra.getUint16(index, true) !== ZIP64_FIELD_ID
  ) {
    index += 4 + extra.getUint16(index + 2, true)
  }
  index += 4
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER || index + 8 > extra.byteLength)
      return value
    index += 8
    return extra.getUint32(index - 8, true)
  })
}

/** Reads the directory record at `offset`. Returns null if it is damaged. */
export async function readZipRecord(
  file: RandomAccessFile,
  offset: number
): Promise<{ entry: ZipEntry; nextOffset: number } | null> {
  const record = await readView(file, offset, RECORD_BYTES)
  if (
    record.byteLength < RECORD_BYTES ||
    record.getUint32(0, true) !== RECORD_SIGNATURE
  )
    return null
  const nameLength = record.getUint16(28, true)
  const fieldsLength = nameLength + record.getUint16(30, true)
  const fields = await readView(file, offset + RECORD_BYTES, fieldsLength)
  if (fields.byteLength < fieldsLength) return null
  // In ZIP64 order: size, compressed size, header offset.
  const [, compressedSize = 0, headerOffset = 0] = resolveZip64Values(
    [24, 20, 42].map((index) => record.getUint32(index, true)),
    fields,
    nameLength
  )
  return {
    entry: {
      name: strFromU8(
        new Uint8Array(fields.buffer, fields.byteOffset, nameLength)
      ),
      compressionMethod: record.getUint16(10, true),
      compressedSize,
      headerOffset,
    },
    nextOffset:
      offset + RECORD_BYTES + fieldsLength + record.getUint16(32, true),
  }
}

/** Returns the compressed bytes of `entry`, or null if they lie outside the file. */
export async function readZipEntryBytes(
  file: RandomAccessFile,
  { headerOffset, compressedSize }: ZipEntry
): Promise<Uint8Array | null> {
  const header = await readView(file, headerOffset, LOCAL_HEADER_BYTES)
  if (header.byteLength < LOCAL_HEADER_BYTES) return null
  const dataOffset =
    headerOffset +
    LOCAL_HEADER_BYTES +
    header.getUint16(26, true) +
    header.getUint16(28, true)
  if (dataOffset + compressedSize > file.byteCount) return null
  return file.readBytes(dataOffset, compressedSize)
}

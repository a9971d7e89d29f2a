import type { PortablePreferences } from '../../domain/preferences'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupFileSchema,
  backupHeaderSchema,
  type BackupFile,
  type ProgressListener,
} from './backupFormat'
import {
  BACKUP_TABLES,
  TABLE_NAMES,
  type BackupRecords,
  type TableName,
} from './backupTables'
import { hasConsistentRecords } from './consistency'

export interface Backup {
  createdAt: string
  preferences: PortablePreferences
  records: BackupRecords
}

export type BackupError = 'foreign' | 'newer' | 'truncated' | 'invalid'

export type BackupResult =
  | { backup: Backup; error?: undefined }
  | { backup?: undefined; error: BackupError }

/** The format's name is within this many bytes of the start of a backup. */
const HEADER_BYTE_COUNT = 100

const ROWS_PER_PROGRESS_REPORT = 250

const parseJson = (bytes: Uint8Array): unknown => {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    return undefined
  }
}

const startsLikeBackup = (bytes: Uint8Array): boolean =>
  new TextDecoder()
    .decode(bytes.subarray(0, HEADER_BYTE_COUNT))
    .includes(BACKUP_FORMAT)

/** Returns null if a table is missing or any row is invalid. */
const parseTables = async (
  { tables }: BackupFile,
  onProgress?: ProgressListener
): Promise<BackupRecords | null> => {
  const totalCount = Object.values(tables).reduce(
    (count, { rows }) => count + rows.length,
    0
  )
  let parsedCount = 0

  const recordsByTable: Partial<Record<TableName, unknown[]>> = {}
  for (const name of TABLE_NAMES) {
    const table = tables[name]
    if (!table) return null

    const records: unknown[] = []
    for (const row of table.rows) {
      const record: Record<string, unknown> = {}
      table.columns.forEach((column, index) => (record[column] = row[index]))
      const result = BACKUP_TABLES[name].rowSchema.safeParse(record)
      if (!result.success) return null
      records.push(result.data)

      parsedCount += 1
      if (parsedCount % ROWS_PER_PROGRESS_REPORT === 0) {
        await onProgress?.(parsedCount / totalCount)
      }
    }
    recordsByTable[name] = records
  }
  return recordsByTable as BackupRecords
}

/** Validates a whole backup file, without touching the database. */
export const parseBackup = async (
  bytes: Uint8Array,
  onProgress?: ProgressListener
): Promise<BackupResult> => {
  const json = parseJson(bytes)
  if (json === undefined) {
    return { error: startsLikeBackup(bytes) ? 'truncated' : 'foreign' }
  }

  const header = backupHeaderSchema.safeParse(json).data
  if (!header) return { error: 'foreign' }
  if (header.version > BACKUP_VERSION) return { error: 'newer' }

  const file = backupFileSchema.safeParse(json).data
  if (!file) return { error: 'invalid' }

  const records = await parseTables(file, onProgress)
  if (!records || !hasConsistentRecords(records)) return { error: 'invalid' }

  const { createdAt, preferences } = file
  return { backup: { createdAt, preferences, records } }
}

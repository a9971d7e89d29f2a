import { sql } from 'drizzle-orm'
import {
  portablePreferencesSchema,
  type Preferences,
} from '../../domain/preferences'
import type { Transaction } from '../database'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupFile,
  type ProgressListener,
} from './backupFormat'
import { BACKUP_TABLES, TABLE_NAMES } from './backupTables'

/** Returns the text of a backup file with every record. */
export const createBackup = async (
  transaction: Transaction,
  { preferences, now }: { preferences: Preferences; now: Date },
  onProgress?: ProgressListener
): Promise<string> => {
  const tables: BackupFile['tables'] = {}
  for (const [index, name] of TABLE_NAMES.entries()) {
    const { table, rowSchema } = BACKUP_TABLES[name]
    const columns = Object.keys(rowSchema.shape)
    const records: Record<string, unknown>[] = await transaction
      .select()
      .from(table)
      .orderBy(sql`rowid`)
    const rows = records.map((record) => columns.map((key) => record[key]))
    tables[name] = { columns, rows }
    onProgress?.((index + 1) / TABLE_NAMES.length)
  }

  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    preferences: portablePreferencesSchema.parse(preferences),
    tables,
  }
  return JSON.stringify(file)
}

import { z } from 'zod'
import { portablePreferencesSchema } from '../../domain/preferences'

export const BACKUP_FORMAT = 'pennypot-backup'
export const BACKUP_VERSION = 1

export const MAX_BACKUP_MEGABYTES = 200
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000

/** The fields that every version of the format starts with. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
})

export const backupFileSchema = backupHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  preferences: portablePreferencesSchema,
  // Naming the columns once halves the size of the file.
  tables: z.record(
    z.string(),
    z.object({
      columns: z.array(z.string()),
      rows: z.array(z.array(z.unknown())),
    })
  ),
})

export type BackupFile = z.infer<typeof backupFileSchema>

/** Reports the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (progress: number) => void

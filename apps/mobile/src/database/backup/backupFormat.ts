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
      // The cells are validated later, in batches.
      rows: z.array(z.custom<unknown[]>(Array.isArray)),
    })
  ),
})

export type BackupFile = z.infer<typeof backupFileSchema>

/**
 * Receives the completed share of a long operation, from 0 to 1. A restore
 * waits for a returned promise, which lets the screen update.
 */
export type ProgressListener = (progress: number) => Promise<void> | void

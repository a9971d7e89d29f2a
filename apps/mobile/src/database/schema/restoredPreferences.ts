import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { PortablePreferences } from '../../domain/preferences'

/**
 * Holds a backup's preferences from the commit of its records until the
 * persisted state has stored them, so a crash between the two loses nothing.
 */
export const restoredPreferences = sqliteTable('restored_preferences', {
  preferences: text({ mode: 'json' }).$type<PortablePreferences>().notNull(),
})

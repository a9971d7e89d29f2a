import { z } from 'zod'
import { WEEKDAYS } from './calendar'
import { SKILL_LEVELS } from './recipes/recipe'

export const MIN_BOOK_SIZE = 5
export const MAX_BOOK_SIZE = 20
export const MAX_TREAT_NAME_LENGTH = 40

export const APPEARANCES = ['system', 'light', 'dark'] as const

/** The preferences that a backup carries to another phone. */
export const portablePreferencesSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  defaultBookSize: z.int().min(MIN_BOOK_SIZE).max(MAX_BOOK_SIZE),
  treatName: z.string().trim().min(1).max(MAX_TREAT_NAME_LENGTH),
  /** Null follows the device's locale. */
  firstWeekday: z.literal(WEEKDAYS).nullable(),
  appearance: z.enum(APPEARANCES),
  showsBreakfast: z.boolean(),
  showsLunch: z.boolean(),
  cookTextScale: z.number().min(0.5).max(2),
  /** Members of DIETARY_TAGS, and any tag that the cook typed. */
  dietaryTags: z.array(z.string()),
  skill: z.enum(SKILL_LEVELS),
})

export const preferencesSchema = portablePreferencesSchema.extend({
  aiConsent: z.boolean(),
  aiConsentAt: z.iso.datetime().nullable(),
})

export type PortablePreferences = z.infer<typeof portablePreferencesSchema>
export type Preferences = z.infer<typeof preferencesSchema>

export const DEFAULT_PREFERENCES: Preferences = {
  currency: 'USD',
  defaultBookSize: 10,
  treatName: 'Coffee',
  firstWeekday: null,
  appearance: 'system',
  showsBreakfast: false,
  showsLunch: false,
  cookTextScale: 1,
  dietaryTags: [],
  skill: 'beginner',
  aiConsent: false,
  aiConsentAt: null,
}

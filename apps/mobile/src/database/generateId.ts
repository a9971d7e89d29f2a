import { nanoid } from 'nanoid/non-secure'

/**
 * Returns a record id, which is unique but not secret. It starts with the time,
 * so that an index on ids grows at its end and keeps related rows on one page.
 */
export const generateId = (): string => Date.now().toString(36) + nanoid(8)

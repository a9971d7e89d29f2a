import { nanoid } from 'nanoid/non-secure'

/** Returns a record id. Ids are unique but not secret. */
export const generateId = (): string => nanoid(16)

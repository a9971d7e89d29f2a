import { createAction } from '@reduxjs/toolkit'

/** Every table was emptied. Persisted slices return to their initial state. */
export const allDataDeleted = createAction('lifecycle/allDataDeleted')

/** A backup replaced every table, so stored record ids may be gone. */
export const backupRestored = createAction('lifecycle/backupRestored')

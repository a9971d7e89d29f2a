import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { Database, Transaction } from '../database/database'
import type { Preferences } from '../domain/preferences'
import type { Services } from '../services/services'

/** The `extra` argument of every thunk, listener and base query. */
export interface StoreDependencies {
  database: Database
  services: Services
  /** Resolves once the persisted slices have been written. */
  flushPersistedState(): Promise<void>
}

export interface TaskContext {
  now: Date
  preferences: Preferences
}

/** An endpoint's `query` returns one of these; it runs as one transaction. */
type DatabaseTask = (
  transaction: Transaction,
  context: TaskContext
) => Promise<unknown>

const runTask: BaseQueryFn<DatabaseTask, unknown, { message: string }> = async (
  task,
  api
) => {
  const { database, services } = api.extra as StoreDependencies
  const { preferences } = api.getState() as { preferences: Preferences }
  try {
    const data = await database.runTransaction((transaction) =>
      task(transaction, { now: services.clock.getNow(), preferences })
    )
    // RTK Query treats undefined as a missing result.
    return { data: data ?? null }
  } catch (error) {
    return { error: { message: String(error) } }
  }
}

export const DATABASE_TAGS = [
  'Meals',
  'Stamps',
  'Recipes',
  'Prices',
  'CostSortKeys',
  'Plan',
  'Shopping',
] as const

/** Each aggregate's module in this directory injects its endpoints here. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: runTask,
  tagTypes: DATABASE_TAGS,
  endpoints: () => ({}),
})

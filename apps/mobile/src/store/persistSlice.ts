import type { Reducer } from '@reduxjs/toolkit'
import {
  persistReducer,
  type PersistedState,
  type Storage,
} from 'redux-persist'
import type { ZodObject } from 'zod'
import { allDataDeleted } from './lifecycle'

const FORMAT_VERSION = 1

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const pickValidFields = (stored: object, schema: ZodObject): object =>
  Object.fromEntries(
    Object.entries(stored).flatMap(([name, value]) => {
      const result = schema.shape[name]?.safeParse(value)
      return result?.success ? [[name, result.data]] : []
    })
  )

/**
 * Persists the fields of a slice that `schema` names. A stored field that is
 * corrupt takes its initial value; the others are kept.
 */
export const persistSlice = <State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: ZodObject,
  storage: Storage
): Reducer<State> => {
  const config = {
    key: slice.name,
    version: FORMAT_VERSION,
    storage,
    whitelist: Object.keys(schema.shape),
    // On timeout, redux-persist would overwrite the stored state with defaults.
    timeout: 0,
    deserialize: parseJson,
    migrate: async (stored: PersistedState) =>
      pickValidFields(stored ?? {}, schema) as PersistedState,
  }
  const resettingReducer: Reducer<State> = (state, action) =>
    slice.reducer(allDataDeleted.match(action) ? undefined : state, action)
  return persistReducer(config, resettingReducer) as unknown as Reducer<State>
}

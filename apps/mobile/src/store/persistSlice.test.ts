import { configureStore, createSlice } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { z } from 'zod'
import { createMemoryStorage } from '../../test/memoryStorage'
import { allDataDeleted } from './lifecycle'
import { persistSlice } from './persistSlice'

const INITIAL_STATE = { size: 10, name: 'initial' }
const slice = createSlice({
  name: 'test',
  initialState: INITIAL_STATE,
  reducers: {},
})
const schema = z.object({ size: z.int().max(20), name: z.string() })

const rehydrateFrom = async (storedText) => {
  const storage = createMemoryStorage()
  await storage.setItem('persist:test', storedText)
  const store = configureStore({
    reducer: persistSlice(slice, schema, storage),
    middleware: () => [],
  })
  await new Promise((resolve) => persistStore(store, null, resolve))
  return store
}

test.each([
  ['has the wrong type', '"ten"'],
  ['is out of range', '99'],
  ['is not JSON', '{1'],
])(
  'a field that %s is reset, and the others are kept',
  async (_fault, size) => {
    const store = await rehydrateFrom(JSON.stringify({ size, name: '"kept"' }))
    expect(store.getState()).toMatchObject({ size: 10, name: 'kept' })
  }
)

test('a truncated slice takes its initial state', async () => {
  const store = await rehydrateFrom('{"size":"5","na')
  expect(store.getState()).toMatchObject(INITIAL_STATE)
})

test('deleting all data restores the initial state', async () => {
  const store = await rehydrateFrom(JSON.stringify({ size: '5' }))
  store.dispatch(allDataDeleted())
  expect(store.getState()).toMatchObject(INITIAL_STATE)
})

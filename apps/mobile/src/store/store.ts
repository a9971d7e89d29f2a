import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { persistStore, type Persistor } from 'redux-persist'
import { baseApi } from '../api/baseApi'
import { preferencesSchema } from '../domain/preferences'
import type { Services } from '../services/services'
import { cookSessionSlice, cookSessionStateSchema } from './cookSession'
import { databaseApi, type StoreDependencies } from './databaseApi'
import { createDeviceReducer, readDeviceState } from './device'
import { entitlementSlice, entitlementStateSchema } from './entitlement'
import { persistSlice } from './persistSlice'
import { createPreferencesSlice } from './preferences'
import { timersSlice, timersStateSchema } from './timers'

const createRootReducer = (services: Services) => {
  const storage = services.keyValueStorage
  const deviceState = readDeviceState(services)
  const preferencesSlice = createPreferencesSlice(deviceState.locale.currency)
  return combineReducers({
    device: createDeviceReducer(deviceState),
    preferences: persistSlice(preferencesSlice, preferencesSchema, storage),
    entitlement: persistSlice(
      entitlementSlice,
      entitlementStateSchema,
      storage
    ),
    cookSession: persistSlice(
      cookSessionSlice,
      cookSessionStateSchema,
      storage
    ),
    timers: persistSlice(timersSlice, timersStateSchema, storage),
    [databaseApi.reducerPath]: databaseApi.reducer,
    [baseApi.reducerPath]: baseApi.reducer,
  })
}

export const createStore = (dependencies: StoreDependencies) =>
  configureStore({
    reducer: createRootReducer(dependencies.services),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, baseApi.middleware),
  })

export type AppStore = ReturnType<typeof createStore>
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
export type AppDispatch = AppStore['dispatch']
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>

/** Resolves once the persisted slices have been read. */
export const rehydrateStore = (store: AppStore): Promise<Persistor> =>
  new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor))
  })

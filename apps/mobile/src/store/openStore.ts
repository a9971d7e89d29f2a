import type { Persistor } from 'redux-persist'
import type { SqlConnection } from '../database/connection'
import { openDatabase } from '../database/database'
import type { Services } from '../services/services'
import { createStore, rehydrateStore, type AppStore } from './store'

export interface OpenedStore {
  store: AppStore
  persistor: Persistor
  connection: SqlConnection
}

/**
 * Opens and migrates the database, then reads the persisted state. On failure
 * it closes the file and changes nothing in it.
 */
export const openStore = async (services: Services): Promise<OpenedStore> => {
  const connection = await services.databaseFile.open()
  try {
    const database = await openDatabase(connection)
    const store = createStore({ database, services })
    const persistor = await rehydrateStore(store)
    return { store, persistor, connection }
  } catch (error) {
    await connection.close()
    throw error
  }
}

import { openDatabase } from '../database/database'
import type { Services } from '../services/services'
import { finishRestore } from './backup'
import { applyChangedPrices } from './changedPrices'
import { compactEmptyDatabase } from './deleteAllData'
import { createStore, rehydrateStore, type AppStore } from './store'

/**
 * Opens and migrates the database, then reads the persisted state. On failure
 * it closes the file and deletes nothing.
 */
export const openStore = async (services: Services): Promise<AppStore> => {
  const connection = await services.databaseFile.open()
  try {
    const store = createStore({
      services,
      database: await openDatabase(connection),
      flushPersistedState: (): Promise<void> => persistor.flush(),
    })
    const persistor = await rehydrateStore(store)
    await store.dispatch(finishRestore())
    await store.dispatch(compactEmptyDatabase())
    void store.dispatch(applyChangedPrices())
    return store
  } catch (error) {
    await connection.close()
    throw error
  }
}

import { baseApi } from '../api/baseApi'
import { deleteAllRecords } from '../database/deleteAllRecords'
import { databaseApi } from './databaseApi'
import { allDataDeleted } from './lifecycle'
import type { AppThunk } from './store'

/** Returns the app to its first launch. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, services, flushPersistedState }) => {
    // Files go first: a failure here must leave the records and the button.
    await services.temporaryFiles.deleteAll()
    await services.databaseFile.deleteArchives()
    await database.runTransaction(deleteAllRecords)

    dispatch(allDataDeleted())
    dispatch(baseApi.util.resetApiState())
    dispatch(databaseApi.util.resetApiState())
    await flushPersistedState()
    await database.compactFile()
  }

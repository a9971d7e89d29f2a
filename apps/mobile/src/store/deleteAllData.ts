import { baseApi } from '../api/baseApi'
import { deleteAllRecords } from '../database/deleteAllRecords'
import { hasStampBook } from '../database/savings/stampBooks'
import { databaseApi } from './databaseApi'
import { allDataDeleted } from './lifecycle'
import type { AppThunk } from './store'

/**
 * Removes deleted text from the file of an app that is not onboarded. It never
 * rejects; each launch calls it again, which also covers a kill.
 */
export const compactEmptyDatabase =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { database }) =>
    database
      .runTransaction(hasStampBook)
      .then((isOnboarded) => (isOnboarded ? undefined : database.compactFile()))
      .catch(() => undefined)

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
    await dispatch(compactEmptyDatabase())
  }

import { baseApi } from '../api/baseApi'
import { deleteAllRecords } from '../database/deleteAllRecords'
import { DATABASE_TAGS, databaseApi } from './databaseApi'
import { allDataDeleted } from './lifecycle'
import type { AppThunk } from './store'

/** Returns the app to its first launch. Rejects if nothing was deleted. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(deleteAllRecords)
    dispatch(allDataDeleted())
    dispatch(baseApi.util.resetApiState())
    dispatch(databaseApi.util.invalidateTags([...DATABASE_TAGS]))
  }

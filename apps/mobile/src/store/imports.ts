import {
  importCollection,
  type CollectionImportOptions,
  type CollectionReport,
} from '../database/imports/importCollection'
import type { CollectionFile } from '../domain/imports/collectionFile'
import { databaseApi } from './databaseApi'
import type { AppThunk } from './store'

export const importCollectionFile =
  (
    file: CollectionFile,
    options: Omit<CollectionImportOptions, 'now'>
  ): AppThunk<Promise<CollectionReport>> =>
  async (dispatch, _getState, { database, services }) => {
    const report = await importCollection(database, file, {
      ...options,
      now: services.clock.getNow(),
    })
    dispatch(databaseApi.util.invalidateTags(['Recipes']))
    return report
  }

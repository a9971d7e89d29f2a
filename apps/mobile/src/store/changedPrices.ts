import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import { applyChangedPriceBatch } from '../database/recipes/recipeCosts'
import { databaseApi, type StoreDependencies } from './databaseApi'

type Dispatch = ThunkDispatch<unknown, StoreDependencies, UnknownAction>

/**
 * Brings the order by cost up to date. Each batch is its own transaction, so
 * other queries run between them. It never rejects: after a failure the changes
 * stay pending for the next price write or launch.
 */
export const applyChangedPrices =
  () =>
  async (
    dispatch: Dispatch,
    _getState: unknown,
    { database }: StoreDependencies
  ): Promise<void> => {
    const applyBatch = (): Promise<boolean> =>
      database.runTransaction(applyChangedPriceBatch).catch(() => false)

    let batchCount = 0
    while (await applyBatch()) batchCount += 1
    if (batchCount > 0) {
      dispatch(databaseApi.util.invalidateTags(['CostSortKeys']))
    }
  }

/** The `onQueryStarted` of each mutation that can change a price. */
export const applyChangedPricesAfterWrite = async (
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<unknown> }
): Promise<void> => {
  await Promise.allSettled([queryFulfilled])
  await dispatch(applyChangedPrices())
}

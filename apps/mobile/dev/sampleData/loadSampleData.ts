import { deleteAllRecords } from '../../src/database/deleteAllRecords'
import { startStampBook } from '../../src/database/savings/stampBooks'
import { applyChangedPrices } from '../../src/store/changedPrices'
import { DATABASE_TAGS, databaseApi } from '../../src/store/databaseApi'
import { preferencesChanged } from '../../src/store/preferences'
import type { AppThunk } from '../../src/store/store'
import type { SampleSet } from './sampleContext'
import { insertSampleMeals } from './sampleMeals'
import { insertSamplePlan } from './samplePlan'
import { insertSampleRecipes } from './sampleRecipes'

const TREAT_NAMES: Record<SampleSet, string> = {
  typical: 'Coffee',
  long: 'A long weekend by the sea with friends',
}

/** Units per US dollar, rounded so that no amount has a fraction of a yen. */
const EXCHANGE_RATES: Record<string, number> = { JPY: 100 }

/** Replaces every record with a sample set. */
export const loadSampleData =
  (sampleSet: SampleSet): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, services }) => {
    const treatName = TREAT_NAMES[sampleSet]
    dispatch(preferencesChanged({ treatName }))
    const { preferences, device } = getState()
    const now = services.clock.getNow()
    const exchangeRate = EXCHANGE_RATES[preferences.currency] ?? 1
    const context = {
      sampleSet,
      preferences,
      now,
      exchangeRate,
      today: device.today,
    }

    await database.runTransaction(async (transaction) => {
      await deleteAllRecords(transaction)
      const size = preferences.defaultBookSize
      await startStampBook(transaction, { size, treatName }, now)
      await insertSampleRecipes(transaction, context)
      await insertSamplePlan(transaction, context)
      await insertSampleMeals(transaction, context)
    })
    await dispatch(applyChangedPrices())
    dispatch(databaseApi.util.invalidateTags([...DATABASE_TAGS]))
  }

import type { ProgressListener } from '../database/backup/backupFormat'
import { listExportedMeals } from '../database/exportedMeals'
import { formatMealsCsv } from '../domain/mealsCsv'
import { i18n } from '../locales/i18n'
import type { AppThunk } from './store'

export const shareMealsCsv =
  (onProgress: ProgressListener): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { database, services }) => {
    const { preferences, device } = getState()
    const meals = await database.runTransaction(listExportedMeals)
    onProgress(1)
    await services.sharing.shareFile({
      name: `pennypot-meals-${device.today}.csv`,
      type: 'csv',
      text: formatMealsCsv(meals, {
        currency: preferences.currency,
        decimalSeparator: device.locale.decimalSeparator,
        getHeading: (column) => i18n.t(`settings.csvHeadings.${column}`),
      }),
    })
  }

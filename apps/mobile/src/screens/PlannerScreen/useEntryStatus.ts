import { useTranslation } from 'react-i18next'
import type { PlannedMeal } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'

/** Returns "Cooked · saved $28.00", "Skipped" or "4 servings · $7.40". */
export const useEntryStatus = (entry: PlannedMeal): string => {
  const { t } = useTranslation()
  const { formatMoney, formatComputedMoney } = useFormat()
  const { loggedMeal, expectedCost } = entry

  if (loggedMeal) {
    return loggedMeal.savings > 0
      ? t('planner.entry.cooked', { amount: formatMoney(loggedMeal.savings) })
      : t('planner.entry.cookedWithoutSaving')
  }
  if (entry.isSkipped) return t('planner.entry.skipped')

  const servings = t('common.servingCount', { count: entry.servings })
  if (expectedCost !== null)
    return `${servings} · ${formatComputedMoney(expectedCost)}`
  return entry.recipeId === null ? '' : servings
}

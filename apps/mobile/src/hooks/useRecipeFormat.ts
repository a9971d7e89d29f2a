import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTimerLength } from '../components/timers/timerText'
import { SECONDS_PER_MINUTE } from '../domain/cooking/durationVocabulary'
import type { CostTally } from '../domain/prices/ingredientPrice'
import type { Recipe } from '../domain/recipes/recipe'
import { isDietaryTag } from '../domain/recipes/tags'
import { useFormat } from './useFormat'

export interface RecipeFormatters {
  /** "1 h 30 min" */
  formatDuration(totalMinutes: number): string
  formatTag(tag: string): string
  /** "$1.85 a serving", or null while the cost is unknown. */
  formatServingCost(recipe: Pick<Recipe, 'cost' | 'servings'>): string | null
  /** "At least $3.10, 6 of 9 priced" */
  formatPartialCost(tally: CostTally): string
}

export const useRecipeFormat = (): RecipeFormatters => {
  const { t } = useTranslation()
  const { formatComputedMoney } = useFormat()

  return useMemo(
    () => ({
      formatDuration: (totalMinutes) =>
        formatTimerLength(totalMinutes * SECONDS_PER_MINUTE),
      formatTag: (tag) =>
        isDietaryTag(tag) ? t(`common.dietaryTags.${tag}`) : tag,
      formatServingCost: ({ cost, servings }) =>
        cost.total === null
          ? null
          : t('recipes.servingCost', {
              amount: formatComputedMoney(Math.round(cost.total / servings)),
            }),
      formatPartialCost: ({ knownSum, pricedCount, lineCount }) =>
        t('recipes.partialCost', {
          amount: formatComputedMoney(knownSum),
          pricedCount,
          lineCount,
        }),
    }),
    [t, formatComputedMoney]
  )
}

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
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
      formatDuration: (totalMinutes) => {
        const hours = Math.floor(totalMinutes / 60)
        const minutes = totalMinutes % 60
        const style = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both'
        return t(`recipes.duration.${style}`, { hours, minutes })
      },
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

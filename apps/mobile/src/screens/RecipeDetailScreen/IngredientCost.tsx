import { useTranslation } from 'react-i18next'
import Text from '../../components/Text'
import { needsPrice } from '../../domain/ingredients/ingredientKey'
import type { Ingredient } from '../../domain/recipes/recipe'
import type { RecipeCost } from '../../domain/recipes/recipeCost'
import { useFormat } from '../../hooks/useFormat'

interface Props {
  ingredient: Ingredient
  recipeCost: RecipeCost
}

/** A line's cost, or a mark on a line that keeps the sum partial. */
const IngredientCost = ({ ingredient, recipeCost }: Props) => {
  const { t } = useTranslation()
  const { formatComputedMoney } = useFormat()

  if (ingredient.knownCost !== null) {
    return (
      <Text variant="caption" color="textMuted" isTabular>
        {formatComputedMoney(ingredient.knownCost)}
      </Text>
    )
  }
  const isSumPartial = recipeCost.total === null && recipeCost.pricedCount > 0
  return (
    isSumPartial &&
    needsPrice(ingredient) && (
      <Text variant="caption" color="accent">
        {t('recipes.detail.noPrice')}
      </Text>
    )
  )
}

export default IngredientCost

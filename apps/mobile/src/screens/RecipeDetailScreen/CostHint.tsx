import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import type { Ingredient, Recipe } from '../../domain/recipes/recipe'
import { listUnpricedLines } from '../../domain/recipes/recipeCost'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import PriceQueueSheet from './PriceQueueSheet'
import { styles } from './styles'

/** While the cost is unknown, says how much is priced and asks for the rest. */
const CostHint = ({ recipe: { cost, ingredients } }: { recipe: Recipe }) => {
  const { t } = useTranslation()
  const { formatPartialCost } = useRecipeFormat()
  const [queue, setQueue] = useState<Ingredient[] | null>(null)
  const isPartial = cost.pricedCount > 0

  return (
    <>
      {cost.total === null && cost.lineCount > 0 && (
        <Notice
          icon="pricetag"
          title={
            isPartial
              ? formatPartialCost(cost)
              : t('recipes.detail.unpricedTitle')
          }
          message={t(
            isPartial
              ? 'recipes.detail.partialMessage'
              : 'recipes.detail.unpricedMessage'
          )}
        >
          <Button
            isCompact
            variant="inverse"
            label={t(
              isPartial ? 'recipes.detail.priceRest' : 'recipes.detail.priceAll'
            )}
            onPress={() => setQueue(listUnpricedLines(ingredients))}
            style={styles.hintButton}
          />
        </Notice>
      )}
      {queue && (
        <PriceQueueSheet lines={queue} onClose={() => setQueue(null)} />
      )}
    </>
  )
}

export default CostHint

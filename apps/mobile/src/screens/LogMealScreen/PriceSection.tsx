import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Notice from '../../components/Notice'
import SegmentedControl from '../../components/SegmentedControl'
import { scaleAmount } from '../../domain/money/currency'
import { COMPARISONS } from '../../domain/savings/meal'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { SPACING } from '../../theme/metrics'
import PriceField from './PriceField'
import { useStyles } from './styles'
import type { MealFormController } from './useMealForm'

/** At the default font scale. Narrower fields are stacked instead. */
const MIN_FIELD_WIDTH = 120

const PriceSection = (
  props: Pick<MealFormController, 'form' | 'amountInput'>
) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatPartialCost } = useRecipeFormat()
  const { control } = props.form
  const [recipe, servings] = useWatch({ control, name: ['recipe', 'servings'] })
  const {
    field: { value: comparison, onChange },
  } = useController({ control, name: 'comparison' })

  const { width, fontScale } = useWindowDimensions()
  const rowWidth = width - 2 * SPACING.lg
  const halfWidth = (rowWidth - SPACING.md) / 2
  const isStacked = halfWidth < MIN_FIELD_WIDTH * fontScale
  const fieldProps = { ...props, width: isStacked ? rowWidth : halfWidth }

  return (
    <>
      <SegmentedControl
        label={t('savings.form.comparison')}
        options={COMPARISONS.map((value) => ({
          value,
          label: t(`savings.form.comparisons.${value}`),
        }))}
        value={comparison}
        onChange={onChange}
      />
      <View style={[styles.prices, !isStacked && styles.pricesInRow]}>
        <PriceField
          {...fieldProps}
          name="homeCost"
          label={t('savings.form.homeCost')}
        />
        <PriceField
          {...fieldProps}
          name="outsidePrice"
          label={t(`savings.form.outsidePrice.${comparison}`)}
        />
      </View>
      {recipe?.cost.total === null && recipe.cost.pricedCount > 0 && (
        <Notice
          title={t('savings.form.partialCost')}
          message={formatPartialCost({
            ...recipe.cost,
            knownSum: scaleAmount(
              recipe.cost.knownSum,
              recipe.servings,
              servings
            ),
          })}
        />
      )}
    </>
  )
}

export default PriceSection

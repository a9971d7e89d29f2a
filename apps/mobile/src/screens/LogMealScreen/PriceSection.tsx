import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Notice from '../../components/Notice'
import SegmentedControl from '../../components/SegmentedControl'
import { scaleAmount } from '../../domain/money/currency'
import { COMPARISONS } from '../../domain/savings/meal'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import PriceField from './PriceField'
import { useStyles } from './styles'
import type { MealFormController } from './useMealForm'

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
      <View style={styles.priceRow}>
        <PriceField
          {...props}
          name="homeCost"
          label={t('savings.form.homeCost')}
        />
        <PriceField
          {...props}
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

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '../../components/Text'
import { calculateSavings, type Meal } from '../../domain/savings/meal'
import {
  getStampOutcome,
  MAX_STAMPS_PER_DAY,
} from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'
import { useGetStampContextQuery } from '../../store/stamps'
import { PRICE_FIELDS } from './formValues'
import { useStyles } from './styles'
import { useMealDate } from './useMealDate'
import type { MealFormController } from './useMealForm'

interface Props extends Pick<MealFormController, 'form' | 'amountInput'> {
  mealId: string
  storedMeal: Meal | null
}

/** The savings of the prices as typed, and what they mean for the stamp. */
const SavingsPreview = ({ form, amountInput, mealId, storedMeal }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatMoney } = useFormat()
  const { day } = useMealDate(form, storedMeal)
  const { data: stampContext } = useGetStampContextQuery({ mealId, day })
  const [homeCost, outsidePrice] = useWatch({
    control: form.control,
    name: PRICE_FIELDS,
  }).map((text) => amountInput.parseAmount(text).amount)

  if (homeCost === undefined || outsidePrice === undefined) {
    return (
      <View role="status" style={styles.preview}>
        <View style={styles.previewText}>
          <Text variant="bodyStrong">
            {t('savings.form.preview.incomplete')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('savings.form.preview.incompleteHint')}
          </Text>
        </View>
      </View>
    )
  }

  const savings = calculateSavings(homeCost, outsidePrice)
  const hasSavings = savings > 0
  const color = hasSavings ? 'savings' : 'textMuted'
  return (
    <View
      role="status"
      style={[styles.preview, hasSavings && styles.previewWithSavings]}
    >
      <View style={styles.previewText}>
        <Text variant="bodyStrong" color={hasSavings ? color : 'text'}>
          {t(`savings.form.preview.${hasSavings ? 'saving' : 'noSaving'}`)}
        </Text>
        {stampContext && (
          <Text variant="caption" color={color}>
            {t(
              `savings.form.preview.stamp.${getStampOutcome(savings, stampContext)}`,
              { limit: MAX_STAMPS_PER_DAY }
            )}
          </Text>
        )}
      </View>
      <Text variant="amount" color={color}>
        {formatMoney(savings)}
      </Text>
    </View>
  )
}

export default SavingsPreview

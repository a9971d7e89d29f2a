import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { calculateSavings, type Meal } from '../../domain/savings/meal'
import {
  getStampOutcome,
  MAX_STAMPS_PER_DAY,
} from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'
import { useGetStampContextQuery } from '../../store/stamps'
import { PRICE_FIELDS } from './formValues'
import PreviewCard from './PreviewCard'
import { useMealDate } from './useMealDate'
import type { MealFormController } from './useMealForm'

interface Props extends Pick<MealFormController, 'form' | 'amountInput'> {
  mealId: string
  storedMeal: Meal | null
}

/** The savings of the prices as typed, and what they mean for the stamp. */
const SavingsPreview = ({ form, amountInput, mealId, storedMeal }: Props) => {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const { day } = useMealDate(form, storedMeal)
  const { data: stampContext } = useGetStampContextQuery({ mealId, day })
  const [homeCost, outsidePrice] = useWatch({
    control: form.control,
    name: PRICE_FIELDS,
  }).map((text) => amountInput.parseAmount(text).amount)

  if (homeCost === undefined || outsidePrice === undefined) {
    return (
      <PreviewCard
        title={t('savings.form.preview.incomplete')}
        detail={t('savings.form.preview.incompleteHint')}
      />
    )
  }

  const savings = calculateSavings(homeCost, outsidePrice)
  const outcome = stampContext && getStampOutcome(savings, stampContext)
  return (
    <PreviewCard
      title={t(`savings.form.preview.${savings > 0 ? 'saving' : 'noSaving'}`)}
      detail={
        outcome &&
        t(`savings.form.preview.stamp.${outcome}`, {
          limit: MAX_STAMPS_PER_DAY,
        })
      }
      amount={formatMoney(savings)}
      hasSavings={savings > 0}
    />
  )
}

export default SavingsPreview

import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import type { MealSummary } from '../../domain/savings/meal'
import { useFormat } from '../../hooks/useFormat'
import DishTile from '../DishTile'
import SavingsRow from './SavingsRow'

/** A logged meal with its savings. It opens the meal for editing. */
const MealRow = ({ meal }: { meal: MealSummary }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney, formatRelativeDay } = useFormat()

  const hasSavings = meal.savings > 0
  const amount = formatMoney(meal.savings)
  const detail = t(
    `savings.mealRow.${hasSavings ? meal.comparison : 'noSaving'}`,
    { day: formatRelativeDay(meal.day) }
  )

  return (
    <SavingsRow
      leading={<DishTile title={meal.name} />}
      title={meal.name}
      subtitle={detail}
      amount={hasSavings ? t('savings.plusAmount', { amount }) : amount}
      isAmountMuted={!hasSavings}
      accessibilityLabel={t('savings.mealRow.label', {
        name: meal.name,
        detail,
        amount,
      })}
      onPress={() => navigation.navigate('LogMeal', { mealId: meal.id })}
    />
  )
}

export default memo(MealRow)

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { MealSummary } from '../../domain/savings/meal'
import { useFormat } from '../../hooks/useFormat'
import DishTile from '../DishTile'
import SavingsRow from './SavingsRow'

interface Props {
  meal: MealSummary
  /** Offered to screen readers, which cannot swipe the row. */
  onDelete?: () => void
}

/** A logged meal with its savings. It opens the meal for editing. */
const MealRow = ({ meal, onDelete }: Props) => {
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
      accessibilityActions={
        onDelete && [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && onDelete?.()
      }
      onPress={() => navigation.navigate('LogMeal', { mealId: meal.id })}
    />
  )
}

export default MealRow

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { CalendarDay } from '../../domain/calendar'
import { estimateWeek } from '../../domain/planner/estimate'
import type { PlannedMeal } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useCurrentWeekStart } from '../../store/preferences'
import { useGetShoppingListQuery } from '../../store/shopping'
import { useStyles } from './styles'

interface Props {
  weekStart: CalendarDay
  entries: PlannedMeal[]
}

/** Returns a line for each known total, with the number of meals it covers. */
const useEstimateLines = (entries: PlannedMeal[]): string[] => {
  const { t } = useTranslation()
  const { formatRoundedMoney } = useFormat()
  const estimate = estimateWeek(entries)
  const count = estimate.mealCount
  if (count === 0) return []
  if (estimate.cost.mealCount === 0) return [t('planner.summary.noPrices')]

  return (['cost', 'savings'] as const)
    .filter((name) => estimate[name].mealCount > 0)
    .map((name) => {
      const { amount, mealCount: knownCount } = estimate[name]
      const text = t(`planner.summary.${name}`, {
        amount: formatRoundedMoney(amount),
      })
      return knownCount === count
        ? t('planner.summary.allMeals', { text, count })
        : t('planner.summary.someMeals', { text, knownCount, count })
    })
}

const useListTitle = (weekStart: CalendarDay): string => {
  const { t } = useTranslation()
  const items = useGetShoppingListQuery(weekStart).currentData?.items ?? []
  const count = items.filter(({ isChecked }) => !isChecked).length
  if (items.length === 0) return t('planner.summary.shoppingList')
  return count === 0
    ? t('planner.summary.allBought')
    : t('planner.summary.toBuy', { count })
}

/** The week's expected cost and savings, as a link to its shopping list. */
const WeekSummary = ({ weekStart, entries }: Props) => {
  const styles = useStyles()
  const navigation = useNavigation()
  const isCurrentWeek = weekStart === useCurrentWeekStart()
  const title = useListTitle(weekStart)
  const lines = useEstimateLines(entries)

  return (
    <Touchable
      aria-label={[title, ...lines].join(', ')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Shopping',
          params: isCurrentWeek ? undefined : { weekStart },
        })
      }
      style={styles.summary}
    >
      <Icon name="cart-outline" size={24} color="savings" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="savings">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="savings">
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="savings" />
    </Touchable>
  )
}

export default WeekSummary

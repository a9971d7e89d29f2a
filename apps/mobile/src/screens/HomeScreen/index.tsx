import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import FloatingButton from '../../components/FloatingButton'
import MissedMealCard from '../../components/plan/MissedMealCard'
import TodayPlanCard from '../../components/plan/TodayPlanCard'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import TabHeader from '../../components/TabHeader'
import { getRecentRange } from '../../domain/savings/periods'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import { useToday } from '../../store/device'
import { useGetSavingsOverviewQuery } from '../../store/meals'
import { useFirstWeekday } from '../../store/preferences'
import FirstMealCard from './FirstMealCard'
import RecentMeals from './RecentMeals'
import StampCard from './StampCard'
import { useStyles } from './styles'
import TotalCard from './TotalCard'
import { useGreeting } from './useGreeting'

const CHART_WEEK_COUNT = 8

const HomeScreen = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const greeting = useGreeting()
  const isCompactHeight = useIsCompactHeight()
  const overviewQuery = useGetSavingsOverviewQuery(
    getRecentRange('week', CHART_WEEK_COUNT, useToday(), useFirstWeekday())
  )
  const overview = overviewQuery.data
  const logMeal = (): void => navigation.navigate('LogMeal')

  if (!overview || overviewQuery.isError) {
    return (
      <Screen header={<TabHeader title={greeting} />}>
        <QueryFallback query={overviewQuery} />
      </Screen>
    )
  }

  const hasMeals = overview.total.mealCount > 0
  // On a short screen, the button of the first meal's card would be out of view.
  const isButtonFloating = hasMeals || isCompactHeight
  return (
    <Screen
      header={
        <TabHeader
          title={hasMeals ? greeting : t('savings.home.greeting.welcome')}
        />
      }
      contentStyle={isButtonFloating && styles.contentAboveButton}
      overlay={
        isButtonFloating && (
          <FloatingButton
            icon="add"
            label={t('savings.logMeal')}
            onPress={logMeal}
          />
        )
      }
    >
      <TotalCard total={overview.total} weeks={overview.periods} />
      {hasMeals && <TodayPlanCard />}
      <MissedMealCard />
      <StampCard book={overview.book} />
      {hasMeals ? (
        <RecentMeals
          meals={overview.recentMeals}
          dishes={overview.recentDishes}
        />
      ) : (
        <>
          <FirstMealCard onLogMeal={isButtonFloating ? undefined : logMeal} />
          <TodayPlanCard />
        </>
      )}
    </Screen>
  )
}

export default HomeScreen

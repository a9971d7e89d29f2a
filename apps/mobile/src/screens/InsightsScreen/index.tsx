import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import IconButton from '../../components/IconButton'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import SegmentedControl from '../../components/SegmentedControl'
import Text from '../../components/Text'
import { getMonth, getMonthStart } from '../../domain/calendar'
import {
  getScopeRange,
  INSIGHT_SCOPES,
  stepMonth,
  type InsightScope,
} from '../../domain/savings/insights'
import { useFormat } from '../../hooks/useFormat'
import type { StackScreenProps } from '../../navigation/routes'
import { useToday } from '../../store/device'
import { useGetInsightsQuery } from '../../store/insights'
import { useFirstWeekday } from '../../store/preferences'
import InsightFigures from './InsightFigures'
import { useStyles } from './styles'

const InsightsScreen = ({ navigation }: StackScreenProps<'Insights'>) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatDay } = useFormat()
  const today = useToday()
  const firstWeekday = useFirstWeekday()
  // It opens on all time, which is the total that the cook tapped.
  const [scope, setScope] = useState<InsightScope>('all')
  const [stepCount, setStepCount] = useState(0)

  const month = stepMonth(getMonth(today), scope, stepCount)
  const range = getScopeRange(scope, month)
  const query = useGetInsightsQuery({ range, today, firstWeekday })
  const insights = query.isError ? undefined : query.data
  const periodName =
    scope === 'year'
      ? month.slice(0, 4)
      : formatDay(getMonthStart(month), 'monthYear')

  const changeScope = (newScope: InsightScope): void => {
    setScope(newScope)
    setStepCount(0)
  }

  const renderFigures = () => {
    if (!insights) return <QueryFallback query={query} />
    if (insights.mealCount > 0) return <InsightFigures insights={insights} />
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('insights.emptyPeriodTitle', { period: periodName })}
        message={t('insights.emptyPeriodMessage')}
      >
        <Button
          variant="secondary"
          label={t('insights.showAllTime')}
          onPress={() => changeScope('all')}
        />
      </EmptyState>
    )
  }

  const header = <ScreenHeader title={t('insights.title')} />

  if (insights?.firstDay === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="stats-chart-outline"
          title={t('insights.noMealsTitle')}
          message={t('insights.noMealsMessage')}
        >
          <Button
            label={t('savings.logMeal')}
            onPress={() => navigation.navigate('LogMeal')}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen header={header}>
      <SegmentedControl
        label={t('insights.scopeLabel')}
        options={INSIGHT_SCOPES.map((value) => ({
          value,
          label: t(`insights.scopes.${value}`),
        }))}
        value={scope}
        onChange={changeScope}
      />
      {scope !== 'all' && range && (
        <View style={styles.periodRow}>
          <IconButton
            icon="chevron-back"
            label={t(`insights.previous.${scope}`)}
            isDisabled={range.from <= (insights?.firstDay ?? today)}
            onPress={() => setStepCount(stepCount - 1)}
          />
          <Text
            aria-live="polite"
            variant="bodyStrong"
            align="center"
            style={styles.periodName}
          >
            {periodName}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t(`insights.next.${scope}`)}
            isDisabled={stepCount === 0}
            onPress={() => setStepCount(stepCount + 1)}
          />
        </View>
      )}
      {renderFigures()}
    </Screen>
  )
}

export default InsightsScreen

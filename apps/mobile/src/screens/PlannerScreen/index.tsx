import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '../../components/IconButton'
import { useWeekSelection } from '../../components/plan/useWeekSelection'
import WeekScreen from '../../components/plan/WeekScreen'
import type { CalendarDay } from '../../domain/calendar'
import type { TabParamList } from '../../navigation/routes'
import PlannerSheet, { type OpenSheet } from './PlannerSheet'
import WeekPage from './WeekPage'
import WeekPager from './WeekPager'

const PlannerScreen = ({
  route,
}: BottomTabScreenProps<TabParamList, 'Planner'>) => {
  const { t } = useTranslation()
  const [storedWeekStart, storeWeekStart] = useState<CalendarDay>()
  const selection = useWeekSelection(storedWeekStart, storeWeekStart)
  const [sheet, setSheet] = useState<OpenSheet | null>(null)
  const { weekStart } = selection

  // The week is local state, so that a swipe and the pager update together.
  const [appliedParams, setAppliedParams] = useState<typeof route.params>()
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params)
    selection.selectWeek(route.params.weekStart)
  }

  return (
    <WeekScreen
      title={t('common.tabs.planner')}
      selection={selection}
      actions={
        <IconButton
          isFilled
          icon="options-outline"
          label={t('planner.options.title')}
          onPress={() => setSheet({ name: 'options' })}
        />
      }
    >
      <WeekPager
        weekStart={weekStart}
        onChange={selection.selectWeek}
        renderWeek={(pageStart) => (
          <WeekPage
            weekStart={pageStart}
            isVisible={pageStart === weekStart}
            onOpenSheet={setSheet}
          />
        )}
      />
      {sheet && (
        <PlannerSheet
          sheet={sheet}
          initialWeekStart={weekStart}
          onChange={setSheet}
        />
      )}
    </WeekScreen>
  )
}

export default PlannerScreen

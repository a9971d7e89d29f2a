import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import Button from '../../components/Button'
import QueryFallback from '../../components/QueryFallback'
import RowGroup from '../../components/RowGroup'
import { getWeekDays, type CalendarDay } from '../../domain/calendar'
import { useGetWeekPlanQuery } from '../../store/planner'
import PlannedDay from './PlannedDay'
import type { OpenSheet } from './PlannerSheet'
import { useStyles } from './styles'
import { useCopyLastWeek } from './useCopyLastWeek'
import WeekSummary from './WeekSummary'

interface Props {
  weekStart: CalendarDay
  isVisible: boolean
  onOpenSheet: (sheet: OpenSheet) => void
}

const WeekPage = ({ weekStart, isVisible, onOpenSheet }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const query = useGetWeekPlanQuery(weekStart)
  const copyLastWeek = useCopyLastWeek(weekStart)
  const entries = query.isError ? undefined : query.currentData

  if (!entries) return isVisible && <QueryFallback query={query} />
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <RowGroup>
        {getWeekDays(weekStart).map((date) => (
          <PlannedDay
            key={date}
            date={date}
            entries={entries.filter((entry) => entry.date === date)}
            isFocusable={isVisible}
            onOpenEntry={(entryId) => onOpenSheet({ name: 'entry', entryId })}
            onAddEntry={(position) => onOpenSheet({ name: 'add', position })}
          />
        ))}
      </RowGroup>
      {isVisible && entries.length > 0 && (
        <WeekSummary weekStart={weekStart} entries={entries} />
      )}
      {isVisible && entries.length === 0 && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('planner.copy.action')}
          onPress={copyLastWeek}
        />
      )}
    </ScrollView>
  )
}

export default memo(WeekPage)

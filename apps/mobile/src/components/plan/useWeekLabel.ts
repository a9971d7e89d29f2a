import { useTranslation } from 'react-i18next'
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonth,
  getWeekEnd,
  type CalendarDay,
} from '../../domain/calendar'
import { useFormat } from '../../hooks/useFormat'
import { useCurrentWeekStart } from '../../store/preferences'

const WEEK_NAMES = new Map<number, 'previous' | 'current' | 'next'>([
  [-DAYS_PER_WEEK, 'previous'],
  [0, 'current'],
  [DAYS_PER_WEEK, 'next'],
])

/** Returns `range` ("11–17 Jan") and `label` ("This week · 11–17 Jan"). */
export const useWeekLabel = (
  weekStart: CalendarDay
): { range: string; label: string } => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const currentWeekStart = useCurrentWeekStart()
  const weekEnd = getWeekEnd(weekStart)
  const name = WEEK_NAMES.get(countDaysBetween(currentWeekStart, weekStart))

  const isYearImplied =
    name !== undefined || weekEnd.slice(0, 4) === currentWeekStart.slice(0, 4)
  const endText = formatDay(
    weekEnd,
    isYearImplied ? 'dayMonth' : 'dayMonthYear'
  )
  // Hermes has no formatRange. Widening the day keeps the region's field order.
  const range =
    getMonth(weekStart) === getMonth(weekEnd)
      ? endText.replace(/\b\d{1,2}\b/, `${getDayOfMonth(weekStart)}–$&`)
      : `${formatDay(weekStart, 'dayMonth')} – ${endText}`

  const label = name
    ? t('planner.week.named', { name: t(`planner.week.${name}`), range })
    : range
  return { range, label }
}

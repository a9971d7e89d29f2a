import type { CalendarDay } from '../../domain/calendar'
import { alignWeekStart } from '../../domain/planner/week'
import { useCurrentWeekStart, useFirstWeekday } from '../../store/preferences'

export interface WeekSelection {
  weekStart: CalendarDay
  isCurrentWeek: boolean
  selectWeek(weekStart: CalendarDay): void
  selectCurrentWeek(): void
}

/**
 * Resolves the week that a screen shows. The current week is stored as
 * undefined, so it follows the calendar past midnight.
 */
export const useWeekSelection = (
  storedWeekStart: CalendarDay | undefined,
  storeWeekStart: (weekStart: CalendarDay | undefined) => void
): WeekSelection => {
  const firstWeekday = useFirstWeekday()
  const currentWeekStart = useCurrentWeekStart()
  const weekStart = storedWeekStart
    ? alignWeekStart(storedWeekStart, firstWeekday)
    : currentWeekStart
  return {
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,
    selectWeek: (nextStart) =>
      storeWeekStart(nextStart === currentWeekStart ? undefined : nextStart),
    selectCurrentWeek: () => storeWeekStart(undefined),
  }
}

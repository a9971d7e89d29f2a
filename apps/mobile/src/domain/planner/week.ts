import {
  addDays,
  getWeekStart,
  type CalendarDay,
  type Weekday,
} from '../calendar'

const MIDDLE_DAY_OFFSET = 3

/** Under any first weekday, this day's week shares most days with the given one. */
export const getWeekMiddle = (weekStart: CalendarDay): CalendarDay =>
  addDays(weekStart, MIDDLE_DAY_OFFSET)

/** Returns the week that overlaps most with the seven days from `weekStart`. */
export const alignWeekStart = (
  weekStart: CalendarDay,
  firstWeekday: Weekday
): CalendarDay => getWeekStart(getWeekMiddle(weekStart), firstWeekday)

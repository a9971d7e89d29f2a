/**
 * A local calendar day as `YYYY-MM-DD`. Arithmetic runs in UTC, which has no
 * daylight saving, so neither the device's time zone nor a change of it can
 * move a day.
 */
export type CalendarDay = string

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6

export const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6]
export const DAYS_PER_WEEK = 7
export const MONTHS_PER_YEAR = 12

const MILLISECONDS_PER_DAY = 86_400_000

const formatUtcDay = (timestamp: number): CalendarDay =>
  new Date(timestamp).toISOString().slice(0, 10)

/** Returns the day on which `instant` falls in the device's time zone. */
export const getCalendarDay = (instant: Date): CalendarDay =>
  formatUtcDay(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())
  )

/** Returns the instant of `day` at the local time of day of `timeSource`. */
export const combineDayAndTime = (day: CalendarDay, timeSource: Date): Date => {
  const instant = new Date(`${day}T12:00:00`)
  instant.setHours(timeSource.getHours(), timeSource.getMinutes())
  return instant
}

export const addDays = (day: CalendarDay, dayCount: number): CalendarDay =>
  formatUtcDay(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY)

/** Returns a positive count when `to` is later than `from`. */
export const countDaysBetween = (from: CalendarDay, to: CalendarDay): number =>
  (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY

export const getWeekStart = (
  day: CalendarDay,
  firstWeekday: Weekday
): CalendarDay => {
  const weekday = new Date(day).getUTCDay()
  const daysSinceStart =
    (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK
  return addDays(day, -daysSinceStart)
}

export const getWeekDays = (weekStart: CalendarDay): CalendarDay[] =>
  WEEKDAYS.map((offset) => addDays(weekStart, offset))

export const getWeekEnd = (weekStart: CalendarDay): CalendarDay =>
  addDays(weekStart, DAYS_PER_WEEK - 1)

export const getMonth = (day: CalendarDay): CalendarMonth => day.slice(0, 7)

export const getMonthStart = (month: CalendarMonth): CalendarDay =>
  `${month}-01`

export const addMonths = (
  month: CalendarMonth,
  monthCount: number
): CalendarMonth => {
  const start = new Date(getMonthStart(month))
  return getMonth(
    formatUtcDay(start.setUTCMonth(start.getUTCMonth() + monthCount))
  )
}

export const getMonthEnd = (month: CalendarMonth): CalendarDay =>
  addDays(getMonthStart(addMonths(month, 1)), -1)

export const getDayOfMonth = (day: CalendarDay): number => Number(day.slice(8))

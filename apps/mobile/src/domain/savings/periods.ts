import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  getMonthStart,
  getWeekStart,
  MONTHS_PER_YEAR,
  type CalendarDay,
  type Weekday,
} from '../calendar'

export type PeriodUnit = 'week' | 'month' | 'year'

export interface SavingsTotal {
  savings: number
  mealCount: number
}

export interface PeriodSavings extends SavingsTotal {
  /** The period's first day, which may precede the range. */
  start: CalendarDay
}

/** An inclusive range of days, divided into calendar periods. */
export interface PeriodRange {
  unit: PeriodUnit
  from: CalendarDay
  to: CalendarDay
  firstWeekday: Weekday
}

export interface PeriodBounds {
  start: CalendarDay
  from: CalendarDay
  to: CalendarDay
}

const getPeriodStart = (
  day: CalendarDay,
  unit: PeriodUnit,
  firstWeekday: Weekday
): CalendarDay => {
  if (unit === 'week') return getWeekStart(day, firstWeekday)
  return getMonthStart(
    unit === 'month' ? getMonth(day) : `${day.slice(0, 4)}-01`
  )
}

const addPeriods = (
  start: CalendarDay,
  unit: PeriodUnit,
  periodCount: number
): CalendarDay => {
  if (unit === 'week') return addDays(start, periodCount * DAYS_PER_WEEK)
  const monthCount = periodCount * (unit === 'year' ? MONTHS_PER_YEAR : 1)
  return getMonthStart(addMonths(getMonth(start), monthCount))
}

/** Returns the last `periodCount` whole periods, ending with that of `today`. */
export const getRecentRange = (
  unit: PeriodUnit,
  periodCount: number,
  today: CalendarDay,
  firstWeekday: Weekday
): PeriodRange => {
  const currentStart = getPeriodStart(today, unit, firstWeekday)
  return {
    unit,
    firstWeekday,
    from: addPeriods(currentStart, unit, 1 - periodCount),
    to: addDays(addPeriods(currentStart, unit, 1), -1),
  }
}

/** Lists each period of `range` with its first and last day inside the range. */
export const listPeriods = ({
  unit,
  from,
  to,
  firstWeekday,
}: PeriodRange): PeriodBounds[] => {
  const periods: PeriodBounds[] = []
  let start = getPeriodStart(from, unit, firstWeekday)
  while (start <= to) {
    const nextStart = addPeriods(start, unit, 1)
    periods.push({
      start,
      from: start < from ? from : start,
      to: nextStart > to ? to : addDays(nextStart, -1),
    })
    start = nextStart
  }
  return periods
}

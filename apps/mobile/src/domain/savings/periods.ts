import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  getMonthStart,
  getWeekStart,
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

const MONTHS_PER_YEAR = 12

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

/** Sums daily totals into every period of `range`, empty periods included. */
export const sumByPeriod = (
  dayTotals: (SavingsTotal & { day: CalendarDay })[],
  { unit, from, to, firstWeekday }: PeriodRange
): PeriodSavings[] => {
  const periods = new Map<CalendarDay, PeriodSavings>()
  let start = getPeriodStart(from, unit, firstWeekday)
  for (; start <= to; start = addPeriods(start, unit, 1)) {
    periods.set(start, { start, savings: 0, mealCount: 0 })
  }
  for (const { day, savings, mealCount } of dayTotals) {
    const period = periods.get(getPeriodStart(day, unit, firstWeekday))
    if (!period) continue
    period.savings += savings
    period.mealCount += mealCount
  }
  return [...periods.values()]
}

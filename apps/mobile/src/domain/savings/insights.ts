import {
  addMonths,
  getMonth,
  getMonthEnd,
  getMonthStart,
  MONTHS_PER_YEAR,
  type CalendarDay,
  type CalendarMonth,
} from '../calendar'
import type { Comparison } from './meal'
import type { PeriodSavings, PeriodUnit, SavingsTotal } from './periods'

export const INSIGHT_SCOPES = ['month', 'year', 'all'] as const

export type InsightScope = (typeof INSIGHT_SCOPES)[number]

export interface DayRange {
  from: CalendarDay
  to: CalendarDay
}

export interface Insights extends SavingsTotal {
  homeCost: number
  outsidePrice: number
  /**
   * What meals cost above their price out. They save 0, so `savings` is
   * `outsidePrice - homeCost + overspend`.
   */
  overspend: number
  byComparison: Record<Comparison, SavingsTotal>
  topDishes: (SavingsTotal & { name: string })[]
  chartUnit: PeriodUnit
  periods: PeriodSavings[]
  /** The day of the first meal ever, inside the range or not. */
  firstDay: CalendarDay | null
}

/** Moves `month` by `stepCount` months or years, as `scope` says. */
export const stepMonth = (
  month: CalendarMonth,
  scope: InsightScope,
  stepCount: number
): CalendarMonth =>
  addMonths(month, stepCount * (scope === 'year' ? MONTHS_PER_YEAR : 1))

/** Returns the month or year that contains `month`, or null for all time. */
export const getScopeRange = (
  scope: InsightScope,
  month: CalendarMonth
): DayRange | null => {
  if (scope === 'all') return null
  if (scope === 'month') {
    return { from: getMonthStart(month), to: getMonthEnd(month) }
  }
  const year = month.slice(0, 4)
  return { from: `${year}-01-01`, to: `${year}-12-31` }
}

/** Chooses the period that divides `range` into a readable number of bars. */
export const getChartUnit = ({ from, to }: DayRange): PeriodUnit => {
  if (getMonth(from) === getMonth(to)) return 'week'
  return getMonth(to) < addMonths(getMonth(from), MONTHS_PER_YEAR)
    ? 'month'
    : 'year'
}

/** Drops empty future periods, and starts the first one inside the range. */
export const trimPeriods = (
  periods: PeriodSavings[],
  from: CalendarDay,
  today: CalendarDay
): PeriodSavings[] =>
  periods
    .filter(({ start, mealCount }) => start <= today || mealCount > 0)
    .map((period) =>
      period.start < from ? { ...period, start: from } : period
    )

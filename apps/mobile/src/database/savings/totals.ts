import { and, sql, type SQL } from 'drizzle-orm'
import {
  getMonth,
  getMonthEnd,
  getMonthStart,
  type CalendarDay,
  type CalendarMonth,
} from '../../domain/calendar'
import {
  listPeriods,
  type PeriodBounds,
  type PeriodRange,
  type PeriodSavings,
  type SavingsTotal,
} from '../../domain/savings/periods'
import type { Transaction } from '../database'
import { meals } from '../schema'

export const TOTAL_COLUMNS = {
  savings: sql<number>`coalesce(sum(${meals.savings}), 0)`,
  mealCount: sql<number>`count(*)`,
}

export const getSavingsTotal = async (
  transaction: Transaction
): Promise<SavingsTotal> =>
  (await transaction.select(TOTAL_COLUMNS).from(meals).get()) as SavingsTotal

const PERIOD_START = sql<CalendarDay>`period.value ->> 'start'`

const createPeriodTable = (periods: PeriodBounds[]): SQL =>
  sql`json_each(${JSON.stringify(periods)}) as period`

/**
 * Aggregates the meals of one row of the period table by reading one range of
 * an index. GROUP BY on a computed period would sort every meal first.
 */
const aggregatePeriod = (aggregate: SQL<number>, filter?: SQL): SQL<number> => {
  const isInPeriod = sql`day between period.value ->> 'from' and period.value ->> 'to'`
  return sql`(select ${aggregate} from ${meals} where ${and(isInPeriod, filter)})`
}

/** Returns each period of `range`, oldest first, empty periods included. */
export const getSavingsByPeriod = (
  transaction: Transaction,
  range: PeriodRange
): Promise<PeriodSavings[]> =>
  transaction
    .select({
      start: PERIOD_START,
      savings: aggregatePeriod(TOTAL_COLUMNS.savings),
      mealCount: aggregatePeriod(TOTAL_COLUMNS.mealCount),
    })
    .from(createPeriodTable(listPeriods(range)))

/** Sums the savings of the meals that satisfy `filter` in each of `months`. */
export const getMonthSavings = async (
  transaction: Transaction,
  months: CalendarMonth[],
  filter: SQL | undefined
): Promise<Record<CalendarMonth, number>> => {
  const periods = months.map((month) => {
    const start = getMonthStart(month)
    return { start, from: start, to: getMonthEnd(month) }
  })
  const rows = await transaction
    .select({
      start: PERIOD_START,
      savings: aggregatePeriod(TOTAL_COLUMNS.savings, filter),
    })
    .from(createPeriodTable(periods))
  return Object.fromEntries(
    rows.map(({ start, savings }) => [getMonth(start), savings])
  )
}

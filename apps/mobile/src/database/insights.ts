import { between, desc, max, min, sql } from 'drizzle-orm'
import type { CalendarDay, Weekday } from '../domain/calendar'
import {
  getChartUnit,
  trimPeriods,
  type DayRange,
  type Insights,
} from '../domain/savings/insights'
import type { Transaction } from './database'
import { getSavingsByPeriod, TOTAL_COLUMNS } from './savings/totals'
import { meals } from './schema'

const TOP_DISH_COUNT = 5

export interface InsightsRequest {
  /** Null covers all time. */
  range: DayRange | null
  today: CalendarDay
  firstWeekday: Weekday
}

const getMealDayBounds = async (transaction: Transaction) => {
  // Separate statements let SQLite read each end of the index.
  const [first] = await transaction.select({ day: min(meals.day) }).from(meals)
  const [last] = await transaction.select({ day: max(meals.day) }).from(meals)
  return { firstDay: first?.day ?? null, lastDay: last?.day ?? null }
}

const getTotals = async (transaction: Transaction, range: DayRange | null) => {
  const rows = await transaction
    .select({
      ...TOTAL_COLUMNS,
      comparison: meals.comparison,
      homeCost: sql<number>`sum(${meals.homeCost})`,
      outsidePrice: sql<number>`sum(${meals.outsidePrice})`,
    })
    .from(meals)
    .where(range ? between(meals.day, range.from, range.to) : undefined)
    .groupBy(meals.comparison)

  const sumColumn = (
    name: Exclude<keyof (typeof rows)[number], 'comparison'>
  ) => rows.reduce((sum, row) => sum + row[name], 0)
  const getComparisonTotal = (comparison: string) => {
    const row = rows.find((candidate) => candidate.comparison === comparison)
    return { savings: row?.savings ?? 0, mealCount: row?.mealCount ?? 0 }
  }

  return {
    savings: sumColumn('savings'),
    mealCount: sumColumn('mealCount'),
    homeCost: sumColumn('homeCost'),
    outsidePrice: sumColumn('outsidePrice'),
    byComparison: {
      restaurant: getComparisonTotal('restaurant'),
      delivery: getComparisonTotal('delivery'),
    },
  }
}

const listTopDishes = (transaction: Transaction, range: DayRange | null) =>
  transaction
    // With max(), SQLite takes `name` from the same row: the latest spelling.
    .select({
      ...TOTAL_COLUMNS,
      name: meals.name,
      cookedAt: max(meals.cookedAt),
    })
    .from(meals)
    .where(range ? between(meals.day, range.from, range.to) : undefined)
    .groupBy(meals.nameKey)
    .having(sql`${TOTAL_COLUMNS.savings} > 0`)
    .orderBy(desc(TOTAL_COLUMNS.savings), meals.nameKey)
    .limit(TOP_DISH_COUNT)

export const getInsights = async (
  transaction: Transaction,
  { range, today, firstWeekday }: InsightsRequest
): Promise<Insights> => {
  const { firstDay, lastDay } = await getMealDayBounds(transaction)
  const chartRange = range ?? {
    from: firstDay ?? today,
    // Travel can leave the last meal on a day after today.
    to: lastDay !== null && lastDay > today ? lastDay : today,
  }
  const chartUnit = getChartUnit(chartRange)
  const periods = await getSavingsByPeriod(transaction, {
    ...chartRange,
    unit: chartUnit,
    firstWeekday,
  })
  const totals = await getTotals(transaction, range)

  return {
    ...totals,
    overspend: totals.savings - (totals.outsidePrice - totals.homeCost),
    topDishes: await listTopDishes(transaction, range),
    chartUnit,
    periods: trimPeriods(periods, chartRange.from, today),
    firstDay,
  }
}

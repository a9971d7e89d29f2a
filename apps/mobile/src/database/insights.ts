import { between, desc, eq, max, min, sql } from 'drizzle-orm'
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

/** One pass without GROUP BY, which would sort every meal first. */
const getTotals = async (transaction: Transaction, range: DayRange | null) => {
  const isDelivery = eq(meals.comparison, 'delivery')
  const [row] = await transaction
    .select({
      ...TOTAL_COLUMNS,
      homeCost: sql<number>`total(${meals.homeCost})`,
      outsidePrice: sql<number>`total(${meals.outsidePrice})`,
      delivery: {
        savings: sql<number>`total(${meals.savings}) filter (where ${isDelivery})`,
        mealCount: sql<number>`count(*) filter (where ${isDelivery})`,
      },
    })
    .from(meals)
    .where(range ? between(meals.day, range.from, range.to) : undefined)

  const { delivery, ...totals } = row as NonNullable<typeof row>
  const restaurant = {
    savings: totals.savings - delivery.savings,
    mealCount: totals.mealCount - delivery.mealCount,
  }
  return { ...totals, byComparison: { restaurant, delivery } }
}

/** Ranks the dishes from an index alone, then reads the winners' names. */
const listTopDishes = (transaction: Transaction, range: DayRange | null) => {
  const dishes = transaction
    .select({
      savings: TOTAL_COLUMNS.savings.as('dish_savings'),
      mealCount: TOTAL_COLUMNS.mealCount.as('meal_count'),
      // With max(), SQLite takes `rowid` from the same row: the latest spelling.
      cookedAt: max(meals.cookedAt).as('latest_cooked_at'),
      rowId: sql`rowid`.as('latest_row_id'),
    })
    .from(meals)
    .where(range ? between(meals.day, range.from, range.to) : undefined)
    .groupBy(meals.nameKey)
    .having(sql`${TOTAL_COLUMNS.savings} > 0`)
    .orderBy(desc(TOTAL_COLUMNS.savings), meals.nameKey)
    .limit(TOP_DISH_COUNT)
    .as('dishes')

  return transaction
    .select({
      name: meals.name,
      savings: dishes.savings,
      mealCount: dishes.mealCount,
    })
    .from(dishes)
    .innerJoin(meals, eq(sql`${meals}.rowid`, dishes.rowId))
    .orderBy(desc(dishes.savings), meals.nameKey)
}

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

import { between, sql } from 'drizzle-orm'
import {
  sumByPeriod,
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

/** Returns each period of `range`, oldest first. */
export const getSavingsByPeriod = async (
  transaction: Transaction,
  range: PeriodRange
): Promise<PeriodSavings[]> => {
  const dayTotals = await transaction
    .select({ day: meals.day, ...TOTAL_COLUMNS })
    .from(meals)
    .where(between(meals.day, range.from, range.to))
    .groupBy(meals.day)
  return sumByPeriod(dayTotals, range)
}

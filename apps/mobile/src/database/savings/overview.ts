import type { MealSummary, RecentDish } from '../../domain/savings/meal'
import type {
  PeriodRange,
  PeriodSavings,
  SavingsTotal,
} from '../../domain/savings/periods'
import type { StampBook } from '../../domain/savings/stamps'
import type { Transaction } from '../database'
import { listMeals, listRecentDishes } from './history'
import { getCurrentBook } from './stampBooks'
import { getSavingsByPeriod, getSavingsTotal } from './totals'

const RECENT_MEAL_COUNT = 4
const RECENT_DISH_COUNT = 12

export interface SavingsOverview {
  total: SavingsTotal
  periods: PeriodSavings[]
  book: StampBook
  recentMeals: MealSummary[]
  recentDishes: RecentDish[]
}

/** Reads Home's figures together, so that they always agree with each other. */
export const getSavingsOverview = async (
  transaction: Transaction,
  range: PeriodRange
): Promise<SavingsOverview> => ({
  total: await getSavingsTotal(transaction),
  periods: await getSavingsByPeriod(transaction, range),
  book: await getCurrentBook(transaction),
  recentMeals: await listMeals(transaction, RECENT_MEAL_COUNT),
  recentDishes: await listRecentDishes(transaction, '', RECENT_DISH_COUNT),
})

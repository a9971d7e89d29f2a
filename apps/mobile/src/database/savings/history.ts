import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import { getMonth, type CalendarMonth } from '../../domain/calendar'
import type { Meal, MealSummary, RecentDish } from '../../domain/savings/meal'
import { foldText } from '../../domain/text'
import { containsWords } from '../conditions'
import type { Transaction } from '../database'
import { meals } from '../schema'
import { getMonthSavings } from './totals'

export const HISTORY_PAGE_SIZE = 40

/** The number of latest meals among which recent dishes are sought. */
const DISH_SEARCH_DEPTH = 100

export type MealCursor = Pick<Meal, 'day' | 'cookedAt' | 'id'>

export interface HistoryPage {
  meals: MealSummary[]
  /** The savings of all matching meals in each month that the page touches. */
  monthSavings: Record<CalendarMonth, number>
}

const NEWEST_FIRST = [desc(meals.day), desc(meals.cookedAt), desc(meals.id)]

/** Returns up to `limit` meals that satisfy `filter`, newest first. */
export const listMeals = (
  transaction: Transaction,
  limit: number,
  filter?: SQL
): Promise<MealSummary[]> =>
  transaction
    .select({
      id: meals.id,
      day: meals.day,
      cookedAt: meals.cookedAt,
      name: meals.name,
      savings: meals.savings,
      comparison: meals.comparison,
    })
    .from(meals)
    .where(filter)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)

export const getHistoryPage = async (
  transaction: Transaction,
  search: string,
  cursor: MealCursor | null
): Promise<HistoryPage> => {
  const nameFilter = containsWords(meals.nameKey, search)
  const isAfterCursor = cursor
    ? sql`(day, cooked_at, id) < (${cursor.day}, ${cursor.cookedAt}, ${cursor.id})`
    : undefined
  const pageMeals = await listMeals(
    transaction,
    HISTORY_PAGE_SIZE,
    and(isAfterCursor, nameFilter)
  )
  const months = [...new Set(pageMeals.map(({ day }) => getMonth(day)))]
  return {
    meals: pageMeals,
    monthSavings: await getMonthSavings(transaction, months, nameFilter),
  }
}

/** Returns the latest meal of each recent dish that matches `search`. */
export const listRecentDishes = async (
  transaction: Transaction,
  search: string,
  limit: number
): Promise<RecentDish[]> => {
  const rows = await transaction
    .select({
      id: meals.id,
      name: meals.name,
      nameKey: meals.nameKey,
    })
    .from(meals)
    .where(containsWords(meals.nameKey, search))
    .orderBy(...NEWEST_FIRST)
    .limit(DISH_SEARCH_DEPTH)
  const nameKeys = rows.map(({ nameKey }) => nameKey)
  return rows
    .filter(({ nameKey }, index) => nameKeys.indexOf(nameKey) === index)
    .slice(0, limit)
}

/** Returns the latest meal of a recipe, else the latest with the same name. */
export const findLatestMeal = async (
  transaction: Transaction,
  dish: Pick<Meal, 'name' | 'recipeId'>
): Promise<Meal | null> => {
  const findLatest = (filter: SQL): Promise<Meal | undefined> =>
    transaction
      .select()
      .from(meals)
      .where(filter)
      .orderBy(desc(meals.cookedAt))
      .limit(1)
      .get()

  const recipeMeal =
    dish.recipeId === null
      ? undefined
      : await findLatest(eq(meals.recipeId, dish.recipeId))
  return (
    recipeMeal ??
    (await findLatest(eq(meals.nameKey, foldText(dish.name)))) ??
    null
  )
}

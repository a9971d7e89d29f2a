import { eq, sql } from 'drizzle-orm'
import { getCalendarDay } from '../../domain/calendar'
import {
  deriveMealColumns,
  isMealDayAllowed,
  type Meal,
  type MealInput,
} from '../../domain/savings/meal'
import type { StampOutcome } from '../../domain/savings/stamps'
import type { Transaction } from '../database'
import { refreshCookCounts } from '../recipes/cookCounts'
import { meals, recipes } from '../schema'
import { findPlanEntryId } from './planLink'
import { evaluateStamp, fillFreedSlot } from './stamps'

export interface SaveMealResult {
  savings: number
  stampOutcome: StampOutcome
}

export const findMeal = async (
  transaction: Transaction,
  mealId: string
): Promise<Meal | null> =>
  (await transaction.select().from(meals).where(eq(meals.id, mealId)).get()) ??
  null

/** Returns the instant and the day that `input` gives its meal. */
const resolveDate = (
  input: MealInput,
  storedMeal: Meal | null,
  now: Date
): Pick<Meal, 'cookedAt' | 'day'> => {
  if (storedMeal && input.cookedAt === null) {
    return { cookedAt: storedMeal.cookedAt, day: storedMeal.day }
  }
  const instant = input.cookedAt === null ? now : new Date(input.cookedAt)
  const day = getCalendarDay(instant)
  const today = getCalendarDay(now)
  if (!isMealDayAllowed(day, today, storedMeal?.day)) {
    throw new RangeError(`Meal day ${day} is later than today, ${today}`)
  }
  return { cookedAt: instant.toISOString(), day }
}

/** Inserts or replaces `meal`, then settles the stamps of the days it touches. */
const writeMeal = async (
  transaction: Transaction,
  meal: Meal,
  storedMeal: Meal | null,
  now: Date
): Promise<SaveMealResult> => {
  const keptEntryId =
    storedMeal?.day === meal.day ? storedMeal.planEntryId : null
  const row = {
    ...meal,
    planEntryId: keptEntryId ?? (await findPlanEntryId(transaction, meal)),
    // The recipe may have been deleted since `meal` was read.
    recipeId: sql`(select id from ${recipes} where id = ${meal.recipeId})`,
  }
  await (storedMeal
    ? transaction.update(meals).set(row).where(eq(meals.id, meal.id))
    : transaction.insert(meals).values(row))
  await refreshCookCounts(transaction, [storedMeal?.recipeId, meal.recipeId])

  const stampOutcome = await evaluateStamp(transaction, meal, now)
  if (storedMeal) await fillFreedSlot(transaction, storedMeal.day, now)
  return { savings: meal.savings, stampOutcome }
}

/**
 * Logs a meal, or edits the one with `input.id`. An edit ignores
 * `input.planEntryId`: it keeps the stored link unless the day changes.
 */
export const saveMeal = async (
  transaction: Transaction,
  input: MealInput,
  now: Date
): Promise<SaveMealResult> => {
  const storedMeal = await findMeal(transaction, input.id)
  const meal: Meal = {
    ...input,
    ...deriveMealColumns(input),
    ...resolveDate(input, storedMeal, now),
    planEntryId: storedMeal ? null : input.planEntryId,
    createdAt: storedMeal?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  }
  return writeMeal(transaction, meal, storedMeal, now)
}

/** Returns the deleted meal, for `restoreMeal`, or null if there was none. */
export const deleteMeal = async (
  transaction: Transaction,
  mealId: string,
  now: Date
): Promise<Meal | null> => {
  const [meal] = await transaction
    .delete(meals)
    .where(eq(meals.id, mealId))
    .returning()
  if (!meal) return null
  await refreshCookCounts(transaction, [meal.recipeId])

  // A deleted meal loses its stamp exactly as a meal that saves nothing does.
  await evaluateStamp(transaction, { ...meal, savings: 0 }, now)
  await fillFreedSlot(transaction, meal.day, now)
  return meal
}

/** Undoes `deleteMeal`. It changes nothing if the meal exists. */
export const restoreMeal = async (
  transaction: Transaction,
  meal: Meal,
  now: Date
): Promise<void> => {
  if (await findMeal(transaction, meal.id)) return
  await writeMeal(transaction, meal, null, now)
}

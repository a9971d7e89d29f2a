import { and, eq, gt, isNull, or } from 'drizzle-orm'
import type { CalendarDay } from '../../domain/calendar'
import { getDishGlyph } from '../../domain/dishGlyph'
import type { Meal } from '../../domain/savings/meal'
import {
  getStampOutcome,
  isStampAwarded,
  type StampContext,
  type StampOutcome,
} from '../../domain/savings/stamps'
import type { Transaction } from '../database'
import { generateId } from '../generateId'
import { meals, stamps } from '../schema'
import { getCurrentBookRow, updateBookState } from './stampBooks'

type StampedMeal = Pick<Meal, 'id' | 'name' | 'day' | 'savings'>

const readStampState = async (
  transaction: Transaction,
  mealId: string,
  day: CalendarDay
): Promise<{ context: StampContext; currentBookId: string }> => {
  const book = await getCurrentBookRow(transaction)
  const rows = await transaction
    .select({ mealId: stamps.mealId, bookId: stamps.bookId })
    .from(stamps)
    .where(or(eq(stamps.mealId, mealId), eq(stamps.day, day)))

  const stamp = rows.find((row) => row.mealId === mealId)
  const isUnredeemed = stamp?.bookId === null || stamp?.bookId === book.id
  return {
    currentBookId: book.id,
    context: {
      ownStamp: !stamp ? 'none' : isUnredeemed ? 'unredeemed' : 'redeemed',
      otherStampCount: rows.length - (stamp ? 1 : 0),
      isBookFull: book.state === 'full',
    },
  }
}

/** Returns the context in which the meal `mealId` would be saved on `day`. */
export const getStampContext = async (
  transaction: Transaction,
  mealId: string,
  day: CalendarDay
): Promise<StampContext> =>
  (await readStampState(transaction, mealId, day)).context

/** Awards, updates or removes the stamp of `meal`, as the rules require. */
export const evaluateStamp = async (
  transaction: Transaction,
  meal: StampedMeal,
  now: Date
): Promise<StampOutcome> => {
  const { context, currentBookId } = await readStampState(
    transaction,
    meal.id,
    meal.day
  )
  const outcome = getStampOutcome(meal.savings, context)
  const mealFields = { day: meal.day, glyph: getDishGlyph(meal.name) }
  const isOwnStamp = eq(stamps.mealId, meal.id)

  if (outcome === 'kept') {
    await transaction.update(stamps).set(mealFields).where(isOwnStamp)
  } else if (isStampAwarded(outcome)) {
    await transaction.insert(stamps).values({
      ...mealFields,
      id: generateId(),
      mealId: meal.id,
      bookId: outcome === 'earned' ? currentBookId : null,
      awardedAt: now.toISOString(),
    })
    await updateBookState(transaction)
  } else if (context.ownStamp === 'unredeemed') {
    await transaction.delete(stamps).where(isOwnStamp)
    await updateBookState(transaction)
  }
  return outcome
}

/**
 * Offers a stamp to the earliest meal of `day` that saved money and has none.
 * One write frees at most one slot of a day, so one candidate is enough.
 */
export const fillFreedSlot = async (
  transaction: Transaction,
  day: CalendarDay,
  now: Date
): Promise<void> => {
  const meal = await transaction
    .select({ id: meals.id, name: meals.name, savings: meals.savings })
    .from(meals)
    .leftJoin(stamps, eq(stamps.mealId, meals.id))
    .where(and(eq(meals.day, day), gt(meals.savings, 0), isNull(stamps.id)))
    .orderBy(meals.cookedAt, meals.id)
    .limit(1)
    .get()
  if (meal) await evaluateStamp(transaction, { ...meal, day }, now)
}

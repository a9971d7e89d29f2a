import { and, eq, isNull, or } from 'drizzle-orm'
import { comparePositions } from '../../domain/planner/planEntry'
import type { Meal } from '../../domain/savings/meal'
import { foldText } from '../../domain/text'
import type { Transaction } from '../database'
import { meals, planEntries, recipes } from '../schema'

/**
 * Returns the id of the plan entry that `meal` fulfils: `meal.planEntryId` if
 * no meal is linked to it, else the first such entry of the meal's day with
 * the same recipe or name.
 */
export const findPlanEntryId = async (
  transaction: Transaction,
  meal: Pick<Meal, 'planEntryId' | 'recipeId' | 'nameKey' | 'day'>
): Promise<string | null> => {
  const entries = await transaction
    .select({
      id: planEntries.id,
      date: planEntries.date,
      slot: planEntries.slot,
      isSkipped: planEntries.isSkipped,
      recipeId: planEntries.recipeId,
      freeText: planEntries.freeText,
      recipeTitle: recipes.title,
    })
    .from(planEntries)
    .leftJoin(recipes, eq(recipes.id, planEntries.recipeId))
    .leftJoin(meals, eq(meals.planEntryId, planEntries.id))
    .where(
      and(
        or(
          eq(planEntries.date, meal.day),
          meal.planEntryId ? eq(planEntries.id, meal.planEntryId) : undefined
        ),
        isNull(meals.id)
      )
    )
  if (entries.some(({ id }) => id === meal.planEntryId)) return meal.planEntryId

  const [firstMatch] = entries
    .filter(
      ({ recipeId, recipeTitle, freeText }) =>
        (recipeId !== null && recipeId === meal.recipeId) ||
        foldText(recipeTitle ?? freeText ?? '') === meal.nameKey
    )
    .sort(
      (left, right) =>
        Number(left.isSkipped) - Number(right.isSkipped) ||
        comparePositions(left, right)
    )
  return firstMatch?.id ?? null
}

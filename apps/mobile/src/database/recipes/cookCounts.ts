import { count, eq, sql } from 'drizzle-orm'
import { isAnyOf } from '../conditions'
import type { Transaction } from '../database'
import { meals, recipes } from '../schema'

/**
 * Recounts the meals of `recipeIds`, or of every recipe. Each write that links
 * or unlinks a meal calls it with the meal's old and new `recipeId`.
 */
export const refreshCookCounts = async (
  transaction: Transaction,
  recipeIds?: readonly (string | null | undefined)[]
): Promise<void> => {
  const linkedIds = recipeIds?.filter((id) => typeof id === 'string')
  if (linkedIds?.length === 0) return
  const mealCount = transaction
    .select({ count: count() })
    .from(meals)
    .where(eq(meals.recipeId, recipes.id))
  await transaction
    .update(recipes)
    .set({ cookCount: sql`${mealCount}` })
    .where(linkedIds && isAnyOf(recipes.id, linkedIds))
}

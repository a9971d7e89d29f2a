import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import {
  resolveRecipeCost,
  type RecipeCost,
} from '../../domain/recipes/recipeCost'
import { isAnyOf } from '../conditions'
import type { Transaction } from '../database'
import {
  changedPrices,
  ingredientPrices,
  ingredients,
  recipes,
} from '../schema'

/** Sorts a recipe whose cost is unknown after all others. */
export const UNKNOWN_COST_SORT_KEY = Number.MAX_SAFE_INTEGER

/** Keeps one transaction well under a frame. */
export const RECIPES_PER_PRICE_BATCH = 50

// `tallyCosts` in SQL, so that costing many recipes reads no ingredient rows
// into JavaScript. A property test holds the two equal.
const LINE_COST = sql`coalesce(${ingredients.cost}, round(${ingredientPrices.price} * ${ingredients.baseQuantity} / ${ingredientPrices.baseQuantity}))`
const TALLY = {
  knownSum: sql<number>`total(${LINE_COST})`,
  pricedCount: sql<number>`count(${LINE_COST})`,
  lineCount: sql<number>`count(coalesce(${ingredients.cost}, ${ingredients.priceKey}))`,
}
const PRICE_JOIN = eq(ingredientPrices.key, ingredients.priceKey)

/** Returns the cost of each of `recipeIds` that exists, in one statement. */
export const getRecipeCosts = async (
  transaction: Transaction,
  recipeIds: readonly string[]
): Promise<Map<string, RecipeCost>> => {
  const rows = await transaction
    .select({ id: recipes.id, costEstimate: recipes.costEstimate, ...TALLY })
    .from(recipes)
    .leftJoin(ingredients, eq(ingredients.recipeId, recipes.id))
    .leftJoin(ingredientPrices, PRICE_JOIN)
    .where(isAnyOf(recipes.id, recipeIds))
    .groupBy(recipes.id)
  return new Map(
    rows.map(({ id, costEstimate, ...tally }) => [
      id,
      resolveRecipeCost(costEstimate, tally),
    ])
  )
}

/** Recomputes `costSortKey` for the recipes that match `condition`, or all. */
export const refreshCostSortKeys = async (
  transaction: Transaction,
  condition?: SQL
): Promise<void> => {
  const completeSum = transaction
    .select({
      sum: sql`CASE WHEN ${TALLY.pricedCount} = ${TALLY.lineCount} THEN sum(${LINE_COST}) END`,
    })
    .from(ingredients)
    .leftJoin(ingredientPrices, PRICE_JOIN)
    .where(eq(ingredients.recipeId, recipes.id))
  await transaction
    .update(recipes)
    .set({
      costSortKey: sql`coalesce(1.0 * coalesce(${recipes.costEstimate}, ${completeSum}) / ${recipes.servings}, ${UNKNOWN_COST_SORT_KEY})`,
    })
    .where(condition)
}

/**
 * Recomputes `costSortKey` for the next recipes that use a changed price.
 * Returns false if no change was pending.
 */
export const applyChangedPriceBatch = async (
  transaction: Transaction
): Promise<boolean> => {
  const change = await transaction.select().from(changedPrices).limit(1).get()
  if (change === undefined) return false

  const rows = await transaction
    .selectDistinct({ recipeId: ingredients.recipeId })
    .from(ingredients)
    .where(
      and(
        eq(ingredients.priceKey, change.key),
        gt(ingredients.recipeId, change.lastRecipeId)
      )
    )
    .orderBy(ingredients.recipeId)
    .limit(RECIPES_PER_PRICE_BATCH)
  const recipeIds = rows.map(({ recipeId }) => recipeId)
  await refreshCostSortKeys(transaction, isAnyOf(recipes.id, recipeIds))

  // Only a full batch has an id at this index.
  const lastRecipeId = recipeIds[RECIPES_PER_PRICE_BATCH - 1]
  const isThisChange = eq(changedPrices.key, change.key)
  await (lastRecipeId === undefined
    ? transaction.delete(changedPrices).where(isThisChange)
    : transaction
        .update(changedPrices)
        .set({ lastRecipeId })
        .where(isThisChange))
  return true
}

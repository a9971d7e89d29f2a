import { eq, sql, type SQL } from 'drizzle-orm'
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
      costSortKey: sql`1.0 * coalesce(${recipes.costEstimate}, ${completeSum}) / ${recipes.servings}`,
    })
    .where(condition)
}

/** Brings `costSortKey` up to date with the prices that have changed. */
export const applyChangedPrices = async (
  transaction: Transaction
): Promise<void> => {
  const change = await transaction.select().from(changedPrices).limit(1).get()
  if (change === undefined) return
  await refreshCostSortKeys(
    transaction,
    sql`${recipes.costEstimate} IS NULL AND ${recipes.id} IN (SELECT ${ingredients.recipeId} FROM ${ingredients} WHERE ${ingredients.priceKey} IN ${changedPrices})`
  )
  await transaction.delete(changedPrices)
}

import { eq } from 'drizzle-orm'
import { getPriceKey } from '../../domain/prices/ingredientPrice'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { isAnyOf } from '../conditions'
import type { Transaction } from '../database'
import { generateId } from '../generateId'
import { insertRows } from '../insertRows'
import { convertRecipeEntriesToFreeText } from '../planner/planEntries'
import { learnPrices } from '../prices/prices'
import { ingredients, recipes, steps } from '../schema'
import { refreshCostSortKeys } from './recipeCosts'
import {
  createIngredientRows,
  createRecipeRow,
  createStepRows,
} from './recipeRows'

export interface IdentifiedDraft {
  id: string
  draft: RecipeDraft
}

const insertContents = async (
  transaction: Transaction,
  entries: readonly IdentifiedDraft[]
): Promise<void> => {
  await insertRows(
    transaction,
    ingredients,
    entries.flatMap(({ id, draft }) => createIngredientRows(id, draft))
  )
  await insertRows(
    transaction,
    steps,
    entries.flatMap(({ id, draft }) => createStepRows(id, draft))
  )
  const ids = entries.map(({ id }) => id)
  await refreshCostSortKeys(transaction, isAnyOf(recipes.id, ids))
}

/** Adds recipes that the cook did not type, so it learns no prices. */
export const insertRecipes = async (
  transaction: Transaction,
  drafts: readonly RecipeDraft[],
  now: Date
): Promise<string[]> => {
  const entries = drafts.map((draft) => ({ id: generateId(), draft }))
  await insertRows(
    transaction,
    recipes,
    entries.map(({ id, draft }) => createRecipeRow(id, draft, now))
  )
  await insertContents(transaction, entries)
  return entries.map(({ id }) => id)
}

/**
 * Creates or replaces the recipe `id`, and learns prices from the ingredient
 * costs that are new. An unchanged cost must not replace a later price.
 */
export const saveRecipe = async (
  transaction: Transaction,
  { id, draft }: IdentifiedDraft,
  now: Date
): Promise<void> => {
  const row = createRecipeRow(id, draft, now)
  await transaction
    .insert(recipes)
    .values(row)
    .onConflictDoUpdate({
      target: recipes.id,
      set: { ...row, id: undefined, createdAt: undefined },
    })
  const previousLines = await transaction
    .delete(ingredients)
    .where(eq(ingredients.recipeId, id))
    .returning({ priceKey: ingredients.priceKey, cost: ingredients.cost })
  await transaction.delete(steps).where(eq(steps.recipeId, id))

  const previousCosts = new Set(
    previousLines.map(({ priceKey, cost }) => `${cost} ${priceKey}`)
  )
  const newlyCostedLines = draft.ingredients.filter(
    (line) =>
      line.cost !== null &&
      !previousCosts.has(`${line.cost} ${getPriceKey(line)}`)
  )
  await learnPrices(transaction, newlyCostedLines, now)
  await insertContents(transaction, [{ id, draft }])
}

export const setRecipeFavorite = async (
  transaction: Transaction,
  { id, isFavorite }: { id: string; isFavorite: boolean }
): Promise<void> => {
  await transaction
    .update(recipes)
    .set({ isFavorite })
    .where(eq(recipes.id, id))
}

/** Plan entries become free text with the title; meals only lose their link. */
export const deleteRecipe = async (
  transaction: Transaction,
  id: string
): Promise<void> => {
  const recipe = await transaction
    .select({ title: recipes.title })
    .from(recipes)
    .where(eq(recipes.id, id))
    .get()
  if (recipe === undefined) return
  await convertRecipeEntriesToFreeText(transaction, id, recipe.title)
  await transaction.delete(recipes).where(eq(recipes.id, id))
}

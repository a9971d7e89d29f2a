import { and, count, eq, or, sql } from 'drizzle-orm'
import { getLineCost, tallyCosts } from '../../domain/prices/ingredientPrice'
import type { Recipe, RecipeDraft } from '../../domain/recipes/recipe'
import { resolveRecipeCost } from '../../domain/recipes/recipeCost'
import { getSourceUrlKey } from '../../domain/recipes/sourceUrl'
import type { Transaction } from '../database'
import { getPrices } from '../prices/prices'
import { ingredients, meals, planEntries, recipes, steps } from '../schema'
import { deriveRecipeColumns } from './recipeRows'

export interface RecipeUsage {
  mealCount: number
  /** The savings of those meals, in hundredths. */
  savings: number
  planEntryCount: number
}

export const getRecipe = async (
  transaction: Transaction,
  id: string
): Promise<Recipe | null> => {
  const row = await transaction
    .select()
    .from(recipes)
    .where(eq(recipes.id, id))
    .get()
  if (row === undefined) return null
  const {
    titleKey,
    searchText,
    tagTokens,
    sourceUrlKey,
    costSortKey,
    cookCount,
    ...recipe
  } = row

  const ingredientRows = await transaction
    .select()
    .from(ingredients)
    .where(eq(ingredients.recipeId, id))
    .orderBy(ingredients.position)
  const stepRows = await transaction
    .select({ text: steps.text })
    .from(steps)
    .where(eq(steps.recipeId, id))
    .orderBy(steps.position)
  const prices = await getPrices(
    transaction,
    ingredientRows.flatMap(({ priceKey }) => priceKey ?? [])
  )

  return {
    ...recipe,
    ingredients: ingredientRows.map(
      ({ id, recipeId, position, priceKey, baseQuantity, ...line }) => ({
        ...line,
        knownCost: getLineCost(line, prices),
      })
    ),
    steps: stepRows.map(({ text }) => text),
    cost: resolveRecipeCost(
      recipe.costEstimate,
      tallyCosts(ingredientRows, prices)
    ),
  }
}

export const getRecipeUsage = async (
  transaction: Transaction,
  id: string
): Promise<RecipeUsage> => {
  const usage = await transaction
    .select({
      mealCount: count(),
      savings: sql<number>`total(${meals.savings})`,
      planEntryCount: sql<number>`${transaction.$count(planEntries, eq(planEntries.recipeId, id))}`,
    })
    .from(meals)
    .where(eq(meals.recipeId, id))
    .get()
  return usage ?? { mealCount: 0, savings: 0, planEntryCount: 0 }
}

export const findRecipeBySourceUrl = async (
  transaction: Transaction,
  url: string
): Promise<Pick<Recipe, 'id' | 'title'> | null> => {
  const recipe = await transaction
    .select({ id: recipes.id, title: recipes.title })
    .from(recipes)
    .where(eq(recipes.sourceUrlKey, getSourceUrlKey(url)))
    .limit(1)
    .get()
  return recipe ?? null
}

/** A duplicate has the same title, and the same page or ingredient names. */
export const hasDuplicateRecipe = async (
  transaction: Transaction,
  draft: RecipeDraft
): Promise<boolean> => {
  const { titleKey, searchText, sourceUrlKey } = deriveRecipeColumns(draft)
  const duplicateCount = await transaction.$count(
    recipes,
    and(
      eq(recipes.titleKey, titleKey),
      or(
        eq(recipes.searchText, searchText),
        sql`${recipes.sourceUrlKey} = ${sourceUrlKey}`
      )
    )
  )
  return duplicateCount > 0
}

import { eq } from 'drizzle-orm'
import type { CalendarDay } from '../../domain/calendar'
import type { Meal } from '../../domain/savings/meal'
import {
  buildDishPrefill,
  getPlannedInstant,
  shortenMealName,
  type DishPrefill,
  type DishSuggestion,
  type LinkedRecipe,
  type MealSource,
} from '../../domain/savings/prefill'
import { containsWords } from '../conditions'
import type { Transaction } from '../database'
import { getRecipeCosts } from '../recipes/recipeCosts'
import { planEntries, recipes } from '../schema'
import { findLatestMeal, listRecentDishes } from './history'
import { findMeal } from './meals'

const SUGGESTION_COUNT = 8

export interface MealPrefill extends DishPrefill {
  /** Null for a new meal, and when `mealId` names none. */
  storedMeal: Meal | null
  planEntryId: string | null
  cookedAt: string | null
}

const findLinkedRecipe = async (
  transaction: Transaction,
  recipeId: string
): Promise<LinkedRecipe | null> => {
  const recipe = await transaction
    .select({
      id: recipes.id,
      title: recipes.title,
      servings: recipes.servings,
    })
    .from(recipes)
    .where(eq(recipes.id, recipeId))
    .get()
  const cost = (await getRecipeCosts(transaction, [recipeId])).get(recipeId)
  return recipe && cost ? { ...recipe, cost } : null
}

/** Gathers what the Log Meal form starts with. A deleted source is ignored. */
export const getMealPrefill = async (
  transaction: Transaction,
  source: MealSource,
  today: CalendarDay
): Promise<MealPrefill> => {
  const sourceMealId = source.mealId ?? source.repeatMealId
  const meal = sourceMealId ? await findMeal(transaction, sourceMealId) : null
  const entry = source.planEntryId
    ? await transaction
        .select()
        .from(planEntries)
        .where(eq(planEntries.id, source.planEntryId))
        .get()
    : undefined
  const recipeId = meal?.recipeId ?? source.recipeId ?? entry?.recipeId ?? null
  const recipe = recipeId ? await findLinkedRecipe(transaction, recipeId) : null
  const name = shortenMealName(
    meal?.name ?? recipe?.title ?? entry?.freeText ?? ''
  )

  return {
    ...buildDishPrefill({
      name,
      recipe,
      pastMeal: meal ?? (await findLatestMeal(transaction, { name, recipeId })),
      isRepeat: meal !== null,
      servings: source.servings ?? entry?.servings,
    }),
    storedMeal: source.mealId ? meal : null,
    planEntryId: entry?.id ?? null,
    cookedAt: entry ? getPlannedInstant(entry, today) : null,
  }
}

/** Lists matching past dishes, then matching recipes that are not among them. */
export const listDishSuggestions = async (
  transaction: Transaction,
  search: string
): Promise<DishSuggestion[]> => {
  const dishes = await listRecentDishes(transaction, search, SUGGESTION_COUNT)
  const matchingRecipes = await transaction
    .select({
      id: recipes.id,
      title: recipes.title,
      titleKey: recipes.titleKey,
    })
    .from(recipes)
    .where(containsWords(recipes.titleKey, search))
    .orderBy(recipes.titleKey)
    .limit(SUGGESTION_COUNT)

  return [
    ...dishes.map(({ id, name }) => ({ name, repeatMealId: id })),
    ...matchingRecipes
      .filter(
        ({ titleKey }) => !dishes.some(({ nameKey }) => nameKey === titleKey)
      )
      .map(({ id, title }) => ({ name: shortenMealName(title), recipeId: id })),
  ]
}

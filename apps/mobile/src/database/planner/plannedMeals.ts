import { between, desc, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { addDays, type CalendarDay } from '../../domain/calendar'
import { estimatePlannedMeal } from '../../domain/planner/estimate'
import {
  comparePositions,
  isOpenEntry,
  type PlannedMeal,
} from '../../domain/planner/planEntry'
import { foldText } from '../../domain/text'
import type { Transaction } from '../database'
import { getRecipeCosts } from '../recipes/recipeCosts'
import { meals, planEntries, recipes } from '../schema'

/** Within this many days, a weekday's name identifies one date. */
const MISSED_MEAL_DAY_COUNT = 6

/** Selects the id of the latest meal for each of `values` in `column`. */
const selectLatestMealIds = (
  column: SQLiteColumn,
  values: (string | null)[]
): SQL =>
  sql`SELECT (
    SELECT ${meals.id} FROM ${meals} WHERE ${column} = dish.value
    ORDER BY ${meals.cookedAt} DESC LIMIT 1
  ) FROM json_each(${JSON.stringify([...new Set(values)])}) AS dish`

/** Lists the latest meal of each recipe and of each name, newest first. */
const listLatestMeals = (
  transaction: Transaction,
  dishes: { recipeId: string | null; nameKey: string }[]
) => {
  const recipeIds = dishes.map(({ recipeId }) => recipeId)
  const nameKeys = dishes.map(({ nameKey }) => nameKey)
  return transaction
    .select({
      recipeId: meals.recipeId,
      nameKey: meals.nameKey,
      servings: meals.servings,
      homeCost: meals.homeCost,
      outsidePrice: meals.outsidePrice,
    })
    .from(meals)
    .where(
      sql`${meals.id} IN (
        ${selectLatestMealIds(meals.recipeId, recipeIds)}
        UNION ALL ${selectLatestMealIds(meals.nameKey, nameKeys)}
      )`
    )
    .orderBy(desc(meals.cookedAt))
}

const listLoggedMeals = (transaction: Transaction, entryIds: string[]) =>
  transaction
    .select({
      planEntryId: meals.planEntryId,
      meal: { id: meals.id, homeCost: meals.homeCost, savings: meals.savings },
    })
    .from(meals)
    .where(inArray(meals.planEntryId, entryIds))

/** Lists the entries from `firstDay` to `lastDay`, by day and slot. */
export const listPlannedMeals = async (
  transaction: Transaction,
  firstDay: CalendarDay,
  lastDay: CalendarDay
): Promise<PlannedMeal[]> => {
  const rows = await transaction
    .select({
      entry: planEntries,
      recipe: {
        title: recipes.title,
        imageUrl: recipes.imageUrl,
        servings: recipes.servings,
      },
    })
    .from(planEntries)
    .leftJoin(recipes, eq(recipes.id, planEntries.recipeId))
    .where(between(planEntries.date, firstDay, lastDay))
    .orderBy(planEntries.createdAt)
  if (rows.length === 0) return []

  const dishes = rows.map(({ entry, recipe }) => {
    const title = recipe?.title ?? entry.freeText ?? ''
    const nameKey = foldText(title)
    return { entry, recipe, title, nameKey, recipeId: entry.recipeId }
  })
  const entryIds = rows.map(({ entry }) => entry.id)
  const loggedMeals = await listLoggedMeals(transaction, entryIds)
  const latestMeals = await listLatestMeals(transaction, dishes)
  const recipeCosts = await getRecipeCosts(
    transaction,
    dishes.flatMap(({ recipeId }) => recipeId ?? [])
  )

  return dishes
    .map(({ entry, recipe, title, nameKey, recipeId }) => {
      const pastMeal =
        latestMeals.find((meal) => recipeId && meal.recipeId === recipeId) ??
        latestMeals.find((meal) => meal.nameKey === nameKey)
      const cost = recipeCosts.get(recipeId ?? '')?.total ?? null
      return {
        ...entry,
        title,
        imageUrl: recipe?.imageUrl ?? null,
        loggedMeal:
          loggedMeals.find(({ planEntryId }) => planEntryId === entry.id)
            ?.meal ?? null,
        ...estimatePlannedMeal(entry.servings, {
          recipe:
            recipe && cost !== null
              ? { cost, servings: recipe.servings }
              : null,
          pastMeal: pastMeal ?? null,
        }),
      }
    })
    .sort(comparePositions)
}

/** Finds the latest open entry of the days just before `today`. */
export const findMissedMeal = async (
  transaction: Transaction,
  today: CalendarDay
): Promise<PlannedMeal | null> => {
  const entries = await listPlannedMeals(
    transaction,
    addDays(today, -MISSED_MEAL_DAY_COUNT),
    addDays(today, -1)
  )
  return entries.filter(isOpenEntry).at(-1) ?? null
}

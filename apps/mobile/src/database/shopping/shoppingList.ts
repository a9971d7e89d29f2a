import { and, between, eq } from 'drizzle-orm'
import { getWeekEnd, type CalendarDay } from '../../domain/calendar'
import { getPriceKey } from '../../domain/prices/ingredientPrice'
import type { Aisle } from '../../domain/shopping/aisle'
import { guessAisle } from '../../domain/shopping/guessAisle'
import { getItemCost } from '../../domain/shopping/itemCost'
import { parseManualItem } from '../../domain/shopping/manualItems'
import {
  mergePlannedLines,
  type PlannedLine,
} from '../../domain/shopping/plannedItems'
import type {
  ShoppingItem,
  UnresolvedItem,
} from '../../domain/shopping/shoppingItem'
import { isAnyOf } from '../conditions'
import type { Transaction } from '../database'
import { getPrices } from '../prices/prices'
import {
  aisleCorrections,
  ingredients,
  manualShoppingItems,
  planEntries,
  recipes,
  shoppingChecks,
  staples,
} from '../schema'

export interface Staple {
  nameKey: string
  name: string
}

export interface ShoppingList {
  items: ShoppingItem[]
  /** Every staple, whether or not this week's plan uses it. */
  staples: Staple[]
}

const listPlannedLines = (
  transaction: Transaction,
  weekStart: CalendarDay
): Promise<PlannedLine[]> =>
  transaction
    .select({
      name: ingredients.name,
      quantity: ingredients.quantity,
      quantityMax: ingredients.quantityMax,
      unit: ingredients.unit,
      packageSize: ingredients.packageSize,
      cost: ingredients.cost,
      date: planEntries.date,
      plannedServings: planEntries.servings,
      recipeId: recipes.id,
      recipeTitle: recipes.title,
      recipeServings: recipes.servings,
    })
    .from(planEntries)
    .innerJoin(recipes, eq(recipes.id, planEntries.recipeId))
    .innerJoin(ingredients, eq(ingredients.recipeId, recipes.id))
    .where(
      and(
        between(planEntries.date, weekStart, getWeekEnd(weekStart)),
        eq(planEntries.isSkipped, false)
      )
    )
    .orderBy(planEntries.date, planEntries.createdAt, ingredients.position)

/** Returns one aisle for each name, so that its different units stay together. */
const getAisles = async (
  transaction: Transaction,
  items: UnresolvedItem[]
): Promise<Map<string, Aisle>> => {
  const nameKeys = items.map(({ nameKey }) => nameKey)
  const corrections = await transaction
    .select()
    .from(aisleCorrections)
    .where(isAnyOf(aisleCorrections.nameKey, nameKeys))

  const aisles = new Map(corrections.map((row) => [row.nameKey, row.aisle]))
  for (const item of items) {
    if (!aisles.has(item.nameKey)) aisles.set(item.nameKey, guessAisle(item))
  }
  return aisles
}

/** Computes a week's list from its plan, checks and manual items. */
export const getShoppingList = async (
  transaction: Transaction,
  weekStart: CalendarDay
): Promise<ShoppingList> => {
  const weekEnd = getWeekEnd(weekStart)
  const lines = await listPlannedLines(transaction, weekStart)
  const checks = await transaction
    .select()
    .from(shoppingChecks)
    .where(between(shoppingChecks.date, weekStart, weekEnd))
  const manualRecords = await transaction
    .select()
    .from(manualShoppingItems)
    .where(between(manualShoppingItems.date, weekStart, weekEnd))
    .orderBy(manualShoppingItems.createdAt)
  const allStaples = await transaction
    .select()
    .from(staples)
    .orderBy(staples.nameKey)

  const stapleKeys = new Set(allStaples.map(({ nameKey }) => nameKey))
  const items = [
    ...mergePlannedLines(lines, checks).filter(
      ({ nameKey }) => !stapleKeys.has(nameKey)
    ),
    ...manualRecords.map(parseManualItem),
  ]
  const aisles = await getAisles(transaction, items)
  const prices = await getPrices(transaction, items.map(getPriceKey))

  return {
    items: items.map((item) => ({
      ...item,
      aisle: aisles.get(item.nameKey) ?? 'other',
      cost: getItemCost(item, prices),
    })),
    staples: allStaples,
  }
}

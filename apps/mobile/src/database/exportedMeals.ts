import type { ExportedMeal } from '../domain/mealsCsv'
import type { Transaction } from './database'
import { meals } from './schema'

/** Returns every meal, oldest first. */
export const listExportedMeals = (
  transaction: Transaction
): Promise<ExportedMeal[]> =>
  transaction.select().from(meals).orderBy(meals.day, meals.cookedAt)

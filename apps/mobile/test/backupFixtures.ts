import { createDraft, insertPrices } from '../dev/sampleData/sampleRecipes'
import { createBackup } from '../src/database/backup/createBackup'
import { addPlanEntry } from '../src/database/planner/planEntries'
import { insertRecipes } from '../src/database/recipes/writeRecipes'
import {
  getCurrentBook,
  redeemBook,
  startStampBook,
} from '../src/database/savings/stampBooks'
import * as schema from '../src/database/schema'
import { addDays } from '../src/domain/calendar'
import { DEFAULT_PREFERENCES } from '../src/domain/preferences'
import { getTestNow, logTestMeal } from './mealFixtures'
import { applyAllChangedPrices } from './recipeFixtures'
import { openTestDatabase } from './testDatabase'

/** Writes rows to every table, with a redeemed book if `meals` fill one. */
export const insertEveryKindOfRecord = async (
  transaction,
  { title = 'Crème fraîche soup', meals = Array(7).fill({}) } = {}
) => {
  const now = getTestNow()
  const date = '2027-01-13'
  await startStampBook(transaction, { size: 5, treatName: 'Gelato' }, now)
  await insertPrices(transaction, { '1 kg rice': 240 }, now)
  const draft = createDraft({
    title,
    ingredients: ['200 g rice', '2 ladles stock', 'salt'],
    steps: ['Simmer for 10 minutes.'],
    dietaryTags: ['vegan'],
  })
  const [recipeId] = await insertRecipes(transaction, [draft], now)
  await applyAllChangedPrices(transaction)
  const entry = {
    id: 'entry',
    date,
    slot: 'dinner',
    freeText: null,
    servings: 2,
  }
  await addPlanEntry(transaction, { ...entry, recipeId }, now)

  const createdAt = now.toISOString()
  await transaction
    .insert(schema.manualShoppingItems)
    .values({ id: 'item', date, line: '2 l milk', isChecked: true, createdAt })
  await transaction
    .insert(schema.shoppingChecks)
    .values({ date, ingredientKey: 'rice', unit: 'g', quantity: 200 })
  await transaction
    .insert(schema.aisleCorrections)
    .values({ nameKey: 'stock', aisle: 'frozen' })
  await transaction
    .insert(schema.staples)
    .values({ nameKey: 'salt', name: 'salt' })

  for (const [age, meal] of meals.entries()) {
    await logTestMeal(transaction, {
      recipeId,
      day: addDays(date, -age),
      ...meal,
    })
  }
  await redeemBook(transaction, (await getCurrentBook(transaction)).id, 5, now)
}

export const readEveryTable = async (transaction) => {
  const tables = {}
  for (const [name, table] of Object.entries(schema)) {
    tables[name] = await transaction.select().from(table)
  }
  return tables
}

/** Returns a backup of 7 meals that saved 28.00 each, and 1 recipe. */
export const createBackupText = async (preferenceChanges = {}) => {
  const database = await openTestDatabase()
  const preferences = { ...DEFAULT_PREFERENCES, ...preferenceChanges }
  return database.runTransaction(async (transaction) => {
    await insertEveryKindOfRecord(transaction)
    return createBackup(transaction, { preferences, now: getTestNow() })
  })
}

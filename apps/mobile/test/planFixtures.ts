import { createDraft } from '../dev/sampleData/sampleRecipes'
import { generateId } from '../src/database/generateId'
import { addPlanEntry } from '../src/database/planner/planEntries'
import { insertRecipes } from '../src/database/recipes/writeRecipes'
import { saveManualItem } from '../src/database/shopping/shoppingChanges'
import { getTestNow } from './mealFixtures'

/** The Monday of the week in which test services start. */
export const TEST_WEEK_START = '2027-01-11'

/** Saves a recipe for 2, with `ingredients` as lines, and returns its id. */
export const insertTestRecipe = async (transaction, fields = {}) => {
  const drafts = [createDraft({ servings: 2, ...fields })]
  const [id] = await insertRecipes(transaction, drafts, getTestNow())
  return id
}

/** Plans a dinner for 2, by default today, and returns the entry's id. */
export const planTestMeal = async (transaction, fields = {}) => {
  const entry = {
    id: generateId(),
    date: '2027-01-13',
    slot: 'dinner',
    recipeId: null,
    freeText: fields.recipeId ? null : 'Curry',
    servings: 2,
    ...fields,
  }
  await addPlanEntry(transaction, entry, getTestNow())
  return entry.id
}

/** Saves a recipe and plans it once. */
export const planTestRecipe = async (
  transaction,
  recipeFields,
  entryFields = {}
) => {
  const recipeId = await insertTestRecipe(transaction, recipeFields)
  const entryId = await planTestMeal(transaction, { recipeId, ...entryFields })
  return { recipeId, entryId }
}

export const addTestItem = (transaction, line, fields = {}) =>
  saveManualItem(transaction, {
    id: generateId(),
    date: '2027-01-13',
    line,
    isChecked: false,
    createdAt: getTestNow().toISOString(),
    ...fields,
  })

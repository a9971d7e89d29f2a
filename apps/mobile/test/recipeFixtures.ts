import { createDraft } from '../dev/sampleData/sampleRecipes'
import { generateId } from '../src/database/generateId'
import { applyChangedPriceBatch } from '../src/database/recipes/recipeCosts'
import { saveRecipe } from '../src/database/recipes/writeRecipes'
import { getTestNow } from './mealFixtures'

/** Saves a recipe as the editor does and returns its id. `costs` are by line. */
export const saveTestRecipe = async (
  transaction,
  { id = generateId(), costs = [], now = getTestNow(), ...fields } = {}
) => {
  const draft = createDraft(fields)
  costs.forEach((cost, index) => {
    draft.ingredients[index].cost = cost
  })
  await saveRecipe(transaction, { id, draft }, now)
  return id
}

export const applyAllChangedPrices = async (transaction) => {
  while (await applyChangedPriceBatch(transaction));
}

/** Returns every row of the tables that recipes and prices touch. */
export const readRecipeTables = (connection) =>
  Promise.all(
    [
      'recipes',
      'ingredients',
      'steps',
      'ingredient_prices',
      'changed_prices',
      'plan_entries',
      'meals',
    ].map((table) => connection.executeStatement(`SELECT * FROM ${table}`, []))
  )

/**
 * Fails each write statement of `task` in turn until it succeeds, and returns
 * the tables as they were after each failure.
 */
export const readTablesAfterEachFailure = async (database, task) => {
  const snapshots = []
  for (;;) {
    database.connection.failWriteAfter(snapshots.length)
    try {
      await database.runTransaction(task)
      return snapshots
    } catch (error) {
      if (error.message !== 'disk I/O error') throw error
      snapshots.push(await readRecipeTables(database.connection))
    }
  }
}

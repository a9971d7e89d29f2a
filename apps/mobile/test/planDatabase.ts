import { startStampBook } from '../src/database/savings/stampBooks'
import { getShoppingList } from '../src/database/shopping/shoppingList'
import { formatItem } from '../src/domain/shopping/shoppingItem'
import { getTestNow } from './mealFixtures'
import { planTestRecipe, TEST_WEEK_START } from './planFixtures'
import { openTestDatabase } from './testDatabase'

// Each test of a file that imports this module gets a new, onboarded database.
let database

/** Calls a repository function in a transaction of its own. */
export const runOperation = (operation, ...args) =>
  database.runTransaction((transaction) => operation(transaction, ...args))

export const resetDatabase = async () => {
  database = await openTestDatabase()
  await runOperation(
    startStampBook,
    { size: 10, treatName: 'Coffee' },
    getTestNow()
  )
}

beforeEach(resetDatabase)

export const getConnection = () => database.connection

/** Plans a new recipe that has `ingredients`. */
export const planLines = (ingredients, entryFields = {}) =>
  runOperation(planTestRecipe, { ingredients }, entryFields)

export const getItems = async (weekStart = TEST_WEEK_START) =>
  (await runOperation(getShoppingList, weekStart)).items

export const getLines = async (weekStart = TEST_WEEK_START) =>
  (await getItems(weekStart)).map((item) => formatItem(item))

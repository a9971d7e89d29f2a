import {
  deleteMeal,
  findMeal,
  restoreMeal,
  saveMeal,
} from '../src/database/savings/meals'
import {
  getCurrentBook,
  redeemBook,
  startStampBook,
} from '../src/database/savings/stampBooks'
import { getTestNow, logTestMeal } from './mealFixtures'
import { openTestDatabase } from './testDatabase'

/**
 * Opens an onboarded database. Each method is one transaction, and each write
 * happens one second after the last.
 */
export const openSavingsDatabase = async ({ bookSize = 5 } = {}) => {
  const { runTransaction, connection } = await openTestDatabase()
  let writeCount = 0
  const getNow = () => new Date(getTestNow().getTime() + 1000 * writeCount++)
  const callRepository = (repositoryFunction, ...args) =>
    runTransaction((transaction) => repositoryFunction(transaction, ...args))
  await callRepository(
    startStampBook,
    { size: bookSize, treatName: 'Coffee' },
    getNow()
  )

  const database = {
    connection,
    callRepository,
    selectRows: (table) =>
      runTransaction(async (transaction) => transaction.select().from(table)),
    findMeal: (id) => callRepository(findMeal, id),
    getBook: () => callRepository(getCurrentBook),
    logMeal: (fields = {}) => callRepository(logTestMeal, fields, getNow()),
    /** Logs one meal for each of `days` and returns their ids. */
    logMeals: (days) =>
      Promise.all(days.map((day) => database.logMeal({ day }))),
    editMeal: async (id, changes) =>
      callRepository(
        saveMeal,
        { ...(await database.findMeal(id)), cookedAt: null, ...changes },
        getNow()
      ),
    deleteMeal: (id) => callRepository(deleteMeal, id, getNow()),
    restoreMeal: (meal) => callRepository(restoreMeal, meal, getNow()),
    redeemBook: async (nextSize = bookSize) =>
      callRepository(
        redeemBook,
        (await database.getBook()).id,
        nextSize,
        getNow()
      ),
  }
  return database
}

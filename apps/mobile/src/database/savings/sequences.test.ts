import fc from 'fast-check'
import { listPastDays } from '../../../test/mealFixtures'
import { openSavingsDatabase } from '../../../test/savingsDatabase'
import { MAX_STAMPS_PER_DAY } from '../../domain/savings/stamps'
import { meals, stampBooks, stamps } from '../schema'
import { getSavingsTotal } from './totals'

// Few days and small books make day limits and full books common.
const DAYS = listPastDays(4)

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'log',
    'log',
    'log',
    'log',
    'edit',
    'edit',
    'delete',
    'undo',
    'redeem'
  ),
  index: fc.nat(),
  day: fc.constantFrom(...DAYS),
  name: fc.constantFrom('Pizza', 'Curry'),
  homeCost: fc.constantFrom(0, 601, 1999),
  outsidePrice: fc.constantFrom(601, 3400, 1_000_000),
  nextBookSize: fc.integer({ min: 5, max: 7 }),
})

/** Applies `operation` to the database and to `model`, a map of id to savings. */
const applyOperation = async (database, model, deletedMeals, operation) => {
  const { type, index, day, nextBookSize, ...fields } = operation
  const savings = Math.max(0, fields.outsidePrice - fields.homeCost)
  const id = [...model.keys()][index % model.size]
  // The same meal can be picked twice, as by a repeated Undo.
  const deletedMeal = deletedMeals[index % deletedMeals.length]

  if (type === 'log') {
    model.set(await database.logMeal({ ...fields, day }), savings)
  } else if (type === 'edit' && id) {
    await database.editMeal(id, { ...fields, cookedAt: `${day}T09:00` })
    model.set(id, savings)
  } else if (type === 'delete' && id) {
    deletedMeals.push(await database.deleteMeal(id))
    model.delete(id)
  } else if (type === 'undo' && deletedMeal) {
    await database.restoreMeal(deletedMeal)
    model.set(deletedMeal.id, model.get(deletedMeal.id) ?? deletedMeal.savings)
  } else if (type === 'redeem') {
    await database.redeemBook(nextBookSize)
  }
}

const readState = async (database) => {
  const stampRows = await database.selectRows(stamps)
  const books = (await database.selectRows(stampBooks)).map((book) => ({
    ...book,
    stamps: stampRows.filter(({ bookId }) => bookId === book.id),
  }))
  return {
    total: await database.callRepository(getSavingsTotal),
    meals: await database.selectRows(meals),
    stamps: stampRows,
    redeemedBooks: books.filter(({ state }) => state === 'redeemed'),
    currentBooks: books.filter(({ state }) => state !== 'redeemed'),
  }
}

/** Calls `checkStep(state, previousState, model)` after each random operation. */
const checkSequences = (checkStep) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 30, maxLength: 60 }),
      async (operations) => {
        const database = await openSavingsDatabase()
        const model = new Map()
        const deletedMeals = []
        let previousState = await readState(database)
        for (const operation of operations) {
          await applyOperation(database, model, deletedMeals, operation)
          const state = await readState(database)
          checkStep(state, previousState, model)
          previousState = state
        }
      }
    ),
    { seed: 20270113, numRuns: 25 }
  )

const expectTotalOfMeals = ({ total }, model) =>
  expect(total).toEqual({
    mealCount: model.size,
    savings: [...model.values()].reduce((sum, savings) => sum + savings, 0),
  })

const expectOneStampPerMeal = (state) =>
  expect(new Set(state.stamps.map(({ mealId }) => mealId)).size).toBe(
    state.stamps.length
  )

/** No day exceeds its limit, and only a day at its limit has a meal waiting. */
const expectDayLimits = (state) => {
  for (const day of DAYS) {
    const stampCount = state.stamps.filter((stamp) => stamp.day === day).length
    const waitingCount = state.meals.filter(
      (meal) =>
        meal.day === day &&
        meal.savings > 0 &&
        !state.stamps.some(({ mealId }) => mealId === meal.id)
    ).length
    expect(stampCount).toBe(
      Math.min(stampCount + waitingCount, MAX_STAMPS_PER_DAY)
    )
  }
}

const expectValidCurrentBook = (state) => {
  const [book, ...otherBooks] = state.currentBooks
  expect(otherBooks).toEqual([])
  expect(book.stamps.length).toBeLessThanOrEqual(book.size)
  expect(book.state).toBe(book.stamps.length === book.size ? 'full' : 'filling')

  const pendingStamps = state.stamps.filter(({ bookId }) => bookId === null)
  for (const { mealId, day } of [...book.stamps, ...pendingStamps]) {
    const meal = state.meals.find(({ id }) => id === mealId)
    expect([meal.day, meal.savings > 0]).toEqual([day, true])
  }
}

test('random logs, edits, deletes, undos and redeems keep every invariant', async () => {
  let maxRedeemedCount = 0
  await checkSequences((state, previousState, model) => {
    expectTotalOfMeals(state, model)
    expectOneStampPerMeal(state)
    expectDayLimits(state)
    expectValidCurrentBook(state)
    expect(state.redeemedBooks).toEqual(
      expect.arrayContaining(previousState.redeemedBooks)
    )
    maxRedeemedCount = Math.max(maxRedeemedCount, state.redeemedBooks.length)
  })
  expect(maxRedeemedCount).toBeGreaterThan(1)
})

import { createDraft } from '../../../dev/sampleData/sampleRecipes'
import {
  buildMealInput,
  getTestNow,
  listPastDays,
  TODAY,
} from '../../../test/mealFixtures'
import { openSavingsDatabase } from '../../../test/savingsDatabase'
import { setTimeZone } from '../../../test/timeZone'
import { addPlanEntry, deletePlanEntries } from '../planner/planEntries'
import {
  deleteRecipe,
  insertRecipes,
  saveRecipe,
} from '../recipes/writeRecipes'
import { meals, recipes, stampBooks, stamps } from '../schema'
import { saveMeal } from './meals'

let database
beforeEach(async () => {
  database = await openSavingsDatabase()
})

const insertRecipe = async (fields = {}) =>
  (
    await database.callRepository(
      insertRecipes,
      [createDraft(fields)],
      getTestNow()
    )
  )[0]

const planMeal = (fields) =>
  database.callRepository(
    addPlanEntry,
    {
      id: 'entry',
      date: TODAY,
      slot: 'dinner',
      recipeId: null,
      freeText: null,
      servings: 2,
      ...fields,
    },
    getTestNow()
  )

const getEntryId = async (mealId) =>
  (await database.findMeal(mealId)).planEntryId

test('savings are never negative', async () => {
  const id = await database.logMeal({ homeCost: 2000, outsidePrice: 1500 })
  expect((await database.findMeal(id)).savings).toBe(0)
})

test('saving the same id twice stores one meal', async () => {
  await Promise.all([
    database.logMeal({ id: 'meal' }),
    database.logMeal({ id: 'meal' }),
  ])
  expect(await database.selectRows(meals)).toHaveLength(1)
})

describe('dates', () => {
  test.each([
    ['Asia/Tokyo', '2027-03-09T07:30:00+09:00', '2027-03-09'],
    ['America/Denver', '2027-02-17T23:30:00-07:00', '2027-02-17'],
    ['America/New_York', '2027-11-07T23:59:00-05:00', '2027-11-07'],
    ['Pacific/Kiritimati', '2027-01-01T00:00:00+14:00', '2027-01-01'],
  ])('in %s, a meal at %s is on %s', async (timeZone, instant, expectedDay) => {
    setTimeZone(timeZone)
    const input = buildMealInput({ cookedAt: null })
    await database.callRepository(saveMeal, input, new Date(instant))
    expect((await database.findMeal(input.id)).day).toBe(expectedDay)
  })

  test.each(['America/Denver', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'saving again in %s moves neither the day nor the instant',
    async (timeZone) => {
      setTimeZone('Asia/Tokyo')
      const id = await database.logMeal({ time: '07:30' })
      const { cookedAt } = await database.findMeal(id)

      setTimeZone(timeZone)
      await database.editMeal(id, {})
      await database.editMeal(id, {})

      expect(await database.findMeal(id)).toMatchObject({
        day: TODAY,
        cookedAt,
      })
    }
  )

  test('a future day is refused', async () => {
    await expect(database.logMeal({ day: '2027-01-14' })).rejects.toThrow(
      'later than today'
    )
  })
})

describe('the plan link', () => {
  test("a meal links to that day's entry with its recipe", async () => {
    const recipeId = await insertRecipe()
    await planMeal({ recipeId })
    expect(await getEntryId(await database.logMeal({ recipeId }))).toBe('entry')
  })

  test("a meal links by a recipe's title", async () => {
    await planMeal({ recipeId: await insertRecipe({ title: 'Pad Thai' }) })
    expect(await getEntryId(await database.logMeal())).toBe('entry')
  })

  test('a meal links by name, without case or accents', async () => {
    await planMeal({ freeText: 'CRÊPES' })
    expect(await getEntryId(await database.logMeal({ name: 'crepes' }))).toBe(
      'entry'
    )
  })

  test.each([
    ['day', { freeText: 'Pad thai', date: '2027-01-12' }],
    ['dish', { freeText: 'Leftovers' }],
  ])('an entry for another %s stays open', async (_name, entry) => {
    await planMeal(entry)
    expect(await getEntryId(await database.logMeal())).toBeNull()
  })

  test('a meal logged from an entry links to it on any day', async () => {
    await planMeal({ freeText: 'Leftovers', date: '2027-01-15' })
    expect(
      await getEntryId(await database.logMeal({ planEntryId: 'entry' }))
    ).toBe('entry')
  })

  test('entries of one day link in slot order, each once', async () => {
    await planMeal({ id: 'dinner', freeText: 'Pad thai' })
    await planMeal({ id: 'lunch', freeText: 'Pad thai', slot: 'lunch' })
    const ids = await database.logMeals([TODAY, TODAY, TODAY])
    expect(await Promise.all(ids.map(getEntryId))).toEqual([
      'lunch',
      'dinner',
      null,
    ])
  })

  test('deleting the meal reopens the entry', async () => {
    await planMeal({ freeText: 'Pad thai' })
    await database.deleteMeal(await database.logMeal())
    expect(await getEntryId(await database.logMeal())).toBe('entry')
  })

  test('renaming the meal keeps the link', async () => {
    await planMeal({ freeText: 'Pad thai' })
    const id = await database.logMeal()
    await database.editMeal(id, { name: 'Pad thai with tofu' })
    expect(await getEntryId(id)).toBe('entry')
  })

  test('moving the meal to another day reopens the entry', async () => {
    await planMeal({ freeText: 'Pad thai' })
    const id = await database.logMeal()
    await database.editMeal(id, { cookedAt: '2027-01-12T12:00' })
    expect(await getEntryId(id)).toBeNull()
  })

  test('undoing a delete links the entry again', async () => {
    await planMeal({ freeText: 'Leftovers' })
    const id = await database.logMeal({ planEntryId: 'entry' })
    await database.restoreMeal(await database.deleteMeal(id))
    expect(await getEntryId(id)).toBe('entry')
  })
})

describe('the recipe link', () => {
  test('a meal keeps its amounts when its recipe changes', async () => {
    const recipeId = await insertRecipe({ costEstimate: 600 })
    const id = await database.logMeal({ recipeId })
    await database.callRepository(
      saveRecipe,
      { id: recipeId, draft: createDraft({ costEstimate: 9900 }) },
      getTestNow()
    )
    expect(await database.findMeal(id)).toMatchObject({
      homeCost: 600,
      savings: 2800,
    })
  })

  test('a meal is restored after its recipe and entry were deleted', async () => {
    const recipeId = await insertRecipe()
    await planMeal({ recipeId })
    const meal = await database.deleteMeal(await database.logMeal({ recipeId }))
    await database.callRepository(deletePlanEntries, ['entry'])
    await database.callRepository(deleteRecipe, recipeId)

    await database.restoreMeal(meal)

    expect(await database.findMeal(meal.id)).toEqual({
      ...meal,
      recipeId: null,
      planEntryId: null,
    })
  })

  test("a recipe's cook count follows its meals", async () => {
    const recipeId = await insertRecipe()
    await database.logMeal({ recipeId })
    await database.deleteMeal(await database.logMeal({ recipeId }))
    await database.editMeal(await database.logMeal({ recipeId }), {
      recipeId: null,
    })
    expect(await database.selectRows(recipes)).toMatchObject([{ cookCount: 1 }])
  })
})

describe('a write that fails at any statement', () => {
  const readTables = () =>
    Promise.all([meals, stamps, stampBooks, recipes].map(database.selectRows))

  test.each([
    [
      'log',
      ({ meal }) =>
        database.logMeal({ recipeId: meal.recipeId, day: '2027-01-01' }),
    ],
    ['edit', ({ meal }) => database.editMeal(meal.id, { outsidePrice: 0 })],
    ['delete', ({ meal }) => database.deleteMeal(meal.id)],
    ['restore', ({ deletedMeal }) => database.restoreMeal(deletedMeal)],
    ['redeem', () => database.redeemBook()],
  ])('leaves every table unchanged: %s', async (_name, write) => {
    const meal = await database.findMeal(
      await database.logMeal({ recipeId: await insertRecipe() })
    )
    const ids = await database.logMeals([
      TODAY,
      TODAY,
      TODAY,
      TODAY,
      ...listPastDays(3),
    ])
    const deletedMeal = await database.deleteMeal(ids.at(-1))
    const expectedTables = await readTables()

    let failureCount = 0
    const tryWrite = () => {
      database.connection.failWriteAfter(failureCount)
      return write({ meal, deletedMeal }).then(
        () => true,
        () => false
      )
    }
    for (; !(await tryWrite()); failureCount += 1) {
      expect(await readTables()).toEqual(expectedTables)
    }
    expect(failureCount).toBeGreaterThanOrEqual(3)
  })
})

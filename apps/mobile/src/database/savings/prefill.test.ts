import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, TODAY } from '../../../test/mealFixtures'
import { openSavingsDatabase } from '../../../test/savingsDatabase'
import { shortenMealName } from '../../domain/savings/prefill'
import { addPlanEntry } from '../planner/planEntries'
import { insertRecipes } from '../recipes/writeRecipes'
import { getMealPrefill, listDishSuggestions } from './prefill'

let database
beforeEach(async () => {
  database = await openSavingsDatabase()
})

const getPrefill = (source) =>
  database.callRepository(getMealPrefill, source, TODAY)

const insertRecipe = async (fields) =>
  (
    await database.callRepository(
      insertRecipes,
      [createDraft({ title: 'Pad thai', servings: 4, ...fields })],
      getTestNow()
    )
  )[0]

const getEntryPrefill = async (date) => {
  const entry = {
    id: 'entry',
    date,
    slot: 'lunch',
    recipeId: null,
    freeText: 'Leftovers',
    servings: 3,
  }
  await database.callRepository(addPlanEntry, entry, getTestNow())
  return getPrefill({ planEntryId: 'entry' })
}

test("a repeat takes the meal's prices, not its recipe's cost", async () => {
  const recipeId = await insertRecipe({ costEstimate: 1000 })
  const repeatMealId = await database.logMeal({
    recipeId,
    servings: 3,
    comparison: 'delivery',
  })
  expect(await getPrefill({ repeatMealId })).toMatchObject({
    storedMeal: null,
    recipe: { id: recipeId },
    servings: 3,
    comparison: 'delivery',
    homeCostBasis: { amount: 600, servings: 3 },
    outsidePriceBasis: { amount: 3400, servings: 3 },
  })
})

test('a recipe gives its cost, and its latest meal the price out', async () => {
  const recipeId = await insertRecipe({ costEstimate: 1000 })
  await database.logMeal({ outsidePrice: 3900 })
  await database.logMeal({ day: '2027-01-01' })
  expect(await getPrefill({ recipeId })).toMatchObject({
    homeCostBasis: { amount: 1000, servings: 4, source: 'recipe' },
    outsidePriceBasis: { amount: 3900, servings: 2, source: 'meal' },
  })
})

test('a partial sum of ingredient costs is not prefilled', async () => {
  await database.callRepository(
    insertPrices,
    { '1 kg rice': 240 },
    getTestNow()
  )
  const recipeId = await insertRecipe({ ingredients: ['500 g rice', '2 eggs'] })
  expect(await getPrefill({ recipeId })).toMatchObject({
    homeCostBasis: null,
    recipe: { cost: { knownSum: 120 } },
  })
})

test("a past entry is dated on its own day, at its slot's time", async () => {
  expect(await getEntryPrefill('2027-01-11')).toMatchObject({
    name: 'Leftovers',
    servings: 3,
    cookedAt: new Date('2027-01-11T12:30').toISOString(),
  })
})

test.each([TODAY, '2027-01-15'])(
  'an entry on %s is dated now',
  async (date) => {
    expect(await getEntryPrefill(date)).toMatchObject({
      planEntryId: 'entry',
      cookedAt: null,
    })
  }
)

test('deleted sources give a blank form', async () => {
  expect(
    await getPrefill({ repeatMealId: 'a', recipeId: 'b', planEntryId: 'c' })
  ).toMatchObject({
    name: '',
    recipe: null,
    planEntryId: null,
  })
})

test.each([
  ['at the limit', 'a'.repeat(80), 'a'.repeat(80)],
  ['at a word boundary', `${'a'.repeat(70)} ${'b'.repeat(10)}`, 'a'.repeat(70)],
  ['ending on a word', `a ${'b'.repeat(78)} c`, `a ${'b'.repeat(78)}`],
  ['without spaces', '𩸽'.repeat(81), '𩸽'.repeat(80)],
])('a title is shortened to 80 characters: %s', (_name, title, expected) => {
  expect(shortenMealName(title)).toBe(expected)
})

test('suggestions list past meals, then other recipes', async () => {
  await insertRecipe({ title: 'Pad Thai' })
  await insertRecipe({ title: 'Soup' })
  const recipeId = await insertRecipe({ title: 'Thai curry' })
  const repeatMealId = await database.logMeal()
  expect(await database.callRepository(listDishSuggestions, 'thai')).toEqual([
    { name: 'Pad thai', repeatMealId },
    { name: 'Thai curry', recipeId },
  ])
})

import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, logTestMeal } from '../../../test/mealFixtures'
import {
  readRecipeTables,
  readTablesAfterEachFailure,
  saveTestRecipe,
} from '../../../test/recipeFixtures'
import { openTestDatabase } from '../../../test/testDatabase'
import { addPlanEntry } from '../planner/planEntries'
import { deletePrices, listPrices } from '../prices/prices'
import { startStampBook } from '../savings/stampBooks'
import { meals, planEntries } from '../schema'
import {
  findRecipeBySourceUrl,
  getRecipe,
  getRecipeUsage,
  hasDuplicateRecipe,
} from './readRecipe'
import { deleteRecipe, insertRecipes } from './writeRecipes'

let database
beforeEach(async () => {
  database = await openTestDatabase()
  await run(startStampBook, { size: 10, treatName: 'Coffee' }, getTestNow())
})

const run = (task, ...args) =>
  database.runTransaction((transaction) => task(transaction, ...args))
const readPrices = () => run(listPrices, '', 0)

const saveUsedRecipe = async () => {
  const recipeId = await run(saveTestRecipe, {
    title: 'Dal',
    ingredients: ['200 g rice'],
    steps: ['Boil.'],
  })
  const entry = {
    id: 'entry',
    date: '2027-01-15',
    slot: 'dinner',
    freeText: null,
    servings: 2,
  }
  await run(addPlanEntry, { ...entry, recipeId }, getTestNow())
  await run(logTestMeal, { name: 'Dal', recipeId })
  return recipeId
}

describe('saving', () => {
  test('a recipe reads back as it was drafted', async () => {
    const fields = {
      title: 'Dal',
      servings: 36,
      source: 'import',
      sourceUrl: 'https://example.com/dal',
      imageUrl: 'https://example.com/dal.jpg',
      language: 'en',
      totalMinutes: 40,
      costEstimate: 0,
      dietaryTags: ['vegan'],
      skill: 'advanced',
      notes: 'Freezes well.',
      isFavorite: true,
      ingredients: [
        'For the dal:',
        '2-3 (14 oz) cans lentils, drained',
        'Salt',
      ],
      steps: ['Boil.', 'Serve.'],
    }
    const id = await run(saveTestRecipe, fields)
    expect(await run(getRecipe, id)).toMatchObject(createDraft(fields))
  })

  test('a second save of an id replaces the recipe and keeps its creation time', async () => {
    await run(saveTestRecipe, {
      id: 'a',
      ingredients: ['1 leek', '1 egg'],
      steps: ['Boil.'],
    })
    await run(saveTestRecipe, {
      id: 'a',
      ingredients: ['1 lime'],
      now: new Date('2028-01-01'),
    })
    expect(await run(getRecipe, 'a')).toMatchObject({
      ingredients: [{ name: 'lime' }],
      steps: [],
      createdAt: getTestNow().toISOString(),
      updatedAt: '2028-01-01T00:00:00.000Z',
    })
  })

  test('a missing yield is stored as 1', async () => {
    const id = await run(saveTestRecipe, { servings: null })
    expect((await run(getRecipe, id)).servings).toBe(1)
  })

  test('a long step is stored as several with all its text', async () => {
    const text = 'Stir the pot and wait. '.repeat(50).trim()
    const { steps } = await run(
      getRecipe,
      await run(saveTestRecipe, { steps: [text] })
    )
    expect(steps).toHaveLength(3)
    expect(steps.join(' ')).toBe(text)
  })

  test('a recipe may have any number of ingredients', async () => {
    const id = await run(saveTestRecipe, {
      ingredients: Array(3000).fill('1 egg'),
    })
    expect((await run(getRecipe, id)).ingredients).toHaveLength(3000)
  })
})

describe('learning prices', () => {
  const RICE = { id: 'a', ingredients: ['200 g rice'], costs: [60] }

  test('a typed cost prices another recipe', async () => {
    await run(saveTestRecipe, RICE)
    const id = await run(saveTestRecipe, { ingredients: ['1 kg Rice'] })
    expect((await run(getRecipe, id)).cost.total).toBe(300)
  })

  test('an AI estimate teaches no price', async () => {
    await run(saveTestRecipe, {
      source: 'ai',
      costEstimate: 500,
      ingredients: ['200 g rice'],
    })
    expect(await readPrices()).toEqual([])
  })

  test('an unchanged cost does not replace a later price', async () => {
    await run(saveTestRecipe, RICE)
    await run(insertPrices, { '1 kg rice': 500 }, getTestNow())
    await run(saveTestRecipe, { ...RICE, title: 'Renamed' })
    expect(await readPrices()).toMatchObject([{ price: 500 }])
  })

  test('a changed cost replaces the price', async () => {
    await run(saveTestRecipe, RICE)
    await run(saveTestRecipe, { ...RICE, costs: [80] })
    expect(await readPrices()).toMatchObject([{ quantity: 200, price: 80 }])
  })

  test('a cost that agrees with the price keeps its amount bought', async () => {
    await run(insertPrices, { '1 kg rice': 300 }, getTestNow())
    await run(saveTestRecipe, RICE)
    expect(await readPrices()).toMatchObject([{ quantity: 1, unit: 'kg' }])
  })

  test('an ingredient has a price by weight beside one by volume', async () => {
    await run(saveTestRecipe, {
      ingredients: ['200 g rice', '1 cup rice'],
      costs: [60, 55],
    })
    expect(await readPrices()).toHaveLength(2)
  })
})

describe('deleting', () => {
  test('plan entries become free text with the title', async () => {
    await run(deleteRecipe, await saveUsedRecipe())
    expect(
      await run((transaction) => transaction.select().from(planEntries))
    ).toMatchObject([{ recipeId: null, freeText: 'Dal' }])
  })

  test('meals lose only their link', async () => {
    const recipeId = await saveUsedRecipe()
    const readMeals = () =>
      run((transaction) => transaction.select().from(meals))
    const [meal] = await readMeals()
    await run(deleteRecipe, recipeId)
    expect(await readMeals()).toEqual([{ ...meal, recipeId: null }])
  })

  test('the usage counts what a delete affects', async () => {
    expect(await run(getRecipeUsage, await saveUsedRecipe())).toEqual({
      mealCount: 1,
      savings: 2800,
      planEntryCount: 1,
    })
  })

  test('a second delete changes nothing', async () => {
    const recipeId = await saveUsedRecipe()
    await run(deleteRecipe, recipeId)
    const expected = await readRecipeTables(database.connection)
    await run(deleteRecipe, recipeId)
    expect(await readRecipeTables(database.connection)).toEqual(expected)
  })
})

describe('duplicates', () => {
  const DAL = {
    title: 'Dal',
    sourceUrl: 'https://example.com/dal',
    ingredients: ['1 leek'],
  }

  test('a recipe is found by another link to its page', async () => {
    const id = await run(saveTestRecipe, DAL)
    expect(await run(findRecipeBySourceUrl, 'www.example.com/dal/')).toEqual({
      id,
      title: 'Dal',
    })
  })

  test.each([
    ['the same title and page', { title: 'DAL', ingredients: [] }, true],
    ['the same title and ingredients', { sourceUrl: null }, true],
    ['only the same title', { sourceUrl: null, ingredients: ['1 egg'] }, false],
    ['another title', { title: 'Raita' }, false],
  ])('a draft with %s', async (_name, changes, expected) => {
    await run(saveTestRecipe, DAL)
    expect(
      await run(hasDuplicateRecipe, createDraft({ ...DAL, ...changes }))
    ).toBe(expected)
  })
})

test.each([
  [
    'an edit',
    (transaction, id) =>
      saveTestRecipe(transaction, {
        id,
        ingredients: ['1 leek'],
        costs: [80],
        steps: ['Fry.'],
      }),
  ],
  [
    'a bulk insert',
    (transaction) =>
      insertRecipes(
        transaction,
        [createDraft({ ingredients: ['1 leek'], steps: ['Fry.'] })],
        getTestNow()
      ),
  ],
  ['a delete', deleteRecipe],
  [
    'a new price',
    (transaction) =>
      insertPrices(transaction, { '1 kg rice': 900 }, getTestNow()),
  ],
  [
    'a price delete',
    (transaction) => deletePrices(transaction, ['rice#weight']),
  ],
])('%s that fails part-way changes nothing', async (_name, write) => {
  const recipeId = await saveUsedRecipe()
  await run(insertPrices, { '1 kg rice': 300 }, getTestNow())
  const expected = await readRecipeTables(database.connection)

  const snapshots = await readTablesAfterEachFailure(database, (transaction) =>
    write(transaction, recipeId)
  )

  expect(snapshots.length).toBeGreaterThan(1)
  expect(snapshots).toEqual(snapshots.map(() => expected))
})

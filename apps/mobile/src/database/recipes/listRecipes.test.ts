import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, logTestMeal } from '../../../test/mealFixtures'
import { saveTestRecipe } from '../../../test/recipeFixtures'
import { openTestDatabase } from '../../../test/testDatabase'
import {
  DEFAULT_RECIPE_FILTER,
  RECIPE_SORTS,
} from '../../domain/recipes/recipe'
import { deletePrices } from '../prices/prices'
import { deleteMeal } from '../savings/meals'
import { startStampBook } from '../setup'
import { listRecipes, listRecipeTags, RECIPE_PAGE_SIZE } from './listRecipes'
import { insertRecipes } from './writeRecipes'

let database
beforeEach(async () => {
  database = await openTestDatabase()
  await run(startStampBook, { size: 10, treatName: 'Coffee' }, getTestNow())
})

const run = (task, ...args) =>
  database.runTransaction((transaction) => task(transaction, ...args))

/** Saves recipes a day apart, oldest first, with their titles as ids. */
const saveRecipes = async (...recipes) => {
  for (const [index, fields] of recipes.entries()) {
    await run(saveTestRecipe, {
      id: fields.title,
      now: new Date(2027, 0, index + 1),
      ...fields,
    })
  }
}

const listTitles = async (filter = {}, pageIndex = 0) =>
  (
    await run(listRecipes, { ...DEFAULT_RECIPE_FILTER, ...filter }, pageIndex)
  ).map(({ title }) => title)

describe('search', () => {
  test.each([
    ['Crème brûlée', 'CREME brulee'],
    ['Grünkohl mit Klößen', 'klossen'],
    ['Борщ зелёный', 'ЗЕЛЕНЫЙ'],
    ['Μουσακάς', 'ΜΟΥΣΑΚΑΣ'],
    ['Phở bò', 'pho'],
    ['親子丼', '丼'],
    ['Lemon chicken', ' chicken  lemon '],
    ['70% chocolate', '%'],
    ['soup_2', '_'],
    ["Nan's pie", "'"],
  ])('"%s" alone is found by "%s"', async (title, searchText) => {
    await saveRecipes({ title }, { title: 'Dal' })
    expect(await listTitles({ searchText })).toEqual([title])
  })

  test('title matches precede ingredient matches', async () => {
    await saveRecipes(
      { title: 'Jalapeño poppers' },
      { title: 'Salsa', ingredients: ['2 jalapeños'] },
      { title: 'Dal' }
    )
    expect(await listTitles({ searchText: 'jalapeno' })).toEqual([
      'Jalapeño poppers',
      'Salsa',
    ])
  })

  test('a removed ingredient no longer matches', async () => {
    await saveRecipes(
      { title: 'Dal', ingredients: ['1 leek'] },
      { title: 'Dal' }
    )
    expect(await listTitles({ searchText: 'leek' })).toEqual([])
  })
})

describe('filters', () => {
  beforeEach(() =>
    saveRecipes(
      { title: 'Dal', dietaryTags: ['vegan', 'Entrée'] },
      { title: 'Stew', dietaryTags: ['vegan'], isFavorite: true },
      { title: 'Toast', dietaryTags: ['entree'] }
    )
  )

  test('favourites only', async () => {
    expect(await listTitles({ isFavoritesOnly: true })).toEqual(['Stew'])
  })

  test('a recipe needs every chosen tag', async () => {
    expect(await listTitles({ tags: ['vegan', 'Entrée'] })).toEqual(['Dal'])
  })

  test('tags that differ in case and accents are one tag', async () => {
    expect(await run(listRecipeTags)).toHaveLength(2)
    expect(await listTitles({ tags: ['Entrée'] })).toEqual(['Toast', 'Dal'])
  })
})

describe('sorting', () => {
  test('most cooked follows logged, relinked and deleted meals', async () => {
    await saveRecipes({ title: 'Dal' }, { title: 'Stew' }, { title: 'Toast' })
    const sort = 'mostCooked'

    const id = await run(logTestMeal, { recipeId: 'Dal' })
    expect(await listTitles({ sort })).toEqual(['Dal', 'Toast', 'Stew'])

    await run(logTestMeal, { id, recipeId: 'Stew' })
    expect(await listTitles({ sort })).toEqual(['Stew', 'Toast', 'Dal'])

    await run(deleteMeal, id, getTestNow())
    expect(await listTitles({ sort })).toEqual(['Toast', 'Stew', 'Dal'])
  })

  test('cheapest compares a serving and puts unknown costs last', async () => {
    await saveRecipes(
      { title: 'Partial', ingredients: ['1 egg', '1 leek'], costs: [1] },
      { title: 'Toast', costEstimate: 300, servings: 1 },
      { title: 'Stew', costEstimate: 800, servings: 8 }
    )
    expect(await listTitles({ sort: 'cheapest' })).toEqual([
      'Stew',
      'Toast',
      'Partial',
    ])
  })

  test('cheapest follows added and deleted prices', async () => {
    await saveRecipes(
      { title: 'Pilaf', ingredients: ['200 g rice'] },
      { title: 'Toast', costEstimate: 300 }
    )

    await run(insertPrices, { '1 kg rice': 300 }, getTestNow())
    expect(await listTitles({ sort: 'cheapest' })).toEqual(['Pilaf', 'Toast'])

    await run(deletePrices, ['rice#weight'])
    expect(await listTitles({ sort: 'cheapest' })).toEqual(['Toast', 'Pilaf'])
  })

  test.each(RECIPE_SORTS)(
    'the pages of %s hold each recipe once',
    async (sort) => {
      const titles = Array.from(
        { length: RECIPE_PAGE_SIZE + 5 },
        (_, index) => `Soup ${index}`
      )
      await run(
        insertRecipes,
        titles.map((title) => createDraft({ title })),
        getTestNow()
      )
      const listedTitles = [
        ...(await listTitles({ sort }, 0)),
        ...(await listTitles({ sort }, 1)),
      ]
      expect(listedTitles.sort()).toEqual(titles.sort())
    }
  )
})

import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, logTestMeal } from '../../../test/mealFixtures'
import {
  applyAllChangedPrices,
  saveTestRecipe,
} from '../../../test/recipeFixtures'
import { openTestDatabase } from '../../../test/testDatabase'
import {
  DEFAULT_RECIPE_FILTER,
  RECIPE_SORTS,
} from '../../domain/recipes/recipe'
import { deletePrices } from '../prices/prices'
import { deleteMeal } from '../savings/meals'
import { startStampBook } from '../savings/stampBooks'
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

const listPage = (filter, cursorId = null) =>
  run(listRecipes, { ...DEFAULT_RECIPE_FILTER, ...filter }, cursorId)

/** Reads every page. */
const listTitles = async (filter = {}) => {
  const titles = []
  let page = await listPage(filter)
  while (page.length > 0) {
    titles.push(...page.map(({ title }) => title))
    page = await listPage(filter, page.at(-1).id)
  }
  return titles
}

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
    await run(applyAllChangedPrices)
    expect(await listTitles({ sort: 'cheapest' })).toEqual(['Pilaf', 'Toast'])

    await run(deletePrices, ['rice#weight'])
    await run(applyAllChangedPrices)
    expect(await listTitles({ sort: 'cheapest' })).toEqual(['Toast', 'Pilaf'])
  })
})

describe.each(RECIPE_SORTS)('the pages of the sort %s', (sort) => {
  const createTitles = (prefix) =>
    Array.from({ length: RECIPE_PAGE_SIZE + 5 }, (_, index) => prefix + index)
  const soupTitles = createTitles('Leek soup ')
  const pieTitles = createTitles('Pie ')

  beforeEach(() =>
    run(
      insertRecipes,
      [...soupTitles, ...pieTitles].map((title) =>
        createDraft({ title, ingredients: ['1 leek'] })
      ),
      getTestNow()
    )
  )

  test.each(['', 'leek'])(
    'hold each match of "%s" once',
    async (searchText) => {
      expect((await listTitles({ sort, searchText })).sort()).toEqual(
        [...soupTitles, ...pieTitles].sort()
      )
    }
  )

  test('list every title match before the first ingredient match', async () => {
    const titles = await listTitles({ sort, searchText: 'leek' })
    expect(new Set(titles.slice(0, soupTitles.length))).toEqual(
      new Set(soupTitles)
    )
  })

  test('stay full where the title matches end', async () => {
    const filter = { sort, searchText: 'leek' }
    const firstPage = await listPage(filter)
    expect(await listPage(filter, firstPage.at(-1).id)).toHaveLength(
      RECIPE_PAGE_SIZE
    )
  })
})

import fc from 'fast-check'
import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, logTestMeal } from '../../../test/mealFixtures'
import {
  getItems,
  getLines,
  planLines,
  resetDatabase,
  runOperation,
} from '../../../test/planDatabase'
import {
  addTestItem,
  insertTestRecipe,
  planTestMeal,
  planTestRecipe,
} from '../../../test/planFixtures'
import { tallyItemCosts } from '../../domain/shopping/itemCost'
import { groupItems } from '../../domain/shopping/sections'
import { updatePlanEntry } from '../planner/planEntries'
import { deleteRecipe, saveRecipe } from '../recipes/writeRecipes'

describe('merging', () => {
  test.each([
    ['200 g rice', '200 g rice', 'rice 400 g'],
    ['3 carrots', '1 carrot', 'carrots 4'],
    ['100 grams Rice', '50 g rice', 'Rice 150 g'],
    ['1 jalapeño', '2 jalapenos', 'jalapeño 3'],
    ['1 onion, diced', '1 onion, sliced', 'onion 2'],
    ['2 garlic cloves', '1 clove garlic', 'garlic 3 cloves'],
    ['salt', 'salt', 'salt'],
    ['lemons', '2 lemons', 'lemons 2'],
    ['1-2 limes', '2-3 limes', 'limes 5'],
    ['1/2 onion', '1/2 onion', 'onion 1'],
    ['1/2 onion', '1 onion', 'onion 2'],
    ['1/2 tsp cumin', '1/4 tsp cumin', 'cumin ¾ tsp'],
  ])('"%s" and "%s" give "%s"', async (first, second, expected) => {
    await planLines([first], { date: '2027-01-12' })
    await planLines([second])
    expect(await getLines()).toEqual([expected])
  })

  test.each([
    ['200 g rice', '1 cup rice'],
    ['200 g rice', '200 g cooked rice'],
    ['1 tsp thyme', '1 tsp dried thyme'],
    ['1 (14 oz) can tomatoes', '1 (28 oz) can tomatoes'],
  ])('"%s" and "%s" stay separate', async (first, second) => {
    await planLines([first, second])
    expect(await getItems()).toHaveLength(2)
  })

  test('different units of one name are adjacent', async () => {
    await planLines(['1 can tomatoes', '1 onion', '100 g oats', '3 tomatoes'])
    const names = groupItems(await getItems()).flatMap(({ items }) =>
      items.map(({ name }) => name)
    )
    expect(names.lastIndexOf('tomatoes') - names.indexOf('tomatoes')).toBe(1)
  })

  test('every entry adds its quantity scaled once by its servings', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 12 }),
        fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }),
        async (recipeServings, plannedServings) => {
          await resetDatabase()
          const recipeId = await runOperation(insertTestRecipe, {
            servings: recipeServings,
            ingredients: [`${recipeServings} potatoes`, 'salt'],
          })
          for (const servings of plannedServings) {
            await runOperation(planTestMeal, { recipeId, servings })
          }
          const total = plannedServings.reduce((sum, count) => sum + count)
          expect(await getLines()).toEqual([`potatoes ${total}`, 'salt'])
        }
      ),
      { seed: 11, numRuns: 20 }
    ))

  test('fractions of an item add up to one item', async () => {
    const recipe = { servings: 9, ingredients: ['1 cabbage'] }
    const recipeId = await runOperation(insertTestRecipe, recipe)
    for (let count = 0; count < 9; count += 1) {
      await runOperation(planTestMeal, { recipeId, servings: 1 })
    }
    expect(await getLines()).toEqual(['cabbage 1'])
  })

  test('an item names each of its recipes once', async () => {
    const ingredients = ['1 onion']
    const { recipeId } = await runOperation(planTestRecipe, {
      title: 'Dal',
      ingredients,
    })
    await runOperation(planTestMeal, { recipeId, date: '2027-01-14' })
    await runOperation(
      planTestRecipe,
      { title: 'Stew', ingredients },
      { date: '2027-01-15' }
    )
    expect(await getItems()).toMatchObject([
      { recipes: [{ title: 'Dal' }, { title: 'Stew' }] },
    ])
  })

  test('tap water is left out', async () => {
    await planLines(['200 ml warm water', 'water', '200 ml coconut water'])
    expect(await getLines()).toEqual(['coconut water 200 ml'])
  })
})

describe('following the plan', () => {
  test('only the seven days of the week count', async () => {
    for (const day of ['10', '11', '17', '18']) {
      await planLines([`${day} g rice`], { date: `2027-01-${day}` })
    }
    expect(await getLines()).toEqual(['rice 28 g'])
  })

  test.each([
    ['500 g flour', ['flour 500 g']],
    ['2 cups flour', ['flour 2 cups']],
    ['250 g semolina', ['semolina 250 g']],
  ])('editing the recipe to "%s" changes the list', async (line, expected) => {
    const { recipeId } = await planLines(['250 g flour'])
    await getItems()
    const draft = createDraft({ servings: 2, ingredients: [line] })
    await runOperation(saveRecipe, { id: recipeId, draft }, getTestNow())
    expect(await getLines()).toEqual(expected)
  })

  test('a skipped entry adds nothing', async () => {
    const { entryId } = await planLines(['1 onion'])
    await runOperation(updatePlanEntry, entryId, { isSkipped: true })
    expect(await getLines()).toEqual([])
  })

  test('a cooked entry keeps its items', async () => {
    const { entryId } = await planLines(['1 onion'])
    await runOperation(logTestMeal, { planEntryId: entryId })
    expect(await getLines()).toEqual(['onion 1'])
  })

  test('a deleted recipe takes its items with it', async () => {
    const { recipeId } = await planLines(['1 onion'])
    await runOperation(deleteRecipe, recipeId)
    expect(await getLines()).toEqual([])
  })

  test('the plan does not alter a manual item of the same name', async () => {
    await runOperation(addTestItem, '1/2 onion')
    await planLines(['2 onions'])
    expect(await getLines()).toEqual(['onions 2', 'onion ½'])
  })
})

describe('expected total', () => {
  const getTally = async () => tallyItemCosts(await getItems())

  const planTypedCost = async (line, cost, servings = 2) => {
    const draft = createDraft({ servings: 2, ingredients: [line] })
    draft.ingredients[0].cost = cost
    await runOperation(saveRecipe, { id: 'typed', draft }, getTestNow())
    await runOperation(planTestMeal, { recipeId: 'typed', servings })
  }

  test('a count is priced after rounding up', async () => {
    await runOperation(insertPrices, { '1 onion': 40 }, getTestNow())
    await planLines(['1/2 onion', 'salt'])
    expect(await getTally()).toEqual({
      knownSum: 40,
      pricedCount: 1,
      lineCount: 1,
    })
  })

  test('a price by weight does not price a volume', async () => {
    await runOperation(insertPrices, { '1 kg rice': 300 }, getTestNow())
    await planLines(['200 g rice', '1 cup rice'])
    expect(await getTally()).toEqual({
      knownSum: 60,
      pricedCount: 1,
      lineCount: 2,
    })
  })

  test('a typed cost is scaled and wins over a remembered price', async () => {
    await planTypedCost('200 g rice', 100, 4)
    await runOperation(insertPrices, { '1 kg rice': 300 }, getTestNow())
    expect(await getTally()).toMatchObject({ knownSum: 200 })
  })

  test('a remembered price covers the lines without a typed cost', async () => {
    await planTypedCost('200 g rice', 100)
    await runOperation(insertPrices, { '1 kg rice': 300 }, getTestNow())
    await planLines(['100 g rice'])
    expect(await getTally()).toMatchObject({ knownSum: 130 })
  })

  test('a manual item with no quantity needs a price', async () => {
    await runOperation(addTestItem, 'soap')
    expect(await getTally()).toEqual({
      knownSum: 0,
      pricedCount: 0,
      lineCount: 1,
    })
  })
})

import fc from 'fast-check'
import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { getTestNow } from '../../../test/mealFixtures'
import {
  applyAllChangedPrices,
  saveTestRecipe,
} from '../../../test/recipeFixtures'
import { openTestDatabase } from '../../../test/testDatabase'
import { recipes } from '../schema'
import { getRecipe } from './readRecipe'
import {
  applyChangedPriceBatch,
  getRecipeCosts,
  RECIPES_PER_PRICE_BATCH,
  UNKNOWN_COST_SORT_KEY,
} from './recipeCosts'
import { insertRecipes } from './writeRecipes'

const readCost = async (fields) => {
  const database = await openTestDatabase()
  return database.runTransaction(async (transaction) => {
    await insertPrices(transaction, { '1 kg rice': 300 }, getTestNow())
    return (
      await getRecipe(transaction, await saveTestRecipe(transaction, fields))
    ).cost
  })
}

test('a complete sum is the total', async () => {
  const ingredients = ['200 g rice', '1 leek', '1 l water', 'Salt']
  expect(await readCost({ ingredients, costs: [null, 80] })).toMatchObject({
    total: 140,
  })
})

test('a partial sum is only a hint', async () => {
  expect(await readCost({ ingredients: ['200 g rice', '1 leek'] })).toEqual({
    total: null,
    knownSum: 60,
    pricedCount: 1,
    lineCount: 2,
  })
})

test.each([0, 500])(
  'a typed total of %d wins over the sum',
  async (costEstimate) => {
    expect(
      await readCost({ ingredients: ['200 g rice'], costEstimate })
    ).toMatchObject({ total: costEstimate })
  }
)

test('a recipe with nothing to price has no total', async () => {
  expect(await readCost({ ingredients: ['Salt'] })).toMatchObject({
    total: null,
  })
})

test('the costs in SQL equal those in TypeScript', async () => {
  const line = fc
    .tuple(
      fc.constantFrom('', '1', '1/3', '2-3', '250'),
      fc.constantFrom('', 'g', 'lb', 'cup', 'can'),
      fc.constantFrom('rice', 'leeks', 'water')
    )
    .map((words) => words.join(' ').trim())
  const amount = fc.nat(5000)
  const recipe = fc.record({
    servings: fc.integer({ min: 1, max: 9 }),
    costEstimate: fc.option(amount, { freq: 2 }),
    lines: fc.array(fc.tuple(line, fc.option(amount, { freq: 2 })), {
      maxLength: 4,
    }),
  })
  const database = await openTestDatabase()

  await fc.assert(
    fc.asyncProperty(
      recipe,
      line,
      amount,
      ({ lines, ...fields }, pricedLine, price) =>
        database.runTransaction(async (transaction) => {
          await saveTestRecipe(transaction, {
            ...fields,
            id: 'a',
            ingredients: lines.map(([text]) => text),
            costs: lines.map(([, cost]) => cost),
          })
          await insertPrices(transaction, { [pricedLine]: price }, getTestNow())
          await applyAllChangedPrices(transaction)

          const { cost, servings } = await getRecipe(transaction, 'a')
          const [{ costSortKey }] = await transaction.select().from(recipes)
          expect((await getRecipeCosts(transaction, ['a'])).get('a')).toEqual(
            cost
          )
          expect(costSortKey).toBe(
            cost.total === null ? UNKNOWN_COST_SORT_KEY : cost.total / servings
          )
        })
    ),
    { seed: 1 }
  )
})

describe('a price that more recipes use than one batch holds', () => {
  let runTransaction
  const setRicePrice = (price) =>
    runTransaction((transaction) =>
      insertPrices(transaction, { '1 kg rice': price }, getTestNow())
    )
  const readSortKeys = () =>
    runTransaction(async (transaction) =>
      (await transaction.select().from(recipes)).map((row) => row.costSortKey)
    )

  beforeEach(async () => {
    ;({ runTransaction } = await openTestDatabase())
    const draft = createDraft({ ingredients: ['1 kg rice'], servings: 1 })
    const drafts = Array(2 * RECIPES_PER_PRICE_BATCH).fill(draft)
    await runTransaction((transaction) =>
      insertRecipes(transaction, drafts, getTestNow())
    )
    await setRicePrice(300)
  })

  test('one batch updates only its recipes', async () => {
    await runTransaction(applyChangedPriceBatch)
    const updatedKeys = (await readSortKeys()).filter((key) => key === 300)
    expect(updatedKeys).toHaveLength(RECIPES_PER_PRICE_BATCH)
  })

  test('a change between two batches reaches every recipe', async () => {
    await runTransaction(applyChangedPriceBatch)
    await setRicePrice(500)
    await runTransaction(applyAllChangedPrices)
    expect(new Set(await readSortKeys())).toEqual(new Set([500]))
  })
})

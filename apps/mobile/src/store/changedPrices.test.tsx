import { waitFor } from '@testing-library/react-native'
import { createDraft, insertPrices } from '../../dev/sampleData/sampleRecipes'
import { getTestNow } from '../../test/mealFixtures'
import { saveTestRecipe } from '../../test/recipeFixtures'
import { createTestServices } from '../../test/testServices'
import { openDatabase } from '../database/database'
import { DEFAULT_RECIPE_FILTER } from '../domain/recipes/recipe'
import { openStore } from './openStore'
import { pricesApi } from './prices'
import { recipesApi } from './recipes'

const FILTER = { ...DEFAULT_RECIPE_FILTER, sort: 'cheapest' }
const RICE_PRICE = {
  name: 'rice',
  packageSize: null,
  quantity: 1,
  unit: 'kg',
  price: 300,
}

/** Opens the list by cost, in which Pilaf comes first once rice has a price. */
const openCheapestList = async (seed = async (_transaction) => {}) => {
  const services = await createTestServices()
  const database = await openDatabase(services.databaseFile.connection)
  await database.runTransaction(async (transaction) => {
    await saveTestRecipe(transaction, {
      title: 'Pilaf',
      ingredients: ['200 g rice'],
    })
    await saveTestRecipe(transaction, { title: 'Toast', costEstimate: 300 })
    await seed(transaction)
  })
  const store = await openStore(services)
  const { listRecipes } = recipesApi.endpoints
  await store.dispatch(listRecipes.initiate(FILTER))
  const getFirstTitle = () =>
    listRecipes.select(FILTER)(store.getState()).data.pages[0][0].title
  return { store, getFirstTitle }
}

test('an open list follows a saved price', async () => {
  const { store, getFirstTitle } = await openCheapestList()
  expect(getFirstTitle()).toBe('Toast')
  await store.dispatch(
    pricesApi.endpoints.savePrice.initiate({ price: RICE_PRICE })
  )
  await waitFor(() => expect(getFirstTitle()).toBe('Pilaf'))
})

test('an open list follows a price that a saved recipe implies', async () => {
  const { store, getFirstTitle } = await openCheapestList()
  const draft = createDraft({ title: 'Sushi', ingredients: ['5 kg rice'] })
  draft.ingredients[0].cost = 1500
  await store.dispatch(
    recipesApi.endpoints.saveRecipe.initiate({ id: 'sushi', draft })
  )
  await waitFor(() => expect(getFirstTitle()).toBe('Pilaf'))
})

test('a launch applies a price that was still pending', async () => {
  const { getFirstTitle } = await openCheapestList((transaction) =>
    insertPrices(transaction, { '1 kg rice': 300 }, getTestNow())
  )
  await waitFor(() => expect(getFirstTitle()).toBe('Pilaf'))
})

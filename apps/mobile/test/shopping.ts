import { press } from './actions'
import { addTestItem, planTestRecipe } from './planFixtures'
import { renderApp } from './renderApp'

export const RICE = /^rice 200 g/
export const RICE_OPTIONS = 'Options for rice 200 g'
export const MILK_OPTIONS = 'Options for milk 2 l'

export const seedList = async (transaction) => {
  await planTestRecipe(transaction, {
    title: 'Curry',
    ingredients: ['200 g rice', '1 onion'],
  })
  await addTestItem(transaction, '2 l milk')
}

export const openShopping = async (seed = seedList) => {
  const app = await renderApp({ seed })
  await press('Shopping')
  return { ...app, connection: app.services.databaseFile.connection }
}

import { press } from './actions'
import { planTestRecipe } from './planFixtures'
import { renderApp } from './renderApp'

export const ADD_TODAY = 'Add dinner, Wednesday, January 13'
export const CURRY_TODAY = /^Curry, Dinner · Wednesday, January 13/

export const openPlanner = async (options = {}) => {
  const app = await renderApp(options)
  await press('Planner')
  return app
}

export const seedCurry = (transaction) =>
  planTestRecipe(transaction, { title: 'Curry', costEstimate: 800 })

import { expect, test } from '../support/fixtures'

const ROUTES_BY_STATE_NAME = {
  'home-loading': ['Tabs', { screen: 'Home' }],
  'recipes-loading': ['Tabs', { screen: 'Recipes' }],
  'planner-loading': [
    'Tabs',
    { screen: 'Planner', params: { weekStart: '2027-03-01' } },
  ],
  'shopping-loading': ['Tabs', { screen: 'Shopping' }],
  'history-loading': ['History'],
  'insights-loading': ['Insights'],
  'prices-loading': ['IngredientPrices'],
  'log-meal-loading': ['LogMeal'],
  'recipe-detail-loading': ['RecipeDetail', { recipeId: 'any' }],
  'cook-loading': ['CookMode', { recipeId: 'any' }],
  'stamp-book-loading': ['StampBook'],
}

/** Makes every query of the meals table, and so the queue behind it, hang. */
const suspendMealQueries = (page) =>
  page.evaluate(() => {
    const { connection } = globalThis.pennypotDev
    const { executeStatement } = connection
    connection.executeStatement = (sql, parameters) =>
      /from "meals"/i.test(sql)
        ? new Promise(() => {})
        : executeStatement(sql, parameters)
  })

const expectSpinner = (page) =>
  expect(
    page.getByRole('progressbar', { name: 'Loading' }).first()
  ).toBeVisible()

test('screens that wait for the database', async ({ app, page, capture }) => {
  await app.launch()
  await suspendMealQueries(page)
  await app.tap('Start saving')
  await expect(app.getControl('Settings')).toBeVisible()

  for (const [stateName, route] of Object.entries(ROUTES_BY_STATE_NAME)) {
    await app.navigate(...route)
    await expectSpinner(page)
    await capture(stateName)
  }
})

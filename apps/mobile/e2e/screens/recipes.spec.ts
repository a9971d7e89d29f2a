import { GERMAN_LOCALE, JAPANESE_LOCALE } from '../support/environment'
import { expect, test } from '../support/fixtures'

const PHOTO_URL = 'https://example.com/photo.svg'
const PHOTO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 200"><rect width="300" height="200" fill="#4a3426"/><circle cx="150" cy="100" r="84" fill="#f3eee4"/><circle cx="150" cy="100" r="64" fill="#d9862b"/><circle cx="132" cy="88" r="9" fill="#4d7c3a"/><circle cx="168" cy="112" r="7" fill="#4d7c3a"/></svg>`

const DRAFT = {
  title: 'Tomato sauce',
  servings: null,
  source: 'import',
  sourceUrl: 'https://example.com/tomato-sauce',
  imageUrl: PHOTO_URL,
  language: 'en',
  totalMinutes: 40,
  costEstimate: null,
  dietaryTags: ['vegan'],
  skill: null,
  notes: '',
  isFavorite: false,
  ingredients: [],
  steps: ['Simmer everything for 30 minutes.'],
}

const openRecipes = async (app, options) => {
  await app.launchOnboarded(options)
  await app.tap(/Recipes$/)
}

const openDetail = async (app, title) => {
  await app.tap(title)
  await expect(app.getControl('More actions')).toBeVisible()
}

const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }))

const setReadsFailing = (page) =>
  page.evaluate(() => globalThis.pennypotDev.connection.setReadsFailing(true))

test('an empty library and a new recipe', async ({ app, capture }) => {
  await openRecipes(app)
  await capture('recipes-empty')
  await app.tap('Add recipe')
  await capture('recipes-add-sheet', { hasVariants: true })
  await app.tap(/^Manual/)
  await capture('recipe-editor-empty')
  await app.fill('Servings', '0')
  await app.fill('Add ingredients', '2 leeks\n500 g potatoes')
  await app.tap('Save recipe')
  await expect(app.getText('Give the recipe a title')).toBeVisible()
  await capture('recipe-editor-invalid')
  await app.fill('Add ingredients', '')
  await app.fill('Title', 'Leek soup')
  await app.fill('Servings', '4')
  await app.tap('Save recipe')
  await expect(app.getControl('More actions')).toBeVisible()
  await capture('recipe-detail-bare')
})

test('the list', async ({ app, capture }) => {
  await openRecipes(app, { sampleSet: 'typical' })
  await capture('recipes', { hasVariants: true })
  await app.tap(/^Sort recipes/)
  await capture('recipes-sort-sheet')
  await app.tap('Cheapest per serving')
  await app.tap('Vegetarian')
  await capture('recipes-filtered')
  await app.fill('Search recipes or ingredients', 'durian')
  await capture('recipes-no-matches')
})

test('the detail', async ({ app, capture }) => {
  await openRecipes(app, { sampleSet: 'typical' })
  await openDetail(app, /^Chickpea curry/)
  await capture('recipe-detail', { hasVariants: true })
  await scrollTo(app.getText('Notes'))
  await capture('recipe-detail-steps', { hasVariants: true })
  await app.tap('More actions')
  await capture('recipe-actions-sheet')
  await app.tap('Delete recipe')
  await capture('recipe-delete-alert')
})

test('a partly priced recipe', async ({ app, capture }) => {
  await openRecipes(app, { sampleSet: 'typical' })
  await openDetail(app, /^Greek salad/)
  await scrollTo(app.getControl('Price the rest'))
  await capture('recipe-detail-partial-cost', { hasVariants: true })
  await app.tap('Price the rest')
  await capture('price-sheet-count')
  await app.tap('Skip')
  await app.fill('Unit', 'ml')
  await app.tap('Save price')
  await capture('price-sheet-invalid', { hasVariants: true })
})

test('the editor', async ({ app, page, capture }) => {
  await openRecipes(app, { sampleSet: 'typical' })
  await openDetail(app, /^Pad thai/)
  await app.tap('More actions')
  await app.tap('Edit recipe')
  await expect(app.getField('Title')).toBeVisible()
  await capture('recipe-editor', { hasVariants: true })
  await app.tap('Edit 200 g tofu, cubed')
  await capture('recipe-editor-ingredient-sheet', { hasVariants: true })
  await app.fill('Quantity', 'lots')
  await app.tap('Done')
  await expect(app.getText(/^Use a number/)).toBeVisible()
  await capture('recipe-editor-ingredient-invalid')
  await app.fill('Quantity', '250')
  // A tap on the backdrop applies the fields.
  await page.mouse.click(195, 20)
  await expect(app.getControl('Edit 250 g tofu, cubed')).toBeVisible()
  await app.tap('Reorder ingredients')
  await app.tap('Move 1 lime')
  await capture('recipe-editor-reorder', { hasVariants: true })
  await scrollTo(app.getControl(/^Edit step 1/))
  await capture('recipe-editor-steps', { hasVariants: true })
  await app.tap(/^Edit step 2/)
  await capture('recipe-editor-step-sheet')
  await app.tap('Done')
  await scrollTo(app.getField('Source link'))
  await capture('recipe-editor-tags', { hasVariants: true })
})

test('an imported draft with a photo', async ({ app, page, capture }) => {
  await page.route(PHOTO_URL, (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: PHOTO })
  )
  await openRecipes(app)
  await app.navigate('RecipeEditor', { draft: DRAFT })
  await app.fill('Add ingredients', '1 kg tomatoes\n2 cloves garlic')
  await app.tap('Add these ingredients')
  await capture('recipe-editor-draft')
  await app.tap('Save recipe')
  await expect(app.getControl('Add prices')).toBeVisible()
  await capture('recipe-detail-photo', { hasVariants: true })
})

test('long content', async ({ app, capture }) => {
  await openRecipes(app, { sampleSet: 'long', locale: GERMAN_LOCALE })
  await capture('recipes-long-eur', { hasVariants: true })
  await openDetail(app, /^Slow-braised lamb/)
  await capture('recipe-detail-long-eur', { hasVariants: true })
  await app.tap('More actions')
  await app.tap('Edit recipe')
  await expect(app.getField('Title')).toBeVisible()
  await capture('recipe-editor-long-eur', { hasVariants: true })
})

test('yen', async ({ app, capture }) => {
  await openRecipes(app, { sampleSet: 'long', locale: JAPANESE_LOCALE })
  await openDetail(app, /^Chickpea curry/)
  await capture('recipe-detail-jpy', { hasVariants: true })
})

test('ingredient prices', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.navigate('IngredientPrices')
  await capture('prices', { hasVariants: true })
  await app.tap(/^butter/)
  await capture('prices-edit-sheet', { hasVariants: true })
  await app.tap('Save price')
  await app.fill('Search prices', 'durian')
  await capture('prices-no-matches')
})

test('no ingredient prices', async ({ app, capture }) => {
  await app.launchOnboarded()
  await app.navigate('IngredientPrices')
  await capture('prices-empty')
  await app.tap('Add a price')
  await capture('prices-add-sheet')
})

test('a deleted recipe', async ({ app, capture }) => {
  await app.launchOnboarded()
  await app.navigate('RecipeDetail', { recipeId: 'deleted' })
  await capture('recipe-detail-deleted')
})

test('failed reads', async ({ app, page, capture }) => {
  await app.launchOnboarded()
  await setReadsFailing(page)
  await app.tap(/Recipes$/)
  await capture('recipes-error')
  await app.navigate('RecipeDetail', { recipeId: 'any' })
  await capture('recipe-detail-error')
  await app.navigate('IngredientPrices')
  await capture('prices-error')
})

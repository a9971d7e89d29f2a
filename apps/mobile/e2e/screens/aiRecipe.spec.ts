import { GERMAN_LOCALE, JAPANESE_LOCALE } from '../support/environment'
import { expect, test } from '../support/fixtures'
import { controlStore, CRAVING, INGREDIENTS } from '../support/plus'

const GENERATE = 'Generate recipe'

const LONG_CRAVING =
  'A slow, deeply savoury Sunday curry for relatives who disagree about chilli, with plenty left over for lunches and nothing that needs a blender or a second large pan'

const openForm = async (app, options = {}) => {
  await app.launchOnboarded(options)
  await controlStore(app.page, 'setPlan', { tier: 'solo' })
  await app.navigate('AiRecipe')
}

const generateFirstRecipe = async (app) => {
  await app.tap(GENERATE)
  await app.tap('Agree')
  await expect(app.getText('Estimated cost')).toBeVisible()
}

const respondWith = (page, status, json) =>
  page.route('**/ai/recipe', (route) => route.fulfill({ status, json }))

test('preferences', async ({ app, capture }) => {
  await app.launchOnboarded()
  await app.navigate('Preferences')
  await capture('preferences-default')

  await app.tap('Vegan')
  await app.tap('Nut-free')
  await app.fill('Other diets, allergies or dislikes', 'No mushrooms')
  await app.tap('AI consent')
  await capture('preferences-consent')

  await app.tap('Agree')
  await capture('preferences', { hasVariants: true })
})

test('AI recipe', async ({ app, capture }) => {
  await openForm(app)
  await capture('ai-empty', { hasVariants: true })

  await app.tap(GENERATE)
  await expect(app.getText('Tell us what you feel like eating')).toBeVisible()
  await capture('ai-invalid')

  await app.tap(/^Your preferences/)
  await app.tap('Vegan')
  await app.tap('Back')
  await app.fill(CRAVING, 'A warm and spicy curry')
  await app.fill(INGREDIENTS, 'chickpeas, spinach, rice,')
  await capture('ai-filled', { hasVariants: true })

  await app.tap(GENERATE)
  await capture('ai-consent', { hasVariants: true })

  await app.tap('Agree')
  await expect(app.getText('Estimated cost')).toBeVisible()
  await capture('ai-result', { hasVariants: true })

  await app.getText('Steps').evaluate((heading) => heading.scrollIntoView())
  await capture('ai-result-steps')

  await app.tap(/Change request$/)
  await capture('ai-change-request')

  await app.fill(CRAVING, 'A curry [hang]')
  await app.tap(GENERATE)
  await expect(app.getText('Writing your recipe')).toBeVisible()
  await capture('ai-waiting', { hasVariants: true })
})

test('AI recipe with long content', async ({ app, page, capture }) => {
  await openForm(app)
  await app.fill(CRAVING, LONG_CRAVING)
  await app.fill(
    INGREDIENTS,
    'half a jar of roasted red peppers in brine from last weekend, chickpeas, spinach, basmati rice, coconut milk, ginger, limes, coriander,'
  )
  await capture('ai-long', { hasVariants: true })

  await respondWith(page, 200, {
    title:
      'Slow-simmered chickpea, roasted red pepper and coconut curry with lime rice',
    servings: 12,
    totalMinutes: 195,
    ingredients: ['3 (400 g) cans chickpeas, drained and rinsed until clear'],
    steps: ['Simmer everything for 3 hours, stirring now and then.'],
    costEstimate: 1234.56,
  })
  await generateFirstRecipe(app)
  await capture('ai-result-long', { hasVariants: true })
})

for (const locale of [GERMAN_LOCALE, JAPANESE_LOCALE]) {
  test(`AI recipe in ${locale.currency}`, async ({ app, capture }) => {
    await openForm(app, { locale })
    await app.fill(CRAVING, 'Tacos')
    await generateFirstRecipe(app)
    await capture(`ai-result-${locale.currency.toLowerCase()}`)
  })
}

test.describe('failed requests', () => {
  test.use({ expectedConsoleError: /Failed to load resource/ })

  test('AI recipe failures', async ({ app, page, capture }) => {
    await openForm(app)
    await app.fill(CRAVING, 'A warm and spicy curry')
    await generateFirstRecipe(app)

    await page.route('**/ai/recipe', (route) => route.abort())
    await app.tap('Regenerate')
    await expect(app.getText('AI needs a connection')).toBeVisible()
    await capture('ai-offline')

    await app.tap(/Change request$/)
    for (const [status, error, title] of [
      [422, 'invalid_output', 'Try rephrasing'],
      [429, 'rate_limited', 'Too many recipes at once'],
      [429, 'daily_limit_reached', 'No more AI recipes today'],
      [503, 'unavailable', 'AI recipes are unavailable'],
      [504, 'timeout', 'That took too long'],
    ]) {
      await respondWith(page, status, { error })
      await app.tap(GENERATE)
      await expect(app.getText(title)).toBeVisible()
      await capture(`ai-${error.replaceAll('_', '-')}`)
    }

    await respondWith(page, 403, { error: 'purchase_inactive' })
    await app.tap(GENERATE)
    await app.tap('Close')
    await expect(app.getText("We couldn't confirm your plan")).toBeVisible()
    await capture('ai-purchase-refused')

    await controlStore(page, 'setAvailability', 'failing')
    await app.tap(GENERATE)
    await expect(app.getText("Couldn't check your plan")).toBeVisible()
    await capture('ai-store-unavailable')
  })
})

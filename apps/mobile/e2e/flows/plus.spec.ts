import { expect, test } from '../support/fixtures'
import { controlStore, CRAVING, INGREDIENTS } from '../support/plus'

const CURRY = 'Coconut chickpea and spinach curry'

const tapAiRecipe = async (app) => {
  await app.tap('Recipes')
  await app.tap('Add recipe')
  await app.tap(/^AI recipe/)
}

const openConsentSheet = async (app, craving) => {
  await app.launchOnboarded()
  await controlStore(app.page, 'setPlan', { tier: 'solo' })
  await tapAiRecipe(app)
  await app.fill(CRAVING, craving)
  await app.tap('Generate recipe')
}

test('buy Plus, consent, generate a recipe and save it', async ({ app }) => {
  await app.launchOnboarded()
  await tapAiRecipe(app)
  await app.tap('Subscribe for $2.99 a month')
  await app.dismissToast()

  await app.fill(CRAVING, 'A warming curry')
  await app.fill(INGREDIENTS, 'chickpeas, spinach')
  await app.tap('Generate recipe')
  await app.tap('Agree')
  await expect(app.getText('Estimated cost')).toBeVisible()
  await app.tap('Save')

  await expect(app.getControl('Cook')).toBeVisible()
  await app.tap('Back')
  await expect(app.getText(CURRY)).toBeVisible()
})

test('a bought plan survives a reload', async ({ app }) => {
  await app.launchOnboarded()
  await app.tap('Settings')
  await app.tap('Plan, Free')
  await app.tap(/^Family/)
  await app.tap('Subscribe for $4.99 a month')
  await expect(app.getControl('Plan, Family')).toBeVisible()

  await app.reload()
  await app.tap('Settings')
  await app.tap('Plan, Family')
  await app.tap('Restore')

  await expect(app.getText('Plan restored')).toBeVisible()
})

test('cancelling the wait aborts the request', async ({ app, page }) => {
  await openConsentSheet(app, 'A curry [hang]')
  const sentRequest = page.waitForRequest('**/ai/recipe')
  await app.tap('Agree')
  const request = await sentRequest

  await app.tap('Cancel')

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED')
  await expect(app.getField(CRAVING)).toHaveValue('A curry [hang]')
})

test.describe('malformed model output', () => {
  test.use({ expectedConsoleError: /status of 422/ })

  test('asks to rephrase', async ({ app }) => {
    await openConsentSheet(app, 'A curry [malformed]')
    await app.tap('Agree')
    await expect(app.getText('Try rephrasing')).toBeVisible()
  })
})

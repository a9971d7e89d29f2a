import { expect, test } from '../support/fixtures'

test('onboarding', async ({ app, capture }) => {
  await app.launch()
  await capture('onboarding', { hasVariants: true })

  await app.fill('Treat', '')
  await app.tap('Start saving')
  await expect(app.getText('Name your treat')).toBeVisible()
  await capture('onboarding-invalid')

  await app.tap('Currency, USD')
  await capture('currency-sheet', { hasVariants: true })

  await app.fill('Search currencies', 'doubloon')
  await capture('currency-sheet-no-match')
})

import { API_PORT } from '../support/environment'
import { expect, test } from '../support/fixtures'

const PAGE_URL = `http://127.0.0.1:${API_PORT}/dev/pages/lemon-chicken-orzo`

/** The name, amount bought and price of what the typical sample has not priced. */
const MISSING_PRICES = [
  ['bone-in chicken thighs', '6', '5.40'],
  ['dried oregano', '2', '0.10'],
  ['salt', '1', '0.01'],
  ['orzo', '300', '1.20'],
  ['chicken stock', '750', '1.50'],
  ['lemon', '1', '0.50'],
  ['baby spinach', '100', '1'],
]

test(
  'an imported recipe is costed from remembered prices',
  { tag: '@ingredient-prices' },
  async ({ app }) => {
    await app.launchOnboarded({ sampleSet: 'typical' })
    await app.tap(/Recipes$/)
    await app.tap('Add recipe')
    await app.fill('Link to import', PAGE_URL)
    await app.tap('Import this link')
    await app.tap('Import recipe')
    await app.tap('Save recipe')
    await expect(app.getText('At least $2.50, 5 of 12 priced')).toBeVisible()

    await app.tap('Price the rest')
    for (const [name, quantity, price] of MISSING_PRICES) {
      await expect(app.getText(`Price of ${name}`)).toBeVisible()
      await app.fill('Amount bought', quantity)
      await app.fill('Price paid', price)
      await app.tap('Save price')
    }
    await expect(app.getText('$12.21')).toBeVisible()

    await app.tap('Back')
    await app.tap(/Settings$/)
    await app.tap(/^Ingredient prices/)
    await expect(app.getControl(/^arborio rice/)).toBeVisible()
    await app.fill('Search prices', 'orzo')
    await app.tap(/^orzo/)
    await app.fill('Price paid', '2.99')
    await app.tap('Save price')
    await expect(app.getControl('orzo, 300 g, $2.99')).toBeVisible()

    await app.reload()
    await app.tap(/Recipes$/)
    await expect(
      app.getControl(/^One-pan lemon chicken orzo.*\$3\.50 a serving$/)
    ).toBeVisible()
  }
)

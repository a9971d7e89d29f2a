import { expect, test } from '../support/fixtures'

const scrollToEnd = async (page) => {
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(page.getByText('Always have')).toBeInViewport({ timeout: 500 })
  }).toPass()
}

test('shopping list', async ({ app, capture, page }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.tap('Shopping')
  await expect(app.getControl(/^avocado 1/)).toBeVisible()
  await capture('shopping', { hasVariants: true })

  await app.tap('Options for onion 2')
  await capture('shopping-item', { hasVariants: true })
  await app.tap('Aisle, Fruit and vegetables')
  await capture('shopping-aisle')
  await app.tap('Fruit and vegetables')

  await scrollToEnd(page)
  await capture('shopping-basket', { hasVariants: true })
  await scrollToEnd(page)
  await app.tap(/^Always have/)
  await capture('shopping-staples', { hasVariants: true })
})

test('shopping list with long content', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'long' })
  await app.tap('Shopping')
  await capture('shopping-long', { hasVariants: true })
  await app.tap(/^At least/)
  await capture('shopping-unpriced', { hasVariants: true })
})

test('manual items', async ({ app, capture, page }) => {
  await app.launchOnboarded()
  await app.tap('Shopping')
  await capture('shopping-empty', { hasVariants: true })

  await app.fill('Add an item', 'oat milk '.repeat(15))
  await app.tap('Add to list')
  await capture('shopping-add-too-long')
  await app.fill('Add an item', '2 l oat milk')
  await page.keyboard.press('Enter')
  await app.dismissToast()
  await app.tap('oat milk 2 l')
  await expect(app.getText('In the basket')).toBeVisible()
  await capture('shopping-complete')

  await app.tap('Options for oat milk 2 l')
  await capture('shopping-manual-item')
  await app.fill('Item', '3 l oat milk')
  await capture('shopping-manual-item-edited')
  await app.tap(/^Add a price, /)
  await capture('shopping-price')
})

test('shopping list failure', async ({ app, capture, page }) => {
  await app.launchOnboarded()
  await page.evaluate(() =>
    globalThis.pennypotDev.connection.setReadsFailing(true)
  )
  await app.tap('Shopping')
  await expect(app.getControl('Try again')).toBeVisible()
  await capture('shopping-error')
})

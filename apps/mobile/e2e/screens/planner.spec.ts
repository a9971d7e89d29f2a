import { GERMAN_LOCALE, JAPANESE_LOCALE } from '../support/environment'
import { expect, test } from '../support/fixtures'

const SEARCH = 'Search recipes or type a meal'

test('planner', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.tap('Planner')
  await expect(app.getControl(/^Shopping list · /)).toBeVisible()
  await capture('planner', { hasVariants: true })

  await app.tap(/^Chickpea curry, Dinner/)
  await capture('planner-entry', { hasVariants: true })
  await app.tap('Move to another day')
  await capture('planner-move', { hasVariants: true })
  await app.tap('Move to Wednesday')
  await app.dismissToast()

  await app.tap(/^Pad thai, Dinner/)
  await capture('planner-entry-cooked')
  await app.tap('Add another dish')
  await capture('planner-add', { hasVariants: true })
  await app.fill(SEARCH, 'Dinner at the neighbours')
  await capture('planner-add-free-text')
  await app.fill(SEARCH, 'Soup '.repeat(18))
  await capture('planner-add-too-long')
})

test('planner with every slot', async ({ app, capture, page }) => {
  await app.launchOnboarded({ sampleSet: 'long' })
  await app.tap('Planner')
  await app.tap('Planner options')
  await app.tap('Breakfast')
  await app.tap('Lunch')
  await capture('planner-options', { hasVariants: true })
  await page.mouse.click(100, 100)
  await expect(page.getByRole('dialog')).toBeHidden()
  await capture('planner-long', { hasVariants: true })
  await app.tap(/^Slow-braised .*, Lunch/)
  await capture('planner-entry-long', { hasVariants: true })
})

test('empty planner', async ({ app, capture, page }) => {
  await app.launchOnboarded()
  await app.tap('Planner')
  await capture('planner-empty')
  await app.tap('Show the next week')
  await capture('planner-next-week')

  await page.evaluate(() =>
    globalThis.pennypotDev.connection.setReadsFailing(true)
  )
  await app.tap('Show the next week')
  await app.tap('Show the next week')
  await expect(app.getControl('Try again')).toBeVisible()
  await capture('planner-error')
})

test('missed meal', async ({ app, capture }) => {
  await app.launchOnboarded()
  await app.tap('Planner')
  await app.tap('Add dinner, Tuesday, January 12')
  await expect(app.getText(/^No recipes yet/)).toBeVisible()
  await capture('planner-add-no-recipes')
  await app.fill(SEARCH, 'Lentil curry')
  await app.tap(/^Add “Lentil curry”/)
  await app.tap('Home')
  await expect(app.getControl('Skip Lentil curry')).toBeVisible()
  await capture('home-missed-meal', { hasVariants: true })

  await app.tap('Skip Lentil curry')
  await app.dismissToast()
  await app.tap('Planner')
  await app.tap(/^Lentil curry, Dinner/)
  await capture('planner-entry-skipped')
})

test('add to plan', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.tap('Planner')
  await app.tap(/^Fish tacos, Dinner/)
  await app.tap('View recipe')
  await app.tap('Add to plan')
  await capture('add-to-plan', { hasVariants: true })
})

for (const locale of [GERMAN_LOCALE, JAPANESE_LOCALE]) {
  test(`planning in ${locale.currency}`, async ({ app, capture }) => {
    const suffix = locale.currency.toLowerCase()
    await app.launchOnboarded({ sampleSet: 'typical', locale })
    await app.tap('Planner')
    await expect(app.getControl(/^Shopping list · /)).toBeVisible()
    await capture(`planner-${suffix}`)
    await app.tap(/^Shopping list · /)
    await capture(`shopping-${suffix}`)
  })
}

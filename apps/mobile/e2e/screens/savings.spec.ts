import { GERMAN_LOCALE, JAPANESE_LOCALE } from '../support/environment'
import { expect, test } from '../support/fixtures'
import { fillMeal, logMeal } from '../support/meals'

const WITH_VARIANTS = { hasVariants: true }

const setReadsFailing = (page, isFailing) =>
  page.evaluate(
    (value) => globalThis.pennypotDev.connection.setReadsFailing(value),
    isFailing
  )

const openHistory = async (app) => {
  await app.tap('History')
  await expect(app.getText('Aug')).toBeVisible()
}

test('savings without meals', async ({ app, capture }) => {
  await app.launchOnboarded()
  await expect(app.getText('Welcome')).toBeVisible()
  await capture('home-empty', WITH_VARIANTS)

  await app.navigate('History')
  await capture('history-empty')
  await app.tap('Back')

  await app.tap(/^0\/10 stamps/)
  await capture('stamp-book-empty')

  await app.tap('Log a meal')
  await capture('log-meal-empty')

  await app.fill('Restaurant price', '12,3,4')
  await app.tap('Save meal')
  await expect(app.getText('Name your meal')).toBeVisible()
  await capture('log-meal-invalid', WITH_VARIANTS)

  await fillMeal(app, 'Steak night', '20', '15')
  await capture('log-meal-no-saving')

  await app.tap('Close')
  await capture('log-meal-discard')
})

test('Home and Log Meal with meals', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await capture('home', WITH_VARIANTS)

  await app.tap('Log Pad thai again')
  await expect(app.getText('and earn a stamp')).toBeVisible()
  await expect(app.getControl('Use Pad thai')).toBeVisible()
  await capture('log-meal', WITH_VARIANTS)

  await app.tap('Recipe, Pad thai')
  await capture('log-meal-recipe-picker', { hasVariants: true })

  await app.fill('Search recipes or ingredients', 'durian')
  await expect(app.getText('No recipes match')).toBeVisible()
  await capture('log-meal-recipe-picker-no-match')

  await app.fill('Search recipes or ingredients', 'greek')
  await app.tap(/^Greek salad/)
  await expect(app.getText('The recipe has no full cost yet')).toBeVisible()
  await capture('log-meal-partial-cost')

  await app.fill('What did you cook?', 'mi')
  await capture('log-meal-suggestions')

  await app.tap('Use Miso salmon')
  await app.tap('Save meal')
  await expect(app.getText(/^You saved/)).toBeVisible()
  await capture('home-saved-toast', { hasVariants: true })
})

test('History and Stamp Book with meals', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.tap(/^7\/10 stamps/)
  await capture('stamp-book', WITH_VARIANTS)
  await app.tap('Back')

  await openHistory(app)
  await capture('history', WITH_VARIANTS)
  await app.tap('Weeks')
  await capture('history-weeks')

  await app.tap('Search')
  await app.fill('Search meals', 'sushi')
  await capture('history-no-match')
  await app.fill('Search meals', 'pad')
  await capture('history-search', { hasVariants: true })

  await app.tap(/^Pad thai, Yesterday/)
  await capture('log-meal-edit', { hasVariants: true })
  await app.tap('Delete meal')
  await expect(app.getText('Deleted Pad thai')).toBeVisible()
  await capture('history-deleted-toast')
})

test('savings with long content', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'long' })
  await capture('home-long', WITH_VARIANTS)

  await app.tap(/^Log Slow-roasted/)
  await capture('log-meal-long', WITH_VARIANTS)
  await app.tap(/^Date, /)
  await app.tap('Mon')
  await expect(app.getText(/^No stamp/)).toBeVisible()
  await capture('log-meal-day-limit')
  await app.tap('Close')
  await app.tap('Discard')

  await openHistory(app)
  await capture('history-long', WITH_VARIANTS)
  await app.tap('Back')

  await app.tap(/^10\/10 stamps/)
  await capture('stamp-book-full', WITH_VARIANTS)
  await app.tap('Redeem treat')
  await expect(app.getText("You've earned it")).toBeVisible()
  await capture('stamp-book-celebration', WITH_VARIANTS)
})

test('a book of 20 and a total of millions', async ({ app, capture }) => {
  await app.launch({ locale: { currency: 'IDR' } })
  for (let size = 10; size < 20; size += 1) {
    await app.tap('Increase Stamps in a book')
  }
  await app.tap('Start saving')
  await logMeal(app, 'Nasi goreng', '1250000', '98765432.10')
  await capture('home-large-book', WITH_VARIANTS)
  await app.tap(/^1\/20 stamps/)
  await capture('stamp-book-large', WITH_VARIANTS)
})

for (const [name, locale, homeCost, outsidePrice] of [
  ['eur', GERMAN_LOCALE, '7,85', '32,40'],
  ['jpy', JAPANESE_LOCALE, '320', '950'],
]) {
  test(`savings in ${name}`, async ({ app, capture }) => {
    await app.launchOnboarded({ locale })
    await logMeal(app, 'Udon', homeCost, outsidePrice, 'Yesterday')
    await logMeal(app, 'Curry', homeCost, outsidePrice)
    await capture(`home-${name}`)
    await openHistory(app)
    await capture(`history-${name}`)
    await app.tap(/^Curry, Today/)
    await capture(`log-meal-${name}`)
  })
}

test('savings when the database fails', async ({ app, capture, page }) => {
  await app.launchOnboarded()
  await app.tap('Log a meal')
  await fillMeal(app, 'Pad thai', '6', '34')
  await page.evaluate(() => globalThis.pennypotDev.connection.failWriteAfter())
  await app.tap('Save meal')
  await expect(app.getText("Couldn't save that")).toBeVisible()
  await capture('log-meal-save-failed')
  await app.dismissToast()

  await setReadsFailing(page, true)
  await app.tap('Save meal')
  await app.dismissToast()
  await app.tap('Close')
  await app.tap('Discard')
  await expect(app.getText("Couldn't load this")).toBeVisible()
  await capture('home-error')

  for (const [routeName, stateName] of [
    ['History', 'history-error'],
    ['StampBook', 'stamp-book-error'],
    ['LogMeal', 'log-meal-error'],
  ]) {
    await app.navigate(routeName)
    await capture(stateName)
  }

  await setReadsFailing(page, false)
  await app.navigate('LogMeal', { mealId: 'deleted' })
  await expect(app.getText('This meal was deleted')).toBeVisible()
  await capture('log-meal-deleted')
})

import { GERMAN_LOCALE, JAPANESE_LOCALE } from '../support/environment'
import { expect, test } from '../support/fixtures'

for (const [name, options] of Object.entries({
  insights: { sampleSet: 'typical' },
  'insights-long': { sampleSet: 'long' },
  'insights-eur': { sampleSet: 'typical', locale: GERMAN_LOCALE },
  'insights-jpy': { sampleSet: 'typical', locale: JAPANESE_LOCALE },
})) {
  test(name, async ({ app, capture }) => {
    const hasVariants = options.locale !== GERMAN_LOCALE
    await app.launchOnboarded(options)
    await app.navigate('Insights')
    await expect(app.getText('Meals cooked')).toBeVisible()
    await capture(name, { hasVariants })

    await app.tap('Month')
    await app.tap('Previous month')
    await capture(`${name}-month`)

    await app.getText(/ a meal$/).scrollIntoViewIfNeeded()
    await capture(`${name}-dishes`, { hasVariants })
  })
}

test('insights without meals', async ({ app, capture }) => {
  await app.launchOnboarded()
  await app.navigate('Insights')
  await expect(app.getText('Nothing to add up yet')).toBeVisible()
  await capture('insights-empty')
})

test('insights of an empty month', async ({ app, capture, page }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await page.clock.setSystemTime('2027-02-02T12:00:00Z')
  await app.reload()
  await app.tap(/Saved by cooking/i)
  await app.tap('Month')
  await expect(app.getText('No meals in February 2027')).toBeVisible()
  await capture('insights-empty-month')

  await page.evaluate(() =>
    globalThis.pennypotDev.connection.setReadsFailing(true)
  )
  await app.tap('Year')
  await expect(app.getText("Couldn't load this")).toBeVisible()
  await capture('insights-error')
})

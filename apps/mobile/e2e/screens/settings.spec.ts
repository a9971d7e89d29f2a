import { expect, test } from '../support/fixtures'

test('settings', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'long' })
  await app.tap('Settings')
  await capture('settings', { hasVariants: true })

  await app
    .getControl(/^Treat, /)
    .evaluate((row) => row.scrollIntoView({ block: 'start' }))
  await capture('settings-stamp-book', { hasVariants: true })

  await app.tap(/^Treat, /)
  await capture('settings-treat', { hasVariants: true })
  await app.tap('Save')

  await app.tap(/^Week starts on/)
  await capture('settings-first-weekday')
  await app.tap('Sunday')

  await app.tap(/^Appearance/)
  await capture('settings-appearance')
  await app.tap('Match my phone')

  await app.tap('Currency, USD')
  await app.tap('Euro, EUR')
  await capture('settings-currency-change')
  await app.tap('Cancel')

  await app.getControl('Delete all data').scrollIntoViewIfNeeded()
  await capture('settings-data', { hasVariants: true })

  await app.tap('Delete all data')
  await capture('settings-delete-all')
})

test('restore', async ({ app, capture, page }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await app.tap('Settings')
  const download = page.waitForEvent('download')
  await app.tap('Back up everything')
  const backupPath = await (await download).path()

  const buffer = Buffer.from('Date,Meal')
  await app.pickFile('Restore a backup', {
    name: 'a.csv',
    mimeType: 'text/csv',
    buffer,
  })
  await expect(app.getText("Couldn't restore that file")).toBeVisible()
  await capture('restore-foreign-file')
  await app.tap('Close')

  await app.pickFile('Restore a backup', backupPath)
  await expect(app.getText('Restore this backup?')).toBeVisible()
  await capture('restore-question')

  await page.evaluate(() => {
    const { connection } = globalThis.pennypotDev
    const { executeStatement } = connection
    connection.executeStatement = (sql, parameters) =>
      /^insert into "stamps"/i.test(sql)
        ? new Promise(() => {})
        : executeStatement(sql, parameters)
  })
  await app.tap('Restore')
  await expect(app.getText('Restoring your backup')).toBeVisible()
  await capture('restore-progress')
})

for (const [stateName, script] of [
  ['recovery', 'PRAGMA user_version = 0'],
  ['recovery-newer', 'PRAGMA user_version = 999'],
]) {
  test(stateName, async ({ app, capture, page }) => {
    await app.launch()
    await page.evaluate(
      (sql) => globalThis.pennypotDev.connection.executeScript(sql),
      script
    )
    await app.reload()
    await expect(app.getControl('Start fresh')).toBeVisible()
    await capture(stateName, { hasVariants: true })
  })
}

test.describe(() => {
  test.use({ expectedConsoleError: /Invalid currency code/ })

  test('crash', async ({ app, capture, page }) => {
    await app.launchOnboarded()
    await page.evaluate(() =>
      globalThis.pennypotDev.store.dispatch({
        type: 'preferences/changed',
        payload: { currency: '?' },
      })
    )
    await expect(app.getText('Something went wrong')).toBeVisible()
    await capture('crash')
  })
})

import { expect, test } from '../support/fixtures'

const TOTAL = /Saved by cooking/i

test('a backup restores everything after delete all @backup', async ({
  app,
  page,
}) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await expect(app.getControl(TOTAL)).toHaveAccessibleName(/\$[1-9]/)
  const totalLabel = await app.getControl(TOTAL).getAttribute('aria-label')

  await app.tap('Settings')
  const download = page.waitForEvent('download')
  await app.tap('Back up everything')
  const backupPath = await (await download).path()

  await app.tap('Delete all data')
  await app.tap('Delete everything')
  await app.pickFile('Restore a backup', backupPath)
  await app.tap('Restore')
  await expect(app.getText('Backup restored')).toBeVisible()
  await app.reload()

  await expect(app.getControl(TOTAL)).toHaveAccessibleName(totalLabel)
  await app.tap('Recipes')
  await expect(app.getText('Chickpea curry')).toBeVisible()
})

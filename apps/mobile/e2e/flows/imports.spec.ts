import { encodePaprikaCollection } from '../../test/fixtures/recipeCollections'
import { expect, test } from '../support/fixtures'
import {
  FAILED_REQUEST_PATTERN,
  getSamplePageUrl,
  PASTED_RECIPE,
  toUploadedFile,
} from '../support/imports'

test.use({ expectedConsoleError: FAILED_REQUEST_PATTERN })

const chooseAddOption = async (app, name) => {
  await app.tap('Recipes')
  await app.tap('Add recipe')
  await app.tap(name)
}

const importSamplePage = async (app, name) => {
  await chooseAddOption(app, /^Import from URL/)
  await app.fill('Recipe link', getSamplePageUrl(name))
  await app.tap('Import recipe')
}

test.beforeEach(({ app }) => app.launchOnboarded())

test('AC06 imports a page through the server and keeps it', async ({ app }) => {
  await importSamplePage(app, 'lemon-chicken-orzo')
  await expect(app.getField('Title')).toHaveValue('One-pan lemon chicken orzo')
  await app.tap('Save recipe')
  await expect(app.getText('Imported')).toBeVisible()

  await app.reload()
  await chooseAddOption(app, /^Import from URL/)
  await app.fill('Recipe link', getSamplePageUrl('lemon-chicken-orzo'))
  await expect(app.getText('Already in your recipes')).toBeVisible()
})

test('AC07 keeps the URL of a page without a recipe', async ({ app }) => {
  await importSamplePage(app, 'no-recipe')
  await expect(app.getText("Couldn't read a recipe here")).toBeVisible()
  await app.tap('Create manually')
  await expect(app.getField('Source link')).toHaveValue(
    getSamplePageUrl('no-recipe')
  )
})

test('saves a recipe from the clipboard', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    PASTED_RECIPE
  )
  await chooseAddOption(app, /^Paste text/)
  await app.tap('Paste')
  await app.tap('Review recipe')
  await app.tap('Save recipe')
  await expect(app.getControl('Cook')).toBeVisible()
  await expect(app.getText('Blend until smooth.')).toBeVisible()
})

test('imports a Paprika collection once', async ({ app }) => {
  const file = toUploadedFile(encodePaprikaCollection(['Dal', 'Pho']))
  await app.navigate('CollectionImport')
  await app.pickFile('Choose a file', file)
  await expect(app.getText('2 recipes imported')).toBeVisible()
  await app.pickFile('Choose another file', file)
  await expect(app.getText('No new recipes')).toBeVisible()
  await app.tap('See recipes')
  await expect(app.getText('Pho')).toBeVisible()
})

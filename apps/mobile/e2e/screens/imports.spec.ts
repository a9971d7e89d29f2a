import { strToU8 } from 'fflate'
import {
  encodePaprikaCollection,
  encodePaprikaRecipe,
  PAPRIKA_RECIPE,
} from '../../test/fixtures/recipeCollections'
import { expect, test } from '../support/fixtures'
import {
  FAILED_REQUEST_PATTERN,
  getSamplePageUrl,
  PASTED_RECIPE,
  toUploadedFile,
} from '../support/imports'

test.use({ expectedConsoleError: FAILED_REQUEST_PATTERN })

const createNames = (count) =>
  Array.from({ length: count }, (_, index) => `Dish ${index}`)

test.beforeEach(({ app }) => app.launchOnboarded())

test('import from URL', async ({ app, capture }) => {
  await app.navigate('ImportRecipe')
  await capture('import', { hasVariants: true })

  await app.fill('Recipe link', 'lemon chicken')
  await app.tap('Import recipe')
  await capture('import-invalid')

  await app.fill('Recipe link', getSamplePageUrl('slow'))
  await app.tap('Import recipe')
  await capture('import-reading')

  await app.fill('Recipe link', getSamplePageUrl('no-recipe'))
  await app.tap('Import recipe')
  await expect(app.getText("Couldn't read a recipe here")).toBeVisible()
  await capture('import-failed', { hasVariants: true })
})

test('import without the server', async ({ app, capture, page }) => {
  await page.route('**/import', (route) => route.abort())
  await app.navigate('ImportRecipe')
  await app.fill('Recipe link', getSamplePageUrl('no-recipe'))
  await app.tap('Import recipe')
  await expect(app.getText(/^We couldn't reach our server/)).toBeVisible()
  await capture('import-server-unreachable')
})

test('a link that was already imported', async ({ app, capture }) => {
  await app.navigate('CollectionImport')
  await app.pickFile('Choose a file', toUploadedFile(encodePaprikaRecipe()))
  await expect(app.getText('1 recipe imported')).toBeVisible()
  await app.navigate('ImportRecipe', { url: PAPRIKA_RECIPE.source_url })
  await expect(app.getControl('Import again')).toBeVisible()
  await capture('import-already-imported', { hasVariants: true })
})

test('paste text', async ({ app, capture }) => {
  await app.navigate('PasteRecipe')
  await capture('paste-empty')

  await app.tap('Review recipe')
  await capture('paste-invalid')

  await app.fill('Recipe text', 'https://example.com/tomato-soup')
  await capture('paste-link')

  await app.fill('Recipe text', PASTED_RECIPE)
  await capture('paste', { hasVariants: true })
})

test('collection import', async ({ app, capture }) => {
  await app.navigate('CollectionImport')
  await capture('collection', { hasVariants: true })

  await app.pickFile('Choose a file', toUploadedFile('%PDF-1.7'))
  await expect(app.getText("Couldn't import that file")).toBeVisible()
  await capture('collection-refused')

  await app.pickFile(
    'Choose another file',
    toUploadedFile(encodePaprikaCollection(createNames(3)))
  )
  await expect(app.getText('3 recipes imported')).toBeVisible()
  await capture('collection-complete')

  const mixedCollection = encodePaprikaCollection(createNames(24), {
    "Grandma's slow-roasted pork shoulder with fennel, cider and crackling.paprikarecipe":
      strToU8('{'),
    'Untitled.paprikarecipe': encodePaprikaRecipe({ name: '' }),
  })
  await app.pickFile('Choose another file', toUploadedFile(mixedCollection))
  await expect(app.getText('21 recipes imported')).toBeVisible()
  await capture('collection-failures', { hasVariants: true })

  await app.pickFile(
    'Choose another file',
    toUploadedFile(encodePaprikaCollection(createNames(6000)))
  )
  await expect(app.getText(/^\d{3,} recipes so far$/)).toBeVisible({
    timeout: 90_000,
  })
  await capture('collection-importing')

  await app.tap('Stop')
  await expect(app.getText(/^You stopped early/)).toBeVisible()
  await capture('collection-stopped')
})

import { encodePaprikaCollection } from '../../test/fixtures/recipeCollections'
import { enlargeText } from '../support/capture'
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/environment'
import { expect, test } from '../support/fixtures'
import { toUploadedFile } from '../support/imports'

const SPLIT_SCREEN_VIEWPORT = { width: 390, height: 420 }
const ANIMATION_MS = 1000
const RECIPE_COUNT = 100

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } })

  test('a sheet follows a resized window', async ({ app, page }) => {
    await app.launchOnboarded()
    await app.navigate('IngredientPrices')
    await app.tap('Add a price')

    for (const viewport of [SMALL_PHONE_VIEWPORT, SPLIT_SCREEN_VIEWPORT]) {
      await page.setViewportSize(PHONE_VIEWPORT)
      await expect(app.getControl('Save price')).toBeInViewport({ ratio: 1 })
      await page.waitForTimeout(ANIMATION_MS)

      await page.setViewportSize(viewport)

      await expect(app.getField('Amount bought')).toBeInViewport({ ratio: 1 })
    }
  })
})

test('the consent buttons need no scrolling on a small phone with large text', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT)
  await app.launchOnboarded()
  await app.navigate('Preferences')
  await app.tap('AI consent')
  await expect(app.getControl('Agree')).toBeVisible()

  await page.evaluate(enlargeText)

  await expect(app.getControl('Agree')).toBeInViewport({ ratio: 1 })
  await expect(app.getControl('Decline')).toBeInViewport({ ratio: 1 })
})

test('the consent sheet shows all of its text above the buttons', async ({
  app,
}) => {
  await app.launchOnboarded()
  await app.navigate('Preferences')
  await app.tap('AI consent')

  await expect(async () => {
    const text = await app.getText(/^Our server also checks/).boundingBox()
    const button = await app.getControl('Agree').boundingBox()
    expect(text.y + text.height).toBeLessThan(button.y)
  }).toPass({ timeout: 15_000 })
})

test('the recipe selector pages through a virtualised list', async ({
  app,
  page,
  capture,
}) => {
  const titles = Array.from(
    { length: RECIPE_COUNT },
    (_, index) => `Dish ${index}`
  )
  await app.launchOnboarded()
  await app.navigate('CollectionImport')
  await app.pickFile(
    'Choose a file',
    toUploadedFile(encodePaprikaCollection(titles))
  )
  await expect(app.getText(`${RECIPE_COUNT} recipes imported`)).toBeVisible()
  await app.navigate('LogMeal')
  await app.tap(/^Recipe, /)

  const rows = page.getByRole('dialog').getByText(/^Dish \d+$/)
  const renderedTitles = new Set()
  await page.mouse.move(200, 500)
  await expect(async () => {
    for (const title of await rows.allTextContents()) renderedTitles.add(title)
    await page.mouse.wheel(0, 400)
    expect(renderedTitles.size).toBe(RECIPE_COUNT)
  }).toPass({ intervals: [200], timeout: 60_000 })

  expect(await rows.count()).toBeLessThan(RECIPE_COUNT / 2)
  await capture('recipe-selector-long', { hasVariants: true })
})

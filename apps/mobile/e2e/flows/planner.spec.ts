import { SMALL_PHONE_VIEWPORT } from '../support/environment'
import { expect, test } from '../support/fixtures'
import { swipeLeft } from '../support/meals'

test('a swiped week stays in view across tabs', async ({ app, page }) => {
  await app.launchOnboarded()
  await app.tap('Planner')
  await expect(
    app.getControl('Add dinner, Monday, January 11')
  ).toBeInViewport()

  await swipeLeft(page, page.getByTestId('week-pager'))
  await expect(app.getText('Next week · Jan 18–24')).toBeVisible()
  await app.tap('Shopping')
  await app.tap('Planner')
  await expect(
    app.getControl('Add dinner, Monday, January 18')
  ).toBeInViewport()

  await app.tap('This week')
  await expect(
    app.getControl('Add dinner, Monday, January 11')
  ).toBeInViewport()
})

test('a week taller than the screen scrolls', async ({ app, page }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await page.setViewportSize(SMALL_PHONE_VIEWPORT)
  await app.tap('Planner')
  const summary = app.getControl(/^Shopping list · /)
  await expect(summary).toBeAttached()

  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, 1000)

  await expect(summary).toBeInViewport()
})

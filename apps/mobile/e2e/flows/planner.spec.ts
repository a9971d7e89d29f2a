import { SMALL_PHONE_VIEWPORT } from '../support/environment'
import { expect, test } from '../support/fixtures'

const MOVE_COUNT = 8
const MOVE_INTERVAL_SECONDS = 0.05
const HOLD_SECONDS = 0.5

/**
 * Drags to the next page and holds still before lifting. A phone stops a fling
 * after one page; Chromium does not, and derives its speed from the timestamps.
 */
const dragToNextPage = async (page, pager) => {
  const { x, y, width, height } = await pager.boundingBox()
  const session = await page.context().newCDPSession(page)
  let timestamp =
    Date.now() / 1000 - MOVE_COUNT * MOVE_INTERVAL_SECONDS - HOLD_SECONDS
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp })
  const getPoint = (ratio) => ({ x: x + width * ratio, y: y + height / 2 })

  await sendTouch('touchStart', [getPoint(0.9)])
  for (let step = MOVE_COUNT; step > 0; step -= 1) {
    timestamp += MOVE_INTERVAL_SECONDS
    await sendTouch('touchMove', [getPoint(step / 10)])
  }
  timestamp += HOLD_SECONDS
  await sendTouch('touchEnd', [])
}

test('a swiped week stays in view across tabs', async ({ app, page }) => {
  await app.launchOnboarded()
  await app.tap('Planner')
  await expect(
    app.getControl('Add dinner, Monday, January 11')
  ).toBeInViewport()

  await dragToNextPage(page, page.getByTestId('week-pager'))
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

import { expect } from '@playwright/test'

export const fillMeal = async (app, name, homeCost, outsidePrice) => {
  await app.fill('What did you cook?', name)
  await app.fill('Home cost', homeCost)
  await app.fill('Restaurant price', outsidePrice)
}

/** Logs a meal from Home, dated today or on the picker's row `dayName`. */
export const logMeal = async (
  app,
  name,
  homeCost,
  outsidePrice,
  dayName = undefined
) => {
  await app.tap('Log a meal')
  await fillMeal(app, name, homeCost, outsidePrice)
  if (dayName) {
    await app.tap(/^Date, /)
    await app.tap(dayName)
  }
  await app.tap('Save meal')
  await expect(app.getText(/^You saved /)).toBeVisible()
  await app.dismissToast()
  await expect(app.page.getByTestId('toast')).toBeHidden()
}

/** Drags a finger from the right edge of `locator` to its left edge. */
export const swipeLeft = async (page, locator) => {
  const { x, y, width, height } = await locator.boundingBox()
  const session = await page.context().newCDPSession(page)
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  const getPoint = (ratio) => ({ x: x + width * ratio, y: y + height / 2 })

  await sendTouch('touchStart', [getPoint(0.9)])
  for (let step = 8; step > 0; step -= 1) {
    await sendTouch('touchMove', [getPoint(step / 10)])
  }
  await sendTouch('touchEnd', [])
}

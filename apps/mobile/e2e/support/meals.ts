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

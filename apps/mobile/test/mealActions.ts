import { fillField, press } from './actions'
import { expectControl, expectText } from './assertions'

/** Opens Log Meal from Home and types a name and both prices. */
export const typeMeal = async ({
  name = 'Pad thai',
  homeCost = '6',
  outsidePrice = '34',
} = {}) => {
  await press('Log a meal')
  await fillField('What did you cook?', name)
  await fillField('Home cost', homeCost)
  await fillField('Restaurant price', outsidePrice)
}

export const logMeal = async (fields = {}) => {
  await typeMeal(fields)
  await press('Save meal')
}

/** Checks the figures on Home. `week` defaults to `total`. */
export const expectHome = async ({ total, week = total, stamps }) => {
  await expectControl(
    `Saved by cooking, ${total}. ${week} this week. Open Insights`
  )
  await expectText(`${stamps} stamps`)
}

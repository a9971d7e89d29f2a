import { generateId } from '../src/database/generateId'
import { saveMeal } from '../src/database/savings/meals'
import { addDays } from '../src/domain/calendar'

export const TODAY = '2027-01-13'

/** The local time at which test services start. */
export const getTestNow = () => new Date(`${TODAY}T19:20:00`)

/** Builds the input of a meal that saves 28.00, at local `time` on `day`. */
export const buildMealInput = ({
  day = TODAY,
  time = '12:00',
  ...fields
} = {}) => ({
  id: generateId(),
  name: 'Pad thai',
  recipeId: null,
  planEntryId: null,
  cookedAt: new Date(`${day}T${time}`).toISOString(),
  servings: 2,
  homeCost: 600,
  outsidePrice: 3400,
  comparison: 'restaurant',
  note: '',
  ...fields,
})

/** Logs a meal and returns its id. */
export const logTestMeal = async (
  transaction,
  fields = {},
  now = getTestNow()
) => {
  const input = buildMealInput(fields)
  await saveMeal(transaction, input, now)
  return input.id
}

/** Returns `count` consecutive days, the last being the day before today. */
export const listPastDays = (count) =>
  Array.from({ length: count }, (_, index) => addDays(TODAY, index - count))

/** Returns a `seed` for `renderApp` that logs one meal for each item. */
export const seedMeals = (mealFields) => async (transaction) => {
  for (const fields of mealFields) await logTestMeal(transaction, fields)
}

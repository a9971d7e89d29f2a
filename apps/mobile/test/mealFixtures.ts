import { generateId } from '../src/database/generateId'
import { saveMeal } from '../src/database/savings/meals'

/** The local time at which test services start. */
export const getTestNow = () => new Date('2027-01-13T19:20:00')

/** Builds the input of a meal that saves 28.00, at local `time` on `day`. */
export const buildMealInput = ({
  day = '2027-01-13',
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

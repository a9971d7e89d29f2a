import { eq } from 'drizzle-orm'
import type { Transaction } from '../../src/database/database'
import { generateId } from '../../src/database/generateId'
import { saveMeal } from '../../src/database/savings/meals'
import {
  getCurrentBook,
  redeemBook,
  renameCurrentTreat,
} from '../../src/database/savings/stampBooks'
import { recipes } from '../../src/database/schema'
import { addDays, type CalendarDay } from '../../src/domain/calendar'
import type { MealDetails } from '../../src/domain/savings/meal'
import type { SampleContext } from './sampleContext'

type Dish = Omit<MealDetails, 'recipeId' | 'planEntryId'>

const createDish = (
  name: string,
  servings: number,
  homeCost: number,
  outsidePrice: number,
  comparison: Dish['comparison'],
  note = ''
): Dish => ({ name, servings, homeCost, outsidePrice, comparison, note })

const PAD_THAI = createDish(
  'Pad thai',
  2,
  600,
  3400,
  'delivery',
  'More lime next time'
)
const PIZZA = createDish('Margherita pizza', 2, 430, 3570, 'restaurant')
const SALMON = createDish('Miso salmon', 2, 1150, 4800, 'restaurant')
const SALAD = createDish('Greek salad', 2, 1420, 1400, 'restaurant')
const CURRY = createDish('Chickpea curry', 4, 740, 4540, 'delivery')
const TACOS = createDish('Fish tacos', 4, 1240, 3650, 'delivery')
const RISOTTO = createDish('Mushroom risotto', 4, 960, 4260, 'restaurant')
const SOUP = createDish('Tomato soup', 2, 380, 1900, 'restaurant')
const BURGERS = createDish('Smash burgers', 2, 890, 3280, 'delivery')

/** Meals by their age in days, oldest first. They match the sample plan. */
const RECENT_MEALS: [age: number, dish: Dish][] = [
  [9, RISOTTO],
  [8, TACOS],
  [7, CURRY],
  [4, SALAD],
  [3, SALMON],
  [2, PIZZA],
  [1, PAD_THAI],
]

const EARLIER_DISHES = [
  TACOS,
  RISOTTO,
  PAD_THAI,
  SOUP,
  PIZZA,
  BURGERS,
  CURRY,
  SALMON,
]

/** With the 6 recent meals that save money, this leaves a book at 7 of 10. */
const EARLIER_MEAL_COUNT = 41

/** The gaps shrink towards today, as a habit forms over six months. */
const EARLIER_MEALS = Array.from(
  { length: EARLIER_MEAL_COUNT },
  (_, index): [number, Dish] => [
    Math.round(14 + 2 * index + 0.04 * index ** 2),
    EARLIER_DISHES[index % EARLIER_DISHES.length] ?? SOUP,
  ]
).reverse()

const PAST_TREATS = ['Ice cream', 'Coffee', 'Cinema night', 'Coffee']

const LONG_NAMES = [
  'Slow-roasted lamb shoulder with preserved lemon, chickpeas and herbed flatbreads',
  'Grandmother’s Sunday lasagne with three cheeses, ragù and a crisp parmesan crust',
]

/** With the recent meals, this overfills the fifth book by 2 stamps. */
const FEAST_COUNT = 5

const enlargeDish = (dish: Dish, index: number): Dish => ({
  ...dish,
  name: LONG_NAMES[index % LONG_NAMES.length] ?? dish.name,
  servings: 20,
  homeCost: 123_456,
  outsidePrice: 1_000_000 - index * 1_111,
  note: 'Cooked for the whole street. Start the day before, borrow a second oven, and make twice the flatbreads.',
})

const convertPrices = (dish: Dish, exchangeRate: number): Dish => ({
  ...dish,
  homeCost: dish.homeCost * exchangeRate,
  outsidePrice: dish.outsidePrice * exchangeRate,
})

const logDish = async (
  transaction: Transaction,
  dish: Dish,
  day: CalendarDay,
  time = '19:15'
): Promise<Date> => {
  const cookedAt = new Date(`${day}T${time}`)
  const recipe = await transaction
    .select({ id: recipes.id })
    .from(recipes)
    .where(eq(recipes.title, dish.name))
    .get()
  await saveMeal(
    transaction,
    {
      ...dish,
      id: generateId(),
      recipeId: recipe?.id ?? null,
      planEntryId: null,
      cookedAt: null,
    },
    cookedAt
  )
  return cookedAt
}

/** Logs six months of meals through the app's own rules, redeeming on the way. */
export const insertSampleMeals = async (
  transaction: Transaction,
  { sampleSet, today, preferences, exchangeRate }: SampleContext
): Promise<void> => {
  const isLong = sampleSet === 'long'
  const pastTreats = isLong
    ? PAST_TREATS.map(() => preferences.treatName)
    : [...PAST_TREATS]

  for (const [index, [age, dish]] of [
    ...EARLIER_MEALS,
    ...RECENT_MEALS,
  ].entries()) {
    const isEnlarged = isLong && index < EARLIER_MEAL_COUNT
    const now = await logDish(
      transaction,
      convertPrices(isEnlarged ? enlargeDish(dish, index) : dish, exchangeRate),
      addDays(today, -age)
    )
    const book = await getCurrentBook(transaction)
    const treatName = book.isFull && pastTreats.shift()
    if (treatName) {
      await renameCurrentTreat(transaction, treatName)
      await redeemBook(transaction, book.id, book.size, now)
    }
  }
  await renameCurrentTreat(transaction, preferences.treatName)

  for (let index = 0; isLong && index < FEAST_COUNT; index += 1) {
    await logDish(
      transaction,
      convertPrices(enlargeDish(SOUP, index), exchangeRate),
      addDays(today, index < 3 ? -2 : -1),
      `20:0${index}`
    )
  }
}

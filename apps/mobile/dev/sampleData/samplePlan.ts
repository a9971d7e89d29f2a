import type { Transaction } from '../../src/database/database'
import { generateId } from '../../src/database/generateId'
import { addPlanEntry } from '../../src/database/planner/planEntries'
import { recipes } from '../../src/database/schema'
import {
  addStaple,
  saveManualItem,
  setItemChecked,
} from '../../src/database/shopping/shoppingChanges'
import { getShoppingList } from '../../src/database/shopping/shoppingList'
import { addDays, DAYS_PER_WEEK } from '../../src/domain/calendar'
import { getIngredientKey } from '../../src/domain/ingredients/ingredientKey'
import {
  DEFAULT_FREE_TEXT_SERVINGS,
  type MealSlot,
} from '../../src/domain/planner/planEntry'
import type { SampleContext } from './sampleContext'
import { LONG_RECIPE } from './sampleRecipeTexts'

/** A title that no sample recipe has becomes a free-text entry. */
type SampleEntry = [daysFromToday: number, title: string, slot?: MealSlot]

const TYPICAL_ENTRIES: SampleEntry[] = [
  [-9, 'Mushroom risotto'],
  [-8, 'Fish tacos'],
  [-7, 'Chickpea curry'],
  [-4, 'Greek salad'],
  [-3, 'Miso salmon'],
  [-2, 'Margherita pizza'],
  [-1, 'Pad thai'],
  [0, 'Chickpea curry'],
  [1, 'Leftovers'],
  [2, 'Fish tacos'],
  [4, 'Mushroom risotto'],
]

const LONG_ENTRIES: SampleEntry[] = [
  [
    -1,
    'Whatever is left in the fridge, with fried eggs and too much hot sauce',
    'lunch',
  ],
  [0, LONG_RECIPE.title, 'lunch'],
  [0, 'Greek salad'],
]

const TYPICAL_LINES = ['kitchen roll', '2 l milk']
const LONG_LINE =
  'birthday candles in the shape of dinosaurs, the gold ones if they have any left'

const STAPLE_NAMES = ['Salt', 'Black pepper', 'Olive oil']

const insertEntries = async (
  transaction: Transaction,
  { sampleSet, today, now }: SampleContext
): Promise<void> => {
  const allRecipes = await transaction.select().from(recipes)
  const entries = TYPICAL_ENTRIES.concat(
    sampleSet === 'long' ? LONG_ENTRIES : []
  )
  for (const [daysFromToday, title, slot = 'dinner'] of entries) {
    const recipe = allRecipes.find((candidate) => candidate.title === title)
    const entry = {
      id: generateId(),
      date: addDays(today, daysFromToday),
      slot,
      recipeId: recipe?.id ?? null,
      freeText: recipe ? null : title,
      servings: recipe?.servings ?? DEFAULT_FREE_TEXT_SERVINGS,
    }
    await addPlanEntry(transaction, entry, now)
  }
}

/** Checks off what the meals of the past seven days needed. */
const checkPastItems = async (
  transaction: Transaction,
  { today }: SampleContext
): Promise<void> => {
  const weekStart = addDays(today, -DAYS_PER_WEEK)
  const { items } = await getShoppingList(transaction, weekStart)
  for (const item of items) {
    await setItemChecked(transaction, { weekStart, item, isChecked: true })
  }
}

export const insertSamplePlan = async (
  transaction: Transaction,
  context: SampleContext
): Promise<void> => {
  const { sampleSet, today, now } = context
  await insertEntries(transaction, context)
  for (const name of STAPLE_NAMES) {
    await addStaple(transaction, { name, nameKey: getIngredientKey({ name }) })
  }
  await checkPastItems(transaction, context)

  const lines = TYPICAL_LINES.concat(sampleSet === 'long' ? [LONG_LINE] : [])
  for (const line of lines) {
    await saveManualItem(transaction, {
      id: generateId(),
      date: today,
      line,
      isChecked: false,
      createdAt: now.toISOString(),
    })
  }
}

import { fireEvent, screen } from '@testing-library/react-native'
import {
  createDraft,
  insertPrices,
} from '../../../dev/sampleData/sampleRecipes'
import { fillField, press } from '../../../test/actions'
import {
  expectControl,
  expectDisplayValue,
  expectText,
} from '../../../test/assertions'
import { expectHome, typeMeal } from '../../../test/mealActions'
import { logTestMeal } from '../../../test/mealFixtures'
import { renderApp } from '../../../test/renderApp'
import { addPlanEntry } from '../../database/planner/planEntries'
import { insertRecipes } from '../../database/recipes/writeRecipes'

const RECIPES = {
  curry: { title: 'Chickpea curry', servings: 4, costEstimate: 800 },
  partyChilli: { title: 'Party chilli', servings: 40, costEstimate: 6000 },
  rice: {
    title: 'Egg rice',
    servings: 2,
    ingredients: ['500 g rice', '2 eggs'],
  },
}

/** Launches with RECIPES and one delivery meal of 6 against 34 for 2. */
const launchApp = async (seedMore = async (_transaction, _now) => {}) => {
  const recipeIds = {}
  const app = await renderApp({
    seed: async (transaction, { now }) => {
      await insertPrices(transaction, { '1 kg rice': 240 }, now)
      for (const [key, fields] of Object.entries(RECIPES)) {
        ;[recipeIds[key]] = await insertRecipes(
          transaction,
          [createDraft(fields)],
          now
        )
      }
      await logTestMeal(transaction, {
        day: '2027-01-11',
        comparison: 'delivery',
      })
      await seedMore(transaction, now)
    },
  })
  return { ...app, recipeIds }
}

const expectFieldValues = async (...values) => {
  for (const value of values) {
    await expectDisplayValue(value)
  }
}

test('a past meal is logged again in two taps', async () => {
  await launchApp()
  await press('Log Pad thai again')
  await press('Save meal')
  await expectText('Today · vs delivery')
  await expectHome({ total: '$56.00', stamps: '2/10' })
})

test('remembered prices scale with the servings', async () => {
  await launchApp()
  await press('Log Pad thai again')
  await press('Increase Servings')
  await expectFieldValues('$9.00', '$51.00')
})

test('a price stops scaling once it is typed', async () => {
  await launchApp()
  await press('Log Pad thai again')
  await fillField('Home cost', '7')
  await press('Increase Servings')
  await expectFieldValues('$7.00', '$51.00')
})

test("a stored meal's prices do not scale", async () => {
  await launchApp()
  await press(/^Pad thai, Mon/)
  await press('Increase Servings')
  await expectFieldValues('$6.00', '$34.00')
})

test('an untouched prefill closes without a question', async () => {
  await launchApp()
  await press('Log Pad thai again')
  await press('Close')
  await expectHome({ total: '$28.00', stamps: '1/10' })
})

test('typing suggests a past meal, which fills the form', async () => {
  await launchApp()
  await press('Log a meal')
  await fillField('What did you cook?', 'tha')
  await press('Use Pad thai')
  await expectFieldValues('Pad thai', '$6.00', '$34.00')
  expect(screen.getByRole('radio', { name: 'Delivery' })).toBeChecked()
})

test("another suggestion replaces the first one's prices", async () => {
  await launchApp()
  await press('Log Pad thai again')
  await press('Use Chickpea curry')
  await expectFieldValues('Chickpea curry', '$8.00')
  expect(screen.getByLabelText('Delivery price')).toHaveDisplayValue('')
})

test('a suggestion keeps typed prices', async () => {
  await launchApp()
  await typeMeal({ name: 'pad', homeCost: '5', outsidePrice: '20' })
  await press('Use Pad thai')
  await expectFieldValues('Pad thai', '$5.00', '$20.00')
})

test("a recipe's cost is scaled to the meal's servings", async () => {
  const { navigate, recipeIds } = await launchApp()
  await navigate('LogMeal', { recipeId: recipeIds.curry, servings: 3 })
  await expectFieldValues('Chickpea curry', '$6.00')
})

test('a recipe for 40 is capped at 20, with its cost', async () => {
  const { navigate, recipeIds } = await launchApp()
  await navigate('LogMeal', { recipeId: recipeIds.partyChilli })
  await expectFieldValues('$30.00')
  await expectText('20')
})

test('a partial cost is only a hint', async () => {
  const { navigate, recipeIds } = await launchApp()
  await navigate('LogMeal', { recipeId: recipeIds.rice })
  await expectText('At least $1.20, 1 of 2 priced')
  expect(screen.getByLabelText('Home cost')).toHaveDisplayValue('')
})

test('linking a recipe prefills its cost and keeps a typed name', async () => {
  await launchApp()
  await press('Log a meal')
  await fillField('What did you cook?', 'Dinner with Sam')
  await press('Recipe, None')
  await press(/^Chickpea curry/)
  await expectFieldValues('$8.00', 'Dinner with Sam')
})

test('a recipe can be unlinked', async () => {
  const { navigate, recipeIds } = await launchApp()
  await navigate('LogMeal', { recipeId: recipeIds.curry })
  await press('Recipe, Chickpea curry')
  await press('Unlink recipe')
  await expectControl('Recipe, None')
})

test("a past plan entry is logged on the entry's day", async () => {
  const entry = {
    id: 'entry',
    date: '2027-01-12',
    slot: 'dinner',
    recipeId: null,
    freeText: 'Pad thai',
    servings: 4,
  }
  const { navigate } = await launchApp((transaction, now) =>
    addPlanEntry(transaction, entry, now)
  )
  await navigate('LogMeal', { planEntryId: 'entry' })
  await press('Save meal')
  await expectControl('Pad thai, Yesterday · vs delivery, saved $56.00')
})

describe('in a currency without decimals', () => {
  beforeEach(() =>
    renderApp({
      preferences: { currency: 'JPY' },
      seed: (transaction) =>
        logTestMeal(transaction, {
          servings: 3,
          homeCost: 650,
          outsidePrice: 100_000,
        }),
    })
  )

  test('a scaled price is rounded to whole units', async () => {
    await press('Log Pad thai again')
    await press('Decrease Servings')
    await expectFieldValues('¥4', '¥667')
  })

  test('the price a serving is rounded to whole units', async () => {
    await press('Log Pad thai again')
    await expectText(/^¥333 a serving/)
  })

  test('a stored price keeps its decimals', async () => {
    await press(/^Pad thai, Today/)
    await expectFieldValues('¥6.50')
  })
})

test('focus selects a prefilled price, so that typing replaces it', async () => {
  await launchApp()
  await press('Log Pad thai again')
  const field = await screen.findByLabelText('Delivery price')
  const setSelection = jest.fn()
  field.parent.instance.setSelection = setSelection

  fireEvent(field, 'focus')

  expect(setSelection).toHaveBeenCalledWith(0, '34.00'.length)
})

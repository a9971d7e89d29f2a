import { screen } from '@testing-library/react-native'
import { fillField, findControl, press } from '../../../test/actions'
import {
  expectNoControl,
  expectText,
  expectTextOutsideSheet,
} from '../../../test/assertions'
import { logTestMeal } from '../../../test/mealFixtures'
import {
  insertTestRecipe,
  planTestMeal,
  planTestRecipe,
} from '../../../test/planFixtures'
import {
  ADD_TODAY,
  CURRY_TODAY,
  openPlanner,
  seedCurry,
} from '../../../test/planner'

const SEARCH = 'Search recipes or type a meal'

test('a recipe is planned for its servings', async () => {
  await openPlanner({
    seed: (transaction) =>
      insertTestRecipe(transaction, { title: 'Curry', servings: 6 }),
  })
  await press(ADD_TODAY)
  await press('Curry')
  await expectText('6 servings')
})

test('typed text is planned without a recipe', async () => {
  await openPlanner()
  await press(ADD_TODAY)
  await fillField(SEARCH, '  Pizza   night ')
  await press(/^Add “Pizza night”/)
  expect(await findControl(/^Pizza night, Dinner/)).toBeVisible()
})

test('text over 80 characters is refused', async () => {
  await openPlanner()
  await press(ADD_TODAY)
  await fillField(SEARCH, 'a'.repeat(81))
  await expectText('Use 80 characters or fewer')
})

test('a slot takes a second dish', async () => {
  await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  await press('Add another dish')
  await press('Leftovers')
  await findControl(/^Leftovers, Dinner · Wednesday/)
  expect(await findControl(CURRY_TODAY)).toBeVisible()
})

test('a dish is replaced', async () => {
  await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  await press('Change meal')
  await press('Leftovers')
  await findControl(/^Leftovers, Dinner · Wednesday/)
  await expectNoControl(CURRY_TODAY)
})

test('more servings scale the cost', async () => {
  await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  await press('Increase Servings')
  await expectText('About $12.00 to cook')
})

test('an entry moves to another day and slot', async () => {
  await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  await press('Move to another day')
  await press('Saturday, January 16')
  await press('Lunch')
  await press('Move to Saturday')
  expect(await findControl(/^Curry, Lunch · Saturday/)).toBeVisible()
})

test('a removal can be undone', async () => {
  await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  await press('Remove from plan')
  await findControl(ADD_TODAY)
  await press('Undo')
  expect(await findControl(CURRY_TODAY)).toBeVisible()
})

test('a cooked entry shows its savings', async () => {
  await openPlanner({
    seed: async (transaction) => {
      const planEntryId = await planTestMeal(transaction)
      await logTestMeal(transaction, { planEntryId })
    },
  })
  expect(await screen.findByText('Cooked · saved $28.00')).toBeVisible()
})

test('an expected cost in yen has no decimals', async () => {
  await openPlanner({
    preferences: { currency: 'JPY' },
    seed: (transaction) =>
      planTestRecipe(transaction, { servings: 3, costEstimate: 80_000 }),
  })
  expect(await screen.findByText('2 servings · ¥533')).toBeVisible()
})

test('a failed change of servings keeps the cost', async () => {
  const { services } = await openPlanner({ seed: seedCurry })
  await press(CURRY_TODAY)
  services.databaseFile.connection.failWriteAfter(0)
  await press('Increase Servings')
  await expectTextOutsideSheet("Couldn't save that")
  await expectText('About $8.00 to cook')
})

import { act, fireEvent, screen } from '@testing-library/react-native'
import { findControl, press, pressTwice } from '../../../test/actions'
import { expectNoControl, expectText } from '../../../test/assertions'
import { planTestMeal, planTestRecipe } from '../../../test/planFixtures'
import { CURRY_TODAY, openPlanner, seedCurry } from '../../../test/planner'

const seedLastWeek = (transaction) =>
  planTestMeal(transaction, { date: '2027-01-06' })

describe('slots', () => {
  test('the lunch toggle adds lunch slots', async () => {
    await openPlanner()
    await press('Planner options')
    await act(async () =>
      fireEvent(await screen.findByLabelText('Lunch'), 'valueChange', true)
    )
    expect(
      await screen.findAllByLabelText(/^Add lunch/, {
        includeHiddenElements: true,
      })
    ).toHaveLength(7)
  })

  test('a filled slot shows while its toggle is off', async () => {
    await openPlanner({
      seed: (transaction) => planTestMeal(transaction, { slot: 'breakfast' }),
    })
    expect(await findControl(/^Curry, Breakfast/)).toBeVisible()
  })
})

test('the summary says how many meals its cost covers', async () => {
  await openPlanner({
    seed: async (transaction) => {
      await seedCurry(transaction)
      await planTestMeal(transaction, { freeText: 'Leftovers' })
    },
  })
  expect(await screen.findByText('Costs about $8 · 1 of 2 meals')).toBeVisible()
})

test("the summary opens the shown week's list", async () => {
  await openPlanner({
    seed: (transaction) =>
      planTestRecipe(
        transaction,
        { ingredients: ['3 leeks'] },
        { date: '2027-01-20' }
      ),
  })
  await press('Show the next week')
  await press(/^Shopping list · 1 to buy/)
  expect(await screen.findByText('leeks 3')).toBeVisible()
})

describe('copying last week', () => {
  test('a double tap copies once', async () => {
    await openPlanner({ seed: seedLastWeek })
    await pressTwice('Copy last week')
    expect(
      await screen.findAllByRole('button', { name: CURRY_TODAY })
    ).toHaveLength(1)
  })

  test('a copy can be undone', async () => {
    await openPlanner({ seed: seedLastWeek })
    await press('Copy last week')
    await findControl(CURRY_TODAY)
    await press('Undo')
    await expectNoControl(CURRY_TODAY)
  })

  test('an empty previous week is explained', async () => {
    await openPlanner()
    await press('Copy last week')
    await expectText('The week before has no meals planned.')
  })
})

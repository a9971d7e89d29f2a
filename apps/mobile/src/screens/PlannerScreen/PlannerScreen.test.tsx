import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import {
  fillField,
  findControl,
  press,
  pressTwice,
} from '../../../test/actions'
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
import { renderApp, setAppState } from '../../../test/renderApp'
import { GERMAN_LOCALE } from '../../../test/testServices'
import { preferencesChanged } from '../../store/preferences'
import { PAGE_RADIUS } from './WeekPager'

const ADD_TODAY = 'Add dinner, Wednesday, January 13'
const CURRY_TODAY = /^Curry, Dinner · Wednesday, January 13/
const SEARCH = 'Search recipes or type a meal'

const openPlanner = async (options = {}) => {
  const app = await renderApp(options)
  await press('Planner')
  return app
}

const seedCurry = (transaction) =>
  planTestRecipe(transaction, { title: 'Curry', costEstimate: 800 })

const seedLastWeek = (transaction) =>
  planTestMeal(transaction, { date: '2027-01-06' })

const swipeToPage = (index, layoutChanges = {}) =>
  act(async () => {
    const { width, height } = Dimensions.get('window')
    fireEvent.scroll(screen.getByTestId('week-pager'), {
      nativeEvent: {
        contentOffset: { x: index * width, y: 0 },
        contentSize: { width: (2 * PAGE_RADIUS + 1) * width, height },
        layoutMeasurement: { width, height, ...layoutChanges },
      },
    })
  })

describe('weeks', () => {
  test('an arrow shows the next week', async () => {
    await openPlanner()
    await press('Show the next week')
    expect(await findControl('Add dinner, Monday, January 18')).toBeVisible()
  })

  test('a swipe shows the previous week', async () => {
    await openPlanner()
    await swipeToPage(PAGE_RADIUS - 1)
    expect(screen.getByText('Last week · Jan 4–10')).toBeVisible()
  })

  test('swiping goes on past the last page', async () => {
    await openPlanner()
    await swipeToPage(2 * PAGE_RADIUS)
    await swipeToPage(PAGE_RADIUS + 1)
    expect(screen.getByText('Jan 17–23, 2028')).toBeVisible()
  })

  test('a scroll event of a list with another width is ignored', async () => {
    await openPlanner()
    await swipeToPage(1, { width: 0 })
    expect(screen.getByText('This week · Jan 11–17')).toBeVisible()
  })

  test('the offset of a list that has not scrolled yet is ignored', async () => {
    await openPlanner()
    await swipeToPage(0)
    expect(screen.getByText('This week · Jan 11–17')).toBeVisible()
  })

  test("an entry's sheet stays open when the week ends", async () => {
    const { services } = await openPlanner({
      now: '2027-01-17T23:50:00',
      seed: seedCurry,
    })
    await press(CURRY_TODAY)
    services.clock.setNow('2027-01-18T00:10:00')
    await setAppState('active')
    await expectTextOutsideSheet('This week · Jan 18–24')
    expect(await findControl('Remove from plan')).toBeVisible()
  })

  test('a button returns to this week', async () => {
    await openPlanner()
    await swipeToPage(PAGE_RADIUS + 9)
    await press('This week')
    expect(await findControl(ADD_TODAY)).toBeVisible()
  })

  test("the range follows the region's order", async () => {
    await openPlanner({ locale: GERMAN_LOCALE })
    expect(screen.getByText(/^This week · 11–17\.? Jan/)).toBeVisible()
  })

  test('the week follows a change of the first weekday', async () => {
    const { store } = await openPlanner()
    await act(async () =>
      store.dispatch(preferencesChanged({ firstWeekday: 6 }))
    )
    expect(screen.getByText('This week · Jan 9–15')).toBeVisible()
  })

  test('this week moves on after Sunday midnight', async () => {
    const { services } = await openPlanner({ now: '2027-01-17T23:50:00' })
    services.clock.setNow('2027-01-18T00:10:00')
    await setAppState('active')
    expect(await screen.findByText('This week · Jan 18–24')).toBeVisible()
  })
})

test('an expected cost in yen has no decimals', async () => {
  await openPlanner({
    preferences: { currency: 'JPY' },
    seed: (transaction) =>
      planTestRecipe(transaction, { servings: 3, costEstimate: 80_000 }),
  })
  expect(await screen.findByText('2 servings · ¥533')).toBeVisible()
})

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

describe('entries', () => {
  test('a recipe is planned once on a double tap, for its servings', async () => {
    await openPlanner({
      seed: (transaction) =>
        insertTestRecipe(transaction, { title: 'Curry', servings: 6 }),
    })
    await press(ADD_TODAY)
    await pressTwice('Curry')
    expect(await screen.findAllByText('6 servings')).toHaveLength(1)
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
    await pressTwice('Move to Saturday')
    expect(await findControl(/^Curry, Lunch · Saturday/)).toBeVisible()
  })

  test('a removal can be undone', async () => {
    await openPlanner({ seed: seedCurry })
    await press(CURRY_TODAY)
    await pressTwice('Remove from plan')
    await findControl(ADD_TODAY)
    await pressTwice('Undo')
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

  test('the summary says how many meals its cost covers', async () => {
    await openPlanner({
      seed: async (transaction) => {
        await seedCurry(transaction)
        await planTestMeal(transaction, { freeText: 'Leftovers' })
      },
    })
    expect(
      await screen.findByText('Costs about $8 · 1 of 2 meals')
    ).toBeVisible()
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

describe('faults', () => {
  test.each([
    ['adding', ['Add dinner, Friday, January 15'], 'Leftovers'],
    ['changing', [CURRY_TODAY, 'Change meal'], 'Leftovers'],
    ['scaling', [CURRY_TODAY], 'Increase Servings'],
    ['moving', [CURRY_TODAY, 'Move to another day'], 'Move to Wednesday'],
    ['removing', [CURRY_TODAY], 'Remove from plan'],
    ['copying', ['Show the next week'], 'Copy last week'],
  ])('a failure in %s is shown and can be retried', async (_, path, action) => {
    const { services } = await openPlanner({ seed: seedCurry })
    for (const name of path) await press(name)
    services.databaseFile.connection.failWriteAfter(0)
    await press(action)
    await expectTextOutsideSheet("Couldn't save that")
    expect(await findControl(action)).toBeEnabled()
  })

  test('a failed read offers a retry', async () => {
    const { services } = await openPlanner()
    await findControl(ADD_TODAY)
    services.databaseFile.connection.setReadsFailing(true)
    await press('Show the next week')
    await findControl('Try again')
    services.databaseFile.connection.setReadsFailing(false)
    await press('Try again')
    expect(await findControl('Add dinner, Monday, January 18')).toBeVisible()
  })
})

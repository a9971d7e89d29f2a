import { screen } from '@testing-library/react-native'
import {
  findControl,
  press,
  pressTwice,
  touchControl,
} from '../../../test/actions'
import { expectText, expectTextOutsideSheet } from '../../../test/assertions'
import { logTestMeal } from '../../../test/mealFixtures'
import {
  insertTestRecipe,
  planTestMeal,
  planTestRecipe,
} from '../../../test/planFixtures'
import { renderApp, setAppState } from '../../../test/renderApp'
import { setTimeZone } from '../../../test/timeZone'

const seedDays = (titlesByDate) => async (transaction) => {
  for (const [date, freeText] of Object.entries(titlesByDate)) {
    await planTestMeal(transaction, { date, freeText })
  }
}

describe("today's meal on Home", () => {
  test('an empty day leads to the Planner', async () => {
    await renderApp()
    await press('Nothing planned today')
    expect(await findControl('Planner options')).toBeVisible()
  })

  test('the next open entry is shown', async () => {
    await renderApp({
      seed: async (transaction) => {
        await planTestMeal(transaction, { freeText: 'Stew' })
        await planTestMeal(transaction, { freeText: 'Soup', slot: 'lunch' })
        const planEntryId = await planTestMeal(transaction, {
          slot: 'breakfast',
        })
        await logTestMeal(transaction, { planEntryId })
      },
    })
    expect(await findControl(/^Lunch today, Soup/)).toBeVisible()
  })

  test('a dish cooked before shows its expected saving', async () => {
    await renderApp({
      seed: async (transaction) => {
        await logTestMeal(transaction, { name: 'Curry', day: '2027-01-02' })
        await planTestMeal(transaction, { freeText: 'Curry' })
      },
    })
    expect(await screen.findByText('Saves about $28')).toBeVisible()
  })

  test('Cook opens the first step', async () => {
    await renderApp({
      seed: (transaction) =>
        planTestRecipe(transaction, { title: 'Dal', steps: ['Rinse well.'] }),
    })
    await press('Cook Dal')
    expect(await screen.findByText('Rinse well.')).toBeVisible()
  })

  test('logging the entry completes the day', async () => {
    await renderApp({
      seed: async (transaction) => {
        await logTestMeal(transaction, { name: 'Curry', day: '2027-01-02' })
        await planTestMeal(transaction, { freeText: 'Curry' })
      },
    })
    await findControl(/^Tonight, Curry/)
    await press('Log Curry')
    await press('Save meal')
    expect(await findControl("Today's plan is cooked")).toBeVisible()
  })

  test.each([
    ['Pacific/Auckland', '2027-01-12T18:00:00Z'],
    ['Asia/Kolkata', '2027-01-12T19:00:00Z'],
    ['America/Los_Angeles', '2027-01-14T04:00:00Z'],
  ])('today is the local day in %s', async (timeZone, now) => {
    setTimeZone(timeZone)
    await renderApp({ now, seed: seedDays({ '2027-01-13': 'Stew' }) })
    expect(await findControl(/^Tonight, Stew/)).toBeVisible()
  })

  test('the meal changes at midnight', async () => {
    const { services } = await renderApp({
      seed: seedDays({ '2027-01-13': 'Stew', '2027-01-14': 'Pie' }),
    })
    await findControl(/^Tonight, Stew/)
    services.clock.setNow('2027-01-14T00:01:00')
    await setAppState('active')
    expect(await findControl(/^Tonight, Pie/)).toBeVisible()
  })
})

describe('a missed meal on Home', () => {
  const seed = seedDays({ '2027-01-11': 'Pie', '2027-01-12': 'Stew' })

  test('a double tap on Skip skips one meal', async () => {
    await renderApp({ seed })
    await touchControl('Skip Stew')
    await touchControl('Skip Pie', { delayMs: 150 })
    await screen.findByText('Skipped Stew')
    expect(screen.getByText("Did you cook Monday's Pie?")).toBeVisible()
  })

  test('a skip can be undone', async () => {
    await renderApp({ seed })
    await press('Skip Stew')
    await findControl('Skip Pie')
    await press('Undo')
    expect(
      await screen.findByText("Did you cook Tuesday's Stew?")
    ).toBeVisible()
  })

  test('a failed skip keeps the question', async () => {
    const { services } = await renderApp({ seed })
    services.databaseFile.connection.failWriteAfter(0)
    await press('Skip Stew')
    await expectText("Couldn't save that")
    expect(screen.getByText("Did you cook Tuesday's Stew?")).toBeVisible()
  })

  test('Move offers today', async () => {
    await renderApp({ seed })
    await press('Move Stew')
    await press('Move to Wednesday')
    expect(await findControl(/^Tonight, Stew/)).toBeVisible()
  })

  test("Log opens the form with the entry's name", async () => {
    await renderApp({ seed })
    await press('Log Stew')
    expect(await screen.findByDisplayValue('Stew')).toBeVisible()
  })
})

describe('Add to plan', () => {
  const openSheet = async () => {
    let recipeId
    const app = await renderApp({
      seed: async (transaction) => {
        recipeId = await insertTestRecipe(transaction, { title: 'Dal' })
        await planTestMeal(transaction, { freeText: 'Stew' })
      },
    })
    await app.navigate('RecipeDetail', { recipeId })
    await press('Add to plan')
    return app
  }

  test('the sheet names what the slot already holds', async () => {
    await openSheet()
    await expectText('Already planned: Stew')
  })

  test('a double tap plans the recipe once', async () => {
    const app = await openSheet()
    await press('Friday, January 15')
    await pressTwice('Add to Friday')
    await app.goBack()
    await press('Planner')
    expect(
      await screen.findAllByRole('button', { name: /^Dal, Dinner · Friday/ })
    ).toHaveLength(1)
  })

  test('a failed write keeps the sheet open', async () => {
    const { services } = await openSheet()
    services.databaseFile.connection.failWriteAfter(0)
    await press('Add to Wednesday')
    await expectTextOutsideSheet("Couldn't save that")
    expect(await findControl('Add to Wednesday')).toBeVisible()
  })
})

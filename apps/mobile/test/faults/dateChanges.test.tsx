// Home, Planner and Log Meal test these changes beside their other behaviour.
import { fillField, press } from '../actions'
import {
  expectControl,
  expectDisplayValue,
  expectText,
  expectTextOutsideSheet,
} from '../assertions'
import { openCookMode } from '../cooking'
import { typeMeal } from '../mealActions'
import { logTestMeal } from '../mealFixtures'
import { addTestItem, planTestMeal } from '../planFixtures'
import { renderApp, setAppState } from '../renderApp'
import { setTimeZone } from '../timeZone'

/** Sunday 31 January in New York: the last day of a week and of a month. */
const START_TIME = '2027-01-31T23:50:00-05:00'
const START_DAY = '2027-01-31'

const seedTodaysMeals =
  (mealCount) =>
  async (transaction, { now }) => {
    for (let index = 0; index < mealCount; index += 1) {
      await logTestMeal(transaction, { day: START_DAY }, now)
    }
  }

beforeEach(() => setTimeZone('America/New_York'))

describe.each([
  ['midnight', ({ clock }) => clock.setNow('2027-02-01T00:10:00-05:00')],
  ['a time zone change', () => setTimeZone('Europe/Berlin')],
])('when %s starts a new day', (_cause, changeDate) => {
  const launchApp = async (seed) => {
    const app = await renderApp({ now: START_TIME, seed })
    const startNewDay = async () => {
      changeDate(app.services)
      await setAppState('active')
    }
    return { ...app, startNewDay }
  }

  test("History calls today's meal yesterday's", async () => {
    const { startNewDay } = await launchApp(seedTodaysMeals(1))
    await press('History')
    await expectControl(/^Pad thai, Today/)
    await startNewDay()
    await expectControl(/^Pad thai, Yesterday/)
  })

  test('Insights moves to the new month', async () => {
    const { startNewDay } = await launchApp(seedTodaysMeals(1))
    await press(/^Saved by cooking/)
    await press('Month')
    await expectText('January 2027')
    await startNewDay()
    await expectText('No meals in February 2027')
  })

  test("Home asks about today's uncooked meal", async () => {
    const { startNewDay } = await launchApp((transaction) =>
      planTestMeal(transaction, { date: START_DAY, freeText: 'Stew' })
    )
    await expectControl(/^Tonight, Stew/)
    await startNewDay()
    await expectText("Did you cook Sunday's Stew?")
  })

  test("the day's stamp limit no longer applies to an open form", async () => {
    const { startNewDay } = await launchApp(seedTodaysMeals(4))
    await typeMeal()
    await expectText('No stamp: the limit is 4 a day')
    await startNewDay()
    await press('Save meal')
    await expectText('5/10 stamps')
  })

  test('the Planner moves to the new week', async () => {
    const { startNewDay } = await launchApp()
    await press('Planner')
    await startNewDay()
    await expectText('This week · Feb 1–7')
  })

  describe('the shopping list', () => {
    const seedMilk = (transaction) =>
      addTestItem(transaction, '2 l milk', { date: START_DAY })

    test("keeps the old week's items under last week", async () => {
      const { startNewDay } = await launchApp(seedMilk)
      await press('Shopping')
      await startNewDay()
      await expectText('This week · Feb 1–7')
      await press('Show the previous week')
      await expectControl('milk 2 l')
    })

    test('keeps a line that is being typed', async () => {
      const { startNewDay } = await launchApp(seedMilk)
      await press('Shopping')
      await fillField('Add an item', 'soap')
      await startNewDay()
      await press('Add to list')
      await expectControl('soap')
    })

    test("keeps the edit in an item's open sheet", async () => {
      const { startNewDay } = await launchApp(seedMilk)
      await press('Shopping')
      await press('Options for milk 2 l')
      await fillField('Item', '1 l oat milk')
      await startNewDay()
      await expectTextOutsideSheet('This week · Feb 1–7')
      await expectDisplayValue('1 l oat milk')
    })
  })
})

test('a time zone change leaves the time of a running timer', async () => {
  await openCookMode({ now: START_TIME })
  await press('Next')
  await press('Start 10 min timer')
  setTimeZone('Europe/Berlin')
  await setAppState('active')
  await expectControl(/^Pause 10 min timer, (10:00|9:\d\d)/)
})

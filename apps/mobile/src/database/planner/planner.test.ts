import { insertPrices } from '../../../dev/sampleData/sampleRecipes'
import { getTestNow, logTestMeal } from '../../../test/mealFixtures'
import { runOperation } from '../../../test/planDatabase'
import {
  planTestMeal,
  planTestRecipe,
  TEST_WEEK_START,
} from '../../../test/planFixtures'
import { setTimeZone } from '../../../test/timeZone'
import { getWeekDays, getWeekEnd, getWeekStart } from '../../domain/calendar'
import { estimateWeek } from '../../domain/planner/estimate'
import { deleteRecipe } from '../recipes/writeRecipes'
import { deleteMeal } from '../savings/meals'
import { copyPreviousWeek, updatePlanEntry } from './planEntries'
import { findMissedMeal, listPlannedMeals } from './plannedMeals'

const getWeek = (weekStart = TEST_WEEK_START) =>
  runOperation(listPlannedMeals, weekStart, getWeekEnd(weekStart))

const getTitles = async (weekStart) =>
  (await getWeek(weekStart)).map(({ title }) => title)

describe('entries', () => {
  test('a week is ordered by day, slot and time of adding', async () => {
    await runOperation(planTestMeal, { freeText: 'Stew', date: '2027-01-14' })
    await runOperation(planTestMeal, { freeText: 'Pie' })
    await runOperation(planTestMeal, { freeText: 'Cake' })
    await runOperation(planTestMeal, { freeText: 'Soup', slot: 'lunch' })
    await runOperation(planTestMeal, { freeText: 'Oats', slot: 'breakfast' })
    expect(await getTitles()).toEqual(['Oats', 'Soup', 'Pie', 'Cake', 'Stew'])
  })

  test('adding the same id twice adds one entry', async () => {
    await runOperation(planTestMeal, { id: 'entry' })
    await runOperation(planTestMeal, { id: 'entry' })
    expect(await getWeek()).toHaveLength(1)
  })

  test('a deleted recipe leaves its entry as free text', async () => {
    const { recipeId } = await runOperation(planTestRecipe, { title: 'Dal' })
    await runOperation(deleteRecipe, recipeId)
    expect(await getWeek()).toMatchObject([{ recipeId: null, title: 'Dal' }])
  })

  test('a logged meal marks its entry with its savings', async () => {
    await runOperation(planTestMeal, { freeText: 'Pad thai' })
    await runOperation(logTestMeal, { name: 'Pad thai' })
    expect(await getWeek()).toMatchObject([{ loggedMeal: { savings: 2800 } }])
  })

  test('deleting the meal reopens the entry', async () => {
    const planEntryId = await runOperation(planTestMeal)
    const mealId = await runOperation(logTestMeal, { planEntryId })
    await runOperation(deleteMeal, mealId, getTestNow())
    expect(await getWeek()).toMatchObject([{ loggedMeal: null }])
  })
})

describe('estimates', () => {
  const pastMeal = { day: '2027-01-02', homeCost: 600, outsidePrice: 3400 }

  test("the recipe's cost and the last price out scale to the servings", async () => {
    const recipe = { servings: 4, costEstimate: 1000 }
    const { recipeId } = await runOperation(planTestRecipe, recipe, {
      servings: 3,
    })
    await runOperation(logTestMeal, {
      recipeId,
      day: '2027-01-01',
      outsidePrice: 9900,
    })
    await runOperation(logTestMeal, { recipeId, ...pastMeal, servings: 2 })
    expect(await getWeek()).toMatchObject([
      { expectedCost: 750, expectedSavings: 5100 - 750 },
    ])
  })

  test('a dish that was never logged has no expected saving', async () => {
    await runOperation(planTestRecipe, { costEstimate: 1000 })
    expect(await getWeek()).toMatchObject([
      { expectedCost: 1000, expectedSavings: null },
    ])
  })

  test('a partly priced recipe has no expected cost', async () => {
    await runOperation(insertPrices, { '1 kg rice': 300 }, getTestNow())
    await runOperation(planTestRecipe, {
      ingredients: ['200 g rice', '1 onion'],
    })
    expect(await getWeek()).toMatchObject([{ expectedCost: null }])
  })

  test('free text takes the prices of the last meal of that name', async () => {
    await runOperation(logTestMeal, { ...pastMeal, name: 'Crêpes' })
    await runOperation(planTestMeal, { freeText: 'crepes' })
    expect(await getWeek()).toMatchObject([
      { expectedCost: 600, expectedSavings: 2800 },
    ])
  })

  test('a week sums known amounts and counts the meals they cover', async () => {
    const planEntryId = await runOperation(planTestMeal)
    await runOperation(logTestMeal, {
      planEntryId,
      homeCost: 600,
      outsidePrice: 3400,
    })
    await runOperation(planTestRecipe, { costEstimate: 1000 })
    await runOperation(planTestMeal, { freeText: 'Leftovers' })
    const skipped = await runOperation(planTestRecipe, { costEstimate: 5000 })
    await runOperation(updatePlanEntry, skipped.entryId, { isSkipped: true })

    expect(estimateWeek(await getWeek())).toEqual({
      mealCount: 3,
      cost: { amount: 1600, mealCount: 2 },
      savings: { amount: 2800, mealCount: 1 },
    })
  })
})

describe('copying last week', () => {
  const copyWeek = () =>
    runOperation(copyPreviousWeek, TEST_WEEK_START, getTestNow())

  test('an entry keeps its weekday, slot and servings', async () => {
    await runOperation(planTestMeal, {
      date: '2027-01-05',
      slot: 'lunch',
      servings: 5,
    })
    await copyWeek()
    expect(await getWeek()).toMatchObject([
      { date: '2027-01-12', slot: 'lunch', servings: 5 },
    ])
  })

  test('cooked and skipped entries are copied as open', async () => {
    const planEntryId = await runOperation(planTestMeal, { date: '2027-01-05' })
    await runOperation(logTestMeal, { planEntryId, day: '2027-01-05' })
    const skippedId = await runOperation(planTestMeal, { date: '2027-01-05' })
    await runOperation(updatePlanEntry, skippedId, { isSkipped: true })
    await copyWeek()
    const openEntry = { loggedMeal: null, isSkipped: false }
    expect(await getWeek()).toMatchObject([openEntry, openEntry])
  })

  test('a filled slot is left alone', async () => {
    await runOperation(planTestMeal, { date: '2027-01-06', freeText: 'Old' })
    await runOperation(planTestMeal, { date: '2027-01-13', freeText: 'New' })
    await copyWeek()
    expect(await getTitles()).toEqual(['New'])
  })

  test('a second copy adds nothing', async () => {
    await runOperation(planTestMeal, { date: '2027-01-05' })
    await copyWeek()
    expect(await copyWeek()).toEqual({ copiedIds: [], sourceCount: 1 })
  })
})

describe('missed meals', () => {
  const findMissedTitle = async () =>
    (await runOperation(findMissedMeal, '2027-01-13'))?.title

  test('the latest open entry before today is missed', async () => {
    await runOperation(planTestMeal, {
      date: '2027-01-07',
      freeText: 'Thursday',
    })
    await runOperation(planTestMeal, { date: '2027-01-11', freeText: 'Monday' })
    await runOperation(planTestMeal, { date: '2027-01-13', freeText: 'Today' })
    expect(await findMissedTitle()).toBe('Monday')
  })

  test('an entry from a week ago is not asked about', async () => {
    await runOperation(planTestMeal, { date: '2027-01-06' })
    expect(await findMissedTitle()).toBeUndefined()
  })

  test('cooked and skipped entries are not missed', async () => {
    const planEntryId = await runOperation(planTestMeal, { date: '2027-01-12' })
    await runOperation(logTestMeal, { planEntryId, day: '2027-01-12' })
    const skippedId = await runOperation(planTestMeal, { date: '2027-01-11' })
    await runOperation(updatePlanEntry, skippedId, { isSkipped: true })
    expect(await findMissedTitle()).toBeUndefined()
  })
})

describe.each([
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Sydney',
  'Pacific/Kiritimati',
])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))

  test('saving an entry again never shifts its date', async () => {
    const id = await runOperation(planTestMeal, { date: '2027-02-24' })
    for (let count = 0; count < 3; count += 1) {
      const [{ date }] = await getWeek('2027-02-22')
      await runOperation(updatePlanEntry, id, { date })
    }
    expect(await getWeek('2027-02-22')).toMatchObject([{ date: '2027-02-24' }])
  })

  // Each Sunday is a daylight saving change in one of the zones.
  test.each([
    ['2027-03-07', '2027-03-14', '14 15 16 17 18 19 20'],
    ['2027-03-21', '2027-03-28', '28 29 30 31 01 02 03'],
    ['2027-03-28', '2027-04-04', '04 05 06 07 08 09 10'],
    ['2027-08-29', '2027-09-05', '05 06 07 08 09 10 11'],
    ['2027-10-31', '2027-11-07', '07 08 09 10 11 12 13'],
  ])('copying %s to %s fills seven days', async (source, target, expected) => {
    for (const date of getWeekDays(source))
      await runOperation(planTestMeal, { date })
    await runOperation(copyPreviousWeek, target, getTestNow())
    const days = (await getWeek(target)).map(({ date }) => date.slice(8))
    expect(days.join(' ')).toBe(expected)
  })

  test.each([
    [1, ['2026-12-31', '2027-01-03']],
    [0, ['2026-12-31']],
    [6, ['2026-12-26', '2026-12-31']],
  ])('a week from weekday %i spans the new year', async (weekday, expected) => {
    for (const date of [
      '2026-12-26',
      '2026-12-31',
      '2027-01-03',
      '2027-01-04',
    ]) {
      await runOperation(planTestMeal, { date })
    }
    const entries = await getWeek(getWeekStart('2027-01-01', weekday))
    expect(entries.map(({ date }) => date)).toEqual(expected)
  })
})

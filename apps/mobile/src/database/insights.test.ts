import fc from 'fast-check'
import { logTestMeal } from '../../test/mealFixtures'
import { openTestDatabase } from '../../test/testDatabase'
import { addDays } from '../domain/calendar'
import { getScopeRange } from '../domain/savings/insights'
import { getInsights } from './insights'
import { startStampBook } from './savings/stampBooks'

const TODAY = '2027-01-13'
// Meals are logged a day ahead, as before a flight across the date line.
const TOMORROW = new Date('2027-01-14T19:00')

const getInsightsOf = async (meals, scope = 'all', month = '2027-01') => {
  const database = await openTestDatabase()
  return database.runTransaction(async (transaction) => {
    await startStampBook(
      transaction,
      { size: 10, treatName: 'Tea' },
      new Date()
    )
    for (const meal of meals) await logTestMeal(transaction, meal, TOMORROW)
    const range = getScopeRange(scope, month)
    return getInsights(transaction, { range, today: TODAY, firstWeekday: 1 })
  })
}

const sumSavings = (rows) => rows.reduce((sum, row) => sum + row.savings, 0)

test.each([
  ['month', '2026-12', 1],
  ['year', '2026-12', 2],
  ['all', '2027-01', 3],
])('the %s scope of %s has %i meals', async (scope, month, mealCount) => {
  const meals = ['2026-11-30', '2026-12-31', '2027-01-01'].map((day) => ({
    day,
  }))
  expect(await getInsightsOf(meals, scope, month)).toMatchObject({ mealCount })
})

test('a meal that cost more at home is overspend, not negative savings', async () => {
  const insights = await getInsightsOf([
    {},
    { homeCost: 2000, outsidePrice: 1500 },
  ])
  expect(insights).toMatchObject({ savings: 2800, overspend: 500 })
})

test('spellings of one dish are ranked together under the latest', async () => {
  const { topDishes } = await getInsightsOf([
    { name: 'Steak', outsidePrice: 5000 },
    { name: 'CREPES', day: '2027-01-11' },
    { name: 'Crêpes', day: '2027-01-12' },
  ])
  expect(topDishes).toMatchObject([
    { name: 'Crêpes', savings: 5600 },
    { name: 'Steak', savings: 4400 },
  ])
})

test("a month's chart has its weeks up to today", async () => {
  const { periods } = await getInsightsOf([{}], 'month')
  expect(periods.map(({ start }) => start)).toEqual([
    '2027-01-01',
    '2027-01-04',
    '2027-01-11',
  ])
})

test('the chart and the comparisons each add up to the total', async () => {
  const meal = fc.record({
    day: fc.integer({ min: -1, max: 800 }).map((age) => addDays(TODAY, -age)),
    homeCost: fc.nat(3000),
    outsidePrice: fc.nat(6000),
    comparison: fc.constantFrom('restaurant', 'delivery'),
  })
  const scope = fc.constantFrom('month', 'year', 'all')
  await fc.assert(
    fc.asyncProperty(fc.array(meal), scope, async (meals, scopeName) => {
      const { savings, periods, byComparison } = await getInsightsOf(
        meals,
        scopeName
      )
      expect([periods, Object.values(byComparison)].map(sumSavings)).toEqual([
        savings,
        savings,
      ])
    }),
    { seed: 1, numRuns: 25 }
  )
})

import { listPastDays, TODAY } from '../../../test/mealFixtures'
import { openSavingsDatabase } from '../../../test/savingsDatabase'
import { setTimeZone } from '../../../test/timeZone'
import { getRecentRange } from '../../domain/savings/periods'
import { getHistoryPage, HISTORY_PAGE_SIZE, listRecentDishes } from './history'
import { getSavingsByPeriod, getSavingsTotal } from './totals'

let database
beforeEach(async () => {
  database = await openSavingsDatabase()
})

const logSavings = (savingsByDay) =>
  Promise.all(
    Object.entries(savingsByDay).map(([day, outsidePrice]) =>
      database.logMeal({ day, homeCost: 0, outsidePrice })
    )
  )

const readPage = (search = '', cursor = null) =>
  database.callRepository(getHistoryPage, search, cursor)

describe('totals', () => {
  const sumPeriods = async (...rangeArguments) =>
    (
      await database.callRepository(
        getSavingsByPeriod,
        getRecentRange(...rangeArguments)
      )
    ).map(({ start, savings }) => [start, savings])

  test('the total exceeds the limit of one price', async () => {
    await logSavings({ '2027-01-01': 1_000_000, '2027-01-02': 1_000_000 })
    expect(await database.callRepository(getSavingsTotal)).toEqual({
      savings: 2_000_000,
      mealCount: 2,
    })
  })

  test.each([
    ['Saturday', 6, '2027-01-09', 1900],
    ['Sunday', 0, '2027-01-10', 500],
    ['Friday', 5, '2027-01-08', 2800],
  ])(
    'a week can start on %s',
    async (_name, firstWeekday, start, expectedSavings) => {
      await logSavings({
        '2027-01-08': 900,
        '2027-01-09': 1400,
        '2027-01-11': 500,
      })
      expect(await sumPeriods('week', 1, '2027-01-12', firstWeekday)).toEqual([
        [start, expectedSavings],
      ])
    }
  )

  test('a week spans the end of a year', async () => {
    await logSavings({ '2026-12-30': 100, '2027-01-02': 20, '2027-01-04': 3 })
    expect(await sumPeriods('week', 2, '2027-01-04', 1)).toEqual([
      ['2026-12-28', 120],
      ['2027-01-04', 3],
    ])
  })

  test.each(['America/New_York', 'Australia/Sydney', 'Asia/Tokyo'])(
    'in %s, the end of daylight saving moves no meal',
    async (timeZone) => {
      setTimeZone('America/New_York')
      await database.logMeal({ day: '2026-10-31', time: '23:59' })
      await database.logMeal({ day: '2026-11-07', time: '23:59' })
      setTimeZone(timeZone)
      expect(await sumPeriods('week', 2, '2026-11-03', 0)).toEqual([
        ['2026-10-25', 2800],
        ['2026-11-01', 2800],
      ])
    }
  )

  test('a month without meals is included', async () => {
    await logSavings({ '2026-10-31': 4000, '2026-11-30': 100, '2027-01-01': 3 })
    expect(await sumPeriods('month', 3, TODAY, 1)).toEqual([
      ['2026-11-01', 100],
      ['2026-12-01', 0],
      ['2027-01-01', 3],
    ])
  })

  test('a period is clipped to the range', async () => {
    await logSavings({ '2026-12-31': 100, '2027-01-01': 20, '2027-01-03': 3 })
    const range = {
      unit: 'week',
      from: '2027-01-01',
      to: '2027-01-02',
      firstWeekday: 1,
    }
    expect(await database.callRepository(getSavingsByPeriod, range)).toEqual([
      { start: '2026-12-28', savings: 20, mealCount: 1 },
    ])
  })

  test('years are summed', async () => {
    await logSavings({ '2026-01-01': 100, '2026-12-31': 20, '2027-01-01': 3 })
    expect(await sumPeriods('year', 2, TODAY, 1)).toEqual([
      ['2026-01-01', 120],
      ['2027-01-01', 3],
    ])
  })
})

describe('pages', () => {
  test('meals at one instant appear once each', async () => {
    const ids = await database.logMeals(
      Array(HISTORY_PAGE_SIZE + 5).fill(TODAY)
    )
    const firstPage = await readPage()
    const secondPage = await readPage('', firstPage.meals.at(-1))
    expect(
      [...firstPage.meals, ...secondPage.meals].map(({ id }) => id).sort()
    ).toEqual(ids.sort())
  })

  test("a month's total covers meals beyond the page", async () => {
    await database.logMeals(listPastDays(12 + 31))
    expect((await readPage()).monthSavings).toEqual({
      '2027-01': 12 * 2800,
      '2026-12': 31 * 2800,
    })
  })
})

describe('search', () => {
  const NAMES = ['Crème brûlée', 'Борщ', '親子丼', '100% rye', "Mum's pie"]

  beforeEach(() => Promise.all(NAMES.map((name) => database.logMeal({ name }))))

  test.each([
    ['BRULEE creme', 'Crème brûlée'],
    ['бОрщ', 'Борщ'],
    ['丼', '親子丼'],
    ['%', '100% rye'],
    ['mum’s', "Mum's pie"],
  ])('%s finds only %s', async (search, name) => {
    expect((await readPage(search)).meals).toMatchObject([{ name }])
  })

  test("a month's total covers only the matches", async () => {
    expect((await readPage('rye')).monthSavings).toEqual({ '2027-01': 2800 })
  })
})

test('recent dishes give the latest meal of each name', async () => {
  await database.logMeal({ name: 'pad thai', day: '2027-01-01' })
  const soupId = await database.logMeal({ name: 'Soup', day: '2027-01-02' })
  const padThaiId = await database.logMeal({ name: 'Pad Thai' })
  expect(await database.callRepository(listRecentDishes, '', 5)).toMatchObject([
    { id: padThaiId },
    { id: soupId },
  ])
})

import {
  getConnection,
  getItems,
  getLines,
  planLines,
  runOperation,
} from '../../../test/planDatabase'
import { addTestItem, TEST_WEEK_START } from '../../../test/planFixtures'
import { getWeekStart, WEEKDAYS } from '../../domain/calendar'
import { getManualItemDate } from '../../domain/shopping/manualItems'
import { deletePlanEntries, updatePlanEntry } from '../planner/planEntries'
import {
  addStaple,
  deleteStaple,
  saveAisleCorrection,
  setItemChecked,
} from './shoppingChanges'

const checkFirstItem = async (isChecked = true) => {
  const [item] = await getItems()
  await runOperation(setItemChecked, {
    weekStart: TEST_WEEK_START,
    item,
    isChecked,
  })
}

describe('checks', () => {
  test.each([
    ['is unchanged', async () => {}],
    ['gains another dish', () => planLines(['1 egg'], { date: '2027-01-17' })],
    ['needs less', (id) => runOperation(updatePlanEntry, id, { servings: 1 })],
    [
      'moves the meal',
      (id) => runOperation(updatePlanEntry, id, { date: '2027-01-16' }),
    ],
    [
      'replaces the meal',
      async (id) => {
        await runOperation(deletePlanEntries, [id])
        await planLines(['4 Lemons'])
      },
    ],
  ])('a check stays when the plan %s', async (_name, changePlan) => {
    const { entryId } = await planLines(['4 lemons'])
    await checkFirstItem()
    await changePlan(entryId)
    expect((await getItems())[0]).toMatchObject({ isChecked: true })
  })

  test('an item with no quantity stays checked for more meals', async () => {
    await planLines(['salt'])
    await checkFirstItem()
    await planLines(['salt'], { date: '2027-01-15' })
    expect(await getItems()).toMatchObject([{ isChecked: true }])
  })

  test('a greater need unchecks the item and gives the difference', async () => {
    await planLines(['200 g rice'])
    await checkFirstItem()
    await planLines(['150 g rice'], { date: '2027-01-15' })
    expect(await getItems()).toMatchObject([
      { quantity: 350, isChecked: false, extraQuantity: 150 },
    ])
  })

  test('the check returns when the greater need goes', async () => {
    await planLines(['200 g rice'])
    await checkFirstItem()
    const { entryId } = await planLines(['150 g rice'])
    await runOperation(deletePlanEntries, [entryId])
    expect(await getItems()).toMatchObject([{ isChecked: true }])
  })

  test('the rest of a rounded-up item covers a later need', async () => {
    await planLines(['1/2 onion'])
    await checkFirstItem()
    await planLines(['1/2 onion'], { date: '2027-01-15' })
    expect(await getItems()).toMatchObject([{ isChecked: true }])
  })

  test('unchecking forgets the checked amount', async () => {
    await planLines(['200 g rice'])
    await checkFirstItem()
    await checkFirstItem(false)
    expect(await getItems()).toMatchObject([
      { isChecked: false, extraQuantity: null },
    ])
  })

  test('a check does not reach the next week', async () => {
    await planLines(['200 g rice'])
    await planLines(['200 g rice'], { date: '2027-01-20' })
    await checkFirstItem()
    expect(await getItems('2027-01-18')).toMatchObject([{ isChecked: false }])
  })

  test('a write that fails part-way keeps the earlier check', async () => {
    await planLines(['200 g rice'])
    await checkFirstItem()
    await planLines(['150 g rice'])
    getConnection().failWriteAfter(1)
    await expect(checkFirstItem()).rejects.toThrow('disk I/O error')
    expect(await getItems()).toMatchObject([{ extraQuantity: 150 }])
  })
})

describe.each(WEEKDAYS)('after the first weekday changes to %i', (weekday) => {
  test('the items of every checked meal are still checked', async () => {
    const dates = ['2027-01-11', '2027-01-14', '2027-01-17']
    for (const date of dates) await planLines(['200 g rice'], { date })
    await checkFirstItem()
    for (const date of dates) {
      expect(await getItems(getWeekStart(date, weekday))).toMatchObject([
        { isChecked: true },
      ])
    }
  })

  test("this week's manual item is still in this week", async () => {
    const today = '2027-01-17'
    const date = getManualItemDate(TEST_WEEK_START, today)
    await runOperation(addTestItem, 'soap', { date })
    expect(await getLines(getWeekStart(today, weekday))).toEqual(['soap'])
  })
})

describe('aisles and staples', () => {
  test('a corrected aisle holds in other weeks and spellings', async () => {
    await runOperation(saveAisleCorrection, { nameKey: 'egg', aisle: 'bakery' })
    await runOperation(saveAisleCorrection, { nameKey: 'egg', aisle: 'pantry' })
    await planLines(['6 Eggs'], { date: '2027-01-20' })
    expect(await getItems('2027-01-18')).toMatchObject([{ aisle: 'pantry' }])
  })

  test('a staple is left out in every unit', async () => {
    await planLines(['1 tsp salt', 'Salt', '1 onion'])
    await runOperation(addStaple, { nameKey: 'salt', name: 'salt' })
    expect(await getLines()).toEqual(['onion 1'])
  })

  test('a staple does not hide its canned form', async () => {
    await planLines(['2 tomatoes', '400 g tin tomatoes'])
    await runOperation(addStaple, { nameKey: 'tomato', name: 'tomatoes' })
    expect(await getItems()).toMatchObject([{ packageSize: '400 g' }])
  })

  test('a staple that is added by hand is listed', async () => {
    await runOperation(addStaple, { nameKey: 'salt', name: 'salt' })
    await runOperation(addTestItem, 'salt')
    expect(await getLines()).toEqual(['salt'])
  })

  test('a former staple returns to the list', async () => {
    await planLines(['salt'])
    await runOperation(addStaple, { nameKey: 'salt', name: 'salt' })
    await runOperation(deleteStaple, 'salt')
    expect(await getLines()).toEqual(['salt'])
  })
})

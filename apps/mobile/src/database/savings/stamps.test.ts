import { getTestNow, listPastDays, TODAY } from '../../../test/mealFixtures'
import { openSavingsDatabase } from '../../../test/savingsDatabase'
import { stamps } from '../schema'
import {
  listRedeemedBooks,
  redeemBook,
  REDEEMED_BOOK_PAGE_SIZE,
  renameCurrentTreat,
} from './stampBooks'

const YESTERDAY = '2027-01-12'

let database
beforeEach(async () => {
  database = await openSavingsDatabase({ bookSize: 5 })
})

const findStamp = async (mealId) =>
  (await database.selectRows(stamps)).find((stamp) => stamp.mealId === mealId)

const fillDay = (day = TODAY) => database.logMeals([day, day, day, day])

describe('earning', () => {
  test('a saving of one hundredth earns a stamp', async () => {
    const id = await database.logMeal({ homeCost: 999, outsidePrice: 1000 })
    expect(await findStamp(id)).toMatchObject({ day: TODAY, glyph: 'noodles' })
  })

  test('equal prices earn no stamp', async () => {
    const id = await database.logMeal({ homeCost: 1000, outsidePrice: 1000 })
    expect(await findStamp(id)).toBeUndefined()
  })

  test('a day holds four stamps', async () => {
    await fillDay()
    await database.logMeal()
    expect(await database.selectRows(stamps)).toHaveLength(4)
  })

  test('a back-dated meal counts toward its own day, in the current book', async () => {
    await fillDay()
    const id = await database.logMeal({ day: YESTERDAY })
    expect(await findStamp(id)).toMatchObject({
      day: YESTERDAY,
      bookId: (await database.getBook()).id,
    })
  })

  test('the last slot fills the book', async () => {
    await database.logMeals(listPastDays(5))
    expect(await database.getBook()).toMatchObject({
      isFull: true,
      pendingCount: 0,
      savings: 14_000,
    })
  })
})

describe('pending stamps', () => {
  beforeEach(() => database.logMeals(listPastDays(5)))

  test('a full book accepts no stamp', async () => {
    const id = await database.logMeal()
    expect(await findStamp(id)).toMatchObject({ bookId: null })
  })

  test('they count toward their day', async () => {
    await fillDay()
    await database.logMeal()
    expect((await database.getBook()).pendingCount).toBe(4)
  })

  test('one goes when its meal is deleted', async () => {
    await database.deleteMeal(await database.logMeal())
    expect(await database.getBook()).toMatchObject({
      isFull: true,
      pendingCount: 0,
    })
  })

  test('one goes when its meal stops saving', async () => {
    await database.editMeal(await database.logMeal(), { outsidePrice: 0 })
    expect((await database.getBook()).pendingCount).toBe(0)
  })

  test('they keep waiting when a delete reopens the book', async () => {
    const [{ mealId }] = await database.selectRows(stamps)
    await database.logMeal()
    await database.deleteMeal(mealId)
    expect(await database.getBook()).toMatchObject({
      isFull: false,
      pendingCount: 1,
      stamps: { length: 4 },
    })
  })

  test('they enter the next book oldest first, which may start full', async () => {
    const ids = await database.logMeals(listPastDays(6).reverse())
    await database.redeemBook()
    expect(await database.getBook()).toMatchObject({
      isFull: true,
      pendingCount: 1,
    })
    expect(await findStamp(ids.at(-1))).toMatchObject({ bookId: null })
  })
})

describe('redeeming', () => {
  test('a book that is not full cannot be redeemed', async () => {
    await database.logMeals(listPastDays(4))
    expect(await database.redeemBook()).toBeNull()
  })

  test('the next book has the given size', async () => {
    await database.logMeals(listPastDays(5))
    await database.redeemBook(12)
    expect(await database.getBook()).toMatchObject({ size: 12, stamps: [] })
  })

  test('a repeated call does not redeem a next book that starts full', async () => {
    await database.logMeals(listPastDays(10))
    const { id } = await database.getBook()
    await database.callRepository(redeemBook, id, 5, getTestNow())
    await database.callRepository(redeemBook, id, 5, getTestNow())
    expect(await database.callRepository(listRedeemedBooks, null)).toHaveLength(
      1
    )
  })

  test('redeemed books are paged newest first', async () => {
    const redeemedIds = []
    for (const day of listPastDays(5 * (REDEEMED_BOOK_PAGE_SIZE + 2))) {
      await database.logMeal({ day })
      const book = await database.redeemBook()
      if (book) redeemedIds.unshift(book.id)
    }
    const firstPage = await database.callRepository(listRedeemedBooks, null)
    const secondPage = await database.callRepository(
      listRedeemedBooks,
      firstPage.at(-1)
    )
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
      redeemedIds
    )
  })
})

describe('a redeemed book', () => {
  let mealId
  beforeEach(async () => {
    await database.logMeal({ day: YESTERDAY })
    ;[mealId] = await fillDay()
    await database.redeemBook()
  })

  test('keeps its savings after a delete', async () => {
    await database.deleteMeal(mealId)
    expect(
      await database.callRepository(listRedeemedBooks, null)
    ).toMatchObject([{ savings: 14_000 }])
  })

  test("keeps a stamp's day and glyph after an edit", async () => {
    const stamp = await findStamp(mealId)
    await database.editMeal(mealId, {
      name: 'Pizza',
      outsidePrice: 0,
      cookedAt: '2027-01-01T12:00',
    })
    expect(await findStamp(mealId)).toEqual(stamp)
  })

  test("counts a deleted meal's stamp toward its day", async () => {
    await database.deleteMeal(mealId)
    expect(await findStamp(await database.logMeal())).toBeUndefined()
  })

  test('gives a restored meal no second stamp', async () => {
    await database.restoreMeal(await database.deleteMeal(mealId))
    expect((await database.getBook()).stamps).toEqual([])
  })

  test('keeps its treat name when the current one changes', async () => {
    await database.callRepository(renameCurrentTreat, 'Cinema')
    expect((await database.getBook()).treatName).toBe('Cinema')
    expect(
      await database.callRepository(listRedeemedBooks, null)
    ).toMatchObject([{ treatName: 'Coffee' }])
  })
})

describe('editing and deleting', () => {
  test('an edit to zero savings removes the stamp', async () => {
    const id = await database.logMeal()
    await database.editMeal(id, { homeCost: 3400 })
    expect(await findStamp(id)).toBeUndefined()
  })

  test('an edit to positive savings earns one', async () => {
    const id = await database.logMeal({ outsidePrice: 0 })
    const { stampOutcome } = await database.editMeal(id, { outsidePrice: 900 })
    expect(stampOutcome).toBe('earned')
  })

  test("a stamp follows its meal's name and day", async () => {
    const id = await database.logMeal()
    const stamp = await findStamp(id)
    await database.editMeal(id, {
      name: 'Pizza',
      cookedAt: `${YESTERDAY}T12:00`,
    })
    expect(await findStamp(id)).toEqual({
      ...stamp,
      glyph: 'pizza',
      day: YESTERDAY,
    })
  })

  test('a meal moved to a day at its limit loses its stamp', async () => {
    await fillDay(YESTERDAY)
    const id = await database.logMeal()
    await database.editMeal(id, { cookedAt: `${YESTERDAY}T06:00` })
    expect(await findStamp(id)).toBeUndefined()
  })

  test.each([
    ['a delete', (id) => database.deleteMeal(id)],
    ['an edit to zero', (id) => database.editMeal(id, { outsidePrice: 0 })],
    [
      'a move',
      (id) => database.editMeal(id, { cookedAt: `${YESTERDAY}T12:00` }),
    ],
  ])(
    'the slot freed by %s goes to the earliest qualifying meal',
    async (_name, freeSlot) => {
      const [stampedId] = await fillDay()
      await database.logMeal({ time: '18:00' })
      await database.logMeal({ time: '07:00', outsidePrice: 0 })
      const expectedId = await database.logMeal({ time: '08:00' })

      await freeSlot(stampedId)

      expect(await findStamp(expectedId)).toBeDefined()
    }
  )

  test('undoing a delete restores the meal and its stamp', async () => {
    const [id] = await database.logMeals(listPastDays(5))
    const meal = await database.findMeal(id)
    await database.restoreMeal(await database.deleteMeal(id))
    expect(await database.findMeal(id)).toEqual(meal)
    expect((await database.getBook()).isFull).toBe(true)
  })
})

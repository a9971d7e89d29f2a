import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'
import type { RedeemedBook, StampBook } from '../../domain/savings/stamps'
import type { Transaction } from '../database'
import { generateId } from '../generateId'
import { meals, stampBooks, stamps } from '../schema'

export const REDEEMED_BOOK_PAGE_SIZE = 30

export type RedeemedBookCursor = Pick<RedeemedBook, 'redeemedAt' | 'id'>

const IS_CURRENT_BOOK = isNull(stampBooks.redeemedAt)

/** The row id orders stamps that were awarded at the same instant. */
const OLDEST_STAMP_FIRST = [stamps.awardedAt, sql`${stamps}.rowid`]

const BOOK_STAMP_COUNT = sql<number>`(
  select count(*) from ${stamps} where book_id = ${stampBooks}.id
)`

/** Onboarding is complete once any stamp book exists. */
export const hasStampBook = async (
  transaction: Transaction
): Promise<boolean> => {
  const book = await transaction
    .select({ id: stampBooks.id })
    .from(stampBooks)
    .limit(1)
    .get()
  return book !== undefined
}

/** Starts an empty book, unless an unredeemed one exists. */
export const startStampBook = async (
  transaction: Transaction,
  book: { size: number; treatName: string },
  now: Date
): Promise<void> => {
  await transaction
    .insert(stampBooks)
    .values({
      ...book,
      id: generateId(),
      state: 'filling',
      startedAt: now.toISOString(),
    })
    .onConflictDoNothing()
}

/** Returns the one unredeemed book, which exists from onboarding on. */
export const getCurrentBookRow = async (transaction: Transaction) => {
  const book = await transaction
    .select({
      id: stampBooks.id,
      size: stampBooks.size,
      treatName: stampBooks.treatName,
      state: stampBooks.state,
      stampCount: BOOK_STAMP_COUNT,
    })
    .from(stampBooks)
    .where(IS_CURRENT_BOOK)
    .get()
  if (!book) throw new Error('stamp_books has no unredeemed row')
  return book
}

export const getCurrentBook = async (
  transaction: Transaction
): Promise<StampBook> => {
  const { id, size, treatName, state } = await getCurrentBookRow(transaction)
  const rows = await transaction
    .select({
      stamp: { id: stamps.id, glyph: stamps.glyph, day: stamps.day },
      savings: meals.savings,
    })
    .from(stamps)
    .innerJoin(meals, eq(meals.id, stamps.mealId))
    .where(eq(stamps.bookId, id))
    .orderBy(...OLDEST_STAMP_FIRST)
  const [pending] = await transaction
    .select({ count: sql<number>`count(*)` })
    .from(stamps)
    .where(isNull(stamps.bookId))

  return {
    id,
    size,
    treatName,
    isFull: state === 'full',
    stamps: rows.map(({ stamp }) => stamp),
    savings: rows.reduce((total, { savings }) => total + savings, 0),
    pendingCount: pending?.count ?? 0,
  }
}

/** Sets the current book to `full` or `filling`, from its stamp count. */
export const updateBookState = async (
  transaction: Transaction
): Promise<void> => {
  await transaction
    .update(stampBooks)
    .set({ state: sql`iif(${BOOK_STAMP_COUNT} >= size, 'full', 'filling')` })
    .where(IS_CURRENT_BOOK)
}

/** Redeemed books keep the treat name that they had. */
export const renameCurrentTreat = async (
  transaction: Transaction,
  treatName: string
): Promise<void> => {
  await transaction.update(stampBooks).set({ treatName }).where(IS_CURRENT_BOOK)
}

/**
 * Redeems the book `bookId` and starts one of `nextSize` with the pending
 * stamps. Unless that book is current and full, it returns null and changes
 * nothing, so a repeated call cannot redeem a next book that starts full.
 */
export const redeemBook = async (
  transaction: Transaction,
  bookId: string,
  nextSize: number,
  now: Date
): Promise<RedeemedBook | null> => {
  const { id, size, treatName, isFull, savings } =
    await getCurrentBook(transaction)
  if (id !== bookId || !isFull) return null

  const redeemedAt = now.toISOString()
  await transaction
    .update(stampBooks)
    .set({ state: 'redeemed', redeemedAt, savings })
    .where(eq(stampBooks.id, id))
  await startStampBook(transaction, { size: nextSize, treatName }, now)

  const nextBook = await getCurrentBookRow(transaction)
  const oldestPendingIds = transaction
    .select({ id: stamps.id })
    .from(stamps)
    .where(isNull(stamps.bookId))
    .orderBy(...OLDEST_STAMP_FIRST)
    .limit(nextSize)
  await transaction
    .update(stamps)
    .set({ bookId: nextBook.id })
    .where(inArray(stamps.id, oldestPendingIds))
  await updateBookState(transaction)

  return { id, size, treatName, redeemedAt, savings }
}

/** Returns a page of redeemed books, newest first, following `cursor`. */
export const listRedeemedBooks = (
  transaction: Transaction,
  cursor: RedeemedBookCursor | null
): Promise<RedeemedBook[]> =>
  transaction
    .select({
      id: stampBooks.id,
      size: stampBooks.size,
      treatName: stampBooks.treatName,
      redeemedAt: sql<string>`${stampBooks.redeemedAt}`,
      savings: sql<number>`${stampBooks.savings}`,
    })
    .from(stampBooks)
    .where(
      and(
        cursor
          ? sql`(redeemed_at, id) < (${cursor.redeemedAt}, ${cursor.id})`
          : undefined,
        isNotNull(stampBooks.redeemedAt)
      )
    )
    .orderBy(desc(stampBooks.redeemedAt), desc(stampBooks.id))
    .limit(REDEEMED_BOOK_PAGE_SIZE)

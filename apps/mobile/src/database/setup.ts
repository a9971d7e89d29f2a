import type { Transaction } from './database'
import { generateId } from './generateId'
import { stampBooks } from './schema'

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

import type { CalendarDay } from '../calendar'
import type { DishGlyph } from '../dishGlyph'

/** A meal earns a stamp while at most 3 were already earned on its day. */
export const MAX_STAMPS_PER_DAY = 4

export interface StampBook {
  id: string
  size: number
  treatName: string
  isFull: boolean
  /** Oldest first. */
  stamps: { id: string; glyph: DishGlyph; day: CalendarDay }[]
  /** The savings of the stamped meals. */
  savings: number
  /** The number of stamps that wait for the next book. */
  pendingCount: number
}

export interface RedeemedBook {
  id: string
  size: number
  treatName: string
  redeemedAt: string
  savings: number
}

/** The state that decides what saving a meal does to its stamp. */
export interface StampContext {
  /** The stamp that the meal already has. */
  ownStamp: 'none' | 'unredeemed' | 'redeemed'
  /** The stamps of other meals on the meal's day, pending ones included. */
  otherStampCount: number
  isBookFull: boolean
}

export type StampOutcome =
  | 'earned'
  | 'earnedPending'
  | 'kept'
  | 'alreadyRedeemed'
  | 'noSaving'
  | 'dayLimit'

export const getStampOutcome = (
  savings: number,
  { ownStamp, otherStampCount, isBookFull }: StampContext
): StampOutcome => {
  if (ownStamp === 'redeemed') return 'alreadyRedeemed'
  if (savings === 0) return 'noSaving'
  if (otherStampCount >= MAX_STAMPS_PER_DAY) return 'dayLimit'
  if (ownStamp === 'unredeemed') return 'kept'
  return isBookFull ? 'earnedPending' : 'earned'
}

export const isStampAwarded = (outcome: StampOutcome): boolean =>
  outcome === 'earned' || outcome === 'earnedPending'

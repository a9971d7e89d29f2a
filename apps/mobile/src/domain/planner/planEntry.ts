import type { CalendarDay } from '../calendar'

/** In the order of the day. */
export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const

export type MealSlot = (typeof MEAL_SLOTS)[number]

export const DEFAULT_FREE_TEXT_SERVINGS = 2

export interface PlanPosition {
  date: CalendarDay
  slot: MealSlot
}

/** Exactly one of `recipeId` and `freeText` is set. */
export interface PlannedDish {
  recipeId: string | null
  freeText: string | null
  servings: number
}

export interface NewPlanEntry extends PlanPosition, PlannedDish {
  id: string
}

export interface PlanEntry extends NewPlanEntry {
  isSkipped: boolean
  createdAt: string
}

/** A plan entry joined with its recipe, logged meal and known prices. */
export interface PlannedMeal extends PlanEntry {
  title: string
  imageUrl: string | null
  loggedMeal: { id: string; homeCost: number; savings: number } | null
  /** Null when no complete price is known. */
  expectedCost: number | null
  /** Null unless both the cost and the eating-out price are known. */
  expectedSavings: number | null
}

export const isOpenEntry = (entry: PlannedMeal): boolean =>
  entry.loggedMeal === null && !entry.isSkipped

export const comparePositions = (
  left: PlanPosition,
  right: PlanPosition
): number =>
  Date.parse(left.date) - Date.parse(right.date) ||
  MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot)

export const isSamePosition = (
  left: PlanPosition,
  right: PlanPosition
): boolean => left.date === right.date && left.slot === right.slot

import type { CalendarDay } from '../calendar'
import { foldText } from '../text'

export const MAX_MEAL_NAME_LENGTH = 80
export const MAX_MEAL_NOTE_LENGTH = 1000
export const MIN_MEAL_SERVINGS = 1
export const MAX_MEAL_SERVINGS = 20

export const COMPARISONS = ['restaurant', 'delivery'] as const

export type Comparison = (typeof COMPARISONS)[number]

/** What the cook enters. Both prices cover the whole meal, in hundredths. */
export interface MealDetails {
  name: string
  recipeId: string | null
  planEntryId: string | null
  servings: number
  homeCost: number
  outsidePrice: number
  comparison: Comparison
  note: string
}

export interface MealInput extends MealDetails {
  id: string
  /** An ISO instant. Null keeps a stored meal's date and dates a new one now. */
  cookedAt: string | null
}

export interface Meal extends MealDetails {
  id: string
  nameKey: string
  cookedAt: string
  day: CalendarDay
  savings: number
  createdAt: string
  updatedAt: string
}

/** The fields that a row in a list of meals needs. */
export type MealSummary = Pick<
  Meal,
  'id' | 'name' | 'day' | 'cookedAt' | 'savings' | 'comparison'
>

/** The latest meal with a given name. */
export type RecentDish = Pick<Meal, 'id' | 'name' | 'nameKey'>

export const calculateSavings = (
  homeCost: number,
  outsidePrice: number
): number => Math.max(0, outsidePrice - homeCost)

/** Computes the columns of a meal that follow from its other columns. */
export const deriveMealColumns = (
  meal: Pick<MealDetails, 'name' | 'homeCost' | 'outsidePrice'>
): Pick<Meal, 'nameKey' | 'savings'> => ({
  nameKey: foldText(meal.name),
  savings: calculateSavings(meal.homeCost, meal.outsidePrice),
})

/** A stored meal may keep a day that travel has moved into the future. */
export const isMealDayAllowed = (
  day: CalendarDay,
  today: CalendarDay,
  storedDay: CalendarDay | undefined
): boolean => day <= today || day === storedDay

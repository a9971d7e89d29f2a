import type { CalendarDay } from '../calendar'
import type { MealSlot, PlanPosition } from '../planner/planEntry'
import type { RecipeCost } from '../recipes/recipeCost'
import { collapseWhitespace } from '../text'
import {
  MAX_MEAL_NAME_LENGTH,
  MAX_MEAL_SERVINGS,
  type Comparison,
  type Meal,
} from './meal'

const DEFAULT_SERVINGS = 2

const SLOT_TIMES: Record<MealSlot, string> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '19:00',
}

/** `mealId` edits a meal; the other fields prefill a new one. */
export interface MealSource {
  mealId?: string
  repeatMealId?: string
  recipeId?: string
  planEntryId?: string
  servings?: number
}

export interface LinkedRecipe {
  id: string
  title: string
  servings: number
  cost: RecipeCost
}

/** A known price for `servings`, from which a prefilled amount is scaled. */
export interface PriceBasis {
  amount: number
  servings: number
  source: 'recipe' | 'meal'
}

/** What is already known about a dish that is about to be logged. */
export interface DishPrefill {
  name: string
  recipe: LinkedRecipe | null
  servings: number
  comparison: Comparison
  homeCostBasis: PriceBasis | null
  outsidePriceBasis: PriceBasis | null
}

/** A past meal or a recipe that the name field offers. */
export type DishSuggestion = { name: string } & (
  { repeatMealId: string } | { recipeId: string }
)

interface PrefillSources {
  name: string
  recipe: LinkedRecipe | null
  pastMeal: Meal | null
  /** Prefers the home cost of `pastMeal` to the cost of `recipe`. */
  isRepeat: boolean
  servings: number | undefined
}

/** Shortens `title` to a valid meal name, at a word boundary if it has one. */
export const shortenMealName = (title: string): string => {
  const characters = [...collapseWhitespace(title)]
  if (characters.length <= MAX_MEAL_NAME_LENGTH) return characters.join('')
  const boundaryIndex = characters.lastIndexOf(' ', MAX_MEAL_NAME_LENGTH)
  return characters
    .slice(0, boundaryIndex > 0 ? boundaryIndex : MAX_MEAL_NAME_LENGTH)
    .join('')
}

export const buildDishPrefill = ({
  name,
  recipe,
  pastMeal,
  isRepeat,
  servings,
}: PrefillSources): DishPrefill => {
  const getMealBasis = (
    price: 'homeCost' | 'outsidePrice'
  ): PriceBasis | null =>
    pastMeal && {
      amount: pastMeal[price],
      servings: pastMeal.servings,
      source: 'meal',
    }
  const recipeBasis: PriceBasis | null =
    recipe && recipe.cost.total !== null && !isRepeat
      ? {
          amount: recipe.cost.total,
          servings: recipe.servings,
          source: 'recipe',
        }
      : null

  return {
    name,
    recipe,
    servings: Math.min(
      servings ?? pastMeal?.servings ?? recipe?.servings ?? DEFAULT_SERVINGS,
      MAX_MEAL_SERVINGS
    ),
    comparison: pastMeal?.comparison ?? 'restaurant',
    homeCostBasis: recipeBasis ?? getMealBasis('homeCost'),
    outsidePriceBasis: getMealBasis('outsidePrice'),
  }
}

/** Returns the local meal time of a past plan entry, or null to mean now. */
export const getPlannedInstant = (
  { date, slot }: PlanPosition,
  today: CalendarDay
): string | null =>
  date < today ? new Date(`${date}T${SLOT_TIMES[slot]}`).toISOString() : null

import { scaleAmount } from '../money/currency'
import { calculateSavings } from '../savings/meal'
import type { PlannedMeal } from './planEntry'

export interface PastMeal {
  servings: number
  homeCost: number
  outsidePrice: number
}

interface KnownPrices {
  /** The recipe's complete cost; never a partial sum. */
  recipe: { cost: number; servings: number } | null
  /** The latest logged meal of the same dish. */
  pastMeal: PastMeal | null
}

/** Scales the known prices of a dish to `servings`. */
export const estimatePlannedMeal = (
  servings: number,
  { recipe, pastMeal }: KnownPrices
): Pick<PlannedMeal, 'expectedCost' | 'expectedSavings'> => {
  const expectedCost = recipe
    ? scaleAmount(recipe.cost, recipe.servings, servings)
    : pastMeal && scaleAmount(pastMeal.homeCost, pastMeal.servings, servings)
  if (expectedCost === null || pastMeal === null) {
    return { expectedCost, expectedSavings: null }
  }
  const outsidePrice = scaleAmount(
    pastMeal.outsidePrice,
    pastMeal.servings,
    servings
  )
  return {
    expectedCost,
    expectedSavings: calculateSavings(expectedCost, outsidePrice),
  }
}

/** A sum over the `mealCount` meals whose amount is known. */
export interface KnownTotal {
  amount: number
  mealCount: number
}

export interface WeekEstimate {
  /** Every entry that is not skipped. */
  mealCount: number
  cost: KnownTotal
  savings: KnownTotal
}

const sumKnownAmounts = (amounts: (number | null)[]): KnownTotal => {
  const knownAmounts = amounts.filter((amount) => amount !== null)
  return {
    amount: knownAmounts.reduce((sum, amount) => sum + amount, 0),
    mealCount: knownAmounts.length,
  }
}

/** A cooked entry counts with its logged amounts. */
export const estimateWeek = (entries: PlannedMeal[]): WeekEstimate => {
  const meals = entries.filter((entry) => entry.loggedMeal || !entry.isSkipped)
  return {
    mealCount: meals.length,
    cost: sumKnownAmounts(
      meals.map((meal) => meal.loggedMeal?.homeCost ?? meal.expectedCost)
    ),
    savings: sumKnownAmounts(
      meals.map((meal) => meal.loggedMeal?.savings ?? meal.expectedSavings)
    ),
  }
}

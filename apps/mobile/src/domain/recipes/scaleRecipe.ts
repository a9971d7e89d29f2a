import { scaleIngredient } from '../ingredients/scaleIngredient'
import { scaleAmount } from '../money/currency'
import type { Recipe } from './recipe'

/** Returns `recipe` with the quantities and costs of `servings`, for display. */
export const scaleRecipe = (recipe: Recipe, servings: number): Recipe => {
  const scaleCost = (amount: number | null): number | null =>
    amount && scaleAmount(amount, recipe.servings, servings)
  return {
    ...recipe,
    servings,
    costEstimate: scaleCost(recipe.costEstimate),
    cost: {
      ...recipe.cost,
      total: scaleCost(recipe.cost.total),
      knownSum: scaleAmount(recipe.cost.knownSum, recipe.servings, servings),
    },
    ingredients: recipe.ingredients.map((ingredient) => ({
      ...scaleIngredient(ingredient, servings / recipe.servings),
      cost: scaleCost(ingredient.cost),
      knownCost: scaleCost(ingredient.knownCost),
    })),
  }
}

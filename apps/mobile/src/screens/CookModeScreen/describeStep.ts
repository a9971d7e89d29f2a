import {
  findDurations,
  type Duration,
} from '../../domain/cooking/findDurations'
import { findStepIngredients } from '../../domain/cooking/stepIngredients'
import type { StepTimerSource } from '../../domain/cooking/timer'
import type { IngredientDraft, Recipe } from '../../domain/recipes/recipe'

export interface StepDetails {
  index: number
  text: string
  ingredients: IngredientDraft[]
  timers: { duration: Duration; source: StepTimerSource }[]
}

/** Returns null for the finish page. `ingredients` are already scaled. */
export const describeStep = (
  recipe: Recipe,
  ingredients: IngredientDraft[],
  stepIndex: number
): StepDetails | null => {
  const text = recipe.steps[stepIndex]
  if (text === undefined) return null
  return {
    index: stepIndex,
    text,
    ingredients: findStepIngredients(text, ingredients, recipe.language),
    timers: findDurations(text, recipe.language).map((duration) => ({
      duration,
      source: {
        recipeId: recipe.id,
        recipeTitle: recipe.title,
        stepIndex,
        durationSeconds: duration.seconds,
      },
    })),
  }
}

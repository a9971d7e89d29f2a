import { useEffect, useMemo, useState } from 'react'
import { resolveStepIndex } from '../../domain/cooking/cookSession'
import { scaleIngredient } from '../../domain/ingredients/scaleIngredient'
import type { Recipe } from '../../domain/recipes/recipe'
import { getCookSession, saveCookSession } from '../../store/cookSession'
import { useAppDispatch } from '../../store/hooks'

export interface CookOptions {
  servings?: number
  planEntryId?: string
}

/** The cook's position in `recipe`. It continues a saved session and saves itself. */
export const useCookSession = (recipe: Recipe, options: CookOptions) => {
  const dispatch = useAppDispatch()
  const [savedSession] = useState(() => dispatch(getCookSession(recipe.id)))
  const [session, setSession] = useState(() => ({
    recipeId: recipe.id,
    stepIndex: 0,
    stepText: recipe.steps[0] ?? null,
    checkedIngredientKeys: [] as string[],
    ...savedSession,
    servings: options.servings ?? savedSession?.servings ?? recipe.servings,
    planEntryId: options.planEntryId ?? savedSession?.planEntryId,
  }))
  const [hasChangedStep, setHasChangedStep] = useState(false)

  useEffect(() => {
    dispatch(saveCookSession(session))
  }, [dispatch, session])

  const updateSession = (changes: Partial<typeof session>): void =>
    setSession((current) => ({ ...current, ...changes }))

  /** `recipe.steps.length` is the finish page. */
  const setStepIndex = (stepIndex: number): void => {
    setHasChangedStep(true)
    updateSession({ stepIndex, stepText: recipe.steps[stepIndex] ?? null })
  }

  const ingredients = useMemo(
    () =>
      recipe.ingredients.map((ingredient) =>
        scaleIngredient(ingredient, session.servings / recipe.servings)
      ),
    [recipe, session.servings]
  )

  const stepIndex = resolveStepIndex(session, recipe.steps)
  return {
    ...session,
    stepIndex,
    ingredients,
    isResumed: !hasChangedStep && stepIndex > 0,
    setStepIndex,
    updateSession,
  }
}

import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import {
  resolveStepIndex,
  type CookSession,
} from '../../domain/cooking/cookSession'
import { scaleIngredient } from '../../domain/ingredients/scaleIngredient'
import type { Recipe } from '../../domain/recipes/recipe'
import { getCookSession, saveCookSession } from '../../store/cookSession'
import { useAppDispatch } from '../../store/hooks'

export interface CookOptions {
  servings?: number
  planEntryId?: string
}

const createSession = (
  recipe: Recipe,
  options: CookOptions,
  savedSession?: CookSession
) => {
  // Past the first step, the saved amounts and plan entry are already in use.
  const startedSession = savedSession?.stepIndex ? savedSession : undefined
  return {
    recipeId: recipe.id,
    stepIndex: 0,
    stepText: recipe.steps[0] ?? null,
    checkedIngredientKeys: [] as string[],
    ...savedSession,
    servings:
      startedSession?.servings ??
      options.servings ??
      savedSession?.servings ??
      recipe.servings,
    planEntryId: options.planEntryId ?? startedSession?.planEntryId,
  }
}

/** The cook's position in `recipe`. It continues a saved session and saves itself. */
export const useCookSession = (recipe: Recipe, options: CookOptions) => {
  const dispatch = useAppDispatch()
  const [session, setSession] = useState(() =>
    createSession(recipe, options, dispatch(getCookSession(recipe.id)))
  )
  const [hasChangedStep, setHasChangedStep] = useState(false)

  useFocusEffect(
    useCallback(() => dispatch(saveCookSession(session)), [dispatch, session])
  )

  const updateSession = (changes: Partial<typeof session>): void =>
    setSession((current) => ({ ...current, ...changes }))

  /** `recipe.steps.length` is the finish page. */
  const setStepIndex = (stepIndex: number): void => {
    setHasChangedStep(true)
    updateSession({ stepIndex, stepText: recipe.steps[stepIndex] ?? null })
  }

  const restartSession = (): void =>
    setSession(
      createSession(recipe, {
        servings: options.servings ?? session.servings,
        planEntryId: session.planEntryId,
      })
    )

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
    restartSession,
    setStepIndex,
    updateSession,
  }
}

import { z } from 'zod'

/** An older session is yesterday's meal, unless one of its timers remains. */
export const SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000

export const cookSessionSchema = z.object({
  recipeId: z.string(),
  servings: z.number().positive().optional(),
  planEntryId: z.string().optional(),
  stepIndex: z.int().nonnegative(),
  /** Finds the step again after an edit. Null on the finish page. */
  stepText: z.string().nullable(),
  checkedIngredientKeys: z.array(z.string()),
  /** Epoch milliseconds. */
  updatedAt: z.number(),
})

export type CookSession = z.infer<typeof cookSessionSchema>

/**
 * Returns the session's index in the current `steps`: that of the same text,
 * else the nearest. `steps.length` is the finish page.
 */
export const resolveStepIndex = (
  { stepIndex, stepText }: Pick<CookSession, 'stepIndex' | 'stepText'>,
  steps: string[]
): number => {
  if (stepText === null) return steps.length
  if (steps[stepIndex] === stepText) return stepIndex
  const movedIndex = steps.indexOf(stepText)
  if (movedIndex !== -1) return movedIndex
  return Math.max(0, Math.min(stepIndex, steps.length - 1))
}

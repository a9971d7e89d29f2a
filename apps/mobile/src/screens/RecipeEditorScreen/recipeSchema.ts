import type { TFunction } from 'i18next'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import {
  allowBlank,
  createAmountSchema,
  createParsedSchema,
} from '../../components/fieldSchemas'
import { findLink } from '../../domain/imports/link'
import { getTotalMinutes } from '../../domain/imports/totalTime'
import { parseQuantityRange } from '../../domain/ingredients/quantity'
import {
  MAX_RECIPE_SERVINGS,
  SKILL_LEVELS,
  type RecipeDraft,
} from '../../domain/recipes/recipe'
import { collapseWhitespace } from '../../domain/text'
import type { AmountInput } from '../../hooks/useAmountInput'

const parseServingCount = (text: string): number | undefined => {
  const count = parseQuantityRange(text)?.quantity ?? 0
  return Number.isInteger(count) && count >= 1 && count <= MAX_RECIPE_SERVINGS
    ? count
    : undefined
}

const parseTotalMinutes = (total: string): number | undefined =>
  getTotalMinutes({ total, preparation: '', cooking: '' }) ?? undefined

/** A source that came with `draft` passes as it is, so it never blocks a save. */
export const createRecipeSchema = (
  t: TFunction,
  amountInput: AmountInput,
  draft: RecipeDraft
) => {
  const parseSourceUrl = (text: string): string | undefined => {
    if (text === draft.sourceUrl?.trim()) return text
    const link = findLink(text)
    return 'url' in link ? link.url : undefined
  }

  return z.object({
    title: createParsedSchema(
      (text) => collapseWhitespace(text) || undefined,
      t('recipes.editor.errors.title')
    ),
    servings: createParsedSchema(
      parseServingCount,
      t('recipes.editor.errors.servings', { max: MAX_RECIPE_SERVINGS })
    ),
    totalMinutes: allowBlank(
      createParsedSchema(
        parseTotalMinutes,
        t('recipes.editor.errors.totalMinutes')
      )
    ),
    costEstimate: allowBlank(createAmountSchema(amountInput)),
    dietaryTags: z.array(z.string()),
    skill: z.enum(SKILL_LEVELS).nullable(),
    notes: z.string(),
    sourceUrl: allowBlank(
      createParsedSchema(parseSourceUrl, t('recipes.editor.errors.sourceUrl'))
    ),
    // Text that was typed but not yet added to its list. It is saved too.
    pendingIngredients: z.string(),
    pendingSteps: z.string(),
    pendingTags: z.string(),
  })
}

type RecipeSchema = ReturnType<typeof createRecipeSchema>

export type RecipeControl = Control<
  z.input<RecipeSchema>,
  unknown,
  z.output<RecipeSchema>
>

import { z } from 'zod'
import { parseIngredientLine } from '../ingredients/parseIngredient'
import { HUNDREDTHS_PER_UNIT } from '../money/currency'
import type { Preferences } from '../preferences'
import {
  DIETARY_TAGS,
  EMPTY_RECIPE_DRAFT,
  type RecipeDraft,
} from '../recipes/recipe'
import { collapseWhitespace, foldText } from '../text'

/** The server's limit for the craving, each ingredient and each dietary tag. */
export const MAX_AI_TEXT_LENGTH = 200
export const MAX_INGREDIENT_COUNT = 50

// A comma between two digits is a decimal mark, as in "1,5 kg potatoes".
const INGREDIENT_SEPARATOR = /(?<!\d),|,(?!\d)|[;\n，、،；]/

/** The on-hand ingredients: those shown as chips, and text still being typed. */
export interface OnHandIngredients {
  chips: string[]
  text: string
}

const appendIngredients = (chips: string[], names: string[]): string[] => {
  const namesByKey = new Map<string, string>()
  for (const name of [...chips, ...names.map(collapseWhitespace)]) {
    const key = foldText(name)
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name)
  }
  return [...namesByKey.values()]
}

/** Returns every ingredient once, the text still being typed included. */
export const listIngredients = ({ chips, text }: OnHandIngredients): string[] =>
  appendIngredients(chips, text.split(INGREDIENT_SEPARATOR))

/** Turns each name that a separator has ended into a chip. */
export const commitSeparatedNames = (
  entry: OnHandIngredients
): OnHandIngredients => {
  // After "1," the next key decides whether the comma is a decimal mark.
  if (/\d,$/.test(entry.text)) return entry
  const names = entry.text.split(INGREDIENT_SEPARATOR)
  const text = (names.pop() ?? '').trimStart()
  return { chips: appendIngredients(entry.chips, names), text }
}

/** Each error message is a key of `plus.ai.inputErrors`. */
export const aiInputSchema = z.object({
  craving: z
    .string()
    .transform(collapseWhitespace)
    .pipe(
      z
        .string()
        .min(1, 'cravingBlank')
        .max(MAX_AI_TEXT_LENGTH, 'cravingTooLong')
    ),
  ingredients: z
    .custom<OnHandIngredients>()
    .transform(listIngredients)
    .refine(
      (names) => names.length <= MAX_INGREDIENT_COUNT,
      'tooManyIngredients'
    )
    .refine(
      (names) => names.every((name) => name.length <= MAX_AI_TEXT_LENGTH),
      'ingredientTooLong'
    ),
})

export type AiFormValues = z.input<typeof aiInputSchema>
export type AiInput = z.output<typeof aiInputSchema>
export type AiInputError =
  'cravingBlank' | 'cravingTooLong' | 'tooManyIngredients' | 'ingredientTooLong'

const generatedRecipeSchema = z.object({
  title: z.string().trim().min(1),
  servings: z.int().positive(),
  totalMinutes: z.int().nonnegative().nullish(),
  ingredients: z.array(z.string().trim().min(1)).min(1).max(40),
  steps: z.array(z.string().trim().min(1)).min(1).max(30),
  /** In major units of the requested currency. */
  costEstimate: z.number().nonnegative(),
})

/** Returns null when `response` does not have the shape of a recipe. */
export const parseGeneratedRecipe = (
  response: unknown,
  { dietaryTags, skill }: Pick<Preferences, 'dietaryTags' | 'skill'>
): RecipeDraft | null => {
  const { data: recipe } = generatedRecipeSchema.safeParse(response)
  if (!recipe) return null
  return {
    ...EMPTY_RECIPE_DRAFT,
    ...recipe,
    source: 'ai',
    language: 'en',
    totalMinutes: recipe.totalMinutes || null,
    costEstimate: Math.round(recipe.costEstimate * HUNDREDTHS_PER_UNIT),
    // The server checks the recipe against these tags, but not against free text.
    dietaryTags: DIETARY_TAGS.filter((tag) => dietaryTags.includes(tag)),
    skill,
    ingredients: recipe.ingredients.map((line) => ({
      ...parseIngredientLine(line),
      group: null,
      cost: null,
    })),
  }
}

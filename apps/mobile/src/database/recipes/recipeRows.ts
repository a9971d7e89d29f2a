import { needsPrice } from '../../domain/ingredients/ingredientKey'
import {
  getBaseQuantity,
  getPriceKey,
  type CostableLine,
} from '../../domain/prices/ingredientPrice'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { getSourceUrlKey } from '../../domain/recipes/sourceUrl'
import { splitStep } from '../../domain/recipes/splitStep'
import { getTagToken, normalizeTags } from '../../domain/recipes/tags'
import { foldText } from '../../domain/text'
import { generateId } from '../generateId'
import type { ingredients, recipes, steps } from '../schema'

export const deriveRecipeColumns = (recipe: {
  title: string
  sourceUrl: string | null
  dietaryTags: readonly string[]
  ingredients: readonly { name: string }[]
}): {
  titleKey: string
  searchText: string
  tagTokens: string
  sourceUrlKey: string | null
} => ({
  titleKey: foldText(recipe.title),
  searchText: foldText(
    [recipe.title, ...recipe.ingredients.map(({ name }) => name)].join(' ')
  ),
  tagTokens: recipe.dietaryTags.map(getTagToken).join(''),
  sourceUrlKey: recipe.sourceUrl ? getSourceUrlKey(recipe.sourceUrl) : null,
})

export const deriveIngredientColumns = (
  line: CostableLine
): { priceKey: string | null; baseQuantity: number } => ({
  priceKey: needsPrice(line) ? getPriceKey(line) : null,
  baseQuantity: getBaseQuantity(line),
})

export const createRecipeRow = (
  id: string,
  draft: RecipeDraft,
  now: Date
): typeof recipes.$inferInsert => ({
  ...deriveRecipeColumns(draft),
  id,
  title: draft.title.trim(),
  servings: draft.servings ?? 1,
  source: draft.source,
  sourceUrl: draft.sourceUrl,
  imageUrl: draft.imageUrl,
  language: draft.language,
  totalMinutes: draft.totalMinutes,
  costEstimate: draft.costEstimate,
  dietaryTags: normalizeTags(draft.dietaryTags),
  skill: draft.skill,
  notes: draft.notes.trim(),
  isFavorite: draft.isFavorite,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
})

export const createIngredientRows = (
  recipeId: string,
  draft: RecipeDraft
): (typeof ingredients.$inferInsert)[] =>
  draft.ingredients.map((ingredient, position) => ({
    ...ingredient,
    ...deriveIngredientColumns(ingredient),
    id: generateId(),
    recipeId,
    position,
  }))

export const createStepRows = (
  recipeId: string,
  draft: RecipeDraft
): (typeof steps.$inferInsert)[] =>
  draft.steps
    .flatMap(splitStep)
    .map((text, position) => ({ id: generateId(), recipeId, position, text }))

import type { ParsedIngredient } from '../ingredients/ingredient'
import type { RecipeCost } from './recipeCost'

export const RECIPE_SOURCES = ['manual', 'import', 'ai'] as const
export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced'] as const
export const DIETARY_TAGS = [
  'vegetarian',
  'vegan',
  'gluten-free',
  'dairy-free',
  'nut-free',
  'halal',
] as const

export const MAX_RECIPE_SERVINGS = 999

export type RecipeSource = (typeof RECIPE_SOURCES)[number]
export type SkillLevel = (typeof SKILL_LEVELS)[number]

export interface IngredientDraft extends ParsedIngredient {
  group: string | null
  /** The cost that the cook typed for this line, in hundredths. */
  cost: number | null
}

/** An unsaved recipe from any source. */
export interface RecipeDraft {
  title: string
  /** Null when the source gives no usable yield. */
  servings: number | null
  source: RecipeSource
  sourceUrl: string | null
  imageUrl: string | null
  language: string | null
  totalMinutes: number | null
  /** The typed or AI-estimated cost of the whole recipe, in hundredths. */
  costEstimate: number | null
  /** Members of DIETARY_TAGS, and any other tag or category. */
  dietaryTags: string[]
  skill: SkillLevel | null
  notes: string
  isFavorite: boolean
  ingredients: IngredientDraft[]
  steps: string[]
}

export interface Ingredient extends IngredientDraft {
  /** The typed cost, else the cost at the remembered price, else null. */
  knownCost: number | null
}

export interface Recipe extends RecipeDraft {
  id: string
  servings: number
  ingredients: Ingredient[]
  cost: RecipeCost
  createdAt: string
  updatedAt: string
}

/** What a list shows of a recipe. */
export interface RecipeSummary extends Pick<
  Recipe,
  | 'id'
  | 'title'
  | 'servings'
  | 'source'
  | 'imageUrl'
  | 'totalMinutes'
  | 'isFavorite'
  | 'cost'
> {
  cookCount: number
}

export const RECIPE_SORTS = ['recent', 'mostCooked', 'cheapest'] as const

export type RecipeSort = (typeof RECIPE_SORTS)[number]

export interface RecipeFilter {
  searchText: string
  sort: RecipeSort
  isFavoritesOnly: boolean
  /** A recipe must have all of these. */
  tags: string[]
}

export const DEFAULT_RECIPE_FILTER: RecipeFilter = {
  searchText: '',
  sort: 'recent',
  isFavoritesOnly: false,
  tags: [],
}

export const EMPTY_RECIPE_DRAFT: RecipeDraft = {
  title: '',
  servings: 2,
  source: 'manual',
  sourceUrl: null,
  imageUrl: null,
  language: null,
  totalMinutes: null,
  costEstimate: null,
  dietaryTags: [],
  skill: null,
  notes: '',
  isFavorite: false,
  ingredients: [],
  steps: [],
}

import { parseIngredientLine } from '../ingredients/parseIngredient'
import { EMPTY_RECIPE_DRAFT, type RecipeDraft } from '../recipes/recipe'

type PageRecipe = Pick<
  RecipeDraft,
  | 'title'
  | 'servings'
  | 'totalMinutes'
  | 'language'
  | 'imageUrl'
  | 'dietaryTags'
  | 'steps'
> & { ingredients: { line: string; group: string | null }[] }

/** Turns the recipe that the server read at `sourceUrl` into a draft. */
export function createImportedDraft(
  recipe: PageRecipe,
  sourceUrl: string
): RecipeDraft {
  return {
    ...EMPTY_RECIPE_DRAFT,
    ...recipe,
    source: 'import',
    sourceUrl,
    ingredients: recipe.ingredients.map(({ line, group }) => ({
      ...parseIngredientLine(line),
      group,
      cost: null,
    })),
  }
}

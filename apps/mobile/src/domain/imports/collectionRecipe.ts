import { strFromU8 } from 'fflate'
import { z } from 'zod'
import { readGroupHeading } from '../ingredients/groupHeading'
import { splitLines } from '../ingredients/normalizeLine'
import { parseIngredientLines } from '../ingredients/parseIngredient'
import { EMPTY_RECIPE_DRAFT, type RecipeDraft } from '../recipes/recipe'
import { normalizeTags } from '../recipes/tags'
import { collapseWhitespace } from '../text'
import { findLink } from './link'
import { parseServings } from './servings'
import { parseStepLines, removeMarkdown } from './stepLines'
import { getTotalMinutes } from './totalTime'

/** The text of one recipe, without its photos. A long one has 10,000. */
export const MAX_RECIPE_TEXT_LENGTH = 200_000

export type EntryError = 'damaged' | 'notRecipe' | 'tooLarge'

export type CollectionRecipeResult =
  { draft: RecipeDraft } | { error: EntryError }

// Both apps omit a field, or write null, when it is empty.
const textSchema = z
  .union([
    z.string(),
    z.number().transform(String),
    z.array(z.string()).transform((lines) => lines.join('\n')),
  ])
  .nullish()
  .transform((text) => text?.trim() ?? '')
/** Paprika embeds a photo as "[photo:1]" and a link as "[recipe:Pesto]". */
const paprikaTextSchema = textSchema.transform((text) =>
  text.replace(/ ?\[photo:[^[\]]*\]|\[recipe:([^[\]]*)\]/g, '$1')
)
const flagSchema = z
  .union([z.boolean(), z.number(), z.string()])
  .nullish()
  .transform((flag) => /^(?:1|true|yes)$/i.test(String(flag)))

const paprikaSchema = z
  .object({
    name: z.string(),
    servings: textSchema,
    ingredients: paprikaTextSchema,
    directions: paprikaTextSchema,
    description: paprikaTextSchema,
    notes: paprikaTextSchema,
    nutritional_info: textSchema,
    source: textSchema,
    source_url: textSchema,
    image_url: textSchema,
    total_time: textSchema,
    prep_time: textSchema,
    cook_time: textSchema,
    categories: textSchema,
    on_favorites: flagSchema,
  })
  .transform((recipe) => ({
    title: recipe.name,
    yield: recipe.servings,
    ingredients: recipe.ingredients,
    instructions: recipe.directions,
    notes: [recipe.description, recipe.notes, recipe.nutritional_info],
    source: recipe.source_url || recipe.source,
    imageUrl: recipe.image_url,
    times: {
      total: recipe.total_time,
      preparation: recipe.prep_time,
      cooking: recipe.cook_time,
    },
    categories: recipe.categories,
    isFavorite: recipe.on_favorites,
  }))

const melaSchema = z
  .object({
    title: z.string(),
    yield: textSchema,
    ingredients: textSchema,
    instructions: textSchema,
    text: textSchema,
    notes: textSchema,
    nutrition: textSchema,
    link: textSchema,
    totalTime: textSchema,
    prepTime: textSchema,
    cookTime: textSchema,
    categories: textSchema,
    favorite: flagSchema,
  })
  .transform((recipe) => ({
    title: recipe.title,
    yield: recipe.yield,
    ingredients: recipe.ingredients,
    instructions: recipe.instructions,
    notes: [recipe.text, recipe.notes, recipe.nutrition],
    source: recipe.link,
    imageUrl: '',
    times: {
      total: recipe.totalTime,
      preparation: recipe.prepTime,
      cooking: recipe.cookTime,
    },
    categories: recipe.categories,
    isFavorite: recipe.favorite,
  }))

const exportedRecipeSchema = z.union([paprikaSchema, melaSchema])

type ExportedRecipe = z.infer<typeof exportedRecipeSchema>

/** A bold line keeps its Markdown, which makes it a group heading. */
function removeIngredientMarkdown(text: string): string {
  return splitLines(text)
    .map((line) => (readGroupHeading(line) ? line : removeMarkdown(line)))
    .join('\n')
}

function createDraft(recipe: ExportedRecipe): RecipeDraft {
  const link = findLink(recipe.source)
  const sourceUrl = 'url' in link ? link.url : null
  const servings = parseServings(recipe.yield)
  // A yield such as "2 jars of 500 g" or a book as the source has no field.
  const notes = [
    ...recipe.notes,
    servings === null && recipe.yield,
    sourceUrl === null && recipe.source,
  ]
  return {
    ...EMPTY_RECIPE_DRAFT,
    title: collapseWhitespace(recipe.title),
    servings,
    source: 'import',
    sourceUrl,
    imageUrl: /^https?:\/\//.test(recipe.imageUrl) ? recipe.imageUrl : null,
    totalMinutes: getTotalMinutes(recipe.times),
    dietaryTags: normalizeTags(recipe.categories.split('\n')),
    notes: notes.filter(Boolean).map(String).map(removeMarkdown).join('\n\n'),
    isFavorite: recipe.isFavorite,
    ingredients: parseIngredientLines(
      removeIngredientMarkdown(recipe.ingredients)
    ).map((ingredient) => ({
      ...ingredient,
      cost: null,
    })),
    steps: parseStepLines(splitLines(recipe.instructions)),
  }
}

/** Reads the UTF-8 JSON of one Paprika or Mela recipe. Photos are ignored. */
export function parseCollectionRecipe(
  json: Uint8Array
): CollectionRecipeResult {
  let value: unknown
  try {
    value = JSON.parse(strFromU8(json))
  } catch {
    return { error: 'damaged' }
  }
  const { data: recipe } = exportedRecipeSchema.safeParse(value)
  if (!recipe?.title.trim()) return { error: 'notRecipe' }
  if (JSON.stringify(recipe).length > MAX_RECIPE_TEXT_LENGTH)
    return { error: 'tooLarge' }
  const draft = createDraft(recipe)
  // Any JSON object may have a name, so a recipe needs some content as well.
  const isEmpty =
    draft.ingredients.length + draft.steps.length === 0 &&
    !draft.notes &&
    !draft.sourceUrl
  return isEmpty ? { error: 'notRecipe' } : { draft }
}

import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import type {
  RecipeFilter,
  RecipeSort,
  RecipeSummary,
} from '../../domain/recipes/recipe'
import { getTagToken, normalizeTags, sortTags } from '../../domain/recipes/tags'
import { containsWords } from '../conditions'
import type { Transaction } from '../database'
import { recipes } from '../schema'
import { getRecipeCosts } from './recipeCosts'

export const RECIPE_PAGE_SIZE = 30

interface SortOrder {
  /** The leading columns of an index, ending with `id`. */
  columns: SQLiteColumn[]
  isDescending: boolean
}

const SORT_ORDERS: Record<RecipeSort, SortOrder> = {
  recent: { columns: [recipes.createdAt, recipes.id], isDescending: true },
  mostCooked: {
    columns: [recipes.cookCount, recipes.createdAt, recipes.id],
    isDescending: true,
  },
  cheapest: { columns: [recipes.costSortKey, recipes.id], isDescending: false },
}

/** The subquery's unary plus lets SQLite seek by every column, not only the first. */
const isAfterRecipe = (
  { columns, isDescending }: SortOrder,
  recipeId: string
): SQL => {
  const sortKey = sql.join(columns, sql`, `)
  const cursorKey = sql.join(
    columns.map((column) => sql`+${column}`),
    sql`, `
  )
  const operator = isDescending ? sql`<` : sql`>`
  return sql`(${sortKey}) ${operator} (SELECT ${cursorKey} FROM ${recipes} WHERE ${recipes.id} = ${recipeId})`
}

const hasTag = (tag: string): SQL =>
  sql`instr(${recipes.tagTokens}, ${getTagToken(tag)}) > 0`

const selectRows = (
  transaction: Transaction,
  condition: SQL | undefined,
  { columns, isDescending }: SortOrder
) =>
  transaction
    .select({
      id: recipes.id,
      title: recipes.title,
      servings: recipes.servings,
      source: recipes.source,
      imageUrl: recipes.imageUrl,
      totalMinutes: recipes.totalMinutes,
      isFavorite: recipes.isFavorite,
      cookCount: recipes.cookCount,
    })
    .from(recipes)
    .where(condition)
    .orderBy(...columns.map(isDescending ? desc : asc))
    .limit(RECIPE_PAGE_SIZE)

const selectPage = async (
  transaction: Transaction,
  { searchText, sort, isFavoritesOnly, tags }: RecipeFilter,
  cursorId: string | null
) => {
  const order = SORT_ORDERS[sort]
  const chipMatch = and(
    isFavoritesOnly ? eq(recipes.isFavorite, true) : undefined,
    ...tags.map(hasTag)
  )
  const selectMatches = (...conditions: (SQL | undefined)[]) =>
    selectRows(transaction, and(chipMatch, ...conditions), order)
  const isAfterCursor =
    cursorId === null ? undefined : isAfterRecipe(order, cursorId)

  const titleMatch = containsWords(recipes.titleKey, searchText)
  if (!titleMatch) return selectMatches(isAfterCursor)

  const ingredientMatch = and(
    not(sql`(${titleMatch})`),
    containsWords(recipes.searchText, searchText)
  )
  const isPastTitleMatches =
    cursorId !== null &&
    (await transaction.$count(
      recipes,
      and(eq(recipes.id, cursorId), ingredientMatch)
    )) > 0
  if (isPastTitleMatches) return selectMatches(ingredientMatch, isAfterCursor)

  const titleRows = await selectMatches(titleMatch, isAfterCursor)
  if (titleRows.length === RECIPE_PAGE_SIZE) return titleRows
  const ingredientRows = await selectMatches(ingredientMatch)
  return [...titleRows, ...ingredientRows].slice(0, RECIPE_PAGE_SIZE)
}

/**
 * Returns the page after the recipe `cursorId`, or the first page. In a search,
 * title matches precede ingredient matches.
 */
export const listRecipes = async (
  transaction: Transaction,
  filter: RecipeFilter,
  cursorId: string | null
): Promise<RecipeSummary[]> => {
  const rows = await selectPage(transaction, filter, cursorId)
  const costs = await getRecipeCosts(
    transaction,
    rows.map(({ id }) => id)
  )
  return rows.flatMap((row) => {
    const cost = costs.get(row.id)
    return cost ? { ...row, cost } : []
  })
}

/** Returns every tag in use. */
export const listRecipeTags = async (
  transaction: Transaction
): Promise<string[]> => {
  const rows = await transaction.values<[string]>(
    sql`SELECT DISTINCT value FROM (SELECT DISTINCT ${recipes.dietaryTags} AS tags FROM ${recipes}), json_each(tags)`
  )
  return sortTags(normalizeTags(rows.flat()))
}

import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import type {
  RecipeFilter,
  RecipeSort,
  RecipeSummary,
} from '../../domain/recipes/recipe'
import { getTagToken, normalizeTags, sortTags } from '../../domain/recipes/tags'
import { containsWords } from '../conditions'
import type { Transaction } from '../database'
import { recipes } from '../schema'
import { applyChangedPrices, getRecipeCosts } from './recipeCosts'

export const RECIPE_PAGE_SIZE = 30

const NEWEST_FIRST = [desc(recipes.createdAt), desc(recipes.id)]

const SORT_ORDERS: Record<RecipeSort, SQL[]> = {
  recent: NEWEST_FIRST,
  mostCooked: [desc(recipes.cookCount), ...NEWEST_FIRST],
  cheapest: [sql`${recipes.costSortKey} NULLS LAST`, sql`${recipes.id}`],
}

const hasTag = (tag: string): SQL =>
  sql`instr(${recipes.tagTokens}, ${getTagToken(tag)}) > 0`

const selectPage = (
  transaction: Transaction,
  condition: SQL | undefined,
  order: SQL[],
  pageIndex: number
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
    .orderBy(...order)
    .limit(RECIPE_PAGE_SIZE)
    .offset(pageIndex * RECIPE_PAGE_SIZE)

const selectFilteredPage = async (
  transaction: Transaction,
  { searchText, sort, isFavoritesOnly, tags }: RecipeFilter,
  pageIndex: number
) => {
  const order = SORT_ORDERS[sort]
  const chipMatch = and(
    isFavoritesOnly ? eq(recipes.isFavorite, true) : undefined,
    ...tags.map(hasTag)
  )
  const titleMatch = containsWords(recipes.titleKey, searchText)
  const titleRows = await selectPage(
    transaction,
    and(chipMatch, titleMatch),
    order,
    pageIndex
  )
  if (!titleMatch || titleRows.length === RECIPE_PAGE_SIZE) return titleRows

  // The page reaches the ingredient matches, which takes a scan of the table.
  return selectPage(
    transaction,
    and(chipMatch, containsWords(recipes.searchText, searchText)),
    [desc(titleMatch), ...order],
    pageIndex
  )
}

/** Returns one page. In a search, title matches precede ingredient matches. */
export const listRecipes = async (
  transaction: Transaction,
  filter: RecipeFilter,
  pageIndex: number
): Promise<RecipeSummary[]> => {
  if (filter.sort === 'cheapest') await applyChangedPrices(transaction)

  const rows = await selectFilteredPage(transaction, filter, pageIndex)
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

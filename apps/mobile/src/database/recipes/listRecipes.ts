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

/** Returns one page. In a search, title matches precede ingredient matches. */
export const listRecipes = async (
  transaction: Transaction,
  filter: RecipeFilter,
  pageIndex: number
): Promise<RecipeSummary[]> => {
  if (filter.sort === 'cheapest') await applyChangedPrices(transaction)

  const titleMatch = containsWords(recipes.titleKey, filter.searchText)
  const rows = await transaction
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
    .where(
      and(
        containsWords(recipes.searchText, filter.searchText),
        filter.isFavoritesOnly ? eq(recipes.isFavorite, true) : undefined,
        ...filter.tags.map(hasTag)
      )
    )
    .orderBy(
      ...(titleMatch ? [desc(titleMatch)] : []),
      ...SORT_ORDERS[filter.sort]
    )
    .limit(RECIPE_PAGE_SIZE)
    .offset(pageIndex * RECIPE_PAGE_SIZE)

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

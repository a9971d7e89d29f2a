import {
  listRecipes,
  listRecipeTags,
  RECIPE_PAGE_SIZE,
} from '../database/recipes/listRecipes'
import {
  findRecipeBySourceUrl,
  getRecipe,
  getRecipeUsage,
  type RecipeUsage,
} from '../database/recipes/readRecipe'
import {
  deleteRecipe,
  saveRecipe,
  setRecipeFavorite,
  type IdentifiedDraft,
} from '../database/recipes/writeRecipes'
import type {
  Recipe,
  RecipeFilter,
  RecipeSummary,
} from '../domain/recipes/recipe'
import { applyChangedPricesAfterWrite } from './changedPrices'
import { databaseApi } from './databaseApi'

export const recipesApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecipes: build.infiniteQuery<
      RecipeSummary[],
      RecipeFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        // Only a full page has a recipe at this index.
        getNextPageParam: (page) => page[RECIPE_PAGE_SIZE - 1]?.id,
      },
      query:
        ({ queryArg, pageParam }) =>
        (transaction) =>
          listRecipes(transaction, queryArg, pageParam),
      providesTags: ['Recipes', 'Prices', 'CostSortKeys', 'Meals'],
    }),
    listRecipeTags: build.query<string[], void>({
      query: () => listRecipeTags,
      providesTags: ['Recipes'],
    }),
    getRecipe: build.query<Recipe | null, string>({
      query: (id) => (transaction) => getRecipe(transaction, id),
      providesTags: ['Recipes', 'Prices'],
    }),
    getRecipeUsage: build.query<RecipeUsage, string>({
      query: (id) => (transaction) => getRecipeUsage(transaction, id),
      providesTags: ['Meals', 'Plan'],
    }),
    findRecipeBySourceUrl: build.query<
      Pick<Recipe, 'id' | 'title'> | null,
      string
    >({
      query: (url) => (transaction) => findRecipeBySourceUrl(transaction, url),
      providesTags: ['Recipes'],
    }),
    saveRecipe: build.mutation<null, IdentifiedDraft>({
      query:
        (entry) =>
        (transaction, { now }) =>
          saveRecipe(transaction, entry, now),
      invalidatesTags: ['Recipes', 'Prices'],
      onQueryStarted: applyChangedPricesAfterWrite,
    }),
    setRecipeFavorite: build.mutation<null, Pick<Recipe, 'id' | 'isFavorite'>>({
      query: (change) => (transaction) =>
        setRecipeFavorite(transaction, change),
      invalidatesTags: ['Recipes'],
    }),
    deleteRecipe: build.mutation<null, string>({
      query: (id) => (transaction) => deleteRecipe(transaction, id),
      invalidatesTags: ['Recipes', 'Plan', 'Meals'],
    }),
  }),
})

export const {
  useDeleteRecipeMutation,
  useFindRecipeBySourceUrlQuery,
  useGetRecipeQuery,
  useGetRecipeUsageQuery,
  useListRecipesInfiniteQuery,
  useListRecipeTagsQuery,
  useSaveRecipeMutation,
  useSetRecipeFavoriteMutation,
} = recipesApi

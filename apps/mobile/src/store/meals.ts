import {
  getHistoryPage,
  HISTORY_PAGE_SIZE,
  type HistoryPage,
  type MealCursor,
} from '../database/savings/history'
import {
  deleteMeal,
  restoreMeal,
  saveMeal,
  type SaveMealResult,
} from '../database/savings/meals'
import {
  getSavingsOverview,
  type SavingsOverview,
} from '../database/savings/overview'
import { getSavingsByPeriod, getSavingsTotal } from '../database/savings/totals'
import type { Meal, MealInput } from '../domain/savings/meal'
import type {
  PeriodRange,
  PeriodSavings,
  SavingsTotal,
} from '../domain/savings/periods'
import { databaseApi } from './databaseApi'

const mealsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSavingsTotal: build.query<SavingsTotal, void>({
      query: () => getSavingsTotal,
      providesTags: ['Meals'],
    }),
    getSavingsByPeriod: build.query<PeriodSavings[], PeriodRange>({
      query: (range) => (transaction) => getSavingsByPeriod(transaction, range),
      providesTags: ['Meals'],
    }),
    getSavingsOverview: build.query<SavingsOverview, PeriodRange>({
      query: (range) => (transaction) => getSavingsOverview(transaction, range),
      providesTags: ['Meals', 'Stamps'],
    }),
    getHistory: build.infiniteQuery<HistoryPage, string, MealCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        // Only a full page has a meal at this index.
        getNextPageParam: ({ meals }) => meals[HISTORY_PAGE_SIZE - 1],
      },
      query:
        ({ queryArg: search, pageParam }) =>
        (transaction) =>
          getHistoryPage(transaction, search, pageParam),
      providesTags: ['Meals'],
      // A write reads every cached page again, so none outlives its screen.
      keepUnusedDataFor: 0,
    }),
    saveMeal: build.mutation<SaveMealResult, MealInput>({
      query:
        (input) =>
        (transaction, { now }) =>
          saveMeal(transaction, input, now),
      invalidatesTags: ['Meals', 'Stamps'],
    }),
    deleteMeal: build.mutation<Meal | null, string>({
      query:
        (mealId) =>
        (transaction, { now }) =>
          deleteMeal(transaction, mealId, now),
      invalidatesTags: ['Meals', 'Stamps'],
    }),
    restoreMeal: build.mutation<null, Meal>({
      query:
        (meal) =>
        (transaction, { now }) =>
          restoreMeal(transaction, meal, now),
      invalidatesTags: ['Meals', 'Stamps'],
    }),
  }),
})

export const {
  useGetSavingsTotalQuery,
  useGetSavingsByPeriodQuery,
  useGetSavingsOverviewQuery,
  useGetHistoryInfiniteQuery,
  useSaveMealMutation,
  useDeleteMealMutation,
  useRestoreMealMutation,
} = mealsApi

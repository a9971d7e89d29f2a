import {
  getMealPrefill,
  listDishSuggestions,
  type MealPrefill,
} from '../database/savings/prefill'
import { getCalendarDay } from '../domain/calendar'
import type { DishSuggestion, MealSource } from '../domain/savings/prefill'
import { databaseApi } from './databaseApi'

const mealPrefillApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    // A snapshot for one form: `formId` gives it a cache entry of its own, and
    // without tags no write changes it while the form is open.
    getMealPrefill: build.query<MealPrefill, MealSource & { formId: string }>({
      query:
        (source) =>
        (transaction, { now }) =>
          getMealPrefill(transaction, source, getCalendarDay(now)),
      keepUnusedDataFor: 0,
    }),
    getDishSuggestions: build.query<DishSuggestion[], string>({
      query: (search) => (transaction) =>
        listDishSuggestions(transaction, search),
      providesTags: ['Meals', 'Recipes'],
    }),
  }),
})

export const {
  useGetMealPrefillQuery,
  useLazyGetMealPrefillQuery,
  useGetDishSuggestionsQuery,
} = mealPrefillApi

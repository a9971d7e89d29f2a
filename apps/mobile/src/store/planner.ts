import {
  addPlanEntry,
  copyPreviousWeek,
  deletePlanEntries,
  restorePlanEntry,
  updatePlanEntry,
  type PlanEntryChanges,
} from '../database/planner/planEntries'
import {
  findMissedMeal,
  listPlannedMeals,
} from '../database/planner/plannedMeals'
import { getWeekEnd, type CalendarDay } from '../domain/calendar'
import type {
  NewPlanEntry,
  PlanEntry,
  PlannedMeal,
} from '../domain/planner/planEntry'
import { databaseApi } from './databaseApi'

const PLANNED_MEAL_TAGS = ['Plan', 'Recipes', 'Prices', 'Meals'] as const

const plannerApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getWeekPlan: build.query<PlannedMeal[], CalendarDay>({
      query: (weekStart) => (transaction) =>
        listPlannedMeals(transaction, weekStart, getWeekEnd(weekStart)),
      providesTags: PLANNED_MEAL_TAGS,
    }),
    getDayPlan: build.query<PlannedMeal[], CalendarDay>({
      query: (day) => (transaction) => listPlannedMeals(transaction, day, day),
      providesTags: PLANNED_MEAL_TAGS,
    }),
    getMissedMeal: build.query<PlannedMeal | null, CalendarDay>({
      query: (today) => (transaction) => findMissedMeal(transaction, today),
      providesTags: PLANNED_MEAL_TAGS,
    }),
    addPlanEntry: build.mutation<null, NewPlanEntry>({
      query:
        (entry) =>
        (transaction, { now }) =>
          addPlanEntry(transaction, entry, now),
      invalidatesTags: ['Plan'],
    }),
    updatePlanEntry: build.mutation<null, { id: string } & PlanEntryChanges>({
      query:
        ({ id, ...changes }) =>
        (transaction) =>
          updatePlanEntry(transaction, id, changes),
      invalidatesTags: ['Plan'],
    }),
    deletePlanEntries: build.mutation<null, string[]>({
      query: (ids) => (transaction) => deletePlanEntries(transaction, ids),
      // The foreign key clears `planEntryId` in the entries' meals.
      invalidatesTags: ['Plan', 'Meals'],
    }),
    restorePlanEntry: build.mutation<null, PlanEntry>({
      query: (entry) => (transaction) => restorePlanEntry(transaction, entry),
      invalidatesTags: ['Plan'],
    }),
    copyPreviousWeek: build.mutation<
      Awaited<ReturnType<typeof copyPreviousWeek>>,
      CalendarDay
    >({
      query:
        (weekStart) =>
        (transaction, { now }) =>
          copyPreviousWeek(transaction, weekStart, now),
      invalidatesTags: ['Plan'],
    }),
  }),
})

export const {
  useAddPlanEntryMutation,
  useCopyPreviousWeekMutation,
  useDeletePlanEntriesMutation,
  useGetDayPlanQuery,
  useGetMissedMealQuery,
  useGetWeekPlanQuery,
  useRestorePlanEntryMutation,
  useUpdatePlanEntryMutation,
} = plannerApi

import {
  addStaple,
  deleteManualItem,
  deleteStaple,
  saveAisleCorrection,
  saveManualItem,
  setItemChecked,
  type AisleCorrection,
  type CheckChange,
} from '../database/shopping/shoppingChanges'
import {
  getShoppingList,
  type ShoppingList,
  type Staple,
} from '../database/shopping/shoppingList'
import type { CalendarDay } from '../domain/calendar'
import type { ManualItemRecord } from '../domain/shopping/shoppingItem'
import { databaseApi } from './databaseApi'

const shoppingListApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getShoppingList: build.query<ShoppingList, CalendarDay>({
      query: (weekStart) => (transaction) =>
        getShoppingList(transaction, weekStart),
      providesTags: ['Shopping', 'Plan', 'Recipes', 'Prices'],
    }),
  }),
})

const markItemInCache = ({ weekStart, item, isChecked }: CheckChange) =>
  shoppingListApi.util.updateQueryData('getShoppingList', weekStart, (list) => {
    const cachedItem = list.items.find(({ id }) => id === item.id)
    if (cachedItem) cachedItem.isChecked = isChecked
  })

const shoppingApi = shoppingListApi.injectEndpoints({
  endpoints: (build) => ({
    setItemChecked: build.mutation<null, CheckChange>({
      query: (change) => (transaction) => setItemChecked(transaction, change),
      // The check mark shows before the write finishes.
      onQueryStarted: async (change, { dispatch, queryFulfilled }) => {
        const patch = dispatch(markItemInCache(change))
        await queryFulfilled.catch(patch.undo)
      },
      invalidatesTags: ['Shopping'],
    }),
    saveManualItem: build.mutation<null, ManualItemRecord>({
      query: (record) => (transaction) => saveManualItem(transaction, record),
      invalidatesTags: ['Shopping'],
    }),
    deleteManualItem: build.mutation<null, string>({
      query: (id) => (transaction) => deleteManualItem(transaction, id),
      invalidatesTags: ['Shopping'],
    }),
    saveAisleCorrection: build.mutation<null, AisleCorrection>({
      query: (correction) => (transaction) =>
        saveAisleCorrection(transaction, correction),
      invalidatesTags: ['Shopping'],
    }),
    addStaple: build.mutation<null, Staple>({
      query: (staple) => (transaction) => addStaple(transaction, staple),
      invalidatesTags: ['Shopping'],
    }),
    deleteStaple: build.mutation<null, string>({
      query: (nameKey) => (transaction) => deleteStaple(transaction, nameKey),
      invalidatesTags: ['Shopping'],
    }),
  }),
})

export const {
  useAddStapleMutation,
  useDeleteManualItemMutation,
  useDeleteStapleMutation,
  useGetShoppingListQuery,
  useSaveAisleCorrectionMutation,
  useSaveManualItemMutation,
  useSetItemCheckedMutation,
} = shoppingApi

import {
  deletePrices,
  getPrices,
  listPrices,
  PRICE_PAGE_SIZE,
  savePrices,
  type StoredPrice,
} from '../database/prices/prices'
import type {
  IngredientPrice,
  PricesByKey,
} from '../domain/prices/ingredientPrice'
import { applyChangedPricesAfterWrite } from './changedPrices'
import { databaseApi } from './databaseApi'

interface PriceChange {
  price: IngredientPrice
  /** The key of the edited price, which a new name or unit leaves behind. */
  replacedKey?: string
}

export const pricesApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPrices: build.infiniteQuery<StoredPrice[], string, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, pageIndex) =>
          page.length < PRICE_PAGE_SIZE ? undefined : pageIndex + 1,
      },
      query:
        ({ queryArg, pageParam }) =>
        (transaction) =>
          listPrices(transaction, queryArg, pageParam),
      providesTags: ['Prices'],
    }),
    getPrices: build.query<PricesByKey, string[]>({
      query: (keys) => (transaction) => getPrices(transaction, keys),
      providesTags: ['Prices'],
    }),
    savePrice: build.mutation<null, PriceChange>({
      query:
        ({ price, replacedKey }) =>
        async (transaction, { now }) => {
          if (replacedKey) await deletePrices(transaction, [replacedKey])
          await savePrices(transaction, [price], now)
        },
      invalidatesTags: ['Prices'],
      onQueryStarted: applyChangedPricesAfterWrite,
    }),
    deletePrice: build.mutation<null, string>({
      query: (key) => (transaction) => deletePrices(transaction, [key]),
      invalidatesTags: ['Prices'],
      onQueryStarted: applyChangedPricesAfterWrite,
    }),
  }),
})

export const {
  useDeletePriceMutation,
  useGetPricesQuery,
  useListPricesInfiniteQuery,
  useSavePriceMutation,
} = pricesApi

import {
  getCurrentBook,
  listRedeemedBooks,
  redeemBook,
  REDEEMED_BOOK_PAGE_SIZE,
  renameCurrentTreat,
  type RedeemedBookCursor,
} from '../database/savings/stampBooks'
import { getStampContext } from '../database/savings/stamps'
import type { CalendarDay } from '../domain/calendar'
import type {
  RedeemedBook,
  StampBook,
  StampContext,
} from '../domain/savings/stamps'
import { databaseApi } from './databaseApi'

const stampsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getCurrentBook: build.query<StampBook, void>({
      query: () => getCurrentBook,
      providesTags: ['Stamps', 'Meals'],
    }),
    getRedeemedBooks: build.infiniteQuery<
      RedeemedBook[],
      void,
      RedeemedBookCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        // Only a full page has a book at this index.
        getNextPageParam: (books) => books[REDEEMED_BOOK_PAGE_SIZE - 1],
      },
      query:
        ({ pageParam }) =>
        (transaction) =>
          listRedeemedBooks(transaction, pageParam),
      providesTags: ['Stamps'],
    }),
    getStampContext: build.query<
      StampContext,
      { mealId: string; day: CalendarDay }
    >({
      query:
        ({ mealId, day }) =>
        (transaction) =>
          getStampContext(transaction, mealId, day),
      providesTags: ['Stamps'],
    }),
    redeemBook: build.mutation<RedeemedBook | null, string>({
      query:
        (bookId) =>
        (transaction, { now, preferences }) =>
          redeemBook(transaction, bookId, preferences.defaultBookSize, now),
      invalidatesTags: ['Stamps'],
    }),
    renameCurrentTreat: build.mutation<null, string>({
      query: (treatName) => (transaction) =>
        renameCurrentTreat(transaction, treatName),
      invalidatesTags: ['Stamps'],
    }),
  }),
})

export const {
  useGetCurrentBookQuery,
  useGetRedeemedBooksInfiniteQuery,
  useGetStampContextQuery,
  useRedeemBookMutation,
  useRenameCurrentTreatMutation,
} = stampsApi

import { hasStampBook, startStampBook } from '../database/savings/stampBooks'
import { databaseApi } from './databaseApi'

const onboardingApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getIsOnboarded: build.query<boolean, void>({
      query: () => hasStampBook,
      providesTags: ['Stamps'],
    }),
    startFirstBook: build.mutation<null, { size: number; treatName: string }>({
      query:
        (book) =>
        (transaction, { now }) =>
          startStampBook(transaction, book, now),
      invalidatesTags: ['Stamps'],
    }),
  }),
})

export const { useGetIsOnboardedQuery, useStartFirstBookMutation } =
  onboardingApi

import { getInsights, type InsightsRequest } from '../database/insights'
import type { Insights } from '../domain/savings/insights'
import { databaseApi } from './databaseApi'

const insightsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query<Insights, InsightsRequest>({
      query: (request) => (transaction) => getInsights(transaction, request),
      providesTags: ['Meals'],
    }),
  }),
})

export const { useGetInsightsQuery } = insightsApi

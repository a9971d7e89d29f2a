import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react'
import type { Services } from '../services/services'

const sendRequest: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError
> = (args, api, extraOptions) => {
  const { services } = api.extra as { services: Services }
  return fetchBaseQuery({
    baseUrl: services.config.apiUrl,
    fetchFn: (request) => services.network.fetch(request as Request),
  })(args, api, extraOptions)
}

/** The generated client adds its endpoints to this. */
export const baseApi = createApi({
  reducerPath: 'server',
  baseQuery: sendRequest,
  endpoints: () => ({}),
})

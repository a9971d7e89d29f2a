import { baseApi } from '../api/baseApi'
import type { SubscriptionOffer } from '../services/entitlements'
import type { StoreDependencies } from './databaseApi'

const subscriptionOffersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Fails when the store is unreachable or sells none of the plans. */
    getSubscriptionOffers: build.query<SubscriptionOffer[], void>({
      queryFn: async (_argument, { extra }) => {
        const { entitlements } = (extra as StoreDependencies).services
        const offers = await entitlements.getOffers().catch(() => [])
        return offers.length > 0
          ? { data: offers }
          : { error: { status: 'CUSTOM_ERROR', error: 'No plan is on sale' } }
      },
      // Prices follow the store account's country, which can change.
      keepUnusedDataFor: 0,
    }),
  }),
})

export const { useGetSubscriptionOffersQuery } = subscriptionOffersApi

import type { EntitlementService } from '.'
import type {
  PlayBillingModule,
  PlayOffer,
  PlayPurchase,
} from '../../../modules/store-billing'
import {
  createFreeEntitlement,
  type Entitlement,
} from '../../domain/plus/entitlement'
import { getNextRenewal } from '../../domain/plus/renewal'
import { PRODUCT_IDS } from './productIds'

/** Google Play cannot share a subscription, so it sells only this tier. */
const TIER = 'solo'
const PRODUCT_ID = PRODUCT_IDS[TIER]

const isPending = ({ productIds, state }: PlayPurchase): boolean =>
  productIds.includes(PRODUCT_ID) && state === 'pending'

// Play lists a subscription until it ends, its grace period included.
const isActive = ({ productIds, state, isSuspended }: PlayPurchase): boolean =>
  productIds.includes(PRODUCT_ID) && state === 'purchased' && !isSuspended

const toEntitlement = (purchases: PlayPurchase[], now: Date): Entitlement => {
  const purchase = purchases.find(isActive)
  if (!purchase) {
    const hasPendingPurchase = purchases.some(isPending)
    return { ...createFreeEntitlement(now), hasPendingPurchase }
  }
  const startedAt = new Date(purchase.purchaseTime)
  return {
    ...createFreeEntitlement(now),
    tier: TIER,
    active: true,
    expiresAt: getNextRenewal(startedAt, now).toISOString(),
    renewal: purchase.isAutoRenewing ? 'automatic' : 'cancelled',
  }
}

interface Options {
  applicationId: string
  openUrl(url: string): Promise<void>
}

export const createGooglePlayService = (
  playBilling: PlayBillingModule,
  { applicationId, openUrl }: Options
): EntitlementService => {
  const grantPurchases = (purchases: PlayPurchase[]): Entitlement => {
    // Google refunds a purchase that stays unacknowledged for 3 days. Every
    // check repeats an acknowledgement that failed.
    for (const purchase of purchases.filter(isActive)) {
      if (purchase.isAcknowledged) continue
      playBilling
        .acknowledgePurchase(purchase.purchaseToken)
        .catch(() => undefined)
    }
    return toEntitlement(purchases, new Date())
  }

  const getEntitlement = async (): Promise<Entitlement> =>
    grantPurchases(await playBilling.getPurchases())

  const findBasePlan = async (): Promise<PlayOffer | undefined> =>
    (await playBilling.getOffers(PRODUCT_ID)).find(
      ({ offerId }) => offerId === null
    )

  return {
    storeName: 'googlePlay',
    getEntitlement,

    getOffers: async () => {
      const basePlan = await findBasePlan()
      return basePlan ? [{ tier: TIER, price: basePlan.formattedPrice }] : []
    },

    purchase: async (tier) => {
      const basePlan = tier === TIER ? await findBasePlan() : undefined
      if (!basePlan) throw new Error(`Google Play has no base plan for ${tier}`)

      const { status, purchases } = await playBilling.purchase(
        PRODUCT_ID,
        basePlan.offerToken
      )
      if (status === 'userCanceled') return { outcome: 'cancelled' }

      const entitlement =
        status === 'ok' ? grantPurchases(purchases) : await getEntitlement()
      if (entitlement.active) return { outcome: 'purchased', entitlement }
      if (entitlement.hasPendingPurchase) return { outcome: 'pending' }
      throw new Error(`Purchase status ${status} left no active subscription`)
    },

    restore: getEntitlement,

    manage: () =>
      openUrl(
        `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${applicationId}`
      ),

    getPurchaseProof: async () => {
      const purchase = (await playBilling.getPurchases()).find(isActive)
      return purchase ? `Google ${purchase.purchaseToken}` : null
    },

    addChangeListener: (listener) =>
      playBilling.addListener('onPurchasesChanged', listener),
  }
}

import type { EntitlementService } from '.'
import type {
  AppleTransaction,
  StoreKitModule,
} from '../../../modules/store-billing'
import {
  createFreeEntitlement,
  PAID_TIERS,
  type Entitlement,
  type PaidTier,
} from '../../domain/plus/entitlement'
import { PRODUCT_IDS } from './productIds'

interface Subscription {
  tier: PaidTier
  transaction: AppleTransaction
}

const getAccessEndTime = ({
  expirationTime,
  renewal,
}: AppleTransaction): number =>
  Math.max(expirationTime ?? 0, renewal?.gracePeriodExpirationTime ?? 0)

const toSubscriptions = (transactions: AppleTransaction[]): Subscription[] =>
  PAID_TIERS.flatMap((tier) =>
    transactions
      .filter(({ productId }) => productId === PRODUCT_IDS[tier])
      .filter(({ isVerified, isUpgraded }) => isVerified && !isUpgraded)
      .filter(({ revocationTime }) => revocationTime === null)
      .map((transaction) => ({ tier, transaction }))
  )

/** Orders the cook's own purchase, which they can manage, before a shared one. */
const compareSubscriptions = (a: Subscription, b: Subscription): number =>
  Number(a.transaction.isFamilyShared) - Number(b.transaction.isFamilyShared) ||
  PAID_TIERS.indexOf(b.tier) - PAID_TIERS.indexOf(a.tier)

const findActiveSubscription = (
  transactions: AppleTransaction[],
  now: Date
): Subscription | undefined => {
  const subscriptions = toSubscriptions(transactions)
  const [active] = subscriptions
    .filter(({ transaction }) => getAccessEndTime(transaction) > now.getTime())
    .sort(compareSubscriptions)
  // Only renewal information tells a billing grace period from an expiry.
  const isInconclusive = subscriptions.some(
    ({ transaction }) => transaction.renewal === null
  )
  if (!active && isInconclusive) {
    throw new Error('A transaction past expirationTime has no renewal info')
  }
  return active
}

const getRenewalState = (
  { expirationTime, renewal }: AppleTransaction,
  now: Date
): Entitlement['renewal'] => {
  if (renewal === null) return null
  if (!renewal.willAutoRenew) return 'cancelled'
  return (expirationTime ?? 0) > now.getTime() ? 'automatic' : 'paymentFailed'
}

const toEntitlement = (
  transactions: AppleTransaction[],
  now: Date
): Entitlement => {
  const subscription = findActiveSubscription(transactions, now)
  if (!subscription) return createFreeEntitlement(now)
  const { tier, transaction } = subscription
  return {
    ...createFreeEntitlement(now),
    tier,
    active: true,
    expiresAt: new Date(getAccessEndTime(transaction)).toISOString(),
    renewal: getRenewalState(transaction, now),
    isFamilyMember: transaction.isFamilyShared,
  }
}

export const createAppStoreService = (
  storeKit: StoreKitModule
): EntitlementService => {
  const grantTransactions = (transactions: AppleTransaction[]): Entitlement => {
    const entitlement = toEntitlement(transactions, new Date())
    // A transaction that fails to finish is finished by the next check.
    storeKit.finishVerifiedTransactions().catch(() => undefined)
    return entitlement
  }

  const getEntitlement = async (): Promise<Entitlement> =>
    grantTransactions(await storeKit.getCurrentEntitlements())

  return {
    storeName: 'appStore',
    getEntitlement,

    getOffers: async () => {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS))
      return PAID_TIERS.flatMap((tier) =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[tier])
          .map(({ displayPrice }) => ({ tier, price: displayPrice }))
      )
    },

    // Both products are in one subscription group, so buying the other one is
    // a tier change: an upgrade at once, a downgrade at the next renewal.
    purchase: async (tier) => {
      const result = await storeKit.purchase(PRODUCT_IDS[tier])
      if (result.status !== 'success') {
        return {
          outcome: result.status === 'pending' ? 'pending' : 'cancelled',
        }
      }
      const entitlement = grantTransactions([result.transaction])
      if (!entitlement.active) {
        throw new Error('The purchased transaction is unverified or expired')
      }
      return { outcome: 'purchased', entitlement }
    },

    restore: async () =>
      (await storeKit.syncPurchases()) ? getEntitlement() : null,

    manage: () => storeKit.showManageSubscriptions(),

    getPurchaseProof: async () => {
      const transactions = await storeKit.getCurrentEntitlements()
      const subscription = findActiveSubscription(transactions, new Date())
      if (!subscription) return null
      const { jws, renewal } = subscription.transaction
      return renewal ? `Apple ${jws} ${renewal.jws}` : `Apple ${jws}`
    },

    addChangeListener: (listener) =>
      storeKit.addListener('onPurchasesChanged', listener),
  }
}

import type { Entitlement, PaidTier } from '../../domain/plus/entitlement'

export type StoreName = 'appStore' | 'googlePlay'

export interface SubscriptionOffer {
  tier: PaidTier
  /** The monthly price as the store formats it, in the store's currency. */
  price: string
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** Awaits a parent's approval or a delayed payment. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' }

/** The phone's store. Each call rejects when the store refuses or is unreachable. */
export interface EntitlementService {
  storeName: StoreName
  getEntitlement(): Promise<Entitlement>
  /** Resolves to the plans on sale, in the order of PAID_TIERS. */
  getOffers(): Promise<SubscriptionOffer[]>
  purchase(tier: PaidTier): Promise<PurchaseResult>
  /** May prompt for sign-in; resolves to null when that is cancelled. */
  restore(): Promise<Entitlement | null>
  /** Opens the store's subscription settings. */
  manage(): Promise<void>
  /**
   * Resolves to the Authorization header for the active purchase, or to null
   * without one. It is a credential: never persist or log it.
   */
  getPurchaseProof(): Promise<string | null>
  /** Reports renewals, refunds and purchases made outside the app. */
  addChangeListener(listener: () => void): { remove(): void }
}

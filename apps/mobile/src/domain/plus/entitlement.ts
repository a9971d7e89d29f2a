import { z } from 'zod'

export const PAID_TIERS = ['solo', 'family'] as const

export type PaidTier = (typeof PAID_TIERS)[number]

export const entitlementSchema = z.object({
  /** An inactive paid tier is a plan that has ended. */
  tier: z.enum(['free', ...PAID_TIERS]),
  active: z.boolean(),
  /** The end of the paid period, or of the store's billing grace period. */
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
  renewal: z.enum(['automatic', 'cancelled', 'paymentFailed']).nullable(),
  /** True when another member of the family pays for the plan. */
  isFamilyMember: z.boolean(),
  hasPendingPurchase: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000

export const createFreeEntitlement = (checkedAt: Date): Entitlement => ({
  tier: 'free',
  active: false,
  expiresAt: null,
  checkedAt: checkedAt.toISOString(),
  renewal: null,
  isFamilyMember: false,
  hasPendingPurchase: false,
})

/**
 * Tells whether `entitlement` unlocks AI recipes and voice at `now`. Every
 * successful check replaces it, so the grace period is reached only while the
 * store cannot be asked.
 */
export const grantsPlus = (
  entitlement: Entitlement | null,
  now: Date
): boolean => {
  if (!entitlement?.active || entitlement.tier === 'free') return false
  const trustedFrom = entitlement.expiresAt ?? entitlement.checkedAt
  return now.getTime() <= Date.parse(trustedFrom) + OFFLINE_GRACE_MS
}

/**
 * Returns the entitlement to cache after a successful check. The stores omit
 * plans that have ended, so an inactive result keeps the cached tier.
 */
export const mergeCheckResult = (
  cached: Entitlement | null,
  checked: Entitlement
): Entitlement =>
  cached !== null && checked.tier === 'free'
    ? { ...checked, tier: cached.tier, isFamilyMember: cached.isFamilyMember }
    : checked

export type SubscriptionStatus =
  | { state: 'free' }
  /** `unconfirmed`: the offline grace period ran out before a check succeeded. */
  | { state: 'active' | 'ended' | 'unconfirmed'; tier: PaidTier }

export const getSubscriptionStatus = (
  entitlement: Entitlement | null,
  now: Date
): SubscriptionStatus => {
  if (entitlement === null || entitlement.tier === 'free') {
    return { state: 'free' }
  }
  const { tier, active } = entitlement
  if (grantsPlus(entitlement, now)) return { state: 'active', tier }
  return { state: active ? 'unconfirmed' : 'ended', tier }
}

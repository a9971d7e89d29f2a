import type { PaidTier } from '../../domain/plus/entitlement'

/** The subscription ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  solo: 'pennypot.plus.individual.monthly',
  family: 'pennypot.plus.family.monthly',
}

import type { PaidTier } from '../domain/plus/entitlement'
import { entitlementReceived, refreshEntitlement } from './entitlement'
import type { AppThunk } from './store'

export type StoreOutcome =
  | {
      type: 'purchased' | 'changeScheduled' | 'pending' | 'restored'
      tier: PaidTier
    }
  | {
      type:
        'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'storeUnavailable'
    }

export const purchasePlan =
  (tier: PaidTier): AppThunk<Promise<StoreOutcome>> =>
  async (dispatch, _getState, { services }) => {
    const result = await services.entitlements.purchase(tier).catch(() => null)
    if (result === null) return { type: 'purchaseFailed' }
    if (result.outcome !== 'purchased') return { type: result.outcome, tier }

    dispatch(entitlementReceived(result.entitlement))
    // A downgrade keeps the current tier until the next renewal.
    const hasStarted = result.entitlement.tier === tier
    return { type: hasStarted ? 'purchased' : 'changeScheduled', tier }
  }

/** Resolves to null when the cook cancels the store's sign-in prompt. */
export const restorePlan =
  (): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, _getState, { services }) => {
    // Offline, the store's local copy could end a plan that has renewed.
    if (!services.network.isOnline()) return { type: 'storeUnavailable' }
    try {
      const entitlement = await services.entitlements.restore()
      if (entitlement === null) return null
      dispatch(entitlementReceived(entitlement))
      return entitlement.active && entitlement.tier !== 'free'
        ? { type: 'restored', tier: entitlement.tier }
        : { type: 'nothingToRestore' }
    } catch {
      return { type: 'storeUnavailable' }
    }
  }

/** Resolves to null once the store's subscription settings have been shown. */
export const managePlan =
  (): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, _getState, { services }) => {
    try {
      await services.entitlements.manage()
    } catch {
      return { type: 'storeUnavailable' }
    }
    // StoreKit sends no event when renewal is turned off.
    await dispatch(refreshEntitlement())
    return null
  }

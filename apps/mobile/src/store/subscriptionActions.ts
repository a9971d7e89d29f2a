import type { PaidTier } from '../domain/plus/entitlement'
import { entitlementReceived, refreshEntitlement } from './entitlement'
import type { AppThunk } from './store'

export type StoreFailure =
  'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'storeUnavailable'

export type StoreOutcome =
  | {
      type: 'purchased' | 'changeScheduled' | 'pending' | 'restored'
      tier: PaidTier
    }
  | { type: 'failed'; failure: StoreFailure }

const createFailure = (failure: StoreFailure): StoreOutcome => ({
  type: 'failed',
  failure,
})

export const purchaseSubscription =
  (tier: PaidTier): AppThunk<Promise<StoreOutcome>> =>
  async (dispatch, _getState, { services }) => {
    const result = await services.entitlements.purchase(tier).catch(() => null)
    if (result === null) return createFailure('purchaseFailed')
    if (result.outcome === 'cancelled') return createFailure('cancelled')
    if (result.outcome === 'pending') return { type: 'pending', tier }

    dispatch(entitlementReceived(result.entitlement))
    // A downgrade keeps the current tier until the next renewal.
    const hasStarted = result.entitlement.tier === tier
    return { type: hasStarted ? 'purchased' : 'changeScheduled', tier }
  }

/** Resolves to null when the cook cancels the store's sign-in prompt. */
export const restoreSubscription =
  (): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, _getState, { services }) => {
    // Offline, the store's local copy could end a plan that has renewed.
    if (!services.network.isOnline()) return createFailure('storeUnavailable')
    try {
      const entitlement = await services.entitlements.restore()
      if (entitlement === null) return null
      dispatch(entitlementReceived(entitlement))
      return entitlement.active && entitlement.tier !== 'free'
        ? { type: 'restored', tier: entitlement.tier }
        : createFailure('nothingToRestore')
    } catch {
      return createFailure('storeUnavailable')
    }
  }

/** Resolves to null once the store's subscription settings have been shown. */
export const manageSubscription =
  (): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, _getState, { services }) => {
    try {
      await services.entitlements.manage()
    } catch {
      return createFailure('storeUnavailable')
    }
    // StoreKit sends no event when renewal is turned off.
    await dispatch(refreshEntitlement())
    return null
  }

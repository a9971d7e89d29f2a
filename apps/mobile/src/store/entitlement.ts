import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { z } from 'zod'
import {
  entitlementSchema,
  getSubscriptionStatus,
  mergeCheckResult,
  type Entitlement,
  type SubscriptionStatus,
} from '../domain/plus/entitlement'
import { useServices } from '../services/ServicesContext'
import { useAppSelector } from './hooks'
import type { AppThunk } from './store'

export const entitlementStateSchema = z.object({
  /** Null until a check has succeeded. */
  cached: entitlementSchema.nullable(),
})

interface EntitlementState extends z.infer<typeof entitlementStateSchema> {
  /** The only check whose result is still newer than the cache. */
  latestCheckId: string | null
}

const initialState: EntitlementState = { cached: null, latestCheckId: null }

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    checkStarted: (state, { payload }: PayloadAction<string>) => {
      state.latestCheckId = payload
    },
    entitlementReceived: (state, { payload }: PayloadAction<Entitlement>) => {
      state.cached = mergeCheckResult(state.cached, payload)
      state.latestCheckId = null
    },
  },
})

const { checkStarted } = entitlementSlice.actions
export const { entitlementReceived } = entitlementSlice.actions

/** Asks the store for the plan. If the store cannot answer, the cache is kept. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const checkId = nanoid()
    dispatch(checkStarted(checkId))
    // Offline, both stores answer from a local copy that misses renewals.
    const hasCache = getState().entitlement.cached !== null
    if (hasCache && !services.network.isOnline()) return

    const entitlement = await services.entitlements
      .getEntitlement()
      .catch(() => null)
    const isLatest = getState().entitlement.latestCheckId === checkId
    if (entitlement && isLatest) dispatch(entitlementReceived(entitlement))
  }

export const useEntitlement = (): Entitlement | null =>
  useAppSelector((state) => state.entitlement.cached)

export const useSubscriptionStatus = (): SubscriptionStatus => {
  const { clock } = useServices()
  return useAppSelector(
    (state) => getSubscriptionStatus(state.entitlement.cached, clock.getNow()),
    shallowEqual
  )
}

/** True while AI recipes and voice cooking are unlocked. */
export const useHasPlus = (): boolean =>
  useSubscriptionStatus().state === 'active'

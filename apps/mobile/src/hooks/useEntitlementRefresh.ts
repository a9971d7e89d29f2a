import { useCallback, useEffect } from 'react'
import { useServices } from '../services/ServicesContext'
import { useToday } from '../store/device'
import { refreshEntitlement, useEntitlement } from '../store/entitlement'
import { useAppDispatch } from '../store/hooks'
import { useOnForeground } from './useOnForeground'

/**
 * Checks the plan at launch, on foreground, at midnight (the stores announce
 * no expiry), on a store event, and after "Delete all data" empties the cache.
 */
export const useEntitlementRefresh = (): void => {
  const { entitlements } = useServices()
  const dispatch = useAppDispatch()
  const today = useToday()
  const hasCache = useEntitlement() !== null

  const checkPlan = useCallback(() => {
    void dispatch(refreshEntitlement())
  }, [dispatch])

  useOnForeground(checkPlan)

  useEffect(() => {
    const subscription = entitlements.addChangeListener(checkPlan)
    return () => subscription.remove()
  }, [entitlements, checkPlan])

  useEffect(checkPlan, [checkPlan, today])

  useEffect(() => {
    if (!hasCache) checkPlan()
  }, [checkPlan, hasCache])
}

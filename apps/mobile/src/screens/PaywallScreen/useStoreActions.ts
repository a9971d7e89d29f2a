import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../components/toast/showToast'
import type { PaidTier } from '../../domain/plus/entitlement'
import { useSingleFlight } from '../../hooks/useSingleFlight'
import { useServices } from '../../services/ServicesContext'
import { useEntitlement, useSubscriptionStatus } from '../../store/entitlement'
import { useAppDispatch } from '../../store/hooks'
import {
  manageSubscription,
  purchaseSubscription,
  restoreSubscription,
  type StoreFailure,
  type StoreOutcome,
} from '../../store/subscriptionActions'
import type { AppThunk } from '../../store/store'

interface StoreActions {
  buyPlan(tier: PaidTier): Promise<void>
  restoreSubscription(): Promise<void>
  manageSubscription(): Promise<void>
  /** Why the latest action changed nothing. */
  failure: StoreFailure | null
  isPurchasePending: boolean
}

/** Runs one store action at a time and reports its outcome to the cook. */
export const useStoreActions = (onUnlock: () => void): StoreActions => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const entitlement = useEntitlement()
  const status = useSubscriptionStatus()
  const activeTier = status.state === 'active' ? status.tier : null
  const [failure, setFailure] = useState<StoreFailure | null>(null)
  // StoreKit cannot list pending purchases, so only this screen knows of one.
  const [pendingTier, setPendingTier] = useState<PaidTier>()

  const reportOutcome = (outcome: StoreOutcome): void => {
    if (outcome.type === 'failed') return setFailure(outcome.failure)
    if (outcome.type === 'pending') return setPendingTier(outcome.tier)

    setPendingTier(undefined)
    haptics.play('success')
    showToast({
      title: t(`plus.paywall.outcomes.${outcome.type}.title`),
      message: t(`plus.paywall.outcomes.${outcome.type}.message`, {
        tier: t(`plus.tiers.${outcome.tier}.name`),
      }),
    })
    if (activeTier === null) onUnlock()
  }

  const [runAction] = useSingleFlight(
    async (action: AppThunk<Promise<StoreOutcome | null>>) => {
      setFailure(null)
      const outcome = await dispatch(action)
      if (outcome) reportOutcome(outcome)
    }
  )

  return {
    buyPlan: (tier) => runAction(purchaseSubscription(tier)),
    restoreSubscription: () => runAction(restoreSubscription()),
    manageSubscription: () => runAction(manageSubscription()),
    failure,
    isPurchasePending:
      !!entitlement?.hasPendingPurchase ||
      (pendingTier !== undefined && pendingTier !== activeTier),
  }
}

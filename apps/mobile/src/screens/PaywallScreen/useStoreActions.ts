import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast, type Toast } from '../../components/toast/showToast'
import type { PaidTier } from '../../domain/plus/entitlement'
import { useSingleFlight } from '../../hooks/useSingleFlight'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import { useServices } from '../../services/ServicesContext'
import { usePlanStatus } from '../../store/entitlement'
import { useAppDispatch } from '../../store/hooks'
import {
  managePlan,
  purchasePlan,
  restorePlan,
  type StoreOutcome,
} from '../../store/planActions'
import type { AppThunk } from '../../store/store'

interface StoreActions {
  buyPlan(tier: PaidTier): Promise<void>
  restorePlan(): Promise<void>
  managePlan(): Promise<void>
  isPurchasePending: boolean
}

const TOAST_TONES = {
  purchased: 'success',
  restored: 'success',
  changeScheduled: 'success',
  cancelled: undefined,
  nothingToRestore: undefined,
  purchaseFailed: 'error',
  storeUnavailable: 'error',
} satisfies Record<string, Toast['tone']>

/** Runs one store action at a time and reports its outcome to the cook. */
export const useStoreActions = (onUnlock: () => void): StoreActions => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const store = useStoreLabel()
  const status = usePlanStatus()
  const activeTier = status.state === 'active' ? status.tier : null
  // StoreKit cannot list pending purchases, so only this screen knows of one.
  const [pendingTier, setPendingTier] = useState<PaidTier>()

  const reportOutcome = (outcome: StoreOutcome): void => {
    if (outcome.type === 'pending') return setPendingTier(outcome.tier)

    const tier = 'tier' in outcome ? t(`plus.tiers.${outcome.tier}.name`) : ''
    showToast({
      tone: TOAST_TONES[outcome.type],
      title: t(`plus.paywall.outcomes.${outcome.type}.title`, { store }),
      message: t(`plus.paywall.outcomes.${outcome.type}.message`, {
        store,
        tier,
      }),
    })
    if (outcome.type === 'purchased' || outcome.type === 'restored') {
      haptics.play('success')
      if (activeTier === null) onUnlock()
    }
  }

  const [runAction] = useSingleFlight(
    async (action: AppThunk<Promise<StoreOutcome | null>>) => {
      const outcome = await dispatch(action)
      if (outcome) reportOutcome(outcome)
    }
  )

  return {
    buyPlan: (tier) => runAction(purchasePlan(tier)),
    restorePlan: () => runAction(restorePlan()),
    managePlan: () => runAction(managePlan()),
    isPurchasePending: pendingTier !== undefined && pendingTier !== activeTier,
  }
}

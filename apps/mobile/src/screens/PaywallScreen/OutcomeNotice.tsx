import { useTranslation } from 'react-i18next'
import Notice from '../../components/Notice'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import type { StoreFailure } from '../../store/subscriptionActions'

const TONES = {
  pending: 'accent',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  purchaseFailed: 'danger',
  storeUnavailable: 'danger',
} as const

/** Says why a purchase or a restore has not changed the plan. */
const OutcomeNotice = ({ outcome }: { outcome: StoreFailure | 'pending' }) => {
  const { t } = useTranslation()
  const store = useStoreLabel()
  return (
    <Notice
      tone={TONES[outcome]}
      icon={outcome === 'pending' ? 'time' : undefined}
      title={t(`plus.paywall.outcomes.${outcome}.title`, { store })}
      message={t(`plus.paywall.outcomes.${outcome}.message`, { store })}
    />
  )
}

export default OutcomeNotice

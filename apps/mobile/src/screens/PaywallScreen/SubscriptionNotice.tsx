import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import Notice from '../../components/Notice'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import { useEntitlement, useSubscriptionStatus } from '../../store/entitlement'
import { useExpiryDate } from './useExpiryDate'

const NOTICE_STYLES = {
  familyMember: { tone: 'savings', icon: 'people' },
  paymentFailed: { tone: 'danger', icon: 'card' },
  unconfirmed: { tone: 'accent', icon: 'cloud-offline' },
  storeUnavailable: { tone: 'danger', icon: 'cloud-offline' },
  ended: { tone: 'neutral', icon: 'information-circle' },
} satisfies Record<string, Partial<ComponentProps<typeof Notice>>>

interface Props {
  isStoreUnavailable: boolean
}

/** The most pressing fact about the plan or the store, if there is one. */
const SubscriptionNotice = ({ isStoreUnavailable }: Props) => {
  const { t } = useTranslation()
  const store = useStoreLabel()
  const date = useExpiryDate()
  const entitlement = useEntitlement()
  const { state } = useSubscriptionStatus()

  const chooseNotice = (): keyof typeof NOTICE_STYLES | null => {
    if (state === 'active') {
      if (entitlement?.isFamilyMember) return 'familyMember'
      if (entitlement?.renewal === 'paymentFailed') return 'paymentFailed'
    }
    if (state === 'unconfirmed') return 'unconfirmed'
    if (isStoreUnavailable) return 'storeUnavailable'
    return state === 'ended' ? 'ended' : null
  }

  const notice = chooseNotice()
  if (notice === null) return null
  return (
    <Notice
      {...NOTICE_STYLES[notice]}
      title={t(`plus.paywall.notices.${notice}.title`, { store })}
      message={t(`plus.paywall.notices.${notice}.message`, { store, date })}
    />
  )
}

export default SubscriptionNotice

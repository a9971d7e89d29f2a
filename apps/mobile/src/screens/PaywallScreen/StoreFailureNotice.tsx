import { useTranslation } from 'react-i18next'
import Notice from '../../components/Notice'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import type { StoreFailure } from '../../store/planActions'

const TONES = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  purchaseFailed: 'danger',
  storeUnavailable: 'danger',
} as const

const StoreFailureNotice = ({ failure }: { failure: StoreFailure }) => {
  const { t } = useTranslation()
  const store = useStoreLabel()
  return (
    <Notice
      tone={TONES[failure]}
      title={t(`plus.paywall.failures.${failure}.title`, { store })}
      message={t(`plus.paywall.failures.${failure}.message`, { store })}
    />
  )
}

export default StoreFailureNotice

import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/Icon'
import Notice from '../../components/Notice'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import type { AiFailure } from '../../store/aiRecipe'

const ICONS: Partial<Record<AiFailure, IconName>> = {
  offline: 'cloud-offline',
  timeout: 'time',
  rateLimited: 'hourglass',
  dailyLimit: 'hourglass',
  invalidOutput: 'chatbubble-ellipses',
  purchaseRefused: 'lock-closed',
}

const FailureNotice = ({ failure }: { failure: AiFailure }) => {
  const { t } = useTranslation()
  const store = useStoreLabel()
  return (
    <Notice
      tone="danger"
      icon={ICONS[failure]}
      title={t(`plus.ai.failures.${failure}.title`)}
      message={t(`plus.ai.failures.${failure}.message`, { store })}
    />
  )
}

export default FailureNotice

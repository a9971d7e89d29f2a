import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import type { FailureCause } from './useRecipeImport'

interface Props {
  cause: FailureCause
  onCreateManually: () => void
  onPasteText: () => void
  onRetry: () => void
}

const ImportFailure = ({
  cause,
  onCreateManually,
  onPasteText,
  onRetry,
}: Props) => {
  const { t } = useTranslation()
  const title = t('imports.link.failed')
  const message = t(`imports.link.causes.${cause}`)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`)
  }, [title, message])

  return (
    <EmptyState
      icon={cause === 'offline' ? 'cloud-offline-outline' : 'reader-outline'}
      title={title}
      message={message}
    >
      <Button
        label={t('imports.link.createManually')}
        icon="create-outline"
        onPress={onCreateManually}
      />
      <Button
        label={t('imports.text.title')}
        icon="clipboard-outline"
        variant="secondary"
        onPress={onPasteText}
      />
      <Button label={t('common.retry')} variant="plain" onPress={onRetry} />
    </EmptyState>
  )
}

export default ImportFailure

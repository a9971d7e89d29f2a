import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import Screen from '../../components/Screen'

/** Replaces the app after a render error. */
const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation()
  useEffect(() => hideSplashScreen(), [])

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  )
}

export default CrashScreen

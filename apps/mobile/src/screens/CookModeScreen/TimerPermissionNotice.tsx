import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/ServicesContext'
import { useAppSelector } from '../../store/hooks'
import { useCookTimers } from '../../store/timers'
import DismissibleNotice from './DismissibleNotice'

/** Warns, while a timer runs, that it may not ring outside the app. */
const TimerPermissionNotice = () => {
  const { t } = useTranslation()
  const { timerAlerts } = useServices()
  const permission = useAppSelector((state) => state.timers.permission)
  const hasRunningTimer = useCookTimers().some(
    ({ status }) => status === 'running'
  )
  const [isDismissed, setIsDismissed] = useState(false)

  if (permission === 'granted' || !hasRunningTimer || isDismissed) return null
  return (
    <DismissibleNotice
      icon="notifications-off"
      title={t(`cook.timers.${permission}.title`)}
      message={t(`cook.timers.${permission}.message`)}
      action={{
        label: t('cook.openSettings'),
        onPress: () => timerAlerts.openSettings(permission),
      }}
      onDismiss={() => setIsDismissed(true)}
    />
  )
}

export default TimerPermissionNotice

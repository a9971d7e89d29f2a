import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { isTimerRinging } from '../../domain/cooking/timer'
import { useOnForeground } from '../../hooks/useOnForeground'
import { useServices } from '../../services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import {
  finishDueTimers,
  refreshTimerPermission,
  useCookTimers,
} from '../../store/timers'
import { formatTimerSummary } from './timerText'
import { subscribeToTicks } from './useCountdown'

/** Returns when the app last came to the foreground; null in the background. */
const useOpenedAt = (): number | null => {
  const { clock } = useServices()
  const [openedAt, setOpenedAt] = useState<number | null>(() =>
    clock.getNow().getTime()
  )
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      const now = clock.getNow().getTime()
      setOpenedAt((previous) =>
        state === 'background' ? null : (previous ?? now)
      )
    })
    return () => subscription.remove()
  }, [clock])
  return openedAt
}

/**
 * Finishes timers when they are due, rings while the app is open, and keeps the
 * system's notifications equal to the timers in the store.
 */
export const useTimerAlerts = (): void => {
  const { t } = useTranslation()
  const { timerAlerts } = useServices()
  const dispatch = useAppDispatch()
  const timers = useCookTimers()
  const permission = useAppSelector((state) => state.timers.permission)
  const openedAt = useOpenedAt()

  const isCountingDown =
    openedAt !== null && timers.some(({ status }) => status === 'running')
  useEffect(() => {
    if (!isCountingDown) return
    dispatch(finishDueTimers())
    return subscribeToTicks(() => dispatch(finishDueTimers()))
  }, [dispatch, isCountingDown])

  const isRinging =
    openedAt !== null && timers.some((timer) => isTimerRinging(timer, openedAt))
  useEffect(() => {
    if (isRinging) return timerAlerts.startAlarm()
  }, [timerAlerts, isRinging])

  // The cook may be returning from the system's settings.
  useOnForeground(() => {
    if (timers.length > 0) void dispatch(refreshTimerPermission())
  })

  // A change of `permission` schedules again what was refused or inexact.
  useEffect(() => {
    const notifications = timers
      .filter((timer) => timer.status !== 'paused')
      .map((timer) => ({
        id: timer.id,
        title: t('cook.timers.finished'),
        body: formatTimerSummary(timer),
        deliverAt: timer.endsAt,
      }))
    timerAlerts
      .setNotifications(notifications)
      .catch(() => dispatch(refreshTimerPermission()))
  }, [dispatch, t, timerAlerts, timers, permission])
}

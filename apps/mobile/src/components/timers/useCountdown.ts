import { useSyncExternalStore } from 'react'
import {
  formatRemainingTime,
  getCountdownSeconds,
  type Timer,
} from '../../domain/cooking/timer'
import { useServices } from '../../services/ServicesContext'

const TICK_INTERVAL_MS = 250

export const subscribeToTicks = (onTick: () => void): (() => void) => {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS)
  return () => clearInterval(intervalId)
}

/** Returns the remaining time as "12:48", re-rendering only when it changes. */
export const useCountdown = (timer: Timer): string => {
  const { clock } = useServices()
  return useSyncExternalStore(subscribeToTicks, () =>
    formatRemainingTime(getCountdownSeconds(timer, clock.getNow().getTime()))
  )
}

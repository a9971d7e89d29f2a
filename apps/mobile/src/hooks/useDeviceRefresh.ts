import { useCallback, useEffect } from 'react'
import { useServices } from '../services/ServicesContext'
import { deviceStateRead, readDeviceState } from '../store/device'
import { useAppDispatch } from '../store/hooks'
import { useOnForeground } from './useOnForeground'

const MILLISECONDS_PER_MINUTE = 60_000

/**
 * Keeps today's date and the locale current. It reads them on every full
 * minute, which covers midnight and a time zone change with the app open.
 */
export const useDeviceRefresh = (): void => {
  const services = useServices()
  const dispatch = useAppDispatch()

  const refreshDeviceState = useCallback(() => {
    dispatch(deviceStateRead(readDeviceState(services)))
  }, [dispatch, services])

  useOnForeground(refreshDeviceState)

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>
    const scheduleRefresh = (): void => {
      const elapsed =
        services.clock.getNow().getTime() % MILLISECONDS_PER_MINUTE
      timeoutId = setTimeout(() => {
        refreshDeviceState()
        scheduleRefresh()
      }, MILLISECONDS_PER_MINUTE - elapsed)
    }
    scheduleRefresh()
    return () => clearTimeout(timeoutId)
  }, [refreshDeviceState, services])
}

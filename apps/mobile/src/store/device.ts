import { createAction, createReducer } from '@reduxjs/toolkit'
import { getCalendarDay, type CalendarDay } from '../domain/calendar'
import type { DeviceLocale } from '../services/locale'
import type { Services } from '../services/services'
import { useAppSelector } from './hooks'

export interface DeviceState {
  today: CalendarDay
  locale: DeviceLocale
}

export const readDeviceState = ({ clock, locale }: Services): DeviceState => {
  clock.refreshTimeZone()
  return { today: getCalendarDay(clock.getNow()), locale: locale.getLocale() }
}

export const deviceStateRead = createAction<DeviceState>('device/stateRead')

export const createDeviceReducer = (initialState: DeviceState) =>
  createReducer(initialState, (builder) =>
    builder.addCase(deviceStateRead, (state, { payload }) => {
      // Assigning field by field keeps unchanged objects identical.
      state.today = payload.today
      Object.assign(state.locale, payload.locale)
    })
  )

/** Today's date; it changes at midnight and with the time zone. */
export const useToday = (): CalendarDay =>
  useAppSelector((state) => state.device.today)

export const useDeviceLocale = (): DeviceLocale =>
  useAppSelector((state) => state.device.locale)

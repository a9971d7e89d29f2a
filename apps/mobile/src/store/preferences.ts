import { createAction, createReducer } from '@reduxjs/toolkit'
import {
  getWeekStart,
  type CalendarDay,
  type Weekday,
} from '../domain/calendar'
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences'
import { useToday } from './device'
import { useAppSelector } from './hooks'
import type { RootState } from './store'

export const preferencesChanged = createAction<Partial<Preferences>>(
  'preferences/changed'
)

export const createPreferencesSlice = (deviceCurrency: string | null) => ({
  name: 'preferences',
  reducer: createReducer(
    {
      ...DEFAULT_PREFERENCES,
      currency: deviceCurrency ?? DEFAULT_PREFERENCES.currency,
    },
    (builder) =>
      builder.addCase(preferencesChanged, (state, { payload }) => ({
        ...state,
        ...payload,
      }))
  ),
})

export const useStoredPreferences = (): Preferences =>
  useAppSelector((state) => state.preferences)

const selectFirstWeekday = (state: RootState): Weekday =>
  state.preferences.firstWeekday ?? state.device.locale.firstWeekday

/** The one definition of the week for Home, Planner and Shopping. */
export const useFirstWeekday = (): Weekday => useAppSelector(selectFirstWeekday)

export const useCurrentWeekStart = (): CalendarDay =>
  getWeekStart(useToday(), useFirstWeekday())

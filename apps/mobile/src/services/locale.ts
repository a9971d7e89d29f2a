import { getCalendars, getLocales } from 'expo-localization'
import type { Weekday } from '../domain/calendar'

export interface DeviceLocale {
  /** The device's language and region, such as `de-CH`. */
  languageTag: string
  regionCode: string | null
  currency: string | null
  decimalSeparator: string
  firstWeekday: Weekday
  uses24HourClock: boolean
}

export interface LocaleService {
  getLocale(): DeviceLocale
}

/** expo-localization numbers weekdays from 1, for Sunday. */
const EXPO_MONDAY = 2

export const locale: LocaleService = {
  getLocale: () => {
    const [{ languageCode, regionCode, currencyCode, decimalSeparator }] =
      getLocales()
    const [{ firstWeekday, uses24hourClock }] = getCalendars()
    return {
      languageTag: [languageCode ?? 'en', regionCode].filter(Boolean).join('-'),
      regionCode,
      currency: currencyCode,
      decimalSeparator: decimalSeparator ?? '.',
      firstWeekday: ((firstWeekday ?? EXPO_MONDAY) - 1) as Weekday,
      uses24HourClock: uses24hourClock ?? true,
    }
  },
}

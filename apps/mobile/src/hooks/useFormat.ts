import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { countDaysBetween, type CalendarDay } from '../domain/calendar'
import * as intl from '../domain/intl'
import { useDeviceLocale, useToday } from '../store/device'
import { useAppSelector } from '../store/hooks'

export interface Formatters {
  /** "$1,284.60" */
  formatMoney(amount: number): string
  /** "$1,285" */
  formatRoundedMoney(amount: number): string
  /** For an average or an estimate: "$3.33", but "¥333" and not "¥333.33". */
  formatComputedMoney(amount: number): string
  formatDay(day: CalendarDay, style: intl.DayStyle): string
  /** "Today", "Yesterday", "Mon" within the past week, then a date. */
  formatRelativeDay(day: CalendarDay): string
  formatTime(instant: Date): string
}

/** Formats in the chosen currency and the device's region. */
export const useFormat = (): Formatters => {
  const { t, i18n } = useTranslation()
  const currency = useAppSelector((state) => state.preferences.currency)
  const locale = useDeviceLocale()
  const today = useToday()

  return useMemo(() => {
    // Month and weekday names follow the app's language, their order the region.
    const dateTag = [i18n.language, locale.regionCode].filter(Boolean).join('-')
    const formatDay: Formatters['formatDay'] = (day, style) =>
      intl.formatDay(day, style, dateTag)

    return {
      formatMoney: (amount) => intl.formatMoney(amount, currency, locale),
      formatRoundedMoney: (amount) =>
        intl.formatRoundedMoney(amount, currency, locale),
      formatComputedMoney: (amount) =>
        intl.formatMoney(intl.roundAmount(amount, currency), currency, locale),
      formatDay,
      formatRelativeDay: (day) => {
        const age = countDaysBetween(day, today)
        if (age === 0) return t('common.today')
        if (age === 1) return t('common.yesterday')
        if (age === -1) return t('common.tomorrow')
        if (age > 1 && age < 7) return formatDay(day, 'weekdayShort')
        const isThisYear = day.slice(0, 4) === today.slice(0, 4)
        return formatDay(day, isThisYear ? 'dayMonth' : 'dayMonthYear')
      },
      formatTime: (instant) =>
        intl.formatTime(instant, dateTag, locale.uses24HourClock),
    }
  }, [t, i18n.language, currency, locale, today])
}

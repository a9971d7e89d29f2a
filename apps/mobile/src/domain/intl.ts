// Every Intl call of the app. Hermes implements only NumberFormat (without
// formatToParts or compact notation), DateTimeFormat and Collator.
import type { CalendarDay } from './calendar'
import { HUNDREDTHS_PER_UNIT } from './money/currency'

const DAY_STYLES = {
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthShort: { month: 'short' },
  monthLong: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DayStyle = keyof typeof DAY_STYLES

// Constructing a formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>()
const dateFormats = new Map<string, Intl.DateTimeFormat>()

const getCachedValue = <Value>(
  cache: Map<string, Value>,
  key: string,
  createValue: () => Value
): Value => {
  const value = cache.get(key) ?? createValue()
  cache.set(key, value)
  return value
}

const getCurrencyFormat = (
  currency: string,
  localeTag: string,
  fractionDigits?: number
): Intl.NumberFormat =>
  getCachedValue(
    numberFormats,
    `${localeTag} ${currency} ${fractionDigits}`,
    () =>
      new Intl.NumberFormat(localeTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      })
  )

// Cached formatters keep the time zone of their creation, so all use UTC.
const getDateFormat = (
  localeTag: string,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat =>
  getCachedValue(
    dateFormats,
    `${localeTag} ${JSON.stringify(options)}`,
    () => new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' })
  )

const decimalCurrencies = new Map<string, boolean>()

const hasDecimals = (currency: string): boolean =>
  getCachedValue(
    decimalCurrencies,
    currency,
    () =>
      getCurrencyFormat(currency, 'en').resolvedOptions()
        .maximumFractionDigits !== 0
  )

/** Returns 0 for a whole amount in a currency without decimals, else 2. */
const getFractionDigits = (amount: number, currency: string): number =>
  hasDecimals(currency) || amount % HUNDREDTHS_PER_UNIT !== 0 ? 2 : 0

/** Rounds a computed amount to what can be paid: hundredths, or whole units. */
export const roundAmount = (amount: number, currency: string): number => {
  const step = hasDecimals(currency) ? 1 : HUNDREDTHS_PER_UNIT
  return Math.round(amount / step) * step
}

export interface NumberLocale {
  languageTag: string
  /** The device's setting, which can differ from that of `languageTag`. */
  decimalSeparator: string
}

// A point that is not between digits belongs to a symbol, as in "kr.".
const SEPARATOR_PATTERN = /(\p{Nd})([.,٫])(?=\p{Nd})/gu

const currencySeparators = new Map<string, string | undefined>()

/** Returns the decimal separator that Intl writes for `currency`. */
const getCurrencySeparator = (
  currency: string,
  localeTag: string
): string | undefined =>
  getCachedValue(currencySeparators, `${localeTag} ${currency}`, () => {
    const text = getCurrencyFormat(currency, localeTag, 2).format(0)
    return text.match(SEPARATOR_PATTERN)?.[0].slice(-1)
  })

/** Swaps Intl's decimal separator with the device's, which may be its grouping one. */
const formatCurrency = (
  amount: number,
  currency: string,
  { languageTag, decimalSeparator }: NumberLocale,
  fractionDigits: number
): string => {
  const text = getCurrencyFormat(currency, languageTag, fractionDigits).format(
    amount / HUNDREDTHS_PER_UNIT
  )
  const intlSeparator = getCurrencySeparator(currency, languageTag)
  if (!intlSeparator || intlSeparator === decimalSeparator) return text
  return text.replace(SEPARATOR_PATTERN, (match, digit, separator) => {
    if (separator === intlSeparator) return digit + decimalSeparator
    return separator === decimalSeparator ? digit + intlSeparator : match
  })
}

/** Formats hundredths with the currency symbol: "$1,284.60". */
export const formatMoney = (
  amount: number,
  currency: string,
  locale: NumberLocale
): string =>
  formatCurrency(amount, currency, locale, getFractionDigits(amount, currency))

/** Formats hundredths rounded to whole units: "$1,285". */
export const formatRoundedMoney = (
  amount: number,
  currency: string,
  locale: NumberLocale
): string => formatCurrency(amount, currency, locale, 0)

/** Formats hundredths with no symbol or grouping: "1284,60". */
export const formatPlainAmount = (
  amount: number,
  currency: string,
  decimalSeparator: string
): string =>
  (amount / HUNDREDTHS_PER_UNIT)
    .toFixed(getFractionDigits(amount, currency))
    .replace('.', decimalSeparator)

export const formatDay = (
  day: CalendarDay,
  style: DayStyle,
  localeTag: string
): string => getDateFormat(localeTag, DAY_STYLES[style]).format(new Date(day))

/** Formats the time of day of `instant` in the device's time zone. */
export const formatTime = (
  instant: Date,
  localeTag: string,
  uses24HourClock: boolean
): string =>
  getDateFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  }).format(Date.UTC(2000, 0, 1, instant.getHours(), instant.getMinutes()))

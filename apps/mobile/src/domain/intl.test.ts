import { setTimeZone } from '../../test/timeZone'
import {
  formatDay,
  formatMoney,
  formatPlainAmount,
  formatRoundedMoney,
  formatTime,
} from './intl'

test.each([
  [128_460, 'USD', 'en-US', '.', '$1,284.60'],
  [785, 'EUR', 'de-DE', ',', '7,85\u00a0€'],
  [63_000, 'JPY', 'en-US', '.', '¥630'],
  [650, 'JPY', 'en-US', '.', '¥6.50'],
  [650, 'KWD', 'en-US', '.', 'KWD\u00a06.50'],
])(
  '%i hundredths of %s in %s with "%s" read %s',
  (amount, currency, languageTag, decimalSeparator, expected) => {
    const locale = { languageTag, decimalSeparator }
    expect(formatMoney(amount, currency, locale)).toBe(expected)
  }
)

describe("the device's decimal separator overrides that of its language", () => {
  test.each([
    ['EUR', 'en-US', ',', '€1.234.567,89'],
    ['EUR', 'de-DE', '.', '1,234,567.89\u00a0€'],
    ['EUR', 'fr-FR', '.', '1\u202f234\u202f567.89\u00a0€'],
    ['DKK', 'da-DK', '.', '1,234,567.89\u00a0kr.'],
  ])(
    '%s in %s with "%s" reads %s',
    (currency, languageTag, decimalSeparator, expected) => {
      const locale = { languageTag, decimalSeparator }
      expect(formatMoney(123_456_789, currency, locale)).toBe(expected)
    }
  )

  test('a rounded amount is not grouped by the decimal separator', () => {
    const locale = { languageTag: 'en-US', decimalSeparator: ',' }
    expect(formatRoundedMoney(128_460, 'EUR', locale)).toBe('€1.285')
  })
})

test('a plain amount has the decimal separator and no grouping', () => {
  expect(formatPlainAmount(128_460, 'EUR', ',')).toBe('1284,60')
})

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a day is formatted as itself in %s',
  (timeZone) => {
    setTimeZone(timeZone)
    expect(formatDay('2027-02-17', 'dayMonth', 'en-GB')).toBe('17 Feb')
  }
)

test('the time of day follows a time zone change', () => {
  const instant = '2027-01-13T19:20:00Z'
  setTimeZone('UTC')
  formatTime(new Date(instant), 'en-GB', true)
  setTimeZone('Europe/Berlin')
  expect(formatTime(new Date(instant), 'en-GB', true)).toBe('20:20')
})

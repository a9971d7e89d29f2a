import { setTimeZone } from '../../test/timeZone'
import { formatDay, formatMoney, formatPlainAmount, formatTime } from './intl'

test.each([
  [128_460, 'USD', 'en-US', '$1,284.60'],
  [785, 'EUR', 'de-DE', '7,85\u00a0€'],
  [63_000, 'JPY', 'en-US', '¥630'],
  [650, 'JPY', 'en-US', '¥6.50'],
  [650, 'KWD', 'en-US', 'KWD\u00a06.50'],
])(
  '%i hundredths of %s in %s read %s',
  (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected)
  }
)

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

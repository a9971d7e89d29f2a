import { getCalendars, getLocales } from 'expo-localization'
import { locale } from './locale'

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}))

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('first weekday %s of the device is weekday %i', (firstWeekday, expected) => {
  getLocales.mockReturnValue([{ languageCode: 'en' }])
  getCalendars.mockReturnValue([{ firstWeekday }])
  expect(locale.getLocale().firstWeekday).toBe(expected)
})

test('the language tag takes the region setting', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'DE' },
  ])
  getCalendars.mockReturnValue([{}])
  expect(locale.getLocale().languageTag).toBe('en-DE')
})

export const WEB_PORT = Number(process.env.E2E_PORT ?? 8390)
export const API_PORT = WEB_PORT + 1

export const PHONE_VIEWPORT = { width: 390, height: 844 }
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 }

/** Wednesday evening in the browser's time zone. */
export const START_TIME = '2027-01-13T19:20:00-05:00'

export const US_LOCALE = {
  currency: 'USD',
  firstWeekday: 1,
  uses24HourClock: false,
}

export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currency: 'EUR',
  decimalSeparator: ',',
  firstWeekday: 1,
}

export const JAPANESE_LOCALE = {
  languageTag: 'ja-JP',
  regionCode: 'JP',
  currency: 'JPY',
  firstWeekday: 0,
}

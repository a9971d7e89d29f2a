import { createFakeEntitlements } from '../dev/fakeEntitlements'
import { createFakeIncomingShares } from '../dev/fakeIncomingShares'
import { createFakeSpeech } from '../dev/fakeSpeech'
import { createFakeTimerAlerts } from '../dev/fakeTimerAlerts'
import { createFaultyConnection } from '../dev/faultInjection'
import PreviewDatePicker from '../dev/preview/PreviewDatePicker'
import { previewDialogs } from '../dev/preview/PreviewDialogHost'
import { createMemoryStorage } from './memoryStorage'
import { openSqlJsConnection } from './sqlJsConnection'

export const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currency: 'USD',
  decimalSeparator: '.',
  firstWeekday: 1,
  uses24HourClock: true,
}

export const GERMAN_LOCALE = {
  ...US_LOCALE,
  languageTag: 'de-DE',
  regionCode: 'DE',
  currency: 'EUR',
  decimalSeparator: ',',
}

/** A clock that runs in real time from the instant it was last set to. */
const createClock = (start) => {
  let offset = new Date(start).getTime() - Date.now()
  return {
    getNow: () => new Date(Date.now() + offset),
    refreshTimeZone: () => {},
    setNow: (instant) => {
      offset = new Date(instant).getTime() - Date.now()
    },
  }
}

/** Wraps text or bytes as the result of the file picker. */
export const createPickedFile = (name, content) => {
  const bytes = new Uint8Array(Buffer.from(content))
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    release: jest.fn(),
  }
}

/** Creates the services of a phone on Wednesday 13 January 2027, 19:20. */
export const createTestServices = async ({
  now = '2027-01-13T19:20:00',
  locale = US_LOCALE,
} = {}) => {
  const clock = createClock(now)
  const openConnection = async () =>
    createFaultyConnection(await openSqlJsConnection())

  const databaseFile = {
    connection: await openConnection(),
    open: jest.fn(async () => databaseFile.connection),
    share: jest.fn(async () => {}),
    archive: jest.fn(async () => {
      databaseFile.connection = await openConnection()
    }),
    replace: jest.fn(async (write) => {
      const connection = await openConnection()
      await write(connection)
      databaseFile.connection = connection
    }),
    deleteArchives: jest.fn(async () => {}),
  }

  return {
    config: {
      apiUrl: 'https://api.example.com',
      aiProviderName: 'Example AI',
      privacyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
    },
    clock,
    crashReports: { reportRenderError: jest.fn() },
    databaseFile,
    DatePicker: PreviewDatePicker,
    dialogs: previewDialogs,
    entitlements: createFakeEntitlements({ clock }),
    filePicker: { pickFile: jest.fn(async () => null) },
    haptics: { play: jest.fn() },
    incomingShares: createFakeIncomingShares(),
    keyValueStorage: createMemoryStorage(),
    locale: { getLocale: () => locale },
    network: {
      isOnline: jest.fn(() => true),
      fetch: jest.fn(async () => {
        throw new TypeError('Network request failed')
      }),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    speech: createFakeSpeech(),
    systemAppearance: { apply: jest.fn() },
    temporaryFiles: { deleteAll: jest.fn(async () => {}) },
    timerAlerts: createFakeTimerAlerts(),
  }
}

import Bugsnag from '@bugsnag/expo'
import { startCrashReports } from './crashReports'

// The real notifier runs; only its delivery and native lookups are replaced.
const mockSentBodies = []
jest.mock('@bugsnag/delivery-expo', () => (client) => ({
  sendEvent: (payload) =>
    mockSentBodies.push(
      require('@bugsnag/core/lib/json-payload').event(
        payload,
        client._config.redactedKeys
      )
    ),
  sendSession: (payload) => mockSentBodies.push(JSON.stringify(payload)),
}))
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('expo-secure-store', () => ({
  getItem: () => 'cdeviceidentifier00000000',
  setItem: () => {},
}))

const network = { isOnline: jest.fn() }
let crashReports

const throwUnhandledError = async (error) => {
  ErrorUtils.getGlobalHandler()(error, false)
  await new Promise((resolve) => setTimeout(resolve))
}

beforeEach(() => {
  mockSentBodies.length = 0
  network.isOnline.mockReturnValue(true)
})

test('without an API key, Bugsnag is not started', () => {
  startCrashReports('', network).reportRenderError(new Error())
  expect(Bugsnag.isStarted()).toBe(false)
})

describe('with an API key', () => {
  beforeAll(() => {
    ErrorUtils.setGlobalHandler(() => {})
    crashReports = startCrashReports('0'.repeat(32), network)
  })

  test('an unhandled error is reported with its class', async () => {
    await throwUnhandledError(new RangeError('failed'))
    const [event] = JSON.parse(mockSentBodies[0]).events
    expect(event.exceptions[0].errorClass).toBe('RangeError')
  })

  test.each([
    ['message', new Error('secret note')],
    ['cause', new Error('failed', { cause: new Error('secret note') })],
    ['thrown object', { note: 'secret note' }],
  ])('a report omits the text of a %s', async (_kind, error) => {
    await throwUnhandledError(error)
    expect(mockSentBodies).toEqual([expect.not.stringContaining('secret note')])
  })

  test('a report has no identifier or breadcrumb', async () => {
    await throwUnhandledError(new Error('failed'))
    const [event] = JSON.parse(mockSentBodies[0]).events
    expect([event.device.id, event.user.id, event.breadcrumbs]).toEqual([
      undefined,
      '[REDACTED]',
      [],
    ])
  })

  test('a render error is reported as unhandled', () => {
    crashReports.reportRenderError(new Error('failed'))
    expect(JSON.parse(mockSentBodies[0]).events[0].unhandled).toBe(true)
  })

  test('a handled error is dropped', () => {
    Bugsnag.notify(new Error('failed'))
    expect(mockSentBodies).toEqual([])
  })

  test('an error while offline is dropped', async () => {
    network.isOnline.mockReturnValue(false)
    await throwUnhandledError(new Error('failed'))
    expect(mockSentBodies).toEqual([])
  })
})

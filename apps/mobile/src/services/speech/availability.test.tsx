import { Platform } from 'react-native'
import {
  OnDeviceSpeech,
  Recognition,
  resetSpeechMocks,
  setInstalledLocales,
  Speech,
} from '../../../test/speechMocks'
import {
  findRecognitionLocale,
  getAvailability,
  VOICE_LIST_TIMEOUT_MS,
} from './availability'

jest.mock('expo-speech', () => require('../../../test/speechMocks').Speech)
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('../../../test/speechMocks').Recognition,
}))
jest.mock('../../../modules/on-device-speech', () =>
  require('../../../test/speechMocks')
)
jest.mock('../locale', () => ({
  locale: { getLocale: () => ({ languageTag: 'en-US', regionCode: 'US' }) },
}))

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}

beforeEach(resetSpeechMocks)
afterEach(() => jest.useRealTimers())

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'))

  test("the region's English is preferred", async () => {
    expect(await findRecognitionLocale()).toBe('en-US')
  })

  test('a listed locale that needs the network is skipped', async () => {
    OnDeviceSpeech.supportsOnDeviceRecognition.mockImplementation(
      async (languageTag) => languageTag !== 'en-US'
    )
    expect(await findRecognitionLocale()).toBe('en-GB')
  })

  test("the library's own support check is not trusted", async () => {
    OnDeviceSpeech.supportsOnDeviceRecognition.mockResolvedValue(false)
    expect(await getAvailability()).toBe('unsupportedDevice')
  })
})

describe('on Android', () => {
  beforeEach(() => setPlatform('android', 34))

  test('an installed English locale makes voice available', async () => {
    expect(await getAvailability()).toBe('available')
  })

  test('API level 32 is unsupported even if its check passes', async () => {
    setPlatform('android', 32)
    expect(await getAvailability()).toBe('unsupportedDevice')
  })

  test('a phone without an on-device recogniser is unsupported', async () => {
    Recognition.supportsOnDeviceRecognition.mockReturnValue(false)
    expect(await getAvailability()).toBe('unsupportedDevice')
  })

  test('missing English can be downloaded', async () => {
    setInstalledLocales(['de-DE'])
    expect(await getAvailability()).toBe('languageNotInstalled')
  })

  test('a rejected locale check confirms nothing', async () => {
    Recognition.getSupportedLocales.mockRejectedValue(new Error('error_8'))
    expect(await getAvailability()).toBe('unconfirmed')
  })

  test('a voice list that times out confirms nothing', async () => {
    jest.useFakeTimers()
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}))
    const availability = getAvailability()
    await jest.advanceTimersByTimeAsync(VOICE_LIST_TIMEOUT_MS)
    expect(await availability).toBe('unconfirmed')
  })

  test('network voices do not count', async () => {
    OnDeviceSpeech.getOfflineVoiceIdentifiers.mockResolvedValue([])
    expect(await getAvailability()).toBe('noOfflineVoice')
  })
})

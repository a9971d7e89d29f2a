// Runs the real voice session on mocked libraries and fake timers, as on iOS.
import { Platform } from 'react-native'
import { createSpeechService } from '../src/services/speech/createSpeechService'
import { resetSpeechMocks } from './speechMocks'

jest.mock('expo-speech', () => require('./speechMocks').Speech)
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('./speechMocks').Recognition,
}))
jest.mock('../modules/on-device-speech', () => require('./speechMocks'))
jest.mock('../src/services/locale', () => ({
  locale: { getLocale: () => ({ languageTag: 'en-US', regionCode: 'US' }) },
}))

export const STEP = { text: 'Stop stirring, then repeat.', language: null }

export const advanceTime = (durationMs) =>
  jest.advanceTimersByTimeAsync(durationMs)

/** Starts a session and waits until its recogniser is running. */
export const startListening = async () => {
  const listener = {
    onCommand: jest.fn(),
    onActivityChange: jest.fn(),
    onFailure: jest.fn(),
  }
  const session = createSpeechService().startSession(listener)
  await advanceTime(400)
  return { session, ...listener }
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.replaceProperty(Platform, 'OS', 'ios')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  resetSpeechMocks()
})

afterEach(() => jest.useRealTimers())

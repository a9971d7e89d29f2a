import { AppState, Platform } from 'react-native'
import {
  emitError,
  emitEvent,
  emitResult,
  OnDeviceSpeech,
  Recognition,
  resetSpeechMocks,
  setInstalledLocales,
  Speech,
} from '../../../test/speechMocks'
import { createSpeechService } from './createSpeechService'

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

const STEP = { text: 'Stop stirring, then repeat.', language: null }

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)

const changeAppState = (state) => {
  AppState.currentState = state
  for (const listener of [...globalThis.appStateListeners]) listener(state)
}

const finishSpeech = () => Speech.speak.mock.lastCall[1].onDone()

/** Starts a session and waits until its recogniser is running. */
const startListening = async () => {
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

describe('commands', () => {
  test('repeated partial results and their final give one command', async () => {
    const { onCommand } = await startListening()
    emitResult('Next')
    emitResult('Next step')
    emitResult('Next step')
    emitResult('Next step.', true)
    await advanceTime(2000)
    expect(onCommand.mock.calls).toEqual([['next step']])
  })

  test('the same command is obeyed again in a later utterance', async () => {
    const { onCommand } = await startListening()
    emitResult('next step', true)
    await advanceTime(1000)
    emitResult('next step', true)
    await advanceTime(1000)
    expect(onCommand).toHaveBeenCalledTimes(2)
  })

  test('silence splits the growing transcript of iOS 17', async () => {
    const { onCommand } = await startListening()
    emitResult('Pass the salt')
    await advanceTime(3000)
    emitResult('Pass the salt stop')
    await advanceTime(1000)
    expect(onCommand.mock.calls).toEqual([['stop']])
  })

  test('fresh text follows a final result, as on iOS 18 and Android', async () => {
    const { onCommand } = await startListening()
    emitResult('Pass the salt', true)
    emitResult(' Repeat', true)
    await advanceTime(100)
    expect(onCommand.mock.calls).toEqual([['repeat']])
  })

  test('"stop" that grows into a sentence is no command', async () => {
    const { onCommand } = await startListening()
    emitResult('Stop')
    await advanceTime(400)
    emitResult('Stop eating the cheese')
    await advanceTime(2000)
    expect(onCommand).not.toHaveBeenCalled()
  })
})

describe('privacy', () => {
  test('recognition is on the device and records nothing', async () => {
    await startListening()
    const [options] = Recognition.start.mock.lastCall
    expect(options).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
    })
    expect(options).not.toHaveProperty('recordingOptions')
  })

  test('on-device support is confirmed again before a restart', async () => {
    const { onFailure } = await startListening()
    OnDeviceSpeech.supportsOnDeviceRecognition.mockResolvedValue(false)
    emitError('no-speech')
    await advanceTime(1000)
    expect(Recognition.start).toHaveBeenCalledTimes(1)
    expect(onFailure).toHaveBeenCalledWith('unsupportedDevice')
  })

  test('a rejected check starts nothing and is retried', async () => {
    Recognition.getSupportedLocales.mockRejectedValue(new Error('error_8'))
    await startListening()
    expect(Recognition.start).not.toHaveBeenCalled()
    setInstalledLocales(['en-US'])
    await advanceTime(1000)
    expect(Recognition.start).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['de-AT', { voice: 'de-de-x-deb-local', language: 'de' }],
    ['th', { voice: 'en-us-x-iob-local', language: 'en' }],
    [null, { voice: 'en-us-x-iob-local', language: 'en' }],
  ])(
    'Android reads language %s with an offline voice',
    async (language, options) => {
      jest.replaceProperty(Platform, 'OS', 'android')
      const { session } = await startListening()
      session.speak({ ...STEP, language })
      await advanceTime(100)
      expect(Speech.speak.mock.lastCall[1]).toMatchObject(options)
    }
  )
})

describe('half duplex', () => {
  test('speech waits for the recogniser to end', async () => {
    const { session } = await startListening()
    session.speak(STEP)
    await advanceTime(40)
    expect(Speech.speak).not.toHaveBeenCalled()
    await advanceTime(20)
    expect(Speech.speak).toHaveBeenCalledTimes(1)
  })

  test('recognition restarts only after speech is done', async () => {
    const { session, onActivityChange } = await startListening()
    session.speak(STEP)
    await advanceTime(3000)
    expect(Recognition.start).toHaveBeenCalledTimes(1)
    finishSpeech()
    await advanceTime(400)
    expect(onActivityChange.mock.calls.flat()).toEqual([
      'listening',
      'speaking',
      'listening',
    ])
  })

  test('a result that arrives after the abort is ignored', async () => {
    const { session, onCommand } = await startListening()
    session.speak(STEP)
    emitResult('stop', true)
    await advanceTime(1000)
    expect(onCommand).not.toHaveBeenCalled()
  })

  test('new speech stops the speech in progress first', async () => {
    const { session } = await startListening()
    session.speak(STEP)
    await advanceTime(100)
    session.speak({ ...STEP, text: 'Serve.' })
    await advanceTime(100)
    expect(Speech.speak.mock.lastCall[0]).toBe('Serve.')
    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[1]
    )
  })

  test('speech that never calls back times out', async () => {
    const { session } = await startListening()
    session.speak(STEP)
    await advanceTime(15_000)
    expect(Recognition.start).toHaveBeenCalledTimes(2)
  })
})

describe('recovery', () => {
  test.each(['no-speech', 'speech-timeout'])(
    'a long silence that keeps ending in %s is listened through',
    async (errorCode) => {
      await startListening()
      for (let index = 0; index < 50; index += 1) {
        emitError(errorCode)
        await advanceTime(400)
      }
      expect(Recognition.start).toHaveBeenCalledTimes(51)
    }
  )

  test.each([
    'busy',
    'client',
    'network',
    'audio-capture',
    'too-many-requests',
    'unknown',
    'interrupted',
  ])('%s is retried with a capped backoff', async (errorCode) => {
    const startTimes = []
    Recognition.start.mockImplementation(() => {
      startTimes.push(Date.now())
      emitError(errorCode)
    })
    await startListening()
    await advanceTime(26_000)
    const delays = startTimes
      .slice(1)
      .map((time, index) => time - startTimes[index])
    expect(delays).toEqual([600, 1200, 2400, 4800, 8000, 8000])
  })

  test.each([
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', 'dictationDisabled'],
    ['language-not-supported', 'unsupportedDevice'],
  ])('%s ends the session as %s', async (errorCode, failure) => {
    const { onFailure } = await startListening()
    emitError(errorCode)
    await advanceTime(20_000)
    expect(onFailure.mock.calls).toEqual([[failure]])
    expect(Recognition.start).toHaveBeenCalledTimes(1)
  })

  test('service-not-allowed is a denied permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { onFailure } = await startListening()
    emitError('service-not-allowed')
    await advanceTime(100)
    expect(onFailure).toHaveBeenCalledWith('permissionDenied')
  })

  test('an error that no end event follows is still handled', async () => {
    const { onFailure } = await startListening()
    emitEvent('error', { error: 'not-allowed' })
    await advanceTime(1100)
    expect(onFailure).toHaveBeenCalledWith('permissionDenied')
  })

  test('the microphone stays closed in the background', async () => {
    await startListening()
    changeAppState('background')
    await advanceTime(60_000)
    expect(Recognition.abort).toHaveBeenCalledTimes(1)
    expect(Recognition.start).toHaveBeenCalledTimes(1)
  })

  test('listening resumes on the return from a call', async () => {
    const { onActivityChange } = await startListening()
    emitError('interrupted')
    changeAppState('background')
    await advanceTime(60_000)
    changeAppState('active')
    await advanceTime(400)
    expect(onActivityChange).toHaveBeenLastCalledWith('listening')
  })

  test('a step that the background cut short is read again', async () => {
    const { session } = await startListening()
    session.speak(STEP)
    await advanceTime(100)
    changeAppState('background')
    changeAppState('active')
    await advanceTime(100)
    expect(Speech.speak).toHaveBeenCalledTimes(2)
  })
})

describe('stopping', () => {
  test('nothing restarts after a stop', async () => {
    const { session } = await startListening()
    session.stop()
    session.speak(STEP)
    await advanceTime(60_000)
    expect(Recognition.start).toHaveBeenCalledTimes(1)
    expect(Speech.speak).not.toHaveBeenCalled()
  })

  test('a stop during a slow start closes the microphone once it opens', async () => {
    let isMicrophoneOpen = false
    Recognition.start.mockImplementation(() =>
      setTimeout(() => {
        isMicrophoneOpen = true
        emitEvent('start')
      }, 500)
    )
    Recognition.abort.mockImplementation(() => {
      isMicrophoneOpen = false
      emitError('aborted')
    })
    const { session } = await startListening()
    session.stop()
    await advanceTime(5000)
    expect(isMicrophoneOpen).toBe(false)
  })

  test('a recogniser that never starts is still aborted', async () => {
    Recognition.start.mockImplementation(() => undefined)
    const { session } = await startListening()
    session.stop()
    await advanceTime(5000)
    expect(Recognition.abort).toHaveBeenCalledTimes(1)
  })

  test("iOS's audio session is configured, then restored", async () => {
    const { session } = await startListening()
    session.stop()
    await advanceTime(100)
    expect(
      Recognition.setCategoryIOS.mock.calls.map(([{ category }]) => category)
    ).toEqual(['playAndRecord', 'playback'])
    expect(Recognition.setAudioSessionActiveIOS.mock.lastCall[0]).toBe(false)
  })
})

import { AppState, Platform } from 'react-native'
import {
  emitError,
  emitEvent,
  Recognition,
  Speech,
} from '../../../test/speechMocks'
import { advanceTime, startListening, STEP } from '../../../test/voiceSession'

const changeAppState = (state) => {
  AppState.currentState = state
  for (const listener of [...globalThis.appStateListeners]) listener(state)
}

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

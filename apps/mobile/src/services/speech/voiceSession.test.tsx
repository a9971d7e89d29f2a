import { Platform } from 'react-native'
import {
  emitError,
  emitResult,
  OnDeviceSpeech,
  Recognition,
  setInstalledLocales,
  Speech,
} from '../../../test/speechMocks'
import { advanceTime, startListening, STEP } from '../../../test/voiceSession'

const finishSpeech = () => Speech.speak.mock.lastCall[1].onDone()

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

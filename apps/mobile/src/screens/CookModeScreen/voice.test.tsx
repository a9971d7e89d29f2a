import { act, screen } from '@testing-library/react-native'
import { findControl, press, pressTwice } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import {
  advanceClock,
  CURRY,
  openCookMode,
  sayCommand,
} from '../../../test/cooking'
import { createServicesWithSubscription } from '../../../test/subscriptions'

const startVoice = async ({ configureSpeech = undefined, ...options } = {}) => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  configureSpeech?.(services.speech)
  await openCookMode({ services, ...options })
  await press('Cook by voice')
  return services
}

const getLastSpokenText = ({ speech }) => speech.spokenTexts.at(-1)

describe('commands', () => {
  test('"previous step" goes back and reads the step', async () => {
    const services = await startVoice()
    await sayCommand(services, 'next step')
    await sayCommand(services, 'previous step')
    expect(services.speech.spokenTexts).toEqual(
      [0, 1, 0].map((index) => CURRY.steps[index])
    )
  })

  test('"repeat" reads the step again', async () => {
    const services = await startVoice()
    await sayCommand(services, 'repeat')
    expect(services.speech.spokenTexts).toEqual([
      CURRY.steps[0],
      CURRY.steps[0],
    ])
  })

  test('"ingredients" reads the scaled amounts of the step', async () => {
    const services = await startVoice({ params: { servings: 4 } })
    await sayCommand(services, 'ingredients')
    expect(getLastSpokenText(services)).toBe('2 onions')
  })

  test('"ingredients" reads them all when the step names none', async () => {
    const services = await startVoice({ recipe: { steps: ['Serve.'] } })
    await sayCommand(services, 'ingredients')
    expect(getLastSpokenText(services)).toBe(
      '1 onion. 400 millilitres coconut milk. 200 grams rice'
    )
  })

  test('"start timer" starts the timer of the step', async () => {
    const services = await startVoice()
    await sayCommand(services, 'next step')
    await sayCommand(services, 'start timer')
    expect(services.timerAlerts.getNotifications()).toHaveLength(1)
    expect(getLastSpokenText(services)).toBe('Timer started for 10 minutes.')
  })

  test('"start timer" says when the step has none', async () => {
    const services = await startVoice()
    await sayCommand(services, 'start timer')
    expect(getLastSpokenText(services)).toBe('This step has no timer.')
  })

  test('"stop" ends voice and keeps the step', async () => {
    const services = await startVoice()
    await sayCommand(services, 'next step')
    await sayCommand(services, 'stop')
    expect(services.speech.isSessionActive()).toBe(false)
    await expectText('Step 2 of 3')
  })

  test('"stop" silences a ringing timer and keeps listening', async () => {
    const services = await startVoice({ recipe: { steps: ['Rest 1 minute.'] } })
    await sayCommand(services, 'start timer')
    advanceClock(services, 60)
    await screen.findByText("Time's up")
    await sayCommand(services, 'stop')
    expect(services.timerAlerts.isAlarmRinging()).toBe(false)
    expect(services.speech.isSessionActive()).toBe(true)
  })

  test('"next step" on the last step offers to log the meal', async () => {
    const services = await startVoice({ recipe: { steps: ['Serve.'] } })
    await sayCommand(services, 'next step')
    expect(await findControl('Log this meal')).toBeVisible()
    expect(getLastSpokenText(services)).toMatch('That was the last step')
  })
})

describe('session', () => {
  test('a step reached by touch is read too', async () => {
    const services = await startVoice()
    await press('Next')
    expect(getLastSpokenText(services)).toBe(CURRY.steps[1])
  })

  test('the indicator shows speech', async () => {
    const { speech } = await startVoice()
    await act(async () => speech.emitActivity('speaking'))
    await expectText('Reading aloud')
  })

  test('leaving Cook Mode closes the microphone', async () => {
    const { speech } = await startVoice()
    await press('Close')
    expect(speech.isSessionActive()).toBe(false)
  })

  test('a plan that lapses does not cut the session off', async () => {
    const services = await startVoice()
    await act(async () => services.entitlements.setPlan({ tier: 'free' }))
    await sayCommand(services, 'next step')
    expect(getLastSpokenText(services)).toBe(CURRY.steps[1])
    expect(screen.queryByTestId('lock-badge')).toBeNull()
  })

  test('a double tap starts one session', async () => {
    const services = await createServicesWithSubscription({ tier: 'solo' })
    await openCookMode({ services })
    await pressTwice('Cook by voice')
    expect(services.speech.isSessionActive()).toBe(true)
    expect(services.speech.spokenTexts).toEqual([CURRY.steps[0]])
  })

  test('a free user sees a lock on the microphone', async () => {
    await openCookMode()
    expect(screen.getByTestId('lock-badge')).toBeVisible()
  })

  test('a free user gets the paywall and no session', async () => {
    const { services } = await openCookMode()
    await press('Cook by voice, needs Pennypot Plus')
    expect(
      await screen.findByRole('heading', { name: 'Pennypot Plus' })
    ).toBeVisible()
    expect(services.speech.isSessionActive()).toBe(false)
  })
})

describe('fallback to touch', () => {
  test('a denied permission shows a notice, and Next still works', async () => {
    await startVoice({
      configureSpeech: (speech) => speech.setPermissionGranted(false),
    })
    await press('Next')
    await expectText('The microphone is off')
    await expectText('Step 2 of 3')
  })

  test.each([
    ['unsupportedDevice', "Voice isn't available on this phone"],
    ['languageNotInstalled', 'Voice needs a download'],
    ['noOfflineVoice', 'No offline voice is installed'],
    ['unconfirmed', "Voice couldn't start"],
  ])('%s is explained and starts nothing', async (availability, title) => {
    const { speech } = await startVoice({
      configureSpeech: (fake) => fake.setAvailability(availability),
    })
    await expectText(title)
    expect(speech.isSessionActive()).toBe(false)
  })

  test('voice starts once the language is downloaded', async () => {
    await startVoice({
      configureSpeech: (speech) =>
        speech.setAvailability('languageNotInstalled'),
    })
    await press('Download English')
    await expectText('Listening on this phone')
  })

  test('a failed download says so', async () => {
    const { speech } = await startVoice({
      configureSpeech: (fake) => fake.setAvailability('languageNotInstalled'),
    })
    jest
      .spyOn(speech, 'downloadLanguage')
      .mockRejectedValue(new Error('error_2'))
    await press('Download English')
    await expectText(/The download didn't start/)
  })

  test('disabled Dictation is explained and can be retried', async () => {
    const { speech } = await startVoice()
    await act(async () => speech.emitFailure('dictationDisabled'))
    await expectText('Voice needs Dictation')
    await press('Try again')
    expect(speech.isSessionActive()).toBe(true)
  })

  test('a failure during the session turns voice off with its reason', async () => {
    const { speech } = await startVoice()
    await act(async () => speech.emitFailure('permissionDenied'))
    await expectText('The microphone is off')
    expect(await findControl('Cook by voice')).toBeVisible()
  })
})

import { screen } from '@testing-library/react-native'
import { press } from '../actions'
import { expectText } from '../assertions'
import { CURRY, openCookMode, sayCommand } from '../cooking'
import { createServicesWithSubscription, goOffline } from '../subscriptions'

test('AC10 saying "next step" shows step 2 and reads it aloud', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  await openCookMode({ services })
  await press('Cook by voice')

  await sayCommand(services, 'next step')

  expect(screen.getByText('Step 2 of 3')).toBeVisible()
  expect(screen.getByText(CURRY.steps[1])).toBeVisible()
  expect(services.speech.spokenTexts).toEqual(CURRY.steps.slice(0, 2))
})

test('AC12 voice is available in airplane mode with a cached plan', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  goOffline(services)
  await openCookMode({ services })

  await press('Cook by voice')

  await expectText('Listening on this phone')
  expect(services.network.fetch).not.toHaveBeenCalled()
})

import { screen } from '@testing-library/react-native'
import { fillField, press } from '../actions'
import { expectText } from '../assertions'
import { createServicesWithSubscription } from '../subscriptions'
import { renderApp } from '../renderApp'

const tapAiRecipe = async () => {
  await press('Recipes')
  await press('Add recipe')
  await press(/^AI recipe/)
}

test('AC08 on the free tier, AI recipe opens the paywall and sends nothing', async () => {
  const { services } = await renderApp()

  await tapAiRecipe()

  await expectText("You're on the free plan")
  expect(services.network.fetch).not.toHaveBeenCalled()
})

test('AC09 declining consent makes no network call', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  const { store } = await renderApp({ services })
  await tapAiRecipe()
  await fillField('What are you craving?', 'Something warm and spicy')

  await press('Generate recipe')
  await press('Decline')

  expect(screen.queryByText('Before your first AI recipe')).toBeNull()
  expect(store.getState().preferences.aiConsent).toBe(false)
  expect(services.network.fetch).not.toHaveBeenCalled()
})

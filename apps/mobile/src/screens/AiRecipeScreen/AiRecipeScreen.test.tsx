import { screen, waitFor } from '@testing-library/react-native'
import {
  fillField,
  findControl,
  press,
  pressInAlert,
  pressTwice,
} from '../../../test/actions'
import {
  GENERATED_RECIPE,
  getSentRequests,
  holdRequests,
  respondWith,
} from '../../../test/aiRecipes'
import { expectDisplayValue, expectText } from '../../../test/assertions'
import {
  createServicesWithSubscription,
  goOffline,
} from '../../../test/subscriptions'
import { renderApp } from '../../../test/renderApp'
import { DEFAULT_RECIPE_FILTER } from '../../domain/recipes/recipe'
import { recipesApi } from '../../store/recipes'

const CRAVING = 'What are you craving?'
const INGREDIENTS = 'What do you have? (optional)'
const GENERATE = 'Generate recipe'

const openFilledForm = async ({ aiConsent = true, tier = 'solo' } = {}) => {
  const services = await createServicesWithSubscription({ tier })
  respondWith(services, GENERATED_RECIPE)
  const app = await renderApp({ services, preferences: { aiConsent } })
  await app.navigate('AiRecipe')
  await fillField(CRAVING, 'Something smoky')
  await fillField(INGREDIENTS, 'chickpeas, spinach')
  return app
}

const openResult = async () => {
  const app = await openFilledForm()
  await press(GENERATE)
  await screen.findByText(GENERATED_RECIPE.title)
  return app
}

const expectInputKept = async () => {
  expect(await screen.findByLabelText(CRAVING)).toHaveDisplayValue(
    'Something smoky'
  )
  expect(await findControl('Remove chickpeas')).toBeVisible()
  expect(screen.getByLabelText(INGREDIENTS)).toHaveDisplayValue('spinach')
}

const listSavedRecipes = async ({ store }) => {
  const query = recipesApi.endpoints.listRecipes.initiate(
    DEFAULT_RECIPE_FILTER,
    { subscribe: false }
  )
  return (await store.dispatch(query).unwrap()).pages.flat()
}

describe('the form', () => {
  test('a blank craving is asked for', async () => {
    const { services } = await openFilledForm()
    await fillField(CRAVING, '  ')
    await press(GENERATE)

    await expectText('Tell us what you feel like eating')
    expect(getSentRequests(services)).toEqual([])
  })

  test('an ingredient still being typed is sent with the chips', async () => {
    const { services } = await openResult()
    const body = await getSentRequests(services)[0].json()
    expect(body.ingredients).toEqual(['chickpeas', 'spinach'])
  })

  test('a chip can be removed', async () => {
    await openFilledForm()
    await press('Remove chickpeas')
    expect(screen.queryByText('chickpeas')).toBeNull()
  })

  test('a double tap sends one request', async () => {
    const { services } = await openFilledForm()
    await pressTwice(GENERATE)
    await expectText(GENERATED_RECIPE.title)
    expect(getSentRequests(services)).toHaveLength(1)
  })

  test('without Plus, generating opens the paywall', async () => {
    const { services } = await openFilledForm({ tier: 'free' })
    await press(GENERATE)
    await expectText("You're on the free plan")
    expect(getSentRequests(services)).toEqual([])
  })
})

describe('consent', () => {
  test('the sheet names the provider and what is sent', async () => {
    await openFilledForm({ aiConsent: false })
    await press(GENERATE)

    await expectText(/on to Example AI/)
    await expectText('chickpeas, spinach')
    await expectText('Any diet · Beginner · Prices in USD')
    await expectText(/proof of purchase/)
  })

  test('agreeing twice sends the waiting request once', async () => {
    const { services } = await openFilledForm({ aiConsent: false })
    await press(GENERATE)
    await pressTwice('Agree')

    await expectText(GENERATED_RECIPE.title)
    expect(getSentRequests(services)).toHaveLength(1)
  })

  test('after declining, the next request asks again', async () => {
    await openFilledForm({ aiConsent: false })
    await press(GENERATE)
    await press('Decline')
    expect(screen.queryByText('Agree')).toBeNull()

    await press(GENERATE)
    await expectText('Agree')
  })
})

describe('waiting', () => {
  const startHeldRequest = async () => {
    const app = await openFilledForm()
    holdRequests(app.services)
    await press(GENERATE)
    await waitFor(() => expect(getSentRequests(app.services)).toHaveLength(1))
    return getSentRequests(app.services)[0].signal
  }

  test('Cancel aborts the request and keeps the input', async () => {
    const signal = await startHeldRequest()
    await press('Cancel')

    expect(signal.aborted).toBe(true)
    await expectInputKept()
  })

  test('leaving the screen aborts the request', async () => {
    const signal = await startHeldRequest()
    await press('Back')
    await pressInAlert('Discard')
    await waitFor(() => expect(signal.aborted).toBe(true))
  })
})

describe('failures', () => {
  test('offline keeps the input', async () => {
    const { services } = await openFilledForm()
    goOffline(services)
    await press(GENERATE)

    await expectText('AI needs a connection')
    await expectInputKept()
  })

  test.each([
    [422, 'invalid_output', 'Try rephrasing'],
    [429, 'rate_limited', 'Too many recipes at once'],
    [504, 'timeout', 'That took too long'],
  ])('%i %s keeps the input', async (status, error, title) => {
    const { services } = await openFilledForm()
    respondWith(services, { error }, status)
    await press(GENERATE)

    await expectText(title)
    await expectInputKept()
  })

  test.each([401, 403])(
    '%i opens the paywall over the input',
    async (status) => {
      const { services } = await openFilledForm()
      respondWith(services, { error: 'purchase_invalid' }, status)
      await press(GENERATE)
      await expectText('Always free')

      await press('Close')

      await expectText("We couldn't confirm your plan")
      await expectInputKept()
    }
  )
})

describe('the result', () => {
  test('its cost is labelled as an estimate', async () => {
    await openResult()
    await expectText('Estimated cost')
    await expectText('$7.40')
  })

  test('a warning about allergens is shown', async () => {
    await openResult()
    await expectText(/Check food labels for allergens/)
  })

  test('Save opens the stored recipe', async () => {
    const app = await openResult()
    await press('Save')
    await waitFor(() =>
      expect(app.getRouteNames()).toEqual(['Tabs', 'RecipeDetail'])
    )
  })

  test('a double tap on Save stores one recipe', async () => {
    const app = await openResult()
    await pressTwice('Save')

    await findControl('Cook')
    expect(await listSavedRecipes(app)).toMatchObject([
      { title: GENERATED_RECIPE.title, source: 'ai', cost: { total: 740 } },
    ])
  })

  test('a failed save keeps the recipe on screen', async () => {
    const { services } = await openResult()
    services.databaseFile.connection.failWriteAfter(0)
    await press('Save')

    await expectText("Couldn't save that")
    await expectText('Regenerate')
  })

  test('Edit opens the recipe in the editor', async () => {
    await openResult()
    await press('Edit')
    await expectDisplayValue(GENERATED_RECIPE.title)
  })

  test('Regenerate replaces the recipe', async () => {
    const { services } = await openResult()
    respondWith(services, { ...GENERATED_RECIPE, title: 'Chickpea tagine' })
    await press('Regenerate')
    await expectText('Chickpea tagine')
  })

  test('a failed Regenerate keeps the recipe', async () => {
    const { services } = await openResult()
    respondWith(services, { error: 'unavailable' }, 503)
    await press('Regenerate')

    await expectText('AI recipes are unavailable')
    await expectText(GENERATED_RECIPE.title)
  })

  test('changing the request keeps the input and the recipe', async () => {
    await openResult()
    await press(/Change request$/)
    await expectInputKept()

    await press(/not saved yet$/)
    await expectText('Estimated cost')
  })
})

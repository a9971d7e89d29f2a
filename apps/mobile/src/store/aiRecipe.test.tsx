import {
  GENERATED_RECIPE,
  getSentRequests,
  holdRequests,
  respondWith,
} from '../../test/aiRecipes'
import {
  createServicesWithSubscription,
  goOffline,
} from '../../test/subscriptions'
import { serverApi } from '../api/generated'
import { requestAiRecipe, setAiConsent } from './aiRecipe'
import { openStore } from './openStore'
import { preferencesChanged } from './preferences'

const INPUT = { craving: 'Stew', ingredients: ['chickpeas'] }

const openSubscriberStore = async (plan = { tier: 'solo' }) => {
  const services = await createServicesWithSubscription(plan)
  const store = await openStore(services)
  store.dispatch(setAiConsent(true))
  respondWith(services, GENERATED_RECIPE)
  const requestRecipe = () => store.dispatch(requestAiRecipe(INPUT))
  return { services, store, requestRecipe }
}

afterEach(() => jest.useRealTimers())

describe('before a request', () => {
  test.each([
    ['the free tier', { tier: 'free' }],
    ['an expired plan', { tier: 'solo', active: false }],
    [
      'a plan past its grace period',
      { tier: 'solo', expiresAt: '2027-01-01T00:00:00Z' },
    ],
  ])('%s needs Plus', async (_name, plan) => {
    const { requestRecipe } = await openSubscriberStore(plan)
    expect(requestRecipe()).toEqual({ status: 'needsPlus' })
  })

  test('revoked consent blocks the request', async () => {
    const { store, requestRecipe } = await openSubscriberStore()
    store.dispatch(setAiConsent(false))
    expect(requestRecipe()).toEqual({ status: 'needsConsent' })
  })

  test('consent revoked while the store is answering blocks the request', async () => {
    const { services, store, requestRecipe } = await openSubscriberStore()
    const { result } = requestRecipe()
    store.dispatch(setAiConsent(false))
    await result
    expect(getSentRequests(services)).toEqual([])
  })

  test('the generated client sends nothing without consent', async () => {
    const { services, store } = await openSubscriberStore()
    store.dispatch(setAiConsent(false))
    await store.dispatch(
      serverApi.endpoints.generateRecipe.initiate({ generationRequest: INPUT })
    )
    expect(getSentRequests(services)).toEqual([])
  })

  test('being offline blocks the request', async () => {
    const { services, requestRecipe } = await openSubscriberStore()
    goOffline(services)
    expect(requestRecipe()).toEqual({ status: 'offline' })
  })

  test.each([
    ['purchaseRefused', (store) => store.setPlan({ tier: 'free' })],
    ['storeUnavailable', (store) => store.setAvailability('failing')],
  ])('without a proof, %s sends nothing', async (failure, changeStore) => {
    const { services, requestRecipe } = await openSubscriberStore()
    changeStore(services.entitlements)
    expect(await requestRecipe().result).toEqual({ status: 'failed', failure })
    expect(getSentRequests(services)).toEqual([])
  })
})

describe('the request', () => {
  test('holds only what the consent sheet lists', async () => {
    const { services, store, requestRecipe } = await openSubscriberStore()
    store.dispatch(
      preferencesChanged({
        dietaryTags: ['vegan', ' ', 'no okra'],
        skill: 'advanced',
        currency: 'EUR',
      })
    )
    await requestRecipe().result

    const [request] = getSentRequests(services)
    expect(request.url).toBe('https://api.example.com/ai/recipe')
    expect(request.headers.get('Authorization')).toBe('Dev solo')
    expect(await request.json()).toEqual({
      ...INPUT,
      dietaryTags: ['vegan', 'no okra'],
      skill: 'advanced',
      currency: 'EUR',
    })
  })

  test('leaves the purchase proof in neither state nor storage', async () => {
    const { services, store, requestRecipe } = await openSubscriberStore()
    await requestRecipe().result
    await store.dispatch((_dispatch, _getState, extra) =>
      extra.flushPersistedState()
    )

    const stored = [store.getState(), ...services.keyValueStorage.items]
    expect(JSON.stringify(stored)).not.toContain('Dev solo')
  })

  test('is aborted after 30 seconds', async () => {
    const { services, requestRecipe } = await openSubscriberStore()
    holdRequests(services)
    jest.useFakeTimers()
    const { result } = requestRecipe()

    await jest.advanceTimersByTimeAsync(29_999)
    const [{ signal }] = getSentRequests(services)
    expect(signal.aborted).toBe(false)

    await jest.advanceTimersByTimeAsync(1)
    expect(signal.aborted).toBe(true)
    expect(await result).toEqual({ status: 'failed', failure: 'timeout' })
  })

  test('is never sent when cancelled while the store is answering', async () => {
    const { services, requestRecipe } = await openSubscriberStore()
    services.entitlements.setAvailability('unresponsive')
    jest.useFakeTimers()
    const { result, cancel } = requestRecipe()
    await jest.advanceTimersByTimeAsync(1000)

    cancel()
    services.entitlements.setAvailability('available')
    await jest.advanceTimersByTimeAsync(1000)

    expect(await result).toEqual({ status: 'cancelled' })
    expect(getSentRequests(services)).toEqual([])
  })
})

describe('the response', () => {
  test.each([
    [401, 'purchase_invalid', 'purchaseRefused'],
    [403, 'purchase_inactive', 'purchaseRefused'],
    [422, 'invalid_output', 'invalidOutput'],
    [429, 'rate_limited', 'rateLimited'],
    [429, 'daily_limit_reached', 'dailyLimit'],
    [500, 'internal_error', 'unavailable'],
    [503, 'unavailable', 'unavailable'],
    [504, 'timeout', 'timeout'],
    [200, 'not a recipe', 'invalidOutput'],
  ])('%i %s is %s', async (status, error, failure) => {
    const { services, requestRecipe } = await openSubscriberStore()
    respondWith(services, { error }, status)
    expect(await requestRecipe().result).toEqual({ status: 'failed', failure })
  })

  test("a proxy's HTML error page is unavailable", async () => {
    const { services, requestRecipe } = await openSubscriberStore()
    services.network.fetch.mockResolvedValue(
      new Response('<h1>Bad gateway</h1>', { status: 502 })
    )
    expect((await requestRecipe().result).failure).toBe('unavailable')
  })

  test('a dropped connection is offline', async () => {
    const { services, requestRecipe } = await openSubscriberStore()
    services.network.fetch.mockRejectedValue(new TypeError('Network failed'))
    expect((await requestRecipe().result).failure).toBe('offline')
  })
})

import { act, waitFor } from '@testing-library/react-native'
import { createServicesWithSubscription } from '../../test/subscriptions'
import { renderApp, setAppState, storeSlice } from '../../test/renderApp'
import {
  createFreeEntitlement,
  getSubscriptionStatus,
} from '../domain/plus/entitlement'
import { deleteAllData } from '../store/deleteAllData'
import { purchaseSubscription } from '../store/subscriptionActions'

const EXPIRED_YESTERDAY = { tier: 'solo', expiresAt: '2027-01-12T12:00:00Z' }

const expectPlanState = ({ store, services }, expected) =>
  waitFor(() => {
    const { cached } = store.getState().entitlement
    expect(getSubscriptionStatus(cached, services.clock.getNow()).state).toBe(
      expected
    )
  })

const mockStoreWithoutPurchase = (services) =>
  jest
    .spyOn(services.entitlements, 'getEntitlement')
    .mockResolvedValue(createFreeEntitlement(services.clock.getNow()))

test('a successful check at launch ends the plan without a grace period', async () => {
  const services = await createServicesWithSubscription(EXPIRED_YESTERDAY)
  mockStoreWithoutPurchase(services)
  await expectPlanState(await renderApp({ services }), 'ended')
})

test('the plan is checked on foreground', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  const app = await renderApp({ services })
  mockStoreWithoutPurchase(services)

  await setAppState('active')

  await expectPlanState(app, 'ended')
})

test('a purchase made outside the app is picked up', async () => {
  const app = await renderApp()
  await act(async () => app.services.entitlements.setPlan({ tier: 'family' }))
  await expectPlanState(app, 'active')
})

test('a failed check keeps the cache until 3 days past its expiry', async () => {
  const services = await createServicesWithSubscription(EXPIRED_YESTERDAY)
  services.entitlements.setAvailability('failing')
  const app = await renderApp({ services })
  await expectPlanState(app, 'active')

  services.clock.setNow('2027-01-15T12:00:01Z')
  await setAppState('active')

  await expectPlanState(app, 'unconfirmed')
})

test("offline, the store's local copy does not end the plan", async () => {
  const services = await createServicesWithSubscription(EXPIRED_YESTERDAY)
  services.network.isOnline.mockReturnValue(false)
  mockStoreWithoutPurchase(services)
  const app = await renderApp({ services })

  await setAppState('active')

  await expectPlanState(app, 'active')
})

test('a slow check does not undo a purchase made after it started', async () => {
  const app = await renderApp()
  const { services, store } = app
  let finishCheck
  jest.spyOn(services.entitlements, 'getEntitlement').mockReturnValueOnce(
    new Promise((resolve) => {
      finishCheck = resolve
    })
  )
  await setAppState('active')

  await act(() => store.dispatch(purchaseSubscription('solo')))
  await act(async () =>
    finishCheck(createFreeEntitlement(services.clock.getNow()))
  )

  await expectPlanState(app, 'active')
})

test('a corrupt cache is replaced by a check', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  await storeSlice(services, 'entitlement', { cached: { tier: 'gold' } })
  await expectPlanState(await renderApp({ services }), 'active')
})

test('the subscription continues after deleting all data', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  const app = await renderApp({ services })
  await act(() => app.store.dispatch(deleteAllData()))
  await expectPlanState(app, 'active')
})

import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createEntitlement } from '../../../dev/fakeEntitlements'
import { findControl, press, pressTwice } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import {
  createServicesWithSubscription,
  goOffline,
} from '../../../test/subscriptions'
import { renderApp } from '../../../test/renderApp'

const SUBSCRIBE = 'Subscribe for $2.99 a month'

const openPaywall = async (
  plan = { tier: 'free' },
  configureServices = (_services) => {}
) => {
  const services = await createServicesWithSubscription(plan)
  configureServices(services)
  const app = await renderApp({ services })
  await app.navigate('Paywall')
  return { ...app, entitlements: services.entitlements }
}

describe('buying', () => {
  test('the chosen plan is bought', async () => {
    const { store } = await openPaywall()
    await press('Family, Share with up to 5 people, $4.99 a month')
    await press('Subscribe for $4.99 a month')

    await expectText('Your Family plan is active.')
    expect(store.getState().entitlement.cached.tier).toBe('family')
  })

  test('a purchase closes the paywall', async () => {
    const app = await openPaywall()
    await press(SUBSCRIBE)
    await waitFor(() => expect(app.getRouteNames()).toEqual(['Tabs']))
  })

  test('a double tap starts one purchase', async () => {
    const { entitlements } = await openPaywall()
    const purchase = jest.spyOn(entitlements, 'purchase')
    await pressTwice(SUBSCRIBE)
    expect(purchase).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['pending', 'Your purchase is pending'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The purchase didn't finish"],
  ])('a %s purchase unlocks nothing and says so', async (outcome, title) => {
    const { entitlements } = await openPaywall()
    entitlements.setPurchaseOutcome(outcome)
    await press(SUBSCRIBE)

    await expectText(title)
    await expectText("You're on the free plan")
  })

  test('a pending purchase unlocks Plus once it is approved', async () => {
    const { entitlements } = await openPaywall()
    entitlements.setPurchaseOutcome('pending')
    await press(SUBSCRIBE)

    await act(async () => entitlements.setPlan({ tier: 'solo' }))

    await expectText("You're on the Individual plan")
    expect(screen.queryByText('Your purchase is pending')).toBeNull()
  })

  test('an upgrade starts at once', async () => {
    await openPaywall({ tier: 'solo' })
    await press(/^Family/)
    await press('Switch for $4.99 a month')
    await expectText("You're on the Family plan")
  })

  test('a downgrade is announced for the next renewal', async () => {
    const { entitlements, services } = await openPaywall({ tier: 'family' })
    jest.spyOn(entitlements, 'purchase').mockResolvedValue({
      outcome: 'purchased',
      entitlement: createEntitlement(
        { tier: 'family' },
        services.clock.getNow()
      ),
    })
    await press(/^Individual/)
    await press('Switch for $2.99 a month')
    await expectText('Individual starts at your next renewal.')
  })
})

describe('restoring', () => {
  test('a plan that the store holds is restored', async () => {
    const { entitlements } = await openPaywall()
    entitlements.setRestorablePlan({ tier: 'solo' })
    await press('Restore')
    await expectText('Plan restored')
  })

  test('an account without a plan has nothing to restore', async () => {
    await openPaywall()
    await press('Restore')
    await expectText('Nothing to restore')
  })

  test('offline keeps the cached plan', async () => {
    await openPaywall({ tier: 'solo' }, goOffline)
    await press('Restore')
    await expectText(/^Nothing was changed/)
    await expectText("You're on the Individual plan")
  })
})

describe('prices', () => {
  test('nothing can be bought while they load', async () => {
    await openPaywall(undefined, ({ entitlements }) =>
      entitlements.setAvailability('unresponsive')
    )
    await expectText('Loading prices')
    expect(await findControl('Subscribe')).toBeDisabled()
  })

  test('an unavailable store can be retried', async () => {
    const { entitlements } = await openPaywall(undefined, (services) =>
      services.entitlements.setAvailability('failing')
    )
    await expectText("Couldn't reach the App Store")

    entitlements.setAvailability('available')
    await press('Try again')

    await expectText(SUBSCRIBE)
  })

  test('Google Play sells no family plan, and says why', async () => {
    await openPaywall(undefined, ({ entitlements }) =>
      entitlements.setStoreName('googlePlay')
    )
    await expectText(/the Family plan is only on iPhone/)
    expect(screen.queryByRole('radio', { name: /^Family/ })).toBeNull()
  })
})

describe('the current plan', () => {
  const expiresAt = new Date('2027-02-03T12:00:00').toISOString()

  test.each([
    [{ expiresAt }, 'Renews on Feb 3'],
    [{ expiresAt, renewal: 'cancelled' }, 'Ends on Feb 3'],
    [{ expiresAt, renewal: 'paymentFailed' }, /by Feb 3 to keep Plus/],
    [{ tier: 'free', hasPendingPurchase: true }, 'Your purchase is pending'],
    [{ active: false }, 'Your Individual plan has ended'],
    [{ expiresAt: '2027-01-01T00:00:00Z' }, 'Go online to unlock Plus again'],
  ])('%j shows %s', async (fields, expected) => {
    await openPaywall({ tier: 'solo', ...fields })
    await expectText(expected)
  })

  test('a retry confirms a plan that renewed while the phone was offline', async () => {
    const { services, entitlements } = await openPaywall(
      { tier: 'solo', expiresAt: '2027-01-01T00:00:00Z' },
      goOffline
    )
    await expectText('Go online to unlock Plus again')
    await act(async () => entitlements.setPlan({ tier: 'solo' }))
    entitlements.setAvailability('available')
    services.network.isOnline.mockReturnValue(true)

    await press('Try again')

    await expectText("You're on the Individual plan")
  })

  test('a family member has nothing to buy or manage', async () => {
    await openPaywall({ tier: 'family', isFamilyMember: true })
    await expectText('Shared with you by your family')
    expect(screen.queryByText(/^(Subscribe|Switch|Manage)/)).toBeNull()
  })

  test("a double tap on Manage opens the store's settings once", async () => {
    const { entitlements } = await openPaywall({ tier: 'solo' })
    const manage = jest.spyOn(entitlements, 'manage')
    await pressTwice('Manage subscription')
    expect(manage).toHaveBeenCalledTimes(1)
  })
})

test('warns before purchase when the phone cannot do voice', async () => {
  await openPaywall(undefined, ({ speech }) =>
    speech.setAvailability('unsupportedDevice')
  )
  await expectText(/^Won't work on this phone/)
})

test.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy', 'https://example.com/privacy'],
])('%s opens %s', async (label, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await openPaywall()
  await press(label)
  expect(openUrl).toHaveBeenLastCalledWith(url)
})

import { expect, test } from '../support/fixtures'
import { controlStore } from '../support/plus'

const SUBSCRIBE = 'Subscribe for $2.99 a month'

test('paywall on the free plan', async ({ app, page, capture }) => {
  await app.launchOnboarded()
  await controlStore(page, 'setAvailability', 'unresponsive')
  await app.navigate('Paywall')
  await expect(app.getText('Loading prices')).toBeVisible()
  await capture('paywall-loading')

  await controlStore(page, 'setAvailability', 'failing')
  await expect(app.getControl('Try again')).toBeVisible()
  await capture('paywall-store-unavailable')

  await controlStore(page, 'setAvailability', 'available')
  await app.tap('Try again')
  await expect(app.getControl(SUBSCRIBE)).toBeVisible()
  await capture('paywall', { hasVariants: true })

  await app.tap('Restore')
  await expect(app.getText('Nothing to restore')).toBeVisible()
  await capture('paywall-nothing-to-restore', { hasVariants: true })

  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await controlStore(page, 'setPurchaseOutcome', outcome)
    await app.tap(SUBSCRIBE)
    await capture(`paywall-purchase-${outcome}`)
  }
})

test('paywall with a plan', async ({ app, page, capture }) => {
  await app.launchOnboarded()
  await app.navigate('Paywall')
  await controlStore(page, 'setPlan', { tier: 'solo' })
  await expect(app.getControl('Manage subscription')).toBeVisible()
  await capture('paywall-active', { hasVariants: true })

  const plans = {
    ending: { tier: 'solo', renewal: 'cancelled' },
    'payment-failed': { tier: 'solo', renewal: 'paymentFailed' },
    unconfirmed: { tier: 'solo', expiresAt: '2027-01-01T12:00:00Z' },
    expired: { tier: 'solo', active: false },
    'family-member': { tier: 'family', isFamilyMember: true },
  }
  for (const [name, plan] of Object.entries(plans)) {
    await controlStore(page, 'setPlan', plan)
    await capture(`paywall-${name}`)
  }

  await controlStore(page, 'setPlan', { tier: 'solo' })
  await app.tap(/^Family/)
  await expect(app.getControl('Switch for $4.99 a month')).toBeVisible()
  await capture('paywall-switch')
})

test('paywall on Google Play, without voice', async ({
  app,
  page,
  capture,
}) => {
  await app.launchOnboarded()
  await controlStore(page, 'setStoreName', 'googlePlay')
  await controlStore(page, 'setPrices', { solo: '¥450', family: '¥750' })
  await page.evaluate(() =>
    globalThis.pennypotDev.services.speech.setAvailability('unsupportedDevice')
  )
  await app.navigate('Paywall')
  await expect(app.getControl('Subscribe for ¥450 a month')).toBeVisible()
  await capture('paywall-google-play-jpy', { hasVariants: true })
})

test('paywall in euros', async ({ app, page, capture }) => {
  await app.launchOnboarded()
  await controlStore(page, 'setPrices', { solo: '3,49 €', family: '5,99 €' })
  await app.navigate('Paywall')
  await expect(app.getControl('Subscribe for 3,49 € a month')).toBeVisible()
  await capture('paywall-eur')
})

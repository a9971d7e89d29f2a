import { createGooglePlayService } from './googlePlay'
import { PRODUCT_IDS } from './productIds'

const OFFERS = [
  { offerId: 'trial', offerToken: 'trial-token', formattedPrice: '¥300' },
  { offerId: null, offerToken: 'base-token', formattedPrice: '¥450' },
]

const createPurchase = (fields = {}) => ({
  productIds: [PRODUCT_IDS.solo],
  state: 'purchased',
  isAcknowledged: false,
  isAutoRenewing: true,
  isSuspended: false,
  purchaseTime: Date.parse('2026-10-20T08:00:00Z'),
  purchaseToken: 'purchase-token',
  ...fields,
})

const createService = (...purchases) => {
  const playBilling = {
    getOffers: jest.fn(async () => OFFERS),
    purchase: jest.fn(),
    getPurchases: jest.fn(async () => purchases),
    acknowledgePurchase: jest.fn(async () => {}),
    addListener: jest.fn(),
  }
  const openUrl = jest.fn(async () => {})
  const service = createGooglePlayService(playBilling, {
    applicationId: 'app.pennypot.mobile',
    openUrl,
  })
  return { playBilling, openUrl, service }
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-13T12:00Z') }))
afterEach(() => jest.useRealTimers())

describe('getEntitlement', () => {
  test('a purchase is active until its next monthly renewal', async () => {
    const { service } = createService(createPurchase())
    expect(await service.getEntitlement()).toMatchObject({
      tier: 'solo',
      active: true,
      expiresAt: '2027-01-20T08:00:00.000Z',
      renewal: 'automatic',
    })
  })

  test('a cancelled subscription is active while Play lists it', async () => {
    const { service } = createService(createPurchase({ isAutoRenewing: false }))
    expect(await service.getEntitlement()).toMatchObject({
      active: true,
      renewal: 'cancelled',
    })
  })

  test.each([
    ['pending', { state: 'pending' }],
    ['suspended', { isSuspended: true }],
    ['for another product', { productIds: ['other.product'] }],
  ])(
    'a purchase that is %s is neither granted nor acknowledged',
    async (_name, fields) => {
      const { playBilling, service } = createService(createPurchase(fields))
      expect((await service.getEntitlement()).active).toBe(false)
      expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled()
    }
  )

  test('a pending purchase is reported after a restart', async () => {
    const { service } = createService(createPurchase({ state: 'pending' }))
    expect((await service.getEntitlement()).hasPendingPurchase).toBe(true)
  })

  test('a refunded purchase, which Play stops listing, grants nothing', async () => {
    const { service } = createService()
    expect(await service.getEntitlement()).toMatchObject({
      tier: 'free',
      active: false,
    })
  })

  test('an unavailable store fails the check', async () => {
    const { playBilling, service } = createService()
    playBilling.getPurchases.mockRejectedValue(new Error('responseCode 3'))
    await expect(service.getEntitlement()).rejects.toThrow('responseCode 3')
  })
})

describe('acknowledgement', () => {
  test('is not repeated for an acknowledged purchase', async () => {
    const { playBilling, service } = createService(
      createPurchase({ isAcknowledged: true })
    )
    await service.getEntitlement()
    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled()
  })

  test('that failed is repeated by the next check', async () => {
    const { playBilling, service } = createService(createPurchase())
    playBilling.acknowledgePurchase.mockRejectedValueOnce(new Error('Offline'))
    expect((await service.getEntitlement()).active).toBe(true)

    await service.getEntitlement()
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledTimes(2)
  })
})

describe('purchase', () => {
  test('buys the base plan, then grants and acknowledges it', async () => {
    const { playBilling, service } = createService()
    playBilling.purchase.mockResolvedValue({
      status: 'ok',
      purchases: [createPurchase()],
    })

    expect(await service.purchase('solo')).toMatchObject({
      outcome: 'purchased',
      entitlement: { active: true },
    })
    expect(playBilling.purchase).toHaveBeenCalledWith(
      'pennypot.plus.individual.monthly',
      'base-token'
    )
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith(
      'purchase-token'
    )
  })

  test('reports USER_CANCELED as cancelled', async () => {
    const { playBilling, service } = createService()
    playBilling.purchase.mockResolvedValue({
      status: 'userCanceled',
      purchases: [],
    })
    expect(await service.purchase('solo')).toEqual({ outcome: 'cancelled' })
  })

  test('grants the existing purchase on ITEM_ALREADY_OWNED', async () => {
    const { playBilling, service } = createService(createPurchase())
    playBilling.purchase.mockResolvedValue({
      status: 'itemAlreadyOwned',
      purchases: [],
    })
    expect((await service.purchase('solo')).outcome).toBe('purchased')
  })

  test('rejects ITEM_ALREADY_OWNED for a suspended subscription', async () => {
    const { playBilling, service } = createService(
      createPurchase({ isSuspended: true })
    )
    playBilling.purchase.mockResolvedValue({
      status: 'itemAlreadyOwned',
      purchases: [],
    })
    await expect(service.purchase('solo')).rejects.toThrow('no active')
  })

  test('a delayed payment is granted when its update arrives', async () => {
    const { playBilling, service } = createService()
    const checks = []
    service.addChangeListener(() => checks.push(service.getEntitlement()))
    playBilling.purchase.mockResolvedValue({
      status: 'ok',
      purchases: [createPurchase({ state: 'pending' })],
    })
    expect(await service.purchase('solo')).toEqual({ outcome: 'pending' })

    playBilling.getPurchases.mockResolvedValue([createPurchase()])
    const [, emitUpdate] = playBilling.addListener.mock.calls[0]
    emitUpdate()

    expect(await Promise.all(checks)).toMatchObject([{ active: true }])
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledTimes(1)
  })

  test('refuses the family tier', async () => {
    const { playBilling, service } = createService()
    await expect(service.purchase('family')).rejects.toThrow('family')
    expect(playBilling.purchase).not.toHaveBeenCalled()
  })
})

test('offers only the individual plan, at its base price', async () => {
  expect(await createService().service.getOffers()).toEqual([
    { tier: 'solo', price: '¥450' },
  ])
})

test("manage opens the subscription's page on Google Play", async () => {
  const { openUrl, service } = createService()
  await service.manage()
  expect(openUrl).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=pennypot.plus.individual.monthly&package=app.pennypot.mobile'
  )
})

test.each([
  ['purchased', 'Google purchase-token'],
  ['pending', null],
])('the proof of a %s purchase is %s', async (state, expected) => {
  const { service } = createService(createPurchase({ state }))
  expect(await service.getPurchaseProof()).toBe(expected)
})

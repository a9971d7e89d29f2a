import { createAppStoreService } from './appStore'
import { PRODUCT_IDS } from './productIds'

const NOW = Date.parse('2027-01-13T12:00:00Z')
const PAST = Date.parse('2027-01-10T12:00:00Z')
const FUTURE = Date.parse('2027-02-10T12:00:00Z')

const RENEWAL = {
  willAutoRenew: true,
  gracePeriodExpirationTime: null,
  jws: 'renewal.jws',
}

const createTransaction = (fields = {}) => ({
  productId: PRODUCT_IDS.solo,
  isVerified: true,
  isFamilyShared: false,
  isUpgraded: false,
  expirationTime: FUTURE,
  revocationTime: null,
  jws: 'transaction.jws',
  renewal: RENEWAL,
  ...fields,
})

const createService = (...transactions) => {
  const storeKit = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn(async () => transactions),
    finishVerifiedTransactions: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => true),
    showManageSubscriptions: jest.fn(async () => {}),
    addListener: jest.fn(),
  }
  return { storeKit, service: createAppStoreService(storeKit) }
}

const readEntitlement = (...transactions) =>
  createService(...transactions).service.getEntitlement()

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.useRealTimers())

describe('getEntitlement', () => {
  test('a verified transaction grants its tier until it expires', async () => {
    expect(await readEntitlement(createTransaction())).toEqual({
      tier: 'solo',
      active: true,
      expiresAt: '2027-02-10T12:00:00.000Z',
      checkedAt: '2027-01-13T12:00:00.000Z',
      renewal: 'automatic',
      isFamilyMember: false,
      hasPendingPurchase: false,
    })
  })

  test.each([
    ['unverified', { isVerified: false }],
    ['revoked', { revocationTime: PAST }],
    ['upgraded', { isUpgraded: true }],
    ['expired', { expirationTime: PAST }],
    ['for another product', { productId: 'other.product' }],
  ])('a transaction that is %s grants nothing', async (_name, fields) => {
    expect(await readEntitlement(createTransaction(fields))).toMatchObject({
      tier: 'free',
      active: false,
    })
  })

  test('a billing grace period extends an expired transaction', async () => {
    const transaction = createTransaction({
      expirationTime: PAST,
      renewal: { ...RENEWAL, gracePeriodExpirationTime: FUTURE },
    })
    expect(await readEntitlement(transaction)).toMatchObject({
      active: true,
      expiresAt: '2027-02-10T12:00:00.000Z',
      renewal: 'paymentFailed',
    })
  })

  test('an expired transaction without renewal info fails the check', async () => {
    const transaction = createTransaction({
      expirationTime: PAST,
      renewal: null,
    })
    await expect(readEntitlement(transaction)).rejects.toThrow('renewal info')
  })

  test('a cancelled subscription stays active until it expires', async () => {
    const renewal = { ...RENEWAL, willAutoRenew: false }
    expect(await readEntitlement(createTransaction({ renewal }))).toMatchObject(
      { active: true, renewal: 'cancelled' }
    )
  })

  test('a transaction that fails to finish still grants its tier', async () => {
    const { storeKit, service } = createService(createTransaction())
    storeKit.finishVerifiedTransactions.mockRejectedValue(new Error('Busy'))
    expect((await service.getEntitlement()).active).toBe(true)
  })
})

describe('Family Sharing', () => {
  const shared = createTransaction({
    productId: PRODUCT_IDS.family,
    isFamilyShared: true,
  })

  test('a shared transaction marks a family member', async () => {
    expect(await readEntitlement(shared)).toMatchObject({
      tier: 'family',
      active: true,
      isFamilyMember: true,
    })
  })

  test("the cook's own purchase comes before a shared one", async () => {
    expect(await readEntitlement(shared, createTransaction())).toMatchObject({
      tier: 'solo',
      isFamilyMember: false,
    })
  })
})

describe('purchase', () => {
  const buyPlan = async (tier, result) => {
    const { storeKit, service } = createService()
    storeKit.purchase.mockResolvedValue(result)
    return { storeKit, result: await service.purchase(tier) }
  }

  test('grants the transaction before currentEntitlements lists it', async () => {
    const transaction = createTransaction({ productId: PRODUCT_IDS.family })
    const { storeKit, result } = await buyPlan('family', {
      status: 'success',
      transaction,
    })
    expect(storeKit.purchase).toHaveBeenCalledWith(
      'pennypot.plus.family.monthly'
    )
    expect(result).toMatchObject({
      outcome: 'purchased',
      entitlement: { tier: 'family', active: true },
    })
  })

  test('finishes the transaction', async () => {
    const { storeKit } = await buyPlan('solo', {
      status: 'success',
      transaction: createTransaction(),
    })
    expect(storeKit.finishVerifiedTransactions).toHaveBeenCalledTimes(1)
  })

  test('rejects an unverified transaction', async () => {
    const transaction = createTransaction({ isVerified: false })
    await expect(
      buyPlan('solo', { status: 'success', transaction })
    ).rejects.toThrow('unverified')
  })

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('reports %s as %s', async (status, outcome) => {
    expect((await buyPlan('solo', { status })).result).toEqual({ outcome })
  })

  test('a downgrade keeps the family tier for now', async () => {
    const transaction = createTransaction({ productId: PRODUCT_IDS.family })
    const { result } = await buyPlan('solo', { status: 'success', transaction })
    expect(result.entitlement.tier).toBe('family')
  })

  test('an Ask to Buy approval arrives as an update, and is finished', async () => {
    const { storeKit, service } = createService()
    const checks = []
    service.addChangeListener(() => checks.push(service.getEntitlement()))
    storeKit.purchase.mockResolvedValue({ status: 'pending' })
    await service.purchase('solo')

    storeKit.getCurrentEntitlements.mockResolvedValue([createTransaction()])
    const [, emitUpdate] = storeKit.addListener.mock.calls[0]
    emitUpdate()

    expect(await Promise.all(checks)).toMatchObject([{ active: true }])
    expect(storeKit.finishVerifiedTransactions).toHaveBeenCalledTimes(1)
  })
})

describe('getOffers', () => {
  test('lists the individual plan first, with localised prices', async () => {
    const { storeKit, service } = createService()
    storeKit.getProducts.mockResolvedValue([
      { productId: PRODUCT_IDS.family, displayPrice: '5,99 €' },
      { productId: PRODUCT_IDS.solo, displayPrice: '3,49 €' },
    ])
    expect(await service.getOffers()).toEqual([
      { tier: 'solo', price: '3,49 €' },
      { tier: 'family', price: '5,99 €' },
    ])
  })

  test('leaves out a product that the store omits', async () => {
    const { storeKit, service } = createService()
    storeKit.getProducts.mockResolvedValue([
      { productId: PRODUCT_IDS.solo, displayPrice: '$2.99' },
    ])
    expect(await service.getOffers()).toEqual([
      { tier: 'solo', price: '$2.99' },
    ])
  })
})

describe('restore', () => {
  test('is the only call that prompts for sign-in', async () => {
    const { storeKit, service } = createService(createTransaction())
    await service.getEntitlement()
    await service.getPurchaseProof()
    expect(storeKit.syncPurchases).not.toHaveBeenCalled()

    expect((await service.restore()).active).toBe(true)
    expect(storeKit.syncPurchases).toHaveBeenCalledTimes(1)
  })

  test('resolves to null when sign-in is cancelled', async () => {
    const { storeKit, service } = createService(createTransaction())
    storeKit.syncPurchases.mockResolvedValue(false)
    expect(await service.restore()).toBeNull()
  })
})

describe('getPurchaseProof', () => {
  test.each([
    ['Apple transaction.jws renewal.jws', {}],
    ['Apple transaction.jws', { renewal: null }],
    [null, { revocationTime: PAST }],
  ])('is %s for %j', async (expected, fields) => {
    const { service } = createService(createTransaction(fields))
    expect(await service.getPurchaseProof()).toBe(expected)
  })
})

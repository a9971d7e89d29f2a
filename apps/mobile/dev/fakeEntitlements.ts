import type { Storage } from 'redux-persist'
import {
  createFreeEntitlement,
  type Entitlement,
  type PaidTier,
} from '../src/domain/plus/entitlement'
import type {
  EntitlementService,
  SubscriptionOffer,
  StoreName,
} from '../src/services/entitlements'

export type FakePlan = Pick<Entitlement, 'tier'> & Partial<Entitlement>

export type FakePurchaseOutcome =
  'purchased' | 'pending' | 'cancelled' | 'failed'

/** `failing` rejects every call; `unresponsive` holds calls until a change. */
export type FakeAvailability = 'available' | 'failing' | 'unresponsive'

export interface FakeEntitlements extends EntitlementService {
  /** Replaces the plan that the store holds, and reports the change. */
  setPlan(plan: FakePlan): void
  /** Sets a plan that only `restore` finds. */
  setRestorablePlan(plan: FakePlan): void
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void
  setAvailability(availability: FakeAvailability): void
  setStoreName(storeName: StoreName): void
  setPrices(prices: Record<PaidTier, string>): void
}

interface Options {
  clock?: { getNow(): Date }
  /** Keeps the plan over a reload, as a store account would. */
  storage?: Storage
}

const STORAGE_KEY = 'dev:plan'
const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000

/** Completes `plan`. By default a paid tier is active and renews in 30 days. */
export const createEntitlement = (plan: FakePlan, now: Date): Entitlement => {
  const isActive = plan.active ?? plan.tier !== 'free'
  const periodEnd = new Date(now.getTime() + BILLING_PERIOD_MS)
  return {
    ...createFreeEntitlement(now),
    ...(isActive && {
      active: true,
      expiresAt: periodEnd.toISOString(),
      renewal: 'automatic',
    }),
    ...plan,
  }
}

export const createFakeEntitlements = ({
  clock = { getNow: () => new Date() },
  storage,
}: Options = {}): FakeEntitlements => {
  const listeners = new Set<() => void>()
  const heldCalls: (() => void)[] = []
  let plan: FakePlan | null = null
  let restorablePlan: FakePlan | null = null
  let purchaseOutcome: FakePurchaseOutcome = 'purchased'
  let availability: FakeAvailability = 'available'
  let storeName: StoreName = 'appStore'
  let prices = { solo: '$2.99', family: '$4.99' }

  const connect = async (): Promise<void> => {
    if (availability === 'unresponsive') {
      await new Promise<void>((resolve) => heldCalls.push(resolve))
    }
    if (availability === 'failing') throw new Error('The store is unavailable')
  }

  const storePlan = (nextPlan: FakePlan): void => {
    plan = nextPlan
    void storage?.setItem(STORAGE_KEY, JSON.stringify(nextPlan))
  }

  const getEntitlement = async (): Promise<Entitlement> => {
    await connect()
    const storedJson = await storage?.getItem(STORAGE_KEY)
    const storedPlan = storedJson ? JSON.parse(storedJson) : { tier: 'free' }
    return createEntitlement(plan ?? storedPlan, clock.getNow())
  }

  return {
    get storeName() {
      return storeName
    },
    getEntitlement,
    getOffers: async () => {
      await connect()
      const solo: SubscriptionOffer = { tier: 'solo', price: prices.solo }
      const family: SubscriptionOffer = { tier: 'family', price: prices.family }
      return storeName === 'appStore' ? [solo, family] : [solo]
    },
    purchase: async (tier) => {
      await connect()
      if (purchaseOutcome === 'failed') throw new Error('The payment failed')
      if (purchaseOutcome !== 'purchased') return { outcome: purchaseOutcome }
      storePlan({ tier })
      return { outcome: 'purchased', entitlement: await getEntitlement() }
    },
    restore: async () => {
      await connect()
      if (restorablePlan) storePlan(restorablePlan)
      return getEntitlement()
    },
    manage: connect,
    getPurchaseProof: async () => {
      const { active, tier } = await getEntitlement()
      return active ? `Dev ${tier}` : null
    },
    addChangeListener: (listener) => {
      listeners.add(listener)
      return { remove: () => void listeners.delete(listener) }
    },

    setPlan: (nextPlan) => {
      storePlan(nextPlan)
      for (const listener of listeners) listener()
    },
    setRestorablePlan: (nextPlan) => {
      restorablePlan = nextPlan
    },
    setPurchaseOutcome: (outcome) => {
      purchaseOutcome = outcome
    },
    setAvailability: (nextAvailability) => {
      availability = nextAvailability
      for (const resume of heldCalls.splice(0)) resume()
    },
    setStoreName: (name) => {
      storeName = name
    },
    setPrices: (nextPrices) => {
      prices = nextPrices
    },
  }
}

import { createEntitlement } from '../../../dev/fakeEntitlements'
import {
  createFreeEntitlement,
  getSubscriptionStatus,
  grantsPlus,
  mergeCheckResult,
} from './entitlement'
import { getNextRenewal } from './renewal'

const CHECKED_AT = new Date('2027-01-01T00:00:00Z')
const EXPIRES_AT = '2027-01-10T12:00:00.000Z'

const createPlan = (fields) =>
  createEntitlement(
    { tier: 'solo', expiresAt: EXPIRES_AT, ...fields },
    CHECKED_AT
  )

describe('grantsPlus', () => {
  test.each(['solo', 'family'])('an active %s plan grants Plus', (tier) => {
    expect(grantsPlus(createPlan({ tier }), CHECKED_AT)).toBe(true)
  })

  test('an empty cache grants nothing', () => {
    expect(grantsPlus(null, CHECKED_AT)).toBe(false)
  })

  test('the free tier grants nothing, even if marked active', () => {
    const plan = createPlan({ tier: 'free', active: true })
    expect(grantsPlus(plan, CHECKED_AT)).toBe(false)
  })

  test('a plan that the store ended gets no grace period', () => {
    expect(grantsPlus(createPlan({ active: false }), CHECKED_AT)).toBe(false)
  })

  test.each([
    ['2027-01-13T12:00:00.000Z', true],
    ['2027-01-13T12:00:00.001Z', false],
  ])('3 days after expiresAt is the limit: at %s, %s', (now, expected) => {
    expect(grantsPlus(createPlan(), new Date(now))).toBe(expected)
  })

  test.each([
    ['2027-01-04T00:00:00.000Z', true],
    ['2027-01-04T00:00:00.001Z', false],
  ])('without expiresAt, checkedAt counts: at %s, %s', (now, expected) => {
    const plan = createPlan({ expiresAt: null })
    expect(grantsPlus(plan, new Date(now))).toBe(expected)
  })
})

describe('getSubscriptionStatus', () => {
  test('a check that finds no purchase marks the cached plan as ended', () => {
    const merged = mergeCheckResult(
      createPlan({ tier: 'family' }),
      createFreeEntitlement(CHECKED_AT)
    )
    expect(getSubscriptionStatus(merged, CHECKED_AT)).toEqual({
      state: 'ended',
      tier: 'family',
    })
  })

  test('a plan past its grace period is unconfirmed', () => {
    const status = getSubscriptionStatus(createPlan(), new Date('2027-02-01'))
    expect(status).toEqual({ state: 'unconfirmed', tier: 'solo' })
  })
})

describe('getNextRenewal', () => {
  test.each([
    ['a new purchase', '2027-01-13', '2027-01-13', '2027-02-13'],
    ['the instant of a renewal', '2027-01-13', '2027-02-13', '2027-03-13'],
    ['a purchase years ago', '2021-06-20', '2027-01-13', '2027-01-20'],
    ['a short month', '2027-01-31', '2027-02-01', '2027-02-28'],
    ['the month after a short one', '2027-01-31', '2027-03-01', '2027-03-28'],
    ['a leap year', '2028-01-31', '2028-02-01', '2028-02-29'],
    ['a clock that is behind', '2027-01-13', '2026-01-01', '2027-02-13'],
  ])('%s', (_name, startedAt, now, expected) => {
    const renewal = getNextRenewal(new Date(startedAt), new Date(now))
    expect(renewal).toEqual(new Date(expected))
  })
})

import { clock } from './clock'

const HERMES_CACHE_SIZE = 32

afterEach(() => jest.restoreAllMocks())

test('reading the time looks up more offsets than Hermes caches', () => {
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset')
  clock.getNow()
  const instants = new Set(getOffset.mock.contexts.map(Number))
  expect(instants.size).toBeGreaterThan(HERMES_CACHE_SIZE)
})

test('the offset lookups do not change the returned time', () => {
  const before = Date.now()
  const now = clock.getNow().getTime()
  expect(now).toBeGreaterThanOrEqual(before)
  expect(now).toBeLessThanOrEqual(Date.now())
})

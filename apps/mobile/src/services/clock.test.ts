import { clock } from './clock'

const HERMES_CACHE_SIZE = 32

afterEach(() => jest.restoreAllMocks())

test('refreshing the time zone looks up more offsets than Hermes caches', () => {
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset')
  clock.refreshTimeZone()
  const instants = new Set(getOffset.mock.contexts.map(Number))
  expect(instants.size).toBeGreaterThan(HERMES_CACHE_SIZE)
})

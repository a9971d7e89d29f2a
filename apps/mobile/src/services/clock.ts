export interface ClockService {
  getNow(): Date
  /** Makes the local fields of every `Date` follow the current time zone. */
  refreshTimeZone(): void
}

/** Twice the size of the cache, so that the lookups cannot all be hits. */
const LOOKUP_COUNT = 64
/** Exceeds the 19 days within which Hermes merges two cache entries. */
const LOOKUP_INTERVAL_MS = 30 * 86_400_000

/**
 * Hermes caches time zone offsets, and React Native does not reset the cache
 * when the zone changes. A cache miss makes Hermes read the zone again, and
 * these lookups also evict every daylight saving entry of the previous zone.
 */
const evictTimeZoneOffsets = (): void => {
  const now = Date.now()
  for (let index = 1; index <= LOOKUP_COUNT; index += 1) {
    new Date(now + index * LOOKUP_INTERVAL_MS).getTimezoneOffset()
  }
}

export const clock: ClockService = {
  getNow: () => new Date(),
  refreshTimeZone: evictTimeZoneOffsets,
}

export interface ClockService {
  getNow(): Date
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
const evictTimeZoneOffsets = (now: Date): void => {
  for (let index = 1; index <= LOOKUP_COUNT; index += 1) {
    new Date(now.getTime() + index * LOOKUP_INTERVAL_MS).getTimezoneOffset()
  }
}

/** After `getNow`, the local fields of every `Date` follow the current zone. */
export const clock: ClockService = {
  getNow: () => {
    const now = new Date()
    evictTimeZoneOffsets(now)
    return now
  },
}

import { findDurations } from '../cooking/findDurations'

export interface RecipeTimes {
  total: string
  preparation: string
  cooking: string
}

const MAX_TIME_LENGTH = 100

const MINUTES_PER_DAY = 24 * 60
const COMPACT_TIME_PATTERN =
  /^(?:PT)?(?:(\d{1,4}) ?[h:] ?)?(?:(\d{1,4}) ?(?:m|min)?)?(?::00)?$/i
const DAYS_PATTERN =
  /^\D*(\d{1,2})(?: ?(?:[–-]|to) ?\d+)?\+? ?(?:d|days?|tage?|jours?|días?|dias?|giorn[oi])\b/i

/** Reads "1 hr 20 mins", "1:20", "PT1H20M" or a bare number of minutes. */
function parseTerm(text: string): number {
  const [isCompact, hours = '0', minutes = '0'] =
    COMPACT_TIME_PATTERN.exec(text.trim()) ?? []
  if (isCompact) return Number(hours) * 60 + Number(minutes)
  const days = Number(DAYS_PATTERN.exec(text)?.[1] ?? 0)
  // Within a time field, "time" and "timer" are the Danish and Norwegian hour.
  const seconds = findDurations(text, 'da')[0]?.seconds ?? 0
  return days * MINUTES_PER_DAY + Math.round(seconds / 60)
}

/** Adds the terms of "20 min + 1 hr chilling". Returns 0 without a duration. */
export function parseMinutes(timeText: string): number {
  return (
    timeText
      .trim()
      .slice(0, MAX_TIME_LENGTH)
      // Pages repeat a unit for screen readers: "1 hour hour 30 minutes minutes".
      .replace(/\b(hour|minute)(s?) (?:hour|hr|minute|min)s?\b/gi, '$1$2')
      // A remark is not a term: "1 hour (20 min + 40 min)".
      .replace(/(\d[^(]*)\(.*/, '$1')
      // A plus sign directly after a number does not end a term: "2+ hours".
      .split(/(?<=[\p{L}.,] ?)\+| plus /iu)
      .reduce((sum, term) => sum + parseTerm(term), 0)
  )
}

/** Returns the stated total, or else the preparation and cooking times added. */
export function getTotalMinutes(times: RecipeTimes): number | null {
  return (
    parseMinutes(times.total) ||
    parseMinutes(times.preparation) + parseMinutes(times.cooking) ||
    null
  )
}

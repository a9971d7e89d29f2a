import { findDurations } from '../cooking/findDurations'

export interface RecipeTimes {
  total: string
  preparation: string
  cooking: string
}

const MAX_TIME_LENGTH = 100

/** Reads "1 hr 20 mins", "1:20", "PT1H20M" or a bare number of minutes. */
function parseMinutes(timeText: string): number {
  const text = timeText.trim().slice(0, MAX_TIME_LENGTH)
  const [isCompact, hours = '0', minutes = '0'] =
    /^(?:PT)?(?:(\d{1,3}) ?[h:] ?)?(?:(\d{1,4}) ?m?)?$/i.exec(text) ?? []
  if (isCompact) return Number(hours) * 60 + Number(minutes)
  return Math.round((findDurations(text)[0]?.seconds ?? 0) / 60)
}

/** Returns the stated total, or else the preparation and cooking times added. */
export function getTotalMinutes(times: RecipeTimes): number | null {
  return (
    parseMinutes(times.total) ||
    parseMinutes(times.preparation) + parseMinutes(times.cooking) ||
    null
  )
}

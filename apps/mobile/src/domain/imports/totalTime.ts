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
    /^(?:PT)?(?:(\d{1,3}) ?(?:h[a-z]*|:),? ?)?(?:(\d{1,4}) ?(?:m[a-z]*)?)?$/i.exec(
      text
    ) ?? []
  return isCompact ? Number(hours) * 60 + Number(minutes) : 0
}

/** Returns the stated total, or else the preparation and cooking times added. */
export function getTotalMinutes(times: RecipeTimes): number | null {
  return (
    parseMinutes(times.total) ||
    parseMinutes(times.preparation) + parseMinutes(times.cooking) ||
    null
  )
}

const addMonth = (instant: Date): Date => {
  const next = new Date(instant)
  next.setUTCMonth(instant.getUTCMonth() + 1)
  // A day that the month lacks overflows; day 0 is the previous month's last.
  if (next.getUTCDate() !== instant.getUTCDate()) next.setUTCDate(0)
  return next
}

/**
 * Returns the first monthly renewal after `now`. As on Google Play, a renewal
 * that a short month moved to an earlier day stays on that day.
 */
export const getNextRenewal = (startedAt: Date, now: Date): Date => {
  let renewal = addMonth(startedAt)
  while (renewal <= now) renewal = addMonth(renewal)
  return renewal
}

const UPDATE_INTERVAL_MS = 100

/**
 * Wraps `showProgress` for work that never waits on native code. Awaiting the
 * result lets a render or tap through, at most once in each interval.
 */
export const createProgressReporter = <Progress>(
  showProgress: (progress: Progress) => void
): ((progress: Progress) => Promise<void>) => {
  let nextUpdateTime = 0
  return async (progress) => {
    if (performance.now() < nextUpdateTime) return
    showProgress(progress)
    await new Promise((resolve) => setTimeout(resolve))
    nextUpdateTime = performance.now() + UPDATE_INTERVAL_MS
  }
}

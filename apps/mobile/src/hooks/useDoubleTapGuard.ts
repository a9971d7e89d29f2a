import { useSingleFlight } from './useSingleFlight'

const DOUBLE_TAP_INTERVAL_MS = 400

/**
 * Wraps the `action` of a button that then applies to the next item, so that
 * the second tap of a double tap does not act on that item too.
 */
export const useDoubleTapGuard = (action: () => unknown): (() => void) => {
  const [runAction] = useSingleFlight(async () => {
    await action()
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS))
  })
  return () => void runAction()
}

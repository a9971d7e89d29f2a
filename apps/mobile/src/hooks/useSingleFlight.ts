import { useRef, useState } from 'react'

/**
 * Wraps `action` so that a call is ignored while an earlier call's promise is
 * pending. This makes a double tap harmless.
 */
export const useSingleFlight = <Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown
): [runAction: (...args: Arguments) => Promise<void>, isPending: boolean] => {
  // The ref blocks a second tap that arrives before the next render.
  const isPendingRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  const runAction = async (...args: Arguments): Promise<void> => {
    if (isPendingRef.current) return
    const result = action(...args)
    if (!(result instanceof Promise)) return

    isPendingRef.current = true
    setIsPending(true)
    try {
      await result
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}

import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls `listener` each time the app returns to the foreground. */
export const useOnForeground = (listener: () => void): void => {
  const callListener = useEffectEvent(listener)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callListener()
    })
    return () => subscription.remove()
  }, [])
}

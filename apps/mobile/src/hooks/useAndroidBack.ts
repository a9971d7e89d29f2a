import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, Android's Back calls `onPress` and does not navigate. */
export const useAndroidBack = (
  isEnabled: boolean,
  onPress?: () => void
): void => {
  const handlePress = useEffectEvent(() => {
    onPress?.()
    return true
  })
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress()
    )
    return () => subscription.remove()
  }, [isEnabled])
}

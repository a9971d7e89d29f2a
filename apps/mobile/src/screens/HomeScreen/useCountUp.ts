import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { HUNDREDTHS_PER_UNIT } from '../../domain/money/currency'

const DURATION_MS = 800

/**
 * Returns an amount that moves to `target` while the screen is focused. It
 * moves in whole units, so a currency without decimals never shows any.
 */
export const useCountUp = (target: number): number => {
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const [animatedAmount] = useState(() => new Animated.Value(0))
  const [amount, setAmount] = useState(0)

  useEffect(() => {
    if (!isFocused || isMotionReduced) return
    const listenerId = animatedAmount.addListener(({ value }) => {
      const remainingUnits = Math.trunc((target - value) / HUNDREDTHS_PER_UNIT)
      setAmount(target - remainingUnits * HUNDREDTHS_PER_UNIT)
    })
    const animation = Animated.timing(animatedAmount, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    })
    animation.start()
    return () => {
      animation.stop()
      animatedAmount.removeListener(listenerId)
    }
  }, [animatedAmount, target, isFocused, isMotionReduced])

  return isMotionReduced ? target : amount
}

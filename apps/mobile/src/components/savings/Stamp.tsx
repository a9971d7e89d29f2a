import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated'
import type { DishGlyph } from '../../domain/dishGlyph'
import { RADII } from '../../theme/metrics'
import { createStyleHook, useTheme } from '../../theme/theme'
import DishIcon from '../DishIcon'

interface Props {
  glyph: DishGlyph
  size: number
  tiltDegrees: number
  /** Read on mount: the stamp springs into its slot once the screen shows. */
  hasEntryAnimation: boolean
}

/** Lets the screen transition end before the stamp lands. */
const ENTRY_DELAY_MS = 300
const ENTRY_SPRING = { mass: 1, damping: 14, stiffness: 220 }
const MIN_SIZE_WITH_INNER_RING = 44

const Stamp = ({ glyph, size, tiltDegrees, hasEntryAnimation }: Props) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const progress = useSharedValue(hasEntryAnimation && !isMotionReduced ? 0 : 1)

  useEffect(() => {
    if (isFocused && progress.get() === 0) {
      progress.set(withDelay(ENTRY_DELAY_MS, withSpring(1, ENTRY_SPRING)))
    }
  }, [isFocused, progress])

  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [2.2, 1]) },
      { rotate: `${tiltDegrees - 30 * (1 - progress.get())}deg` },
    ],
  }))

  return (
    <Animated.View
      testID="stamp"
      style={[styles.stamp, { width: size, height: size }, entryStyle]}
    >
      {size >= MIN_SIZE_WITH_INNER_RING && <View style={styles.innerRing} />}
      <DishIcon glyph={glyph} size={size * 0.5} color={colors.accent} />
    </Animated.View>
  )
}

export default Stamp

const useStyles = createStyleHook((colors) => ({
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  innerRing: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    opacity: 0.7,
  },
}))

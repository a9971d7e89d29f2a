import { useEffect } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useTheme } from '../../theme/theme'
import { styles } from './styles'

const PIECE_COUNT = 30
const PIECE_COLORS = [
  'accent',
  'savings',
  'savingsCardHighlight',
  'savingsCardBar',
] as const

/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RADIANS = 2.4
const MIN_DISTANCE = 62
const DISTANCE_STEP = 0.8
const HORIZONTAL_STRETCH = 1.65

/** Lets the sheet open before the burst. */
const DELAY_MS = 200
const TIMING = { duration: 900, easing: Easing.out(Easing.exp) }

interface PieceProps {
  index: number
  progress: SharedValue<number>
}

const ConfettiPiece = ({ index, progress }: PieceProps) => {
  const { colors } = useTheme()
  const angle = index * GOLDEN_ANGLE_RADIANS
  const distance = MIN_DISTANCE + index * DISTANCE_STEP
  const color = colors[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'accent']

  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          Math.cos(angle) * distance * HORIZONTAL_STRETCH * progress.get(),
      },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }))

  return (
    <Animated.View
      style={[
        styles.confettiPiece,
        index % 3 === 0 && styles.roundPiece,
        { backgroundColor: color },
        burstStyle,
      ]}
    />
  )
}

/** Bursts from the centre of its parent. With reduced motion it is still. */
const Confetti = () => {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0)
  useEffect(() => {
    progress.set(withDelay(DELAY_MS, withTiming(1, TIMING)))
  }, [progress])

  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <ConfettiPiece key={index} index={index} progress={progress} />
  ))
}

export default Confetti

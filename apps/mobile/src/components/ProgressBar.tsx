import { View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'
import { useTheme } from '../theme/theme'

interface Props {
  label: string
  /** From 0 to 1. */
  progress: number
  color?: 'accent' | 'savings'
}

const ProgressBar = ({ label, progress, color = 'savings' }: Props) => {
  const { colors } = useTheme()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={!useReducedMotion()}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors[color]}
        unfilledColor={colors.fill}
      />
    </View>
  )
}

export default ProgressBar

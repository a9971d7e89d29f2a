import { View } from 'react-native'
import { useCookTimers } from '../../store/timers'
import { SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import TimerChips from './TimerChips'

/** Keeps timers in reach above the tab bar. */
const TimerDock = () => {
  const styles = useStyles()
  const timers = useCookTimers()
  if (timers.length === 0) return null
  return (
    <View style={styles.dock}>
      <TimerChips timers={timers} />
    </View>
  )
}

export default TimerDock

const useStyles = createStyleHook((colors) => ({
  dock: { paddingBottom: SPACING.sm, backgroundColor: colors.surface },
}))

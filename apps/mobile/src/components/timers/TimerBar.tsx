import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Timer } from '../../domain/cooking/timer'
import { useAppDispatch } from '../../store/hooks'
import {
  pauseStepTimer,
  startStepTimer,
  timerRemoved,
  timerSaved,
} from '../../store/timers'
import { SPACING } from '../../theme/metrics'
import IconButton from '../IconButton'
import { showToast } from '../toast/showToast'
import TimerButton from './TimerButton'
import { formatTimerLength } from './timerText'
import { useCountdown } from './useCountdown'

/** A started timer: its countdown pauses and resumes it; the cross cancels it. */
const TimerBar = ({ timer }: { timer: Timer }) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const countdown = useCountdown(timer)
  const duration = formatTimerLength(timer.durationSeconds)
  const removeTimer = () => dispatch(timerRemoved(timer.id))

  const isRunning = timer.status === 'running'

  const togglePause = (): void => {
    dispatch(isRunning ? pauseStepTimer(timer) : startStepTimer(timer))
  }

  const removeTimerWithUndo = (): void => {
    removeTimer()
    showToast({
      title: t('cook.timers.cancelled'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(timerSaved(timer)),
      },
    })
  }

  if (timer.status === 'finished') {
    return (
      <TimerButton
        isActive
        icon="checkmark"
        value={countdown}
        accessibilityLabel={t('cook.timers.dismissLabel', { duration })}
        onPress={removeTimer}
      />
    )
  }

  return (
    <View style={styles.row}>
      <TimerButton
        isActive={isRunning}
        icon={isRunning ? 'pause' : 'play'}
        caption={isRunning ? undefined : t('cook.timers.paused')}
        value={countdown}
        accessibilityLabel={t(
          isRunning ? 'cook.timers.pauseLabel' : 'cook.timers.resumeLabel',
          { duration, countdown }
        )}
        onPress={togglePause}
        style={styles.button}
      />
      <IconButton
        isFilled
        icon="close"
        label={t('cook.timers.cancelLabel', { duration })}
        onPress={removeTimerWithUndo}
      />
    </View>
  )
}

export default TimerBar

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flex: 1 },
})

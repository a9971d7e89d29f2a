import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppDispatch } from '../../store/hooks'
import {
  dismissFinishedTimers,
  snoozeFinishedTimers,
  useCookTimers,
} from '../../store/timers'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Button from '../Button'
import IconBadge from '../IconBadge'
import Text from '../Text'
import { formatTimerLength, formatTimerSummary } from './timerText'
import { useTimerAlerts } from './useTimerAlerts'

/** Covers the top of any screen while a finished timer awaits dismissal. */
const TimerOverlay = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const dispatch = useAppDispatch()
  const finishedTimers = useCookTimers().filter(
    ({ status }) => status === 'finished'
  )
  useTimerAlerts()

  // `aria-live` is not announced on iOS.
  const summaries = finishedTimers.map(formatTimerSummary).join('. ')
  useEffect(() => {
    if (summaries === '') return
    AccessibilityInfo.announceForAccessibility(
      `${t('cook.timers.finished')}. ${summaries}`
    )
  }, [t, summaries])

  if (finishedTimers.length === 0) return null
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      role="alert"
      style={[styles.card, { top: top + SPACING.xs }]}
    >
      <View style={styles.row}>
        <IconBadge name="alarm" size={48} />
        <View style={styles.text}>
          <Text variant="section">{t('cook.timers.finished')}</Text>
          {finishedTimers.map((timer) => (
            <Text
              key={timer.id}
              variant="caption"
              color="textMuted"
              numberOfLines={finishedTimers.length > 1 ? 1 : 2}
            >
              {t('cook.timers.stepFirstSummary', {
                step: timer.stepIndex + 1,
                duration: formatTimerLength(timer.durationSeconds),
                title: timer.recipeTitle,
              })}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('cook.timers.snooze')}
          onPress={() => dispatch(snoozeFinishedTimers())}
          style={styles.button}
        />
        <Button
          label={t('cook.timers.dismiss')}
          onPress={() => dispatch(dismissFinishedTimers())}
          style={styles.button}
        />
      </View>
    </Animated.View>
  )
}

export default TimerOverlay

const useStyles = createStyleHook((colors) => ({
  card: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.largeCard,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.28)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.lg },
}))

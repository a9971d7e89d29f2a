import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import type { Timer } from '../../domain/cooking/timer'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Icon from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'
import TimersSheet from './TimersSheet'
import { formatTimerSource } from './timerText'
import { useCountdown } from './useCountdown'

const STATUS_ICONS = {
  running: 'timer-outline',
  paused: 'pause',
  finished: 'alarm',
} as const

interface ChipProps {
  timer: Timer
  label: string
  onPress: () => void
}

const TimerChip = ({ timer, label, onPress }: ChipProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const countdown = useCountdown(timer)
  return (
    <Touchable
      aria-label={t('cook.timers.chipLabel', {
        source: formatTimerSource(timer),
        countdown,
      })}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={STATUS_ICONS[timer.status]} size={20} color="accent" />
      <Text variant="callout" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="headline" color="accent" isTabular>
        {countdown}
      </Text>
    </Touchable>
  )
}

interface Props {
  timers: Timer[]
  /** The recipe on screen, whose timers are named by their step alone. */
  recipeId?: string
}

/** A row of countdowns. Each opens the sheet that controls every timer. */
const TimerChips = ({ timers, recipeId }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const getLabel = (timer: Timer): string =>
    timer.recipeId === recipeId
      ? t('cook.step', { step: timer.stepIndex + 1 })
      : timer.recipeTitle

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {timers.map((timer) => (
          <TimerChip
            key={timer.id}
            timer={timer}
            label={getLabel(timer)}
            onPress={() => setIsSheetOpen(true)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <TimersSheet
          recipeId={recipeId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}

export default TimerChips

const useStyles = createStyleHook((colors) => ({
  row: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.sm,
  },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    backgroundColor: colors.accentSoft,
  },
  label: { maxWidth: 160, marginRight: 'auto' },
}))

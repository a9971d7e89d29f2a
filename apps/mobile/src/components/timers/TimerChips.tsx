import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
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

const MAX_FONT_SIZE_MULTIPLIER = 1.3

/** A narrower chip puts its label above the countdown. */
const MIN_INLINE_WIDTH = 240

/** The fraction leaves the next chip's edge in view, as a cue to scroll. */
const MAX_VISIBLE_CHIPS = 2.2

interface ChipProps {
  timer: Timer
  label: string
  width: number
  onPress: () => void
}

const TimerChip = ({ timer, label, width, onPress }: ChipProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const countdown = useCountdown(timer)
  const isNarrow = width < MIN_INLINE_WIDTH
  return (
    <Touchable
      aria-label={t('cook.timers.chipLabel', {
        source: formatTimerSource(timer),
        countdown,
      })}
      onPress={onPress}
      style={[styles.chip, { width }]}
    >
      <Icon name={STATUS_ICONS[timer.status]} size={20} color="accent" />
      <View style={isNarrow ? styles.stackedText : styles.inlineText}>
        <Text
          variant={isNarrow ? 'caption' : 'callout'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          variant="headline"
          color="accent"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        >
          {countdown}
        </Text>
      </View>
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

  const visibleCount = Math.min(timers.length, MAX_VISIBLE_CHIPS)
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg
  const chipWidth = (rowWidth + SPACING.sm) / visibleCount - SPACING.sm

  const getLabel = (timer: Timer): string => {
    const step = timer.stepIndex + 1
    if (timer.recipeId === recipeId) return t('cook.step', { step })
    const isOnlyTimerOfRecipe = timers.every(
      (other) => other === timer || other.recipeId !== timer.recipeId
    )
    return isOnlyTimerOfRecipe
      ? timer.recipeTitle
      : t('cook.timers.stepFirstSource', { step, title: timer.recipeTitle })
  }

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
            width={chipWidth}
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
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    gap: SPACING.sm,
    backgroundColor: colors.accentSoft,
  },
  stackedText: { flex: 1 },
  inlineText: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}))

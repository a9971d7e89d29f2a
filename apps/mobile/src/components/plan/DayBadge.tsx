import { View } from 'react-native'
import type { CalendarDay } from '../../domain/calendar'
import { getDayOfMonth } from '../../domain/calendar'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Text from '../Text'

interface Props {
  day: CalendarDay
  isHighlighted: boolean
}

/** Seven badges must fit across a phone, whatever the system's text size. */
const MAX_FONT_SIZE_MULTIPLIER = 1.15

/** A weekday above its date. The control around it carries the label. */
const DayBadge = ({ day, isHighlighted }: Props) => {
  const styles = useStyles()
  const { formatDay } = useFormat()
  const isToday = day === useToday()
  const todayColor = isToday ? 'accent' : undefined

  return (
    <View
      testID="day-badge"
      aria-hidden
      style={[styles.badge, isHighlighted && styles.highlight]}
    >
      <Text
        variant="label"
        color={isHighlighted ? 'onAccent' : (todayColor ?? 'textMuted')}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {formatDay(day, 'weekdayShort')}
      </Text>
      <Text
        variant="headline"
        color={isHighlighted ? 'onAccent' : todayColor}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {getDayOfMonth(day)}
      </Text>
    </View>
  )
}

export default DayBadge

const useStyles = createStyleHook((colors) => ({
  badge: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: { backgroundColor: colors.accent },
}))

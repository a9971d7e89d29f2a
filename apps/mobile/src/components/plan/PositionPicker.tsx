import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  addDays,
  countDaysBetween,
  getWeekDays,
  getWeekStart,
} from '../../domain/calendar'
import {
  isSamePosition,
  MEAL_SLOTS,
  type PlanPosition,
} from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useGetWeekPlanQuery } from '../../store/planner'
import { useFirstWeekday } from '../../store/preferences'
import { SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Card from '../Card'
import SegmentedControl from '../SegmentedControl'
import Text from '../Text'
import Touchable from '../Touchable'
import DayBadge from './DayBadge'
import WeekNavigator from './WeekNavigator'

interface Props {
  value: PlanPosition
  onChange: (value: PlanPosition) => void
  /** The entry being placed, which does not count as occupying a slot. */
  entryId: string
}

/** Picks a day and a slot, and shows what is already planned there. */
const PositionPicker = ({ value, onChange, entryId }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatDay } = useFormat()
  const weekStart = getWeekStart(value.date, useFirstWeekday())
  const { currentData: entries = [] } = useGetWeekPlanQuery(weekStart)

  const listTitles = (position: PlanPosition): string[] =>
    entries
      .filter((entry) => entry.id !== entryId && !entry.isSkipped)
      .filter((entry) => isSamePosition(entry, position))
      .map(({ title }) => title)
  const titles = listTitles(value)

  return (
    <>
      <Card style={styles.card}>
        <WeekNavigator
          weekStart={weekStart}
          onChange={(nextStart) => {
            const dayCount = countDaysBetween(weekStart, nextStart)
            onChange({ ...value, date: addDays(value.date, dayCount) })
          }}
        />
        <View
          role="radiogroup"
          aria-label={t('planner.day')}
          style={styles.days}
        >
          {getWeekDays(weekStart).map((date) => {
            const day = formatDay(date, 'weekdayDayMonth')
            const isOccupied = listTitles({ ...value, date }).length > 0
            return (
              <Touchable
                key={date}
                role="radio"
                aria-checked={date === value.date}
                aria-label={
                  isOccupied ? t('planner.picker.dayWithMeals', { day }) : day
                }
                onPress={() => onChange({ ...value, date })}
                style={styles.day}
              >
                <DayBadge day={date} isHighlighted={date === value.date} />
                <View style={[styles.dot, isOccupied && styles.occupiedDot]} />
              </Touchable>
            )
          })}
        </View>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={2}
        >
          {titles.length > 0
            ? t('planner.picker.occupied', { titles: titles.join(', ') })
            : t('planner.picker.free')}
        </Text>
      </Card>
      <SegmentedControl
        label={t('planner.slot')}
        options={MEAL_SLOTS.map((slot) => ({
          value: slot,
          label: t(`planner.slots.${slot}`),
        }))}
        value={value.slot}
        onChange={(slot) => onChange({ ...value, slot })}
      />
    </>
  )
}

export default PositionPicker

const DOT_SIZE = 6

const useStyles = createStyleHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    gap: SPACING.xs,
  },
  days: { flexDirection: 'row' },
  day: { flex: 1, gap: SPACING.xs },
  dot: {
    alignSelf: 'center',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  },
  occupiedDot: { backgroundColor: colors.outline },
}))

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import DayBadge from '../../components/plan/DayBadge'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { CalendarDay } from '../../domain/calendar'
import {
  MEAL_SLOTS,
  type PlannedMeal,
  type PlanPosition,
} from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { useAppSelector } from '../../store/hooks'
import EntryRow from './EntryRow'
import { useStyles } from './styles'

interface Props {
  date: CalendarDay
  entries: PlannedMeal[]
  /** False on the pages beside the visible one. */
  isFocusable: boolean
  onOpenEntry: (entryId: string) => void
  onAddEntry: (position: PlanPosition) => void
}

/** A day's entries, then a button for each enabled slot that is empty. */
const PlannedDay = ({
  date,
  entries,
  isFocusable,
  onOpenEntry,
  onAddEntry,
}: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatDay } = useFormat()
  const today = useToday()
  const showsBreakfast = useAppSelector(
    (state) => state.preferences.showsBreakfast
  )
  const showsLunch = useAppSelector((state) => state.preferences.showsLunch)

  const isEnabled = {
    breakfast: showsBreakfast,
    lunch: showsLunch,
    dinner: true,
  }
  const emptySlots = MEAL_SLOTS.filter(
    (slot) => isEnabled[slot] && !entries.some((entry) => entry.slot === slot)
  )
  const hasOneEmptySlot = emptySlots.length === 1
  const showsSlots =
    showsBreakfast ||
    showsLunch ||
    entries.some(({ slot }) => slot !== 'dinner')
  const addColor = date < today ? 'textMuted' : 'accent'

  return (
    <View style={styles.day}>
      <View style={styles.dayBadge}>
        <DayBadge day={date} isHighlighted={date === today} />
      </View>
      <View style={styles.dayContent}>
        {entries.map((entry, index) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            showsSlot={showsSlots && entry.slot !== entries[index - 1]?.slot}
            isFocusable={isFocusable}
            onPress={() => onOpenEntry(entry.id)}
          />
        ))}
        {emptySlots.length > 0 && (
          <View
            style={[
              styles.emptySlots,
              entries.length > 0 && styles.emptySlotsAfterEntry,
            ]}
          >
            {emptySlots.map((slot) => (
              <Touchable
                key={slot}
                aria-label={t('planner.addSlotOnDay', {
                  action: t(`planner.addSlot.${slot}`),
                  day: formatDay(date, 'weekdayDayMonth'),
                })}
                tabIndex={isFocusable ? 0 : -1}
                onPress={() => onAddEntry({ date, slot })}
                style={[
                  styles.emptySlot,
                  hasOneEmptySlot && styles.onlyEmptySlot,
                ]}
              >
                <Icon name="add" size={16} color={addColor} />
                <Text
                  variant={showsSlots ? 'callout' : 'bodyStrong'}
                  color={addColor}
                  style={styles.emptySlotLabel}
                >
                  {t(`planner.${showsSlots ? 'slots' : 'addSlot'}.${slot}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

export default PlannedDay

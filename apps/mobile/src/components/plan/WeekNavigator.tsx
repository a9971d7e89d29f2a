import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { addDays, DAYS_PER_WEEK, type CalendarDay } from '../../domain/calendar'
import IconButton from '../IconButton'
import Text from '../Text'
import { useWeekLabel } from './useWeekLabel'

interface Props {
  weekStart: CalendarDay
  onChange: (weekStart: CalendarDay) => void
}

/** The name of a week between arrows to its neighbours. */
const WeekNavigator = ({ weekStart, onChange }: Props) => {
  const { t } = useTranslation()
  const { label } = useWeekLabel(weekStart)
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-back"
        label={t('planner.week.showPrevious')}
        onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('planner.week.showNext')}
        onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  )
}

export default WeekNavigator

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
})

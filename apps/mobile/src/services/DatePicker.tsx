import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import type { ComponentType, ReactNode } from 'react'
import { Platform } from 'react-native'
import { useTheme } from '../theme/theme'

export interface DatePickerProps {
  value: Date
  maximumDate: Date
  accessibilityLabel: string
  onChange(value: Date): void
  /**
   * Renders the form's row. It gets either the control to show in the row, or
   * the handler that opens the platform's dialog.
   */
  renderRow(parts: { control?: ReactNode; onPress?: () => void }): ReactNode
}

/** Picks a date and a time of day. */
export type DatePickerComponent = ComponentType<DatePickerProps>

const openAndroidDialogs = ({
  value,
  maximumDate,
  onChange,
}: DatePickerProps): void =>
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    maximumDate,
    onValueChange: (_event, date) => {
      onChange(date)
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_timeEvent, dateTime) => onChange(dateTime),
      })
    },
  })

const DatePicker: DatePickerComponent = (props) => {
  const { scheme, colors } = useTheme()
  if (Platform.OS === 'android') {
    return props.renderRow({ onPress: () => openAndroidDialogs(props) })
  }
  return props.renderRow({
    control: (
      <DateTimePicker
        mode="datetime"
        display="compact"
        value={props.value}
        maximumDate={props.maximumDate}
        accessibilityLabel={props.accessibilityLabel}
        accentColor={colors.accent}
        themeVariant={scheme}
        onValueChange={(_event, date) => props.onChange(date)}
      />
    ),
  })
}

export default DatePicker

import { useState } from 'react'
import ChoiceRow from '../../src/components/ChoiceRow'
import RowGroup from '../../src/components/RowGroup'
import Sheet from '../../src/components/Sheet'
import {
  addDays,
  combineDayAndTime,
  getCalendarDay,
} from '../../src/domain/calendar'
import { useFormat } from '../../src/hooks/useFormat'
import type { DatePickerComponent } from '../../src/services/DatePicker'

const LISTED_DAY_COUNT = 10

/** Lists the last days in a sheet, in place of the phone's date picker. */
const PreviewDatePicker: DatePickerComponent = (props) => {
  const { formatRelativeDay } = useFormat()
  const [isOpen, setIsOpen] = useState(false)
  const days = Array.from({ length: LISTED_DAY_COUNT }, (_, age) =>
    addDays(getCalendarDay(props.maximumDate), -age)
  )

  return (
    <>
      {props.renderRow({ onPress: () => setIsOpen(true) })}
      {isOpen && (
        <Sheet
          title={props.accessibilityLabel}
          onClose={() => setIsOpen(false)}
        >
          <RowGroup>
            {days.map((day) => (
              <ChoiceRow
                key={day}
                title={formatRelativeDay(day)}
                isSelected={day === getCalendarDay(props.value)}
                onPress={() => {
                  props.onChange(combineDayAndTime(day, props.value))
                  setIsOpen(false)
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}

export default PreviewDatePicker

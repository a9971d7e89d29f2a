import ChoiceRow from './ChoiceRow'
import RowGroup from './RowGroup'
import Sheet from './Sheet'

interface Props<Value> {
  title: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  onClose: () => void
}

/** A sheet that picks one option and closes. */
const OptionSheet = <Value,>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {options.map((option) => (
        <ChoiceRow
          key={option.label}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value)
            onClose()
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
)

export default OptionSheet

import type { ComponentProps } from 'react'
import Icon from './Icon'
import Row from './Row'

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'subtitle' | 'value' | 'leading'
> {
  isSelected: boolean
  onPress: () => unknown
  role?: 'radio' | 'checkbox'
}

/** A row with a check mark while it is selected. */
const ChoiceRow = ({ isSelected, role = 'radio', ...props }: Props) => (
  <Row
    role={role}
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
    }
    {...props}
  />
)

export default ChoiceRow

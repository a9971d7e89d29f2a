import { View } from 'react-native'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface Props {
  label: string
  onPress: () => unknown
  /** When defined, the chip is a toggle. */
  isSelected?: boolean
  trailingIcon?: IconName
  accessibilityLabel?: string
}

const Chip = ({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
}: Props) => {
  const styles = useStyles()
  const color = isSelected ? 'background' : 'text'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="callout"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  )
}

export default Chip

const useStyles = createStyleHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}))

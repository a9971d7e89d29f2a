import { View } from 'react-native'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Text from './Text'
import Touchable from './Touchable'

interface Props<Value> {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="callout"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export default SegmentedControl

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  // The border is the inset of the selected segment, inside its touch target.
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}))

import { View } from 'react-native'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Text from '../Text'

/** A step's number and text, side by side. */
const StepInstruction = ({
  number,
  text,
}: {
  number: number
  text: string
}) => {
  const styles = useStyles()
  return (
    <View style={styles.step}>
      <View style={styles.badge}>
        <Text variant="captionStrong" color="accent" isTabular>
          {number}
        </Text>
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  )
}

export default StepInstruction

const useStyles = createStyleHook((colors) => ({
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
  },
  badge: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1, paddingTop: 2 },
}))

import { StyleSheet } from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface Props {
  icon: IconName
  label: string
  onPress: () => unknown
  isLabelHidden?: boolean
}

/** The main action of a tab, at the bottom right. */
const FloatingButton = ({ icon, label, onPress, isLabelHidden }: Props) => {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon name={icon} size={24} color="onAccent" />
      {!isLabelHidden && (
        <Text variant="bodyStrong" color="onAccent" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

export default FloatingButton

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)',
  },
  label: { paddingRight: SPACING.sm },
})

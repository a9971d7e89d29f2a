import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { RADII, SPACING } from '../../theme/metrics'
import { useTheme } from '../../theme/theme'
import { FONTS } from '../../theme/typography'
import Icon, { type IconName } from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'

interface Props {
  icon: IconName
  caption?: string
  value: string
  /** Fills the button with the accent colour and enlarges `value`. */
  isActive?: boolean
  accessibilityLabel: string
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

const TimerButton = ({
  icon,
  caption,
  value,
  isActive,
  accessibilityLabel,
  onPress,
  style,
}: Props) => {
  const { colors } = useTheme()
  const color = isActive ? 'onAccent' : 'accent'
  const backgroundColor = isActive ? colors.accent : colors.accentSoft
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="callout" color={color} style={styles.caption}>
        {caption}
      </Text>
      <Text
        variant={isActive ? 'title' : 'section'}
        color={color}
        align="right"
        isTabular={isActive}
        style={styles.value}
      >
        {value}
      </Text>
    </Touchable>
  )
}

export default TimerButton

const styles = StyleSheet.create({
  button: {
    minHeight: 62,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
  value: { flexGrow: 1, fontFamily: FONTS.semibold },
})

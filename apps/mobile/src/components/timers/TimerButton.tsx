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
  /** Fills the button with the accent colour. */
  isActive?: boolean
  isValueSmall?: boolean
  accessibilityLabel: string
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

const TimerButton = ({
  icon,
  caption,
  value,
  isActive,
  isValueSmall,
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
      <Text variant="bodyStrong" color={color} style={styles.caption}>
        {caption}
      </Text>
      <Text
        variant={isValueSmall ? 'section' : 'title'}
        color={color}
        align="right"
        isTabular={!isValueSmall}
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
    paddingHorizontal: 20,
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

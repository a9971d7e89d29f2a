import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useSingleFlight } from '../hooks/useSingleFlight'
import type { ColorName } from '../theme/colors'
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>

interface Props {
  label: string
  /** While a returned promise is pending, the button shows a spinner. */
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isCompact?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props) => {
  const { colors } = useTheme()
  const [handlePress, isPending] = useSingleFlight(onPress)
  const { background, foreground } = VARIANTS[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.plain,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={[styles.label, isPending && styles.pendingLabel]}
      >
        {label}
      </Text>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  )
}

export default Button

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  pendingLabel: { opacity: 0 },
})

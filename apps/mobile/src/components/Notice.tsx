import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'

const TONES = {
  neutral: {
    background: 'fill',
    icon: 'information-circle',
    color: 'textMuted',
  },
  accent: {
    background: 'accentSoft',
    icon: 'information-circle',
    color: 'accent',
  },
  savings: {
    background: 'savingsSoft',
    icon: 'checkmark-circle',
    color: 'savings',
  },
  danger: { background: 'dangerSoft', icon: 'alert-circle', color: 'danger' },
} as const

interface Props {
  title?: string
  message: string
  tone?: keyof typeof TONES
  icon?: IconName
  /** Buttons, shown below the message. */
  children?: ReactNode
}

/** An inline message that stays on screen. */
const Notice = ({
  title,
  message,
  tone = 'neutral',
  icon,
  children,
}: Props) => {
  const { colors } = useTheme()
  const { background, color, icon: defaultIcon } = TONES[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <View style={styles.content}>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children}
      </View>
    </View>
  )
}

export default Notice

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  content: {
    flex: 1,
    gap: 2,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
})

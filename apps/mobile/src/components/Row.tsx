import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '../theme/colors'
import { SPACING } from '../theme/metrics'
import Icon from './Icon'
import Text from './Text'
import Touchable, { type TouchableProps } from './Touchable'

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string
  subtitle?: string
  /** Muted text at the end of the row. */
  value?: string
  leading?: ReactNode
  /** Replaces the chevron that a pressable row ends with; null removes it. */
  trailing?: ReactNode
  titleColor?: ColorName
  isTitleStrong?: boolean
  accessibilityLabel?: string
  onPress?: () => unknown
}

const Row = ({
  title,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  ),
  titleColor,
  isTitleStrong,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...accessibilityProps
}: Props) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <Text
            variant={isTitleStrong ? 'bodyStrong' : 'body'}
            color={titleColor}
            numberOfLines={3}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="textMuted" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  )
}

export default Row

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  // A value that does not fit beside the title wraps below it.
  text: {
    flex: 1,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
})

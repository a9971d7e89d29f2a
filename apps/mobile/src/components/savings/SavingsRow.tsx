import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import Text from '../Text'
import Touchable, { type TouchableProps } from '../Touchable'

interface Props extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  leading: ReactNode
  title: string
  subtitle: string
  amount: string
  isAmountMuted?: boolean
  accessibilityLabel?: string
  onPress?: () => unknown
}

/** A row that ends in an amount saved. */
const SavingsRow = ({
  leading,
  title,
  subtitle,
  amount,
  isAmountMuted,
  accessibilityLabel,
  onPress,
  ...accessibilityProps
}: Props) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <Text
          variant={isAmountMuted ? 'body' : 'bodyStrong'}
          color={isAmountMuted ? 'textMuted' : 'savings'}
          isTabular
        >
          {amount}
        </Text>
      </View>
    </>
  )

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  )
}

export default SavingsRow

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  // An amount that would leave the titles less than their basis wraps below.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexBasis: '62%' },
})

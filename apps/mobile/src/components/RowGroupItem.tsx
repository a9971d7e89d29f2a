import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'

interface Props {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row's slice of a card. Virtualised lists use it in place of RowGroup. */
const RowGroupItem = ({ isFirst, isLast, children }: Props) => {
  const styles = useStyles()
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  )
}

export default RowGroupItem

const useStyles = createStyleHook((colors) => ({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.separator,
  },
}))

import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  empty: { paddingTop: 2 * SPACING.xxl },
  footer: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
})

import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  empty: { flexGrow: 1 },
  // Near the top, so that the keyboard does not cover the button.
  emptySearch: { paddingTop: SPACING.xl },
  footer: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
})

import { StyleSheet } from 'react-native'
import { SAVINGS_CHART_HEIGHT } from '../../components/charts/SavingsChart'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  chartSection: {
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
  chart: { minHeight: SAVINGS_CHART_HEIGHT },
  empty: { flexGrow: 1 },
  // Near the top, so that the keyboard does not cover the button.
  emptySearch: { paddingTop: SPACING.xxl },
  monthHeader: { paddingTop: SPACING.sm },
})

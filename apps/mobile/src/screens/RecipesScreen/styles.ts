import { StyleSheet } from 'react-native'
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    gap: SPACING.sm,
  },
  list: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  sortButton: { maxWidth: '50%' },
})

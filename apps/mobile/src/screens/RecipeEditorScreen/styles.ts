import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  textArea: { minHeight: 66 },
  stepText: { minHeight: 132 },
  row: {
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  reorderingRow: { paddingRight: SPACING.xs, gap: 0 },
  rowContent: {
    flex: 1,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  groupName: { flex: 1 },
  sheetButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sheetButton: { flexGrow: 1, minWidth: '45%' },
})

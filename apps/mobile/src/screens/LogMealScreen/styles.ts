import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

export const useStyles = createStyleHook((colors) => ({
  prices: { gap: SPACING.md },
  pricesInRow: { flexDirection: 'row' },
  rowError: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  preview: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  previewWithSavings: { backgroundColor: colors.savingsSoft },
  // An amount that would take over half the width wraps below the text.
  previewText: { flexGrow: 1, flexBasis: '45%' },
}))

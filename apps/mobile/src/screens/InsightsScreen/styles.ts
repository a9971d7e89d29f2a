import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

export const useStyles = createStyleHook((colors) => ({
  periodRow: {
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  periodName: { flex: 1 },
  chartCard: { gap: SPACING.xs },
  barsCard: { gap: SPACING.lg },
  bar: { gap: SPACING.sm },
  barLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  barTrack: {
    height: 10,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  barFill: { borderRadius: RADII.pill },
}))

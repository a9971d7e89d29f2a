import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

const PLAN_BORDER_WIDTH = 2

export const useStyles = createStyleHook((colors) => ({
  hero: { alignItems: 'center', gap: SPACING.xs },
  plans: { gap: SPACING.sm },
  loadingCard: {
    minHeight: 136,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  offerCard: {
    paddingHorizontal: SPACING.lg - PLAN_BORDER_WIDTH,
    paddingVertical: SPACING.md - PLAN_BORDER_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: PLAN_BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOfferCard: { borderColor: colors.accent },
  planText: { flex: 1 },
  planLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  planDetails: { flexDirection: 'row', gap: SPACING.sm },
  actions: { marginTop: 'auto', gap: SPACING.sm },
  // The links' touch targets already supply their spacing.
  links: {
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  link: { paddingHorizontal: SPACING.xs },
}))

import { FLOATING_BUTTON_CLEARANCE, RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

export const TOTAL_CARD_PADDING = 20

export const useStyles = createStyleHook((colors) => ({
  contentAboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  flexible: { flex: 1 },
  bounded: { maxWidth: '100%' },
  cardHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  totalCard: {
    paddingHorizontal: TOTAL_CARD_PADDING,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.largeCard,
    backgroundColor: colors.savingsCard,
  },
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  weekText: { maxWidth: '100%' },
  weekBars: { flexGrow: 1, flexBasis: 100, maxWidth: 140 },
  stampCard: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  stampText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  stampSlots: { justifyContent: 'space-between' },
  recentHeader: { marginTop: SPACING.sm },
  historyButton: { marginRight: -SPACING.sm },
  firstMealCard: { paddingVertical: 0 },
}))

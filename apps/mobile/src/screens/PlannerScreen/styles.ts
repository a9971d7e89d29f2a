import {
  FLOATING_BUTTON_CLEARANCE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

const DAY_BADGE_WIDTH = 46

export const useStyles = createStyleHook((colors) => ({
  page: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    gap: SPACING.md,
  },
  day: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
  },
  dayBadge: { width: DAY_BADGE_WIDTH, paddingVertical: 1 },
  dayContent: { flex: 1, gap: SPACING.sm },
  entry: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  slotName: { marginTop: SPACING.xs },
  text: { flex: 1 },
  skippedTitle: { textDecorationLine: 'line-through' },
  emptySlots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  // The buttons' touch targets already leave room above and below.
  emptySlotsAfterEntry: { marginVertical: -SPACING.sm },
  emptySlot: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  onlyEmptySlot: { flex: 1 },
  emptySlotLabel: { flexShrink: 1 },
  summary: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    backgroundColor: colors.savingsSoft,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}))

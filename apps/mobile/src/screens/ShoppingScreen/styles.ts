import {
  FLOATING_BUTTON_CLEARANCE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'

const CHECKBOX_SIZE = 24

export const useStyles = createStyleHook((colors) => ({
  addField: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    backgroundColor: colors.surface,
  },
  addInput: { flex: 1, minHeight: 50 },
  addError: { marginHorizontal: SPACING.xxl },
  list: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  empty: { paddingTop: 3 * SPACING.xxl },
  progress: { marginTop: -SPACING.xs },
  progressLabels: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // The touch target extends into the padding around the line of text.
  totalButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  totalLabel: { flexShrink: 1 },
  sectionTitle: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  block: { marginTop: SPACING.lg },
  item: {
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  itemToggle: {
    flex: 1,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  itemText: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: CHECKBOX_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.savings, backgroundColor: colors.savings },
}))

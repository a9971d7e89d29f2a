import { StyleSheet } from 'react-native'
import { RADII, SPACING } from '../../theme/metrics'
import { FONTS } from '../../theme/typography'

export const CONTROL_HEIGHT = 60

export const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  rowText: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.sm },
  page: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    justifyContent: 'center',
    gap: SPACING.md,
  },
  stepText: { fontFamily: FONTS.serif },
  stepTimers: { marginTop: SPACING.sm, gap: SPACING.sm },
  finishTile: { alignSelf: 'center', borderRadius: RADII.pill },
  finishButton: { marginTop: SPACING.md },
  footer: { gap: SPACING.md },
  voiceStatus: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  notices: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  noticeActions: {
    marginLeft: -SPACING.sm,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  resumeNotice: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  ingredientSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ingredientRow: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
})

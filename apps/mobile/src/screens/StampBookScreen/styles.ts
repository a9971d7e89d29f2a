import { StyleSheet } from 'react-native'
import { RADII, SPACING } from '../../theme/metrics'

export const SLOT_GAP = SPACING.md

export const styles = StyleSheet.create({
  list: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  listHeader: { gap: SPACING.md },
  bookCard: {
    paddingVertical: 20,
    gap: SPACING.lg,
    borderRadius: RADII.largeCard,
  },
  bookHeading: { gap: 2 },
  grid: {
    alignSelf: 'center',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SLOT_GAP,
  },
  progress: { gap: SPACING.sm },
  celebrationArt: {
    height: 188,
    alignItems: 'center',
    justifyContent: 'center',
  },
  confettiPiece: {
    position: 'absolute',
    width: 7,
    height: 13,
    borderRadius: 2,
  },
  roundPiece: { width: 9, height: 9, borderRadius: RADII.pill },
})

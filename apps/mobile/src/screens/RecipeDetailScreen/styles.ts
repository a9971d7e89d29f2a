import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  placeholder: { gap: SPACING.md },
  heading: { gap: SPACING.sm },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  sourceLink: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  sourceName: { flexShrink: 1 },
  hintButton: { marginTop: SPACING.sm },
})

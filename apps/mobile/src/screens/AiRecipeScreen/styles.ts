import { StyleSheet } from 'react-native'
import { BUTTON_HEIGHT, SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  intro: { marginBottom: SPACING.xs, gap: SPACING.xs },
  cravingInput: { minHeight: 48 },
  cancelButton: { alignSelf: 'center', marginTop: SPACING.lg },
  editButton: { paddingHorizontal: SPACING.md },
  previewHeading: {
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  resultActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  resultAction: { flexGrow: 1, minWidth: '40%', minHeight: BUTTON_HEIGHT },
})

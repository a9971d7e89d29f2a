import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  textArea: { minHeight: 66 },
  // A fixed height scrolls a long step, which would grow under the keyboard.
  stepText: { height: 132 },
  // Cancels the screen's gap, so that the title sits on the field below it.
  emptyList: { marginBottom: -SPACING.md },
  reorderHint: { marginBottom: SPACING.sm },
  groupName: { flex: 1 },
  sheetButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sheetButton: { flexGrow: 1, minWidth: '45%' },
})

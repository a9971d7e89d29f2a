import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'

export const styles = StyleSheet.create({
  textArea: { minHeight: 66 },
  stepText: { minHeight: 132 },
  reorderHint: { marginBottom: SPACING.sm },
  groupName: { flex: 1 },
  sheetButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sheetButton: { flexGrow: 1, minWidth: '45%' },
})

import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'

/** Short fields side by side, at equal widths. */
const FieldRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((field) => (
        <View key={field.key} style={styles.cell}>
          {field}
        </View>
      ))}
  </View>
)

export default FieldRow

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
})

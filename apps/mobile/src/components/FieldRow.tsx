import { Children, cloneElement, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'
import type { TextFieldProps } from './TextField'

/** Short fields side by side, at equal widths and heights. */
const FieldRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement<TextFieldProps>)
      .map((field) => cloneElement(field, { containerStyle: styles.field }))}
  </View>
)

export default FieldRow

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
})

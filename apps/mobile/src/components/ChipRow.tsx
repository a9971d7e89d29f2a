import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'

interface Props {
  /** Wraps onto more lines instead of scrolling to the screen's edges. */
  isWrapping?: boolean
  children: ReactNode
}

const ChipRow = ({ isWrapping, children }: Props) =>
  isWrapping ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )

export default ChipRow

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
})

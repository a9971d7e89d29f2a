import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../theme/metrics'

/** Holds an EmptyState or a QueryFallback in place of a screen's list. */
const ListFallback = ({ children }: { children: ReactNode }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
)

export default ListFallback

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
})

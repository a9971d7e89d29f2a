import { StyleSheet } from 'react-native'
import { SPACING } from '../theme/metrics'
import Text from './Text'

/** The line under a Sheet's title. It must be the sheet's first child. */
const SheetSubtitle = ({ text }: { text: string }) => (
  <Text color="textMuted" numberOfLines={2} style={styles.subtitle}>
    {text}
  </Text>
)

export default SheetSubtitle

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
})

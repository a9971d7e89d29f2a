import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'
import Text from './Text'

interface Props {
  title: string
  actions?: ReactNode
}

/** The large title of a tab. */
const TabHeader = ({ title, actions }: Props) => (
  <View style={styles.header}>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {actions}
  </View>
)

export default TabHeader

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
})

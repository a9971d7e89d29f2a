import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics'
import Text from './Text'

interface Props {
  title: string
  trailing?: ReactNode
}

const SectionHeader = ({ title, trailing }: Props) => (
  <View style={styles.header}>
    <Text role="heading" variant="section" style={styles.title}>
      {title}
    </Text>
    {trailing}
  </View>
)

export default SectionHeader

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { maxWidth: '100%' },
})

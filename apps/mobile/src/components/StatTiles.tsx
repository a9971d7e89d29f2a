import { StyleSheet, View } from 'react-native'
import type { ColorName } from '../theme/colors'
import { SPACING } from '../theme/metrics'
import Card from './Card'
import Text from './Text'

export interface Stat {
  label: string
  value: string
  color?: ColorName
}

/** A row of figures; tiles wrap when their values need the room. */
const StatTiles = ({ stats }: { stats: Stat[] }) => (
  <View style={styles.row}>
    {stats.map(({ label, value, color }) => (
      <Card key={label} accessible style={styles.tile}>
        <Text variant="section" color={color} align="center">
          {value}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {label}
        </Text>
      </Card>
    ))}
  </View>
)

export default StatTiles

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
})

import { View } from 'react-native'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../theme/theme'
import { useStyles } from './styles'

interface Props {
  bars: { label: string; amount: number; color: 'accent' | 'savings' }[]
  note?: string
}

/** Compares a few amounts as labelled horizontal bars. */
const AmountBars = ({ bars, note }: Props) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const { formatMoney } = useFormat()
  const maxAmount = Math.max(1, ...bars.map(({ amount }) => amount))

  return (
    <Card style={styles.barsCard}>
      {bars.map(({ label, amount, color }) => (
        <View key={label} accessible style={styles.bar}>
          <View style={styles.barLabels}>
            <Text>{label}</Text>
            <Text variant="bodyStrong" isTabular>
              {formatMoney(amount)}
            </Text>
          </View>
          <View style={styles.barTrack}>
            <View
              style={[
                styles.barFill,
                { flex: amount / maxAmount, backgroundColor: colors[color] },
              ]}
            />
          </View>
        </View>
      ))}
      {note && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  )
}

export default AmountBars

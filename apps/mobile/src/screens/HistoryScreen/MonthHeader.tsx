import { View } from 'react-native'
import SectionHeader from '../../components/SectionHeader'
import Text from '../../components/Text'
import { getMonthStart, type CalendarMonth } from '../../domain/calendar'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { styles } from './styles'

interface Props {
  month: CalendarMonth
  savings: number
}

const MonthHeader = ({ month, savings }: Props) => {
  const { formatDay, formatMoney } = useFormat()
  const isThisYear = useToday().slice(0, 4) === month.slice(0, 4)
  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        title={formatDay(
          getMonthStart(month),
          isThisYear ? 'monthLong' : 'monthYear'
        )}
        trailing={
          <Text variant="bodyStrong" color="savings" isTabular>
            {formatMoney(savings)}
          </Text>
        }
      />
    </View>
  )
}

export default MonthHeader

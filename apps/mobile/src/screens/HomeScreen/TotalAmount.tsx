import { useWindowDimensions } from 'react-native'
import { fitTextStyle } from '../../components/savings/fitTextStyle'
import Text from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { SPACING } from '../../theme/metrics'
import { TOTAL_CARD_PADDING } from './styles'
import { useCountUp } from './useCountUp'

/** Its own component, so that counting re-renders only this text. */
const TotalAmount = ({ total }: { total: number }) => {
  const { formatMoney } = useFormat()
  const { width, fontScale } = useWindowDimensions()
  const amount = useCountUp(total)
  const availableWidth = width - 2 * (SPACING.lg + TOTAL_CARD_PADDING)

  return (
    <Text
      testID="fitted-text"
      variant="total"
      color="onSavingsCard"
      style={fitTextStyle(
        'total',
        formatMoney(total),
        availableWidth,
        fontScale
      )}
    >
      {formatMoney(amount)}
    </Text>
  )
}

export default TotalAmount

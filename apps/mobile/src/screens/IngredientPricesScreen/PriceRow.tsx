import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import Row from '../../components/Row'
import Text from '../../components/Text'
import type { StoredPrice } from '../../database/prices/prices'
import { formatAmount } from '../../domain/ingredients/formatIngredient'
import { useFormat } from '../../hooks/useFormat'

interface Props {
  price: StoredPrice
  onPress: (price: StoredPrice) => void
}

const PriceRow = ({ price, onPress }: Props) => {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  const amount =
    price.unit === ''
      ? t('prices.itemCount', {
          count: price.quantity,
          amount: formatAmount(price),
        })
      : formatAmount(price)
  const cost = formatMoney(price.price)
  return (
    <Row
      title={price.name.charAt(0).toUpperCase() + price.name.slice(1)}
      subtitle={amount}
      accessibilityLabel={[price.name, amount, cost].join(', ')}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {cost}
        </Text>
      }
      onPress={() => onPress(price)}
    />
  )
}

export default memo(PriceRow)

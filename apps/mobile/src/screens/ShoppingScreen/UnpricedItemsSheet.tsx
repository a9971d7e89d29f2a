import { useTranslation } from 'react-i18next'
import Notice from '../../components/Notice'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import { isUnpriced } from '../../domain/shopping/itemCost'
import {
  formatItem,
  formatItemAmount,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem'

interface Props {
  items: ShoppingItem[]
  onSelect: (itemId: string) => void
  onClose: () => void
}

const UnpricedItemsSheet = ({ items, onSelect, onClose }: Props) => {
  const { t } = useTranslation()
  const unpricedItems = items.filter(isUnpriced)
  return (
    <Sheet title={t('shopping.total.unpricedTitle')} onClose={onClose}>
      <Text color="textMuted">{t('shopping.total.unpricedMessage')}</Text>
      {unpricedItems.length === 0 && (
        <Notice tone="savings" message={t('shopping.total.allPriced')} />
      )}
      <RowGroup>
        {unpricedItems.map((item) => (
          <Row
            key={item.id}
            title={item.name}
            value={formatItemAmount(item)}
            accessibilityLabel={formatItem(item)}
            onPress={() => onSelect(item.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

export default UnpricedItemsSheet

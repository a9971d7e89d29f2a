import { useTranslation } from 'react-i18next'
import PriceForm from '../../components/recipes/PriceForm'
import Sheet from '../../components/Sheet'
import {
  getPricedAmount,
  getPurchasedQuantity,
} from '../../domain/shopping/itemCost'
import {
  formatItem,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem'

interface Props {
  item: ShoppingItem
  /** Called after a save too. */
  onClose: () => void
}

const ItemPriceSheet = ({ item, onClose }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet title={t('prices.priceOf', { name: item.name })} onClose={onClose}>
      <PriceForm
        // An edit of the item's line can arrive after the sheet has opened.
        key={formatItem(item)}
        ingredient={getPricedAmount(item)}
        purchasedQuantity={getPurchasedQuantity(item)}
        onSaved={onClose}
      />
    </Sheet>
  )
}

export default ItemPriceSheet

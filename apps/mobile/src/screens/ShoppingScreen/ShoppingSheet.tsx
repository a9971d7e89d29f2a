import PriceSheet from '../../components/recipes/PriceSheet'
import type { ShoppingList } from '../../database/shopping/shoppingList'
import { getPricedAmount } from '../../domain/shopping/itemCost'
import AisleSheet from './AisleSheet'
import ItemSheet from './ItemSheet'
import StaplesSheet from './StaplesSheet'
import UnpricedItemsSheet from './UnpricedItemsSheet'

export type OpenSheet =
  | { name: 'staples' }
  | { name: 'unpriced' }
  | { name: 'item' | 'aisle'; itemId: string }
  | { name: 'price'; itemId: string; nextSheet?: OpenSheet }

interface Props {
  sheet: OpenSheet
  list: ShoppingList
  onChange: (sheet: OpenSheet | null) => void
}

/** The one sheet that is open over the Shopping list. */
const ShoppingSheet = ({ sheet, list, onChange }: Props) => {
  const closeSheet = (): void => onChange(null)

  if (sheet.name === 'staples') {
    return <StaplesSheet staples={list.staples} onClose={closeSheet} />
  }
  if (sheet.name === 'unpriced') {
    return (
      <UnpricedItemsSheet
        items={list.items}
        onSelect={(itemId) =>
          onChange({ name: 'price', itemId, nextSheet: sheet })
        }
        onClose={closeSheet}
      />
    )
  }

  const { itemId } = sheet
  const item = list.items.find(({ id }) => id === itemId)
  if (!item) return null
  switch (sheet.name) {
    case 'aisle':
      return <AisleSheet item={item} onClose={closeSheet} />
    case 'price':
      return (
        <PriceSheet
          ingredient={getPricedAmount(item)}
          onClose={() => onChange(sheet.nextSheet ?? null)}
        />
      )
    case 'item':
      return (
        <ItemSheet
          item={item}
          onChooseAisle={() => onChange({ name: 'aisle', itemId })}
          onSetPrice={() => onChange({ name: 'price', itemId })}
          onClose={closeSheet}
        />
      )
  }
}

export default ShoppingSheet

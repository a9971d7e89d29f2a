import { useState } from 'react'
import type { CalendarDay } from '../../domain/calendar'
import { useGetShoppingListQuery } from '../../store/shopping'
import AisleSheet from './AisleSheet'
import ItemPriceSheet from './ItemPriceSheet'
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
  /** Read once, so the sheet stays open when the week ends at midnight. */
  initialWeekStart: CalendarDay
  onChange: (sheet: OpenSheet | null) => void
}

/** The one sheet that is open over the Shopping list. */
const ShoppingSheet = ({ sheet, initialWeekStart, onChange }: Props) => {
  const [weekStart] = useState(initialWeekStart)
  const { data: list } = useGetShoppingListQuery(weekStart)
  const closeSheet = (): void => onChange(null)

  if (!list) return null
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
        <ItemPriceSheet
          item={item}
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

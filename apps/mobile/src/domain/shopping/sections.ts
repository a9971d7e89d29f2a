import { AISLES, type Aisle } from './aisle'
import type { ShoppingItem } from './shoppingItem'

export type SectionName = Aisle | 'basket'

export interface ShoppingSection {
  name: SectionName
  items: ShoppingItem[]
}

const SECTION_NAMES: SectionName[] = [...AISLES, 'basket']

const compareText = (left: string, right: string): number =>
  Number(left > right) - Number(left < right)

/** Sorts by name, which keeps the different units of one name adjacent. */
const compareItems = (left: ShoppingItem, right: ShoppingItem): number =>
  compareText(left.nameKey, right.nameKey) || compareText(left.unit, right.unit)

/** Groups by aisle, with the basket last and no empty section. */
export const groupItems = (
  items: ShoppingItem[],
  isInBasket = (item: ShoppingItem): boolean => item.isChecked
): ShoppingSection[] => {
  const sortedItems = [...items].sort(compareItems)
  return SECTION_NAMES.map((name) => ({
    name,
    items: sortedItems.filter(
      (item) => (isInBasket(item) ? 'basket' : item.aisle) === name
    ),
  })).filter((section) => section.items.length > 0)
}

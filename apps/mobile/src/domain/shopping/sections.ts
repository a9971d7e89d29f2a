import { AISLES, type Aisle } from './aisle'
import type { ShoppingItem } from './shoppingItem'

export type SectionName = Aisle | 'basket'

export interface ShoppingSection {
  name: SectionName
  items: ShoppingItem[]
}

const SECTION_NAMES: SectionName[] = [...AISLES, 'basket']

const compareText = (a: string, b: string): number =>
  Number(a > b) - Number(a < b)

/** Sorts by name, which keeps the different units of one name adjacent. */
const compareItems = (a: ShoppingItem, b: ShoppingItem): number =>
  compareText(a.nameKey, b.nameKey) || compareText(a.unit, b.unit)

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

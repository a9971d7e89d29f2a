import type { Amount } from '../ingredients/ingredient'
import { needsPrice } from '../ingredients/ingredientKey'
import { isCountUnit } from '../ingredients/units'
import {
  getLineCost,
  type CostableLine,
  type CostTally,
  type PricesByKey,
} from '../prices/ingredientPrice'
import type { ShoppingItem, UnresolvedItem } from './shoppingItem'

/** Returns the amount to price. A manual item with no quantity is one item. */
export const getPricedAmount = ({
  source,
  name,
  quantity,
  quantityMax,
  unit,
  packageSize,
}: UnresolvedItem): Amount & { name: string } => ({
  name,
  quantity: source === 'manual' ? (quantity ?? 1) : quantity,
  quantityMax,
  unit,
  packageSize,
})

/**
 * Returns the quantity that a price is likely for. A planned weight or volume
 * is what the recipes use, which says nothing about the package that is sold.
 */
export const getPurchasedQuantity = (item: UnresolvedItem): number | null =>
  item.source === 'manual' || isCountUnit(item.unit)
    ? (item.quantityMax ?? item.quantity)
    : null

/** Typed costs win; the remaining quantity is costed at its remembered price. */
export const getItemCost = (
  item: UnresolvedItem,
  prices: PricesByKey
): number | null => {
  const amount = getPricedAmount(item)
  if (item.source === 'manual') return getLineCost(amount, prices)

  const { quantity, typed } = item
  if (typed.isComplete) return typed.cost
  if (quantity === null) return null
  const remainder: CostableLine = {
    ...amount,
    quantity: quantity - typed.quantity,
  }
  const remainderCost = getLineCost(remainder, prices)
  return remainderCost === null ? null : typed.cost + remainderCost
}

export const isUnpriced = (item: ShoppingItem): boolean =>
  item.cost === null && needsPrice(getPricedAmount(item))

export const tallyItemCosts = (items: ShoppingItem[]): CostTally => {
  const costs = items.flatMap(({ cost }) => cost ?? [])
  return {
    knownSum: costs.reduce((sum, cost) => sum + cost, 0),
    pricedCount: costs.length,
    lineCount: costs.length + items.filter(isUnpriced).length,
  }
}

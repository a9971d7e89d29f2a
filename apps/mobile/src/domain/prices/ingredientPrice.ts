import type { ParsedIngredient } from '../ingredients/ingredient'
import { getIngredientKey, needsPrice } from '../ingredients/ingredientKey'
import { convertToBaseQuantity, getUnitDimension } from '../ingredients/units'

/** What an amount of an ingredient costs: "rice, 1 kg, 2.40". */
export interface IngredientPrice {
  name: string
  packageSize: string | null
  quantity: number
  unit: string
  /** The price of `quantity`, in hundredths. */
  price: number
}

/** Remembered prices by `getPriceKey`. */
export type PricesByKey = Record<string, IngredientPrice>

/** A recipe's ingredient or a shopping item. `cost` is a typed cost. */
export type CostableLine = Pick<
  ParsedIngredient,
  'name' | 'quantity' | 'unit'
> &
  Partial<Pick<ParsedIngredient, 'quantityMax' | 'packageSize'>> & {
    cost?: number | null
  }

export interface CostTally {
  /** The sum of the priced lines, in hundredths. */
  knownSum: number
  pricedCount: number
  /** The lines that have a cost or need one. */
  lineCount: number
}

/**
 * An ingredient has one price by weight, one by volume and one for each count
 * unit, so a price never converts between them.
 */
export const getPriceKey = (
  line: Pick<CostableLine, 'name' | 'unit' | 'packageSize'>
): string => `${getIngredientKey(line)}#${getUnitDimension(line.unit)}`

/** Returns grams, millilitres or a count; a range gives its upper bound. */
export const getBaseQuantity = (line: CostableLine): number =>
  convertToBaseQuantity(line.quantityMax ?? line.quantity ?? 0, line.unit)

/** Returns the typed cost, else the cost at the remembered price, else null. */
export const getLineCost = (
  line: CostableLine,
  prices: PricesByKey
): number | null => {
  if (typeof line.cost === 'number') return line.cost
  const price = needsPrice(line) ? prices[getPriceKey(line)] : undefined
  if (price === undefined) return null
  return Math.round(
    (price.price * getBaseQuantity(line)) / getBaseQuantity(price)
  )
}

export const tallyCosts = (
  lines: readonly CostableLine[],
  prices: PricesByKey
): CostTally => {
  const tally = { knownSum: 0, pricedCount: 0, lineCount: 0 }
  for (const line of lines) {
    const cost = getLineCost(line, prices)
    if (cost !== null || needsPrice(line)) tally.lineCount += 1
    if (cost !== null) tally.pricedCount += 1
    tally.knownSum += cost ?? 0
  }
  return tally
}

/**
 * Returns the price that the typed cost of `line` implies. A cost of 0, such
 * as for herbs from the garden, says nothing about other recipes.
 */
export const derivePrice = (line: CostableLine): IngredientPrice | null => {
  const quantity = line.quantityMax ?? line.quantity
  if (!line.cost || !quantity || !needsPrice(line)) return null
  const { name, unit, packageSize = null, cost } = line
  return { name, packageSize, quantity, unit, price: cost }
}

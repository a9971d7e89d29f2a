import { sql } from 'drizzle-orm'
import {
  derivePrice,
  getBaseQuantity,
  getLineCost,
  getPriceKey,
  type CostableLine,
  type IngredientPrice,
  type PricesByKey,
} from '../../domain/prices/ingredientPrice'
import { foldText } from '../../domain/text'
import type { Transaction } from '../database'
import { containsWords, isAnyOf } from '../conditions'
import { insertRows } from '../insertRows'
import { changedPrices, ingredientPrices } from '../schema'

export const PRICE_PAGE_SIZE = 50

export interface StoredPrice extends IngredientPrice {
  key: string
}

const PRICE_COLUMNS = {
  key: ingredientPrices.key,
  name: ingredientPrices.name,
  packageSize: ingredientPrices.packageSize,
  quantity: ingredientPrices.quantity,
  unit: ingredientPrices.unit,
  price: ingredientPrices.price,
}

export const derivePriceColumns = (
  price: IngredientPrice
): { key: string; nameKey: string; baseQuantity: number } => ({
  key: getPriceKey(price),
  nameKey: foldText(price.name),
  baseQuantity: getBaseQuantity(price),
})

/** Returns the remembered prices among `keys`, which `getPriceKey` gives. */
export const getPrices = async (
  transaction: Transaction,
  keys: readonly string[]
): Promise<PricesByKey> => {
  const rows = await transaction
    .select(PRICE_COLUMNS)
    .from(ingredientPrices)
    .where(isAnyOf(ingredientPrices.key, keys))
  return Object.fromEntries(rows.map((row) => [row.key, row]))
}

export const listPrices = (
  transaction: Transaction,
  searchText: string,
  pageIndex: number
): Promise<StoredPrice[]> =>
  transaction
    .select(PRICE_COLUMNS)
    .from(ingredientPrices)
    .where(containsWords(ingredientPrices.nameKey, searchText))
    .orderBy(ingredientPrices.nameKey, ingredientPrices.key)
    .limit(PRICE_PAGE_SIZE)
    .offset(pageIndex * PRICE_PAGE_SIZE)

export const deletePrices = async (
  transaction: Transaction,
  keys: readonly string[]
): Promise<void> => {
  await transaction
    .delete(ingredientPrices)
    .where(isAnyOf(ingredientPrices.key, keys))
  await transaction.run(
    sql`INSERT OR REPLACE INTO ${changedPrices} (key) SELECT value FROM json_each(${JSON.stringify(keys)})`
  )
}

/** Stores each price in place of any with the same key; the last one wins. */
export const savePrices = async (
  transaction: Transaction,
  prices: readonly IngredientPrice[],
  now: Date
): Promise<void> => {
  if (prices.length === 0) return
  const rowsByKey = new Map(
    prices.map((price) => {
      const derived = derivePriceColumns(price)
      return [
        derived.key,
        { ...price, ...derived, updatedAt: now.toISOString() },
      ]
    })
  )
  await deletePrices(transaction, [...rowsByKey.keys()])
  await insertRows(transaction, ingredientPrices, [...rowsByKey.values()])
}

/**
 * Remembers the prices that the typed costs of `lines` imply. A price that
 * already gives the typed cost stays, so "1 kg" does not turn into "200 g".
 */
export const learnPrices = async (
  transaction: Transaction,
  lines: readonly CostableLine[],
  now: Date
): Promise<void> => {
  if (lines.length === 0) return
  const prices = await getPrices(transaction, lines.map(getPriceKey))
  const learnedPrices = lines
    .filter(
      (line) => getLineCost({ ...line, cost: null }, prices) !== line.cost
    )
    .flatMap((line) => derivePrice(line) ?? [])
  await savePrices(transaction, learnedPrices, now)
}

import type { Amount, QuantityRange } from './ingredient'
import { getPluralUnit } from './units'

const DECIMAL_UNITS = new Set('mg g dkg kg ml cl dl l mm cm'.split(' '))
const UNITS_BEFORE_QUANTITY = new Set(['大さじ', '小さじ'])
const FRACTIONS: readonly (readonly [value: number, glyph: string])[] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
]
/** Accepts 0.33 as ⅓ and 0.66 as ⅔. */
const FRACTION_TOLERANCE = 0.011

export type FormattableAmount = Pick<Amount, 'quantity' | 'unit'> &
  Partial<Amount>

function formatDecimal(quantity: number): string {
  if (quantity >= 100) return String(Math.round(quantity))
  return String(Number(quantity.toPrecision(quantity < 1 ? 2 : 3)))
}

/** Formats metric quantities as decimals and all others as kitchen fractions. */
export function formatQuantity(quantity: number, unit = ''): string {
  if (DECIMAL_UNITS.has(unit)) return formatDecimal(quantity)
  const integer = Math.floor(quantity)
  const fraction = FRACTIONS.find(
    ([value]) => Math.abs(quantity - integer - value) < FRACTION_TOLERANCE
  )
  return fraction ? `${integer || ''}${fraction[1]}` : formatDecimal(quantity)
}

export function formatQuantityRange(
  { quantity, quantityMax }: QuantityRange,
  unit = ''
): string {
  const lowerBound = formatQuantity(quantity, unit)
  const upperBound = formatQuantity(quantityMax ?? quantity, unit)
  return lowerBound === upperBound ? lowerBound : `${lowerBound}–${upperBound}`
}

/** Formats "1½ tbsp", "2–3" or "2 (14 oz) cans"; '' when there is no amount. */
export function formatAmount(
  { quantity, quantityMax = null, unit, packageSize }: FormattableAmount,
  unitAdjective = ''
): string {
  if (quantity === null) {
    const isSeveral = /few|several|couple/i.test(unitAdjective)
    return [packageSize, unitAdjective, isSeveral ? getPluralUnit(unit) : unit]
      .filter(Boolean)
      .join(' ')
  }
  const range = formatQuantityRange({ quantity, quantityMax }, unit)
  if (UNITS_BEFORE_QUANTITY.has(unit)) return unit + range
  const isPlural = (quantityMax ?? quantity) > 1 && range !== '1'
  return [
    range,
    packageSize && `(${packageSize})`,
    unitAdjective,
    isPlural ? getPluralUnit(unit) : unit,
  ]
    .filter(Boolean)
    .join(' ')
}

import type { Amount, QuantityRange } from './ingredient'
import { getPluralUnit } from './units'

const DECIMAL_UNITS = new Set('mg g dkg kg ml cl dl l mm cm'.split(' '))
const UNITS_BEFORE_QUANTITY = new Set(['大さじ', '小さじ'])
/** Eighths and thirds are both whole numbers of 24ths. */
const DENOMINATOR = 24
const GLYPHS_BY_NUMERATOR: Record<number, string> = {
  3: '⅛',
  6: '¼',
  8: '⅓',
  9: '⅜',
  12: '½',
  15: '⅝',
  16: '⅔',
  18: '¾',
  21: '⅞',
}
/** Accepts 0.33 as ⅓ and 0.66 as ⅔. */
const FRACTION_TOLERANCE = 0.011

export type FormattableAmount = Pick<Amount, 'quantity' | 'unit'> &
  Partial<Amount>

function formatDecimal(quantity: number): string {
  if (quantity >= 100) return String(Math.round(quantity))
  return String(Number(quantity.toPrecision(quantity < 1 ? 2 : 3)))
}

/** Formats metric quantities as decimals and all others as kitchen fractions. */
export function formatKitchenNumber(quantity: number, unit = ''): string {
  if (DECIMAL_UNITS.has(unit)) return formatDecimal(quantity)
  const numerator = Math.round(quantity * DENOMINATOR)
  const glyph = GLYPHS_BY_NUMERATOR[numerator % DENOMINATOR]
  const roundingError = Math.abs(quantity - numerator / DENOMINATOR)
  if (!glyph || roundingError >= FRACTION_TOLERANCE)
    return formatDecimal(quantity)
  return quantity < 1 ? glyph : Math.trunc(quantity) + glyph
}

export function formatQuantityRange(
  { quantity, quantityMax }: QuantityRange,
  unit = ''
): string {
  const lowerBound = formatKitchenNumber(quantity, unit)
  const upperBound = formatKitchenNumber(quantityMax ?? quantity, unit)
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

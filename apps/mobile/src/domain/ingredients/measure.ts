import {
  readFrenchTeaspoon,
  startsWithLargeAbbreviation,
} from './ambiguousUnits'
import {
  formatAmount,
  formatKitchenNumber,
  formatQuantityRange,
} from './formatAmount'
import type { Match, QuantityRange } from './ingredient'
import { readQuantity, readUpperBound } from './quantity'
import {
  convertToBaseQuantity,
  getUnitDimension,
  isCountUnit,
  readUnit,
} from './units'
import { APPROXIMATION, LENGTH_UNIT } from './vocabulary'

/** A weight or a volume. */
export type Measure = QuantityRange & { unit: string }

const APPROXIMATION_PATTERN = new RegExp(`^${APPROXIMATION}`, 'i')
const LENGTH_UNIT_PATTERN = new RegExp(
  `^${LENGTH_UNIT}(?:-(?:long|thick|wide|diameter))?`,
  'i'
)
const BRACKETED_PATTERN = /^(?:\( ?([^()]+?) ?\)|\[([^[\]]+)\]) ?/
/** Units that are written side by side as one amount: "1 lb 2 oz". */
const SUBUNITS = new Map([
  ['lb', 'oz'],
  ['pint', 'fl oz'],
  ['kg', 'g'],
])

export function removeApproximation(text: string): string {
  return text.replace(APPROXIMATION_PATTERN, '')
}

function readMeasureUnit(text: string): Match<string> | null {
  const unit = readUnit(text.replace(/^ ?-? ?/, ''))
  return unit && !isCountUnit(unit.value) ? unit : null
}

/** Reads the unit after `quantity` and converts the two into `targetUnit`. */
function readConvertedQuantity(
  quantity: Match<number>,
  targetUnit: string
): Match<number> | null {
  const unit = readMeasureUnit(quantity.rest)
  if (!unit || getUnitDimension(unit.value) !== getUnitDimension(targetUnit)) {
    return null
  }
  const baseQuantity = convertToBaseQuantity(quantity.value, unit.value)
  return {
    value: baseQuantity / convertToBaseQuantity(1, targetUnit),
    rest: unit.rest,
  }
}

/** Reads the "-500g" of "450g-500g". */
function addUpperBound({ value, rest }: Match<Measure>): Match<Measure> | null {
  const bound = rest.startsWith('or ') ? null : readUpperBound(rest)
  const converted = bound && readConvertedQuantity(bound, value.unit)
  if (!converted || converted.value <= value.quantity) return null
  return {
    value: { ...value, quantityMax: converted.value },
    rest: converted.rest,
  }
}

/** Reads the second part of "1 lb 2 oz" or "1 cup plus 2 tbsp". */
function addSecondPart({ value, rest }: Match<Measure>): Match<Measure> | null {
  const operator = /^(?:plus|and|\+) ?/i.exec(rest)?.[0] ?? ''
  const addend = readQuantity(rest.slice(operator.length))
  const converted =
    addend &&
    readConvertedQuantity(
      { value: addend.value.quantity, rest: addend.rest },
      value.unit
    )
  if (!addend || !converted) return null
  // Without an operator, "1 cup 240 ml" and "1 lb 16 oz" state one amount twice.
  const isRemainder =
    converted.value < 1 &&
    readMeasureUnit(addend.rest)?.value === SUBUNITS.get(value.unit)
  const sum = value.quantity + converted.value
  // "⅓ cup plus 1 tbsp" can be measured and "0.4 cup" cannot, so it stays apart.
  const isMeasurable = !formatKitchenNumber(sum, value.unit).includes('.')
  if (!isRemainder && !(operator && isMeasurable)) return null
  return {
    value: { ...value, quantity: sum },
    rest: converted.rest,
  }
}

/** Reads the grams of "1 kg 200 de bœuf", which have no unit. */
function addBareGrams({ value, rest }: Match<Measure>): Match<Measure> | null {
  const grams =
    value.unit === 'kg' && /^\d{3} (?=de |d['’]|di )/.exec(rest)?.[0]
  if (!grams) return null
  return {
    value: { ...value, quantity: value.quantity + Number(grams) / 1000 },
    rest: rest.slice(grams.length),
  }
}

/** Reads the end of "a cup and a half" or "1 taza y media". */
function addTrailingHalf({
  value,
  rest,
}: Match<Measure>): Match<Measure> | null {
  const half = /^(?:and a half|y medi[oa]|e me[iz]+[oa]|et demie?)\b ?/i.exec(
    rest
  )
  return (
    half && {
      value: { ...value, quantity: value.quantity + 0.5 },
      rest: rest.slice(half[0].length),
    }
  )
}

/** Reads a quantity with a weight or volume unit from the start of `text`. */
export function readMeasure(text: string): Match<Measure> | null {
  const quantity = readQuantity(removeApproximation(text))
  if (!quantity) return null
  const upperBound = quantity.value.quantityMax ?? quantity.value.quantity
  if (startsWithLargeAbbreviation(upperBound, quantity.rest)) return null
  const unit =
    readFrenchTeaspoon(upperBound, quantity.rest) ??
    readMeasureUnit(quantity.rest)
  if (!unit) return null
  const measure = {
    value: { ...quantity.value, unit: unit.value },
    rest: unit.rest,
  }
  if (quantity.value.quantityMax !== null) return measure
  return (
    addUpperBound(measure) ??
    addTrailingHalf(measure) ??
    addSecondPart(measure) ??
    addBareGrams(measure) ??
    measure
  )
}

/** Reads "2-inch", "5cm" or "9x13 in", and formats it in canonical form. */
export function readLength(text: string): Match<string> | null {
  const [widthText = '', width] = /^(\d+) ?[x×] ?(?=\d)/.exec(text) ?? []
  const quantity = readQuantity(text.slice(widthText.length))
  const unit = quantity && LENGTH_UNIT_PATTERN.exec(quantity.rest)
  if (!quantity || !unit) return null
  const unitName = unit[1]?.toLowerCase() ?? 'inch'
  const length = `${formatQuantityRange(quantity.value, unitName)} ${unitName}`
  return {
    value: width ? `${width}x${length}` : length,
    rest: quantity.rest.slice(unit[0].length).trimStart(),
  }
}

function readSize(text: string): Match<string> | null {
  const measure = readMeasure(text)
  if (!measure) return readLength(text)
  return { value: formatAmount(measure.value), rest: measure.rest }
}

function readBracketed(text: string): Match<string> | null {
  const match = BRACKETED_PATTERN.exec(text)
  if (!match) return null
  return { value: match.slice(1).join(''), rest: text.slice(match[0].length) }
}

/** Reads "/4oz" or "(120 g)", which repeats an amount in other units. */
export function readEquivalent(text: string): Match<string> | null {
  const bracketed = readBracketed(text)
  if (bracketed) return readSize(bracketed.value) && bracketed
  const sizeText = text.replace(/^(?:[/|]|or ) ?/, '')
  const size = sizeText === text ? readMeasure(text) : readSize(sizeText)
  if (!size) return null
  const length = sizeText.length - size.rest.length
  return { value: sizeText.slice(0, length).trim(), rest: size.rest }
}

/** Reads "14-ounce", "(14 oz)" or "400g/14oz" as the size of one item. */
export function readPackageSize(text: string): Match<string> | null {
  const bracketed = readBracketed(text)
  if (/\btotal\b/i.test(bracketed?.value ?? '')) return null
  const size = readSize(bracketed?.value ?? text)
  if (!size) return null
  const { rest } = bracketed ?? size
  return { value: size.value, rest: readEquivalent(rest)?.rest ?? rest }
}

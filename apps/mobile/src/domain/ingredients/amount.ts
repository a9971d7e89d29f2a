import { formatAmount, formatQuantityRange } from './formatAmount'
import type { Amount, Match, QuantityRange } from './ingredient'
import { readQuantity, readUpperBound } from './quantity'
import {
  convertToBaseQuantity,
  getUnitDimension,
  isContainerUnit,
  isCountUnit,
  readUnit,
} from './units'
import {
  APPROXIMATION,
  PREPARATION_ADVERB,
  PREPARATION_VERB,
  SIZE_WORD,
  UNIT_ADJECTIVE,
} from './vocabulary'

/** A weight or a volume. */
export type Measure = QuantityRange & { unit: string }

export interface AmountWithNotes extends Amount {
  /** Words that describe the unit, such as "heaped". */
  unitAdjective: string | null
  /** The same amount in other units, such as "4oz" in "100g/4oz". */
  equivalent: string | null
}

export const NO_AMOUNT: AmountWithNotes = {
  quantity: null,
  quantityMax: null,
  unit: '',
  packageSize: null,
  unitAdjective: null,
  equivalent: null,
}

const APPROXIMATION_PATTERN = new RegExp(`^${APPROXIMATION}`, 'i')
const UNIT_ADJECTIVES_PATTERN = new RegExp(
  `^(?:(?:${SIZE_WORD}|${UNIT_ADJECTIVE}|${PREPARATION_ADVERB}|${PREPARATION_VERB}),?[ -]){1,4}`,
  'i'
)
const LENGTH_UNIT_PATTERN =
  /^[ -]{0,2}(?:(cm|mm)\b|inch(?:es)?\b|in\b\.?|["”″]|'')(?:-(?:long|thick|wide))?/i
/** Foods whose name starts with a count unit. */
const UNIT_LIKE_NAME_PATTERN =
  /^(?:rib (?:eye|roast|chop|steak)|(?:strip|cube) (?:steak|loin)|stem ginger|leaf (?:lettuce|gelatin)|pound cake|sheet (?:pan|cake)|st\.? louis)/i

function readMeasureUnit(text: string): Match<string> | null {
  const unit = readUnit(text.replace(/^ ?-? ?/, ''))
  return unit && !isCountUnit(unit.value) ? unit : null
}

/** Adds a smaller part ("1 lb 2 oz") or an upper bound ("450g-500g"). */
function extendMeasure({ value, rest }: Match<Measure>): Match<Measure> {
  const upperBound = readUpperBound(rest)
  const addend = readQuantity(rest.replace(/^(?:plus|and|\+) ?/i, ''))
  const quantity = upperBound?.value ?? addend?.value.quantity
  const unit = readMeasureUnit((upperBound ?? addend)?.rest ?? '')
  if (
    quantity === undefined ||
    value.quantityMax !== null ||
    !unit ||
    getUnitDimension(unit.value) !== getUnitDimension(value.unit)
  ) {
    return { value, rest }
  }
  const unitRatio =
    convertToBaseQuantity(1, unit.value) / convertToBaseQuantity(1, value.unit)
  const converted = quantity * unitRatio
  if (upperBound && converted > value.quantity) {
    return { value: { ...value, quantityMax: converted }, rest: unit.rest }
  }
  // A part as large as the whole is an equivalent, as in "1 cup 240 ml".
  if (!upperBound && unitRatio < 1 && converted < value.quantity * 0.95) {
    const sum = value.quantity + converted
    return { value: { ...value, quantity: sum }, rest: unit.rest }
  }
  return { value, rest }
}

/** Reads a quantity with a weight or volume unit from the start of `text`. */
export function readMeasure(text: string): Match<Measure> | null {
  const quantity = readQuantity(text.replace(APPROXIMATION_PATTERN, ''))
  const unit = quantity && readMeasureUnit(quantity.rest)
  if (!quantity || !unit) return null
  return extendMeasure({
    value: { ...quantity.value, unit: unit.value },
    rest: unit.rest,
  })
}

function readLength(text: string): Match<string> | null {
  const quantity = readQuantity(text)
  const unit = quantity && LENGTH_UNIT_PATTERN.exec(quantity.rest)
  if (!quantity || !unit) return null
  const unitName = unit[1]?.toLowerCase() ?? 'inch'
  return {
    value: `${formatQuantityRange(quantity.value, unitName)} ${unitName}`,
    rest: quantity.rest.slice(unit[0].length).trimStart(),
  }
}

/** Reads a weight, volume or length, and formats it in its canonical form. */
function readSize(text: string): Match<string> | null {
  const measure = readMeasure(text)
  if (!measure) return readLength(text)
  return { value: formatAmount(measure.value), rest: measure.rest }
}

/** Reads "/4oz" or "(120 g)", which repeats an amount in other units. */
function readEquivalent(text: string): Match<string> | null {
  const bracketed = /^[([] ?([^()[\]]+?) ?[)\]] ?/.exec(text)
  if (bracketed?.[1] && readSize(bracketed[1])) {
    return { value: bracketed[1], rest: text.slice(bracketed[0].length) }
  }
  const afterSeparator = text.replace(/^(?:[/|]|or ) ?/, '')
  const size = readSize(afterSeparator)
  if (!size) return null
  const length = afterSeparator.length - size.rest.length
  return { value: afterSeparator.slice(0, length).trim(), rest: size.rest }
}

/** Reads "14-ounce", "(14 oz)" or "400g/14oz" as the size of one item. */
export function readPackageSize(text: string): Match<string> | null {
  const bracketed = /^[([] ?([^()[\]]+)[)\]] ?/.exec(text)
  const size = readSize(bracketed?.[1] ?? text)
  if (!size) return null
  const rest = bracketed ? text.slice(bracketed[0].length) : size.rest
  return { value: size.value, rest: readEquivalent(rest)?.rest ?? rest }
}

function readDescribedUnit(
  text: string
): Match<Pick<AmountWithNotes, 'unit' | 'unitAdjective'>> | null {
  const adjectives = UNIT_ADJECTIVES_PATTERN.exec(text)?.[0] ?? ''
  const unitText = text.slice(adjectives.length)
  const unit = UNIT_LIKE_NAME_PATTERN.test(unitText) ? null : readUnit(unitText)
  if (!unit) return null
  return {
    value: { unit: unit.value, unitAdjective: adjectives.trim() || null },
    rest: unit.rest,
  }
}

/** Reads what follows a count: a package size, a unit and an equivalent. */
function readAfterCount(
  count: Partial<QuantityRange>,
  text: string
): Match<AmountWithNotes> {
  const size = readPackageSize(text)
  const unit = readDescribedUnit(size?.rest ?? text)
  const value = { ...NO_AMOUNT, ...count, ...unit?.value }
  const rest = unit?.rest ?? size?.rest ?? text
  const packageSize =
    size?.value ??
    (isContainerUnit(value.unit) ? readPackageSize(rest)?.value : null)
  const equivalent = unit && readEquivalent(rest)
  return {
    value: {
      ...value,
      packageSize: packageSize ?? null,
      equivalent: packageSize ? null : (equivalent?.value ?? null),
    },
    rest: equivalent?.rest ?? rest,
  }
}

function readNumberedAmount(text: string): Match<AmountWithNotes> | null {
  const measure = readMeasure(text)
  if (measure) {
    const equivalent = readEquivalent(measure.rest)
    const rest = equivalent?.rest ?? measure.rest
    // "400g tin" is one tin of that size.
    const container = readUnit(rest)
    if (container && isContainerUnit(container.value)) {
      return readAfterCount({ quantity: 1 }, text)
    }
    const value = { ...NO_AMOUNT, ...measure.value }
    return { value: { ...value, equivalent: equivalent?.value ?? null }, rest }
  }
  if (readLength(text)) {
    const amount = readAfterCount({}, text)
    const quantity = amount.value.unit ? 1 : null
    return { value: { ...amount.value, quantity }, rest: amount.rest }
  }

  const count = readQuantity(text)
  // "2% milk", "7-Up", "00 flour" and "half and half" start with no quantity.
  if (!count || /^(?: ?%|-\p{L}| (?:and|&) half| spice)/iu.test(count.rest)) {
    return null
  }
  if (text.startsWith('00')) return null
  const dozen = /^ (?:a )?dozen\b/i.exec(count.rest)?.[0] ?? ''
  const factor = dozen ? 12 : 1
  const { quantity, quantityMax } = count.value
  return readAfterCount(
    {
      quantity: quantity * factor,
      quantityMax: quantityMax && quantityMax * factor,
    },
    count.rest
      .slice(dozen.length)
      .replace(/^ ?(?:[x×*](?=[ \d])|- |(?:of )?an? |(?:of|de) )? ?/i, '')
  )
}

/** Reads the amount at the start of normalised `text`. */
export function readLeadingAmount(text: string): Match<AmountWithNotes> | null {
  const exactText = text.replace(APPROXIMATION_PATTERN, '')
  const article = /^an? (?!few|little|couple|bit)/i.exec(exactText)?.[0]
  if (article) {
    const rest = exactText.slice(article.length)
    return /^(?:half|dozen) /i.test(rest)
      ? readNumberedAmount(rest.replace(/^dozen/i, '12'))
      : readAfterCount({ quantity: 1 }, rest)
  }
  const numberedAmount = readNumberedAmount(exactText)
  if (numberedAmount) return numberedAmount

  // Without a number, short spellings such as "el" and "c" are ordinary words.
  const amount = readAfterCount({}, text)
  const { unit } = amount.value
  const isUnitWord = text.length - amount.rest.length > 'tsp'.length
  return unit.length >= 3 && isUnitWord ? amount : null
}

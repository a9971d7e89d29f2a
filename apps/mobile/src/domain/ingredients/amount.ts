import { readForeignNumber } from './foreignNumbers'
import type { Amount, Match, QuantityRange } from './ingredient'
import {
  type Measure,
  readEquivalent,
  readLength,
  readMeasure,
  readPackageSize,
  removeApproximation,
} from './measure'
import { readNumber, readQuantity } from './quantity'
import { isContainerUnit, readUnit } from './units'
import {
  LENGTH_MEASURED_FOOD,
  PREPARATION_ADVERB,
  PREPARATION_VERB,
  SIZE_WORD,
  UNIT_ADJECTIVE,
  UNMEASURED_AMOUNT,
} from './vocabulary'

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

const UNIT_ADJECTIVES_PATTERN = new RegExp(
  `^(?:(?:${SIZE_WORD}|${UNIT_ADJECTIVE}|${PREPARATION_ADVERB}|${PREPARATION_VERB}|${UNMEASURED_AMOUNT}),?[ -]){1,4}`,
  'i'
)
const ADJECTIVE_BEFORE_NUMBER_PATTERN = new RegExp(
  `^(?:an? )?(${UNIT_ADJECTIVE}) (?=[\\d¼-¾⅐-⅞])`,
  'i'
)
/** Foods whose name starts with a unit. */
const UNIT_LIKE_NAME_PATTERN =
  /^(?:rib (?:eye|roast|chop|steak)|(?:strip|cube) (?:steak|loin)|stem ginger|leaf (?:lettuce|gelatin)|pound cake|sheet (?:pan|cake)|st\.? louis|glass noodle|bar sugar|brick pastry|gram (?:flour|dal)|pot (?:roast|barley|sticker|cheese|liquor)|bottle gourd)/i
/** Follows a number that is part of a name: "2% milk", "7-Up", "five spice". */
const NUMBER_IN_NAME_PATTERN = /^(?: ?%|-\p{L}|:\d| (?:and|&) half| spice)/iu
const COUNT_SUFFIX_PATTERN =
  /^ ?(?:[x×*](?=[ \d])|[,+-] |(?:of )?an? |(?:of|de|each|ea|ish|or so) |(?:nos\.?|no\.)(?: |$))? ?/i
const TEMPERATURE_PATTERN = /^\d+ ?[°º]|^\d{3} ?(?:[CF]|degrees)\b(?!\.? ?c\b)/i
const DOZEN_PATTERN =
  /^ (?:a )?(?:dozen|doz\.?|dutzend|douzaines?|docenas?|dúzias?)(?= |$)/i
const LENGTH_MEASURED_PATTERN = new RegExp(LENGTH_MEASURED_FOOD, 'i')
/** Joins a count and a size: "2-14 oz cans", "half a 400 g tin". */
const COUNT_SEPARATOR_PATTERN = /^ ?(?:- ?|a )/
/** A wider range is a count and a size: "2-14 oz cans", "2 - 200 g steaks". */
const MAX_RANGE_RATIOS = { container: 2, imperialWeight: 3, other: 20 }

function readUnitBeforeName(text: string): Match<string> | null {
  return UNIT_LIKE_NAME_PATTERN.test(text) ? null : readUnit(text)
}

function readDescribedUnit(
  text: string
): Match<Pick<AmountWithNotes, 'unit' | 'unitAdjective'>> | null {
  const adjectives = UNIT_ADJECTIVES_PATTERN.exec(text)?.[0] ?? ''
  const unitText = text.slice(adjectives.length)
  const unit = readUnitBeforeName(unitText)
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
  const sizeBeforeUnit = readPackageSize(text)
  const unit = readDescribedUnit(sizeBeforeUnit?.rest ?? text)
  const amount = { ...NO_AMOUNT, ...count, ...unit?.value }
  const rest = (unit ?? sizeBeforeUnit)?.rest ?? text
  const sizeAfterUnit = isContainerUnit(amount.unit)
    ? readPackageSize(rest)
    : null
  const packageSize = (sizeBeforeUnit ?? sizeAfterUnit)?.value
  if (packageSize) {
    return {
      value: { ...amount, packageSize },
      rest: sizeAfterUnit?.rest ?? rest,
    }
  }
  return unit ? addEquivalent({ value: amount, rest }) : { value: amount, rest }
}

function addEquivalent(amount: Match<AmountWithNotes>): Match<AmountWithNotes> {
  const equivalent = readEquivalent(amount.rest)
  if (!equivalent) return amount
  return {
    value: { ...amount.value, equivalent: equivalent.value },
    rest: equivalent.rest,
  }
}

function isCountAndSize(
  { quantity, quantityMax, unit }: Measure,
  separator: string,
  isContainer: boolean
): boolean {
  // "1/2-2 lb" is a range, unlike "half a 2 lb squash".
  const isFractionalBound =
    !Number.isInteger(quantity) && separator.includes('-')
  const unitKind =
    /^(?:oz|lb)$/.test(unit) && !isFractionalBound ? 'imperialWeight' : 'other'
  const maxRatio = MAX_RANGE_RATIOS[isContainer ? 'container' : unitKind]
  return quantityMax !== null && quantityMax > quantity * maxRatio
}

function readMeasuredAmount(
  measure: Match<Measure>,
  text: string
): Match<AmountWithNotes> {
  const amount = addEquivalent({
    value: { ...NO_AMOUNT, ...measure.value },
    rest: measure.rest,
  })
  const nextUnit = readUnitBeforeName(amount.rest)
  // Some sites repeat the unit in the name: "500 g g tomatoes".
  if (nextUnit?.value === measure.value.unit) {
    return { value: amount.value, rest: nextUnit.rest }
  }
  const isContainer = nextUnit !== null && isContainerUnit(nextUnit.value)
  const count = readNumber(text)
  const separator = COUNT_SEPARATOR_PATTERN.exec(count?.rest ?? '')?.[0]
  if (
    count &&
    separator &&
    isCountAndSize(measure.value, separator, isContainer)
  ) {
    const sizeText = count.rest.slice(separator.length)
    return readAfterCount({ quantity: count.value }, sizeText)
  }
  // "400g tin" is one tin of that size.
  return isContainer ? readAfterCount({ quantity: 1 }, text) : amount
}

function readCountedAmount(text: string): Match<AmountWithNotes> | null {
  const count = readQuantity(text)
  if (!count || NUMBER_IN_NAME_PATTERN.test(count.rest)) return null
  if (text.startsWith('00 ')) return null
  const dozen = DOZEN_PATTERN.exec(count.rest)?.[0] ?? ''
  const factor = dozen ? 12 : 1
  const { quantity, quantityMax } = count.value
  return readAfterCount(
    {
      quantity: quantity * factor,
      quantityMax: quantityMax && quantityMax * factor,
    },
    count.rest.slice(dozen.length).replace(COUNT_SUFFIX_PATTERN, '')
  )
}

function readNumberedAmount(text: string): Match<AmountWithNotes> | null {
  if (TEMPERATURE_PATTERN.test(text)) return null
  const measure = readMeasure(text)
  if (measure) return readMeasuredAmount(measure, text)
  // "2 x 5cm pieces" is a count, while "9x13 inch" is one size.
  if (!readLength(text) || /^\d+ [x×] /.test(text)) {
    return readCountedAmount(text)
  }
  const { value, rest } = readAfterCount({}, text)
  return { value: { ...value, quantity: value.unit ? 1 : null }, rest }
}

/** Counts a length alone as one piece, if `name` is measured by length. */
export function countLengthAsPiece(
  amount: AmountWithNotes,
  name: string
): AmountWithNotes {
  const isLengthOnly =
    amount.quantity === null &&
    amount.unit === '' &&
    readLength(amount.packageSize ?? '') !== null
  return isLengthOnly && LENGTH_MEASURED_PATTERN.test(name)
    ? { ...amount, quantity: 1, unit: 'piece' }
    : amount
}

function readForeignAmount(text: string): Match<AmountWithNotes> | null {
  const number = readForeignNumber(text)
  return number && readNumberedAmount(`${number.value} ${number.rest}`)
}

/** Reads "pinch of salt" or "small bunch mint", which have no quantity. */
function readUnitOnlyAmount(text: string): Match<AmountWithNotes> | null {
  const amount = readAfterCount({}, text)
  // Without a number, short spellings such as "el" and "c" are ordinary words.
  const isShortSpelling = /^\p{L}{1,2}(?!\p{L})(?! few| couple)/u.test(text)
  const precedesQuantity = /^[\d¼-¾⅐-⅞]/.test(amount.rest)
  return amount.value.unit && !isShortSpelling && !precedesQuantity
    ? amount
    : null
}

/** Reads the amount at the start of normalised `text`. */
export function readLeadingAmount(text: string): Match<AmountWithNotes> | null {
  const exactText = removeApproximation(text).replace(/^[x×] ?(?=\d)/, '')

  const adjective = ADJECTIVE_BEFORE_NUMBER_PATTERN.exec(exactText)
  const describedAmount =
    adjective && readNumberedAmount(exactText.slice(adjective[0].length))
  if (describedAmount) {
    const unitAdjective = adjective[1]?.toLowerCase() ?? null
    const value = { ...describedAmount.value, unitAdjective }
    return { value, rest: describedAmount.rest }
  }

  const article = /^an? (?!few|little|couple|bit|gosto)/i.exec(exactText)?.[0]
  if (article)
    return readNumberedAmount(`one ${exactText.slice(article.length)}`)
  return (
    readNumberedAmount(exactText) ??
    readForeignAmount(exactText) ??
    readUnitOnlyAmount(text)
  )
}

import type { Match } from './ingredient'
import { convertToBaseQuantity, isCountUnit, readUnit } from './units'
import { LENGTH_UNIT, PORTION_NOUN, SIZE_WORD } from './vocabulary'

const GROUPED_PATTERN = /^([1-9]\d{0,2})([.,'’ ])(\d{3})(?![.,]?\d)/
const SPACED_DECIMAL_PATTERN = /^(?:0[.,] \d+|\d, (?:5|25|75))(?![\d.,/])/
/** The "-1.200" of "1.000-1.200 g", which stands between a number and its unit. */
const UPPER_BOUND_PATTERN = /^ ?(?:-|to|à|a|bis) ?\d[\d.,' ]*/
/** The "/14oz" of "400g/14oz can", and the "large" of "400 g large can". */
const BEFORE_CONTAINER_PATTERN = new RegExp(
  String.raw`^(?:/ ?[\d¼-¾ ]+(?:fl )?\p{L}+\.? |\([^()]*\) )?(?:${SIZE_WORD} )?`,
  'iu'
)
const PARTITIVE_PATTERN = /^(?:d[ei] |d['’])/i
const LENGTH_UNIT_PATTERN = new RegExp(`^${LENGTH_UNIT}`, 'i')
const PORTION_PATTERN = new RegExp(
  String.raw`^(?:canned |tinned |(?:[\p{L}-]+ ){0,3}${PORTION_NOUN}(s?)(?!\p{L}))`,
  'iu'
)

/** True when `text`, which follows a weight or a volume, names `count` items. */
function namesCountedItems(count: number, text: string): boolean {
  const itemText = text.replace(BEFORE_CONTAINER_PATTERN, '')
  const unit = readUnit(itemText)?.value
  // Ribs, leaves and stems are foods that are weighed together.
  if (unit && isCountUnit(unit) && !/^(?:rib|leaf|stem)$/.test(unit))
    return true
  const portion = PORTION_PATTERN.exec(itemText)
  // "1 200 g steak" is one steak, and "1 200 g steaks" is a total weight.
  return portion !== null && !(count === 1 && portion[1])
}

function readMeasureUnitAfterRange(text: string): Match<string> | null {
  const unit = readUnit(text.replace(UPPER_BOUND_PATTERN, ''))
  return unit && !isCountUnit(unit.value) ? unit : null
}

/** True when `text`, which follows a number, makes it the size of `count` items. */
export function startsWithItemSizeUnit(count: number, text: string): boolean {
  if (LENGTH_UNIT_PATTERN.test(text)) return true
  const unit = readMeasureUnitAfterRange(text.replace(/^-/, ''))
  return unit !== null && namesCountedItems(count, unit.rest)
}

/** Decides whether the separator in `match` of GROUPED_PATTERN groups digits. */
function isThousandsSeparator(match: RegExpExecArray, rest: string): boolean {
  const [, thousands = '', separator, units = ''] = match
  const unit = readMeasureUnitAfterRange(rest)
  if (separator === ' ') {
    if (units.startsWith('0') || rest === '') return true
    // In "farine T 55 500 g" the first number is a grade.
    if (!unit || thousands.length > 1) return false
    const count = Number(thousands)
    if (count === 1 && PARTITIVE_PATTERN.test(unit.rest)) return true
    // A total is a round number, unlike "2 250 g mozzarella", and has a space
    // before its unit too, unlike "1 500g pasta".
    const isRound = Number(units) % (count === 1 ? 50 : 500) === 0
    const isUnitAttached = /^\p{L}/u.test(rest)
    return isRound && !isUnitAttached && !namesCountedItems(count, unit.rest)
  }
  // Only grams and millilitres come in thousands: "1,500 kg" is 1.5 kg.
  return unit ? convertToBaseQuantity(1, unit.value) <= 1 : separator !== '.'
}

/** Reads "1,200 g", "1.200 g", "1'200 g" or "1 200 g" as 1200. */
export function readGroupedInteger(text: string): Match<number> | null {
  const match = GROUPED_PATTERN.exec(text)
  const rest = text.slice(match?.[0].length)
  return match && isThousandsSeparator(match, rest)
    ? { value: Number(match[0].replace(/\D/, '')), rest }
    : null
}

/** Reads "1, 5 kg", where a keyboard put a space after the decimal mark. */
export function readSpacedDecimal(text: string): Match<number> | null {
  const decimal = SPACED_DECIMAL_PATTERN.exec(text)?.[0]
  if (!decimal) return null
  const rest = text.slice(decimal.length)
  const unit = readMeasureUnitAfterRange(rest)
  const isMetric = unit !== null && /^(?:kg|d?l)$/.test(unit.value)
  return isMetric && !namesCountedItems(parseInt(decimal, 10), unit.rest)
    ? { value: Number(decimal.replace(/[.,] /, '.')), rest }
    : null
}

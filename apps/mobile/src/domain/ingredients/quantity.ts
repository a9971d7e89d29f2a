import type { Match, QuantityRange } from './ingredient'
import { normalizeLine } from './normalizeLine'
import {
  readGroupedInteger,
  readSpacedDecimal,
  startsWithItemSizeUnit,
} from './separatedNumber'
import { isCountUnit, readUnit } from './units'

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const DENOMINATORS: Record<string, number> = { half: 2, third: 3, quarter: 4 }

const VULGAR_FRACTION = '[¼-¾⅐-⅞]'
const FRACTION = String.raw`(?:${VULGAR_FRACTION}|\d{1,2} ?/ ?[1-9]\d?(?![\d.]))`
const MIXED_NUMBER_PATTERN = new RegExp(
  String.raw`^(?:(\d{1,4})(?: (?:and|e|y|et|und) | ?& ?|[ と-]|(?=${VULGAR_FRACTION})))?(${FRACTION})`
)
/** "11/2" and "1.1/2" are "1 1/2" that lost its space. */
const JOINED_MIXED_NUMBER_PATTERN =
  /^([1-9])[.,]?(1\/[2348]|2\/3|3\/4)(?![\d.])/
const DASHED_MIXED_NUMBER_PATTERN = new RegExp(`^([1-9]) ?- ?(${FRACTION})`)
const SLASHED_NUMBERS_PATTERN = /^(\d{1,4}) ?\/ ?(\d{1,4})(?![\d.])/
const DECIMAL_PATTERN = /^(?:\d{1,7}(?:[.,'’]\d+)?|[.,]\d+)(?!\d)/
const NUMBER_WORD_PATTERN = /^[a-z]+(?= |-and-|$)/i
/** "Quarter the onions" and "quarter pounder" hold no fraction. */
const FRACTION_WORD_PATTERN =
  /^(?:(?:a|(one|two|three))[ -])?(half|third|quarter(?! (?:the |and |pounder)))s?(?= |$)/i
const RANGE_SEPARATOR_PATTERN =
  /^ ?(?:-? ?(?:to|or) |[-~〜]|(?:bis|oder|à|a|até|ou|o|tot|till|til|do|до|или|ila|tai) ) ?/i

function evaluateFraction(fraction: string): number {
  // NFKC expands "½" to "1⁄2", with U+2044 as its slash.
  const [numerator, denominator] = fraction.normalize('NFKC').split(/[/⁄]/)
  return Number(numerator) / Number(denominator)
}

/** Returns 0 when `word` is not one of NUMBER_WORDS. */
function evaluateNumberWord(word: string): number {
  return NUMBER_WORDS.indexOf(word.toLowerCase()) + 1
}

/** Reads "half", "a quarter" or "two thirds". */
function readFractionWords(text: string): Match<number> | null {
  const [matchedText = '', numerator = 'one', word = ''] =
    FRACTION_WORD_PATTERN.exec(text) ?? []
  const denominator = DENOMINATORS[word.toLowerCase()]
  // "Two half chickens" is a count of halves.
  const isCount = denominator === 2 && evaluateNumberWord(numerator) > 1
  if (!denominator || isCount) return null
  return {
    value: evaluateNumberWord(numerator) / denominator,
    rest: text.slice(matchedText.length),
  }
}

/** Reads "10/12" or "200/250", whose slash separates the bounds of a range. */
function readSlashedRange(text: string): Match<QuantityRange> | null {
  const [matchedText = '', lower, upper] =
    SLASHED_NUMBERS_PATTERN.exec(text) ?? []
  const [quantity, quantityMax] = [Number(lower), Number(upper)]
  if (!(quantity >= 4 && quantityMax > quantity)) return null
  const rest = text.slice(matchedText.length)
  const isFraction =
    (quantity % 2 === 1 && [8, 16].includes(quantityMax)) ||
    (quantity < 10 && !isCountUnit(readUnit(rest)?.value ?? ''))
  return isFraction ? null : { value: { quantity, quantityMax }, rest }
}

/** Matches "1 - 1/2 cups", but not the count and size of "4 - 1/2 inch chops". */
function matchDashedMixedNumber(text: string): RegExpExecArray | null {
  const match = DASHED_MIXED_NUMBER_PATTERN.exec(text)
  if (!match) return null
  const rest = text.slice(match[0].length)
  return startsWithItemSizeUnit(Number(match[1]), rest) ? null : match
}

/** Reads one number, in digits or in English words. */
export function readNumber(text: string): Match<number> | null {
  const createMatch = (matchedText: string, value: number): Match<number> => ({
    value,
    rest: text.slice(matchedText.length),
  })

  const mixedNumber =
    JOINED_MIXED_NUMBER_PATTERN.exec(text) ??
    MIXED_NUMBER_PATTERN.exec(text) ??
    matchDashedMixedNumber(text)
  if (mixedNumber) {
    const [matchedText, integer = '0', fraction = ''] = mixedNumber
    return createMatch(
      matchedText,
      Number(integer) + evaluateFraction(fraction)
    )
  }
  const separatedNumber = readGroupedInteger(text) ?? readSpacedDecimal(text)
  if (separatedNumber) return separatedNumber
  const decimal = DECIMAL_PATTERN.exec(text)?.[0]
  if (decimal) return createMatch(decimal, Number(decimal.replace(/\D/, '.')))

  const word = NUMBER_WORD_PATTERN.exec(text)?.[0] ?? ''
  const wordValue = evaluateNumberWord(word)
  return (
    readFractionWords(text) ??
    (wordValue > 0 ? createMatch(word, wordValue) : null)
  )
}

function readAddend(text: string): Match<number> | null {
  const operator = /^(?: ?\+ ?|[ -](and)[ -])/i.exec(text)
  if (!operator) return null
  const addendText = text.slice(operator[0].length)
  return operator[1] ? readFractionWords(addendText) : readNumber(addendText)
}

/** Reads a number, or a sum such as "2/3 + 1/4" or "1 and a half". */
function readSum(text: string): Match<number> | null {
  const first = readNumber(text)
  // "Half and half" is cream.
  const second = first && !/^half and/i.test(text) && readAddend(first.rest)
  return second
    ? { value: first.value + second.value, rest: second.rest }
    : first
}

/** Reads a range separator and an upper bound from the start of `text`. */
export function readUpperBound(text: string): Match<number> | null {
  const separator = RANGE_SEPARATOR_PATTERN.exec(text)
  return separator && readNumber(text.slice(separator[0].length))
}

/** Reads a number or an ascending range from the start of normalised `text`. */
export function readQuantity(text: string): Match<QuantityRange> | null {
  const slashedRange = readSlashedRange(text)
  if (slashedRange) return slashedRange
  const lowerBound = readSum(text)
  if (!lowerBound) return null
  const upperBound = readUpperBound(lowerBound.rest)
  const isRange = upperBound !== null && upperBound.value > lowerBound.value
  return {
    value: {
      quantity: lowerBound.value,
      quantityMax: isRange ? upperBound.value : null,
    },
    rest: isRange ? upperBound.rest : lowerBound.rest,
  }
}

/** Parses a quantity field. Returns null unless `text` is a positive quantity. */
export function parseQuantityRange(text: string): QuantityRange | null {
  const match = readQuantity(normalizeLine(text))
  return match?.rest === '' && match.value.quantity > 0 ? match.value : null
}

import type { Match, QuantityRange } from './ingredient'
import { normalizeLine } from './normalizeLine'

const NUMBER_WORDS = new Map<string, number>([
  ...'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index): [string, number] => [word, index + 1]),
  ['half', 0.5],
])

const VULGAR_FRACTION = '[¼-¾⅐-⅞]'
const FRACTION = String.raw`(?:${VULGAR_FRACTION}|\d{1,2} ?/ ?[1-9]\d?(?![\d.]))`
const MIXED_NUMBER_PATTERN = new RegExp(
  String.raw`^(?:(\d{1,4})(?: (?:and|&|e|y|et) |[ と-]|(?=${VULGAR_FRACTION})))?(${FRACTION})`
)
/** "1.500 g" and "1,500 g" are thousands; "1.500 kg" and "1,500 kg" are not. */
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}(?:,\d{3}(?! ?(?:kg|kilo|l\b|lit))|\.\d{3}(?= ?(?:g|gr|gram\w*|ml)\b)| 000)(?![.,]?\d)/i
const DECIMAL_PATTERN = /^(?:\d{1,7}(?:[.,]\d+)?|[.,]\d+)(?!\d)/
const NUMBER_WORD_PATTERN = /^([a-z]+)( and a half)?(?= |$)/i
const RANGE_SEPARATOR_PATTERN =
  /^ ?(?:-? ?(?:to|or) |[-~〜]|(?:bis|à|a|ou|o|tot|till|til) ) ?/i

function evaluateFraction(fraction: string): number {
  // NFKC expands "½" to "1⁄2", with U+2044 as its slash.
  const [numerator, denominator] = fraction.normalize('NFKC').split(/[/⁄]/)
  return Number(numerator) / Number(denominator)
}

function readNumber(text: string): Match<number> | null {
  const createMatch = (matchedText: string, value: number): Match<number> => ({
    value,
    rest: text.slice(matchedText.length),
  })

  const mixedNumber = MIXED_NUMBER_PATTERN.exec(text)
  if (mixedNumber) {
    const [matchedText, integer = '0', fraction = ''] = mixedNumber
    return createMatch(
      matchedText,
      Number(integer) + evaluateFraction(fraction)
    )
  }
  const groupedInteger = GROUPED_INTEGER_PATTERN.exec(text)?.[0]
  if (groupedInteger) {
    return createMatch(groupedInteger, Number(groupedInteger.replace(/\D/, '')))
  }
  const decimal = DECIMAL_PATTERN.exec(text)?.[0]
  if (decimal) return createMatch(decimal, Number(decimal.replace(',', '.')))

  const [matchedText = '', word = '', half] =
    NUMBER_WORD_PATTERN.exec(text) ?? []
  const wordValue = NUMBER_WORDS.get(word.toLowerCase())
  if (wordValue === undefined) return null
  return createMatch(matchedText, half ? wordValue + 0.5 : wordValue)
}

/** Reads a number, or a sum such as "2/3 + 1/4". */
function readSum(text: string): Match<number> | null {
  const first = readNumber(text)
  const operator = first && /^ ?\+ ?/.exec(first.rest)
  const second = operator && readNumber(first.rest.slice(operator[0].length))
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
export function parseQuantity(text: string): QuantityRange | null {
  const match = readQuantity(normalizeLine(text))
  return match?.rest === '' && match.value.quantity > 0 ? match.value : null
}

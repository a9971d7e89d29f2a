import { HUNDREDTHS_PER_UNIT } from './currency'

export type AmountError =
  | 'blank'
  | 'negative'
  | 'notANumber'
  | 'misplacedSeparator'
  | 'tooManyDecimals'
  | 'tooLarge'

export type AmountResult =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: AmountError }

export interface AmountRules {
  /** The device region's decimal separator. */
  decimalSeparator: string
  /** The largest accepted amount, in hundredths. */
  limit: number
}

const MAX_TEXT_LENGTH = 40

/** Code points of zero in the Arabic-Indic, Persian and Devanagari scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966]

// The cent sign is excluded: "50¢" is not 50 units.
const CURRENCY_SYMBOL = '[a-z]{0,3}(?!¢)\\p{Sc}(?:us|ca|au)?'
/** Any three letters, except multipliers: "5 mil" and "50 cts" are not 5 and 50. */
const CURRENCY_CODE = '(?!mil|mio|mln|mrd|bil|tsd|lac|cts)[a-z]{3}'
const CURRENCY_NAME =
  'euros?|dollars?|pounds?|руб|грн|лв|kr|zł|kč|ft|rp|rs|rm|fr|tl'
const CURRENCY_ABBREVIATION = `(?:${CURRENCY_CODE}(?![a-z])|${CURRENCY_NAME})\\.?|s/|[r円元원]`
const CURRENCY_MARK = `(?:${CURRENCY_SYMBOL}|${CURRENCY_ABBREVIATION})`
const LEADING_CURRENCY = new RegExp(`^${CURRENCY_MARK}\\s*`, 'iu')
const TRAILING_CURRENCY = new RegExp(`\\s*${CURRENCY_MARK}$`, 'iu')

/** Digit groups of three, or of two before the last group as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{2,3}\1)*\d{3})$/

const convertDigit = (digit: string): string => {
  const codePoint = digit.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find(
    (start) => codePoint >= start && codePoint <= start + 9
  )
  return zero === undefined ? digit : String(codePoint - zero)
}

const normalizeNumberText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(/[٬’]/g, "'")
    .trim()
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1.$2')
    .replace(LEADING_CURRENCY, '')
    .replace(TRAILING_CURRENCY, '')
    // "12,-", "12:-" and "120/-" are whole amounts.
    .replace(/(?<=\d)[.,:/][-–—]{1,2}$/, '')

/** Returns the index of the decimal separator in `text`, or -1 without one. */
const findDecimalIndex = (text: string, regionSeparator: string): number => {
  const index = Math.max(
    ...['.', ',', '٫'].map((separator) => text.lastIndexOf(separator))
  )
  if (index < 0 || !GROUPED_INTEGER.test(text)) return index

  // "1,200" and "1.200" can be either; only the region can tell.
  const separator = text.charAt(index)
  const isOnlySeparator = text.indexOf(separator) === index
  return isOnlySeparator && separator === regionSeparator ? index : -1
}

/** Parses a typed or pasted price into hundredths. */
export const parseAmount = (text: string, rules: AmountRules): AmountResult => {
  if (text.trim() === '') return { error: 'blank' }
  if (text.length > MAX_TEXT_LENGTH) return { error: 'tooLarge' }
  // NFKC would turn "6½" and "6²" into other numbers.
  if (/\p{No}/u.test(text)) return { error: 'notANumber' }

  const numberText = normalizeNumberText(text)
  if (/^[-−–]/.test(numberText)) return { error: 'negative' }
  if (!/^[\d.,٫' ]+$/.test(numberText) || !/\d/.test(numberText)) {
    return { error: 'notANumber' }
  }

  const decimalIndex = findDecimalIndex(numberText, rules.decimalSeparator)
  const integerText =
    decimalIndex < 0 ? numberText : numberText.slice(0, decimalIndex)
  const fractionText =
    decimalIndex < 0 ? '' : numberText.slice(decimalIndex + 1)

  const isIntegerValid =
    /^\d*$/.test(integerText) ||
    (GROUPED_INTEGER.test(integerText) &&
      (decimalIndex < 0 ||
        !integerText.includes(numberText.charAt(decimalIndex))))
  if (!isIntegerValid || !/^\d*$/.test(fractionText)) {
    return { error: 'misplacedSeparator' }
  }
  if (/[1-9]/.test(fractionText.slice(2))) return { error: 'tooManyDecimals' }

  const amount =
    Number(integerText.replace(/\D/g, '')) * HUNDREDTHS_PER_UNIT +
    Number(fractionText.slice(0, 2).padEnd(2, '0'))
  return amount > rules.limit ? { error: 'tooLarge' } : { amount }
}

import { collapseWhitespace } from '../text'
import {
  type AmountWithNotes,
  countLengthAsPiece,
  NO_AMOUNT,
  readLeadingAmount,
} from './amount'
import { readQuantity } from './quantity'
import { readUnit } from './units'
import {
  NAME_ADJECTIVE,
  NOTE_OPENER,
  PREPARATION_ADVERB,
  PREPARATION_VERB,
  PRODUCT_VARIETY,
  SIZE_WORD,
} from './vocabulary'

export interface TrailingAmount {
  amount: AmountWithNotes
  /** The line without its amount. */
  description: string
}

const AMOUNT_START_PATTERN =
  /(?:[ :(]|(?<=\p{L}{3}(?<![Oo]mega) ?)-|[^\p{Script=Latin}\d\p{P} ¼-¾⅐-⅞])[x×]?(?=[\d¼-¾⅐-⅞])|[:=-] (?=\p{L})/gu
/** After a colon or a dash, a number is an amount and not part of the name. */
const SEPARATOR_PATTERN = /(?:[:=]| -) ?$/
const UNIT_FIRST_PATTERN = /(大さじ|小さじ|大匙|小匙|カップ) ?(?=[\d¼-¾⅐-⅞])/
/** A number after one of these words describes the ingredient. */
const PREPOSITION_PATTERN =
  /(?:\b(?:of|from|for(?: an?)?|in|into|to|or|and|with|plus|by|at|least|type|typ|tipo|no|number|size|note|notes|step|page|de|en|di|x)\.?|[+#]) ?$/i
const SIZE_PATTERN = new RegExp(`^${SIZE_WORD}(?!\\p{L})`, 'iu')
const ADJECTIVE_PATTERN = new RegExp(
  `^ ?(?:${NAME_ADJECTIVE}|${PRODUCT_VARIETY}|or)\\b`,
  'i'
)
const NOTE_PATTERN = new RegExp(
  `^(?:$| ?[,(+]| ?(?:${PREPARATION_ADVERB}|${PREPARATION_VERB}|${NOTE_OPENER})\\b)`,
  'i'
)
const MAX_BARE_COUNT = 50

/** Reads the Japanese order, in which a spoon precedes its quantity. */
function findUnitFirstAmount(text: string): TrailingAmount | null {
  const match = UNIT_FIRST_PATTERN.exec(text)
  if (!match) return null
  const unit = readUnit(match[0])?.value ?? ''
  const quantity = readQuantity(text.slice(match.index + match[0].length))
  if (!quantity) return null
  const name = text.slice(0, match.index)
  const half = quantity.rest.startsWith('半') ? 0.5 : 0
  const rest = quantity.rest.replace(/^半/, '').trim()
  return {
    amount: {
      ...NO_AMOUNT,
      ...quantity.value,
      quantity: quantity.value.quantity + half,
      unit,
    },
    description: name && rest ? `${name}, ${rest}` : name + rest,
  }
}

/** Finds an amount after the name: "flour 200 g", "eggs x2", "milk (1 l)". */
export function findTrailingAmount(text: string): TrailingAmount | null {
  const unitFirstAmount = findUnitFirstAmount(text)
  if (unitFirstAmount) return unitFirstAmount

  for (const match of text.matchAll(AMOUNT_START_PATTERN)) {
    const startIndex = match.index + match[0].length
    const leading = readLeadingAmount(text.slice(startIndex))
    if (!leading) continue
    const textBefore = text.slice(0, startIndex)
    const name = textBefore.replace(/[ :=(,-]+(?:[x×]|about )?$|×$/, '')
    if (PREPOSITION_PATTERN.test(name)) continue
    const amount = countLengthAsPiece(leading.value, name)
    // The amount must not lie inside a longer note in parentheses.
    if (!amount.quantity || name.lastIndexOf('(') > name.lastIndexOf(')'))
      continue

    const rest = leading.rest.replace(/^\) ?/, '')
    const size = SIZE_PATTERN.exec(rest)?.[0] ?? ''
    const note = rest.slice(size.length)
    const hasUnit = amount.unit !== ''
    const isCount =
      amount.quantity <= MAX_BARE_COUNT && amount.packageSize === null
    const isAmount = SEPARATOR_PATTERN.test(textBefore)
      ? hasUnit || NOTE_PATTERN.test(note) || ADJECTIVE_PATTERN.test(note)
      : NOTE_PATTERN.test(note) && (hasUnit || isCount)
    if (isAmount) {
      return {
        amount,
        description: collapseWhitespace(`${size} ${name} ${note}`),
      }
    }
  }
  return null
}

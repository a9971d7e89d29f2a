import { type AmountWithNotes, NO_AMOUNT, readLeadingAmount } from './amount'
import { readQuantity } from './quantity'
import { readUnit } from './units'
import {
  NOTE_OPENER,
  PREPARATION_ADVERB,
  PREPARATION_VERB,
  SIZE_WORD,
} from './vocabulary'

export interface TrailingAmount {
  amount: AmountWithNotes
  /** The line without its amount. */
  description: string
}

const AMOUNT_START_PATTERN =
  /(?:[ :(]|[^\p{Script=Latin}\d\p{P} ¼-¾⅐-⅞])[x×]?(?=[\d¼-¾⅐-⅞])|[:-] (?=an? )/gu
const UNIT_FIRST_PATTERN = /(大さじ|小さじ|大匙|小匙|カップ) ?(?=[\d¼-¾⅐-⅞])/
/** A number after one of these words describes the ingredient. */
const PREPOSITION_PATTERN =
  /(?:\b(?:of|from|for|in|into|to|or|and|with|plus|by|at|least|type|typ|tipo|no|number|size|note|notes|step|page|de|en|di|x)\.?|[+#]) ?$/i
const SIZE_PATTERN = new RegExp(`^${SIZE_WORD}`, 'i')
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
  const rest = quantity.rest.trim()
  return {
    amount: { ...NO_AMOUNT, ...quantity.value, unit },
    description: name && rest ? `${name}, ${rest}` : name + rest,
  }
}

/** Finds an amount after the name: "flour 200 g", "eggs x2", "milk (1 l)". */
export function findTrailingAmount(text: string): TrailingAmount | null {
  const unitFirstAmount = findUnitFirstAmount(text)
  if (unitFirstAmount) return unitFirstAmount

  for (const match of text.matchAll(AMOUNT_START_PATTERN)) {
    const startIndex = match.index + match[0].length
    const name = text
      .slice(0, startIndex)
      .replace(/[ :(,-]+(?:[x×]|about )?$|×$/, '')
    const amount = readLeadingAmount(text.slice(startIndex))
    if (!amount?.value.quantity || PREPOSITION_PATTERN.test(name)) continue
    // The amount must not lie inside a longer note in parentheses.
    if (name.lastIndexOf('(') > name.lastIndexOf(')')) continue

    const rest = amount.rest.replace(/^\) ?/, '')
    const { quantity, unit, packageSize } = amount.value
    const isCount = Number(quantity) <= MAX_BARE_COUNT && packageSize === null
    const size = SIZE_PATTERN.exec(rest)?.[0] ?? ''
    const note = rest.slice(size.length)
    if (NOTE_PATTERN.test(note) && (unit !== '' || isCount)) {
      return { amount: amount.value, description: `${size} ${name} ${note}` }
    }
  }
  return null
}

import { type AmountWithNotes, NO_AMOUNT, readLeadingAmount } from './amount'
import {
  type Description,
  MAX_PARSED_LENGTH,
  splitDescription,
} from './description'
import { joinNotes } from './formatIngredient'
import { readGroupHeading } from './groupHeading'
import type { GroupedIngredient, ParsedIngredient } from './ingredient'
import { readPackageSize, removeApproximation } from './measure'
import { normalizeLine, removeListMarker, splitLines } from './normalizeLine'
import { readQuantity } from './quantity'
import { findTrailingAmount } from './trailingAmount'
import { canonicalizeUnit, isContainerUnit, isCountUnit } from './units'

const CONNECTOR_PATTERN = /^(?:(?:of|de|di) (?:an? |the )?|d['’]|[,:.-] ?)/i
const LIST_NUMBER_PATTERN = /^\(?\d{1,2}[.)] /
const UNIT_AFTER_NAME_PATTERN =
  /^((?:\S+ ){0,2}(?:garlic(?= clove)|celery|lemon ?grass|fennel(?= bulb)|asparagus|bread(?= loa| slice)|bacon|\w+(?= sprig))) (cloves?|bulbs?|spears?|sticks?|stalks?|ribs?|sprigs?|loaf|loaves|slices?|rashers?|strips?)$/i
const CITRUS_PART =
  '(?:finely |freshly )?(?:grated |squeezed )?(?:juice|zest|rind|peel)'
/** "Juice of 2 limes" buys limes, so what precedes the amount is a note. */
const NOTE_BEFORE_AMOUNT_PATTERN = new RegExp(
  `^(?:(?:the )?(${CITRUS_PART}(?: (?:and|&) ${CITRUS_PART})?)(?: only)? (?:of|from) |(optional|garnish|to serve|for serving): ?)`,
  'i'
)

type LineParts = Description & { amount: AmountWithNotes }

function describeAmount(amount: AmountWithNotes, text: string): LineParts {
  const description = text.replace(CONNECTOR_PATTERN, '').trim()
  return {
    amount,
    ...splitDescription(description, isContainerUnit(amount.unit)),
  }
}

function splitLine(text: string): LineParts {
  const prefix = NOTE_BEFORE_AMOUNT_PATTERN.exec(text)
  const amountText = text.slice(prefix?.[0].length)
  const leading = readLeadingAmount(amountText)
  if (!leading) {
    const trailing = findTrailingAmount(text)
    return describeAmount(
      trailing?.amount ?? NO_AMOUNT,
      trailing?.description ?? text
    )
  }

  const parts = describeAmount(leading.value, leading.rest)
  if (prefix) parts.notes.unshift(prefix.slice(1).join('').toLowerCase())
  if (parts.name !== '' || !isCountUnit(parts.amount.unit)) return parts
  // In "4 cloves" the count unit is the ingredient.
  const { quantity, quantityMax } = parts.amount
  return describeAmount(
    { ...NO_AMOUNT, quantity, quantityMax },
    readQuantity(removeApproximation(amountText))?.rest ?? amountText
  )
}

/** Reads "2 garlic cloves" like "2 cloves garlic", so that the two merge. */
function moveUnitFromName(parts: LineParts): LineParts {
  const [, name, unit] = UNIT_AFTER_NAME_PATTERN.exec(parts.name) ?? []
  if (!name || !unit || parts.amount.unit !== '') return parts
  const amount = { ...parts.amount, unit: canonicalizeUnit(unit) }
  return { ...parts, name, amount }
}

/** Reads "2 cans tomatoes (400 g)", "4 fillets (6 oz each)" and "à 400 g". */
function movePackageSizeFromNotes(parts: LineParts): LineParts {
  const { amount, notes } = parts
  const note = (notes.at(-1) ?? '').replace(/^\(?à (\d[^()]*)\)?$/, '($1 each)')
  const isSizeOfOneItem =
    isContainerUnit(amount.unit) || /^\([^()]* each\)/.test(note)
  const size =
    isSizeOfOneItem && amount.packageSize === null && note.startsWith('(')
      ? readPackageSize(note)
      : null
  if (!size) return parts
  return {
    ...parts,
    amount: { ...amount, packageSize: size.value },
    notes: [...notes.slice(0, -1), size.rest.replace(/^, ?/, '')],
  }
}

/** Recipe plugins wrap notes that already have parentheses or a comma. */
function tidyParentheses(text: string): string {
  return text.replace(/\(\(([^()]*)\) ?\)/g, '($1)').replace(/\(, /g, '(')
}

/** Parses one ingredient line in any language. It never throws. */
export function parseIngredientLine(line: string): ParsedIngredient {
  const text = tidyParentheses(
    normalizeLine(removeListMarker(line)).replace(LIST_NUMBER_PATTERN, '')
  )
  const unparsed: LineParts = {
    amount: NO_AMOUNT,
    name: text,
    size: null,
    notes: [],
  }
  const parsed =
    text.length > MAX_PARSED_LENGTH
      ? unparsed
      : movePackageSizeFromNotes(moveUnitFromName(splitLine(text)))
  const { amount, name, size, notes } = parsed.name ? parsed : unparsed
  const equivalent = amount.equivalent && `(${amount.equivalent})`
  // Some sites publish 0 for "to taste".
  const quantity = amount.quantity || null
  return {
    originalLine: line,
    quantity,
    quantityMax: quantity && amount.quantityMax,
    unit: amount.quantity === 0 ? '' : amount.unit,
    name: name || line.trim(),
    packageSize: amount.packageSize,
    preparation:
      joinNotes([amount.unitAdjective, size, equivalent, ...notes]) || null,
  }
}

/** Parses one ingredient a line. A heading names the group of those below it. */
export function parseIngredientLines(text: string): GroupedIngredient[] {
  const lines = splitLines(text)
    .map((line) => line.trim())
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
  const ingredients: GroupedIngredient[] = []
  let group: string | null = null
  lines.forEach((line, index) => {
    const heading = readGroupHeading(line, lines[index + 1])
    if (heading !== null) group = heading
    else ingredients.push({ ...parseIngredientLine(line), group })
  })
  return ingredients
}

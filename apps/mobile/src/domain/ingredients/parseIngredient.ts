import {
  type AmountWithNotes,
  countLengthAsPiece,
  NO_AMOUNT,
  readLeadingAmount,
} from './amount'
import {
  type Description,
  MAX_PARSED_LENGTH,
  splitDescription,
} from './description'
import { joinNotes } from './formatIngredient'
import { readGroupHeading } from './groupHeading'
import type { GroupedIngredient, Match, ParsedIngredient } from './ingredient'
import { needsCannedPrefix } from './ingredientKey'
import { readLeadingNote } from './leadingNote'
import { removeLineNumbers } from './lineNumbers'
import { readPackageSize, removeApproximation } from './measure'
import { normalizeLine, removeListMarker, splitLines } from './normalizeLine'
import { readQuantity } from './quantity'
import { findTrailingAmount } from './trailingAmount'
import {
  canonicalizeUnit,
  getUnitDimension,
  isContainerUnit,
  isCountUnit,
} from './units'

const CONNECTOR_PATTERN = /^(?:(?:of|de|di) (?:an? |the )?|d['’]|[,:.-] ?)/i
const LIST_NUMBER_PATTERN = /^\(?[1-9]\d?[.)] /
const UNIT_AFTER_NAME_PATTERN =
  /^((?:\S+ ){0,2}(?:garlic(?= clove)|celery|lemon ?grass|fennel(?= bulb)|asparagus|bread(?= loa| slice)|bacon|\w+(?= sprig))) (cloves?|bulbs?|spears?|sticks?|stalks?|ribs?|sprigs?|loaf|loaves|slices?|rashers?|strips?)$/i
const TIME_UNIT_PATTERN = /^(?:min|minute|hr|hour|day)s?\b/i
/** Italian puts a metric unit before its number: "zucchero g 200". */
const UNIT_BEFORE_NUMBER_PATTERN =
  /^(\D* |)(gr?|kg|hg|[mcd]l)\.? ?(\d+(?:[.,]\d+)?)(?=$| \D+$)/
/** The count of "400 g tin tomatoes x 2" and "200 g x 2 steaks". */
const MULTIPLIER_PATTERN =
  /^(\D+?) \(?[x×] ?([1-9]\d?)\)?$|^[x×] ?([1-9]\d?) (\D+)$/
/** A remark that the food comes from a can: "(1 tin)", "from a 14 oz can". */
const CAN_REMARK_PATTERN =
  /(?:^|\(|, )(?:(?:about|from|in) )?(?:an?|one|two|[\d¼-¾/]+) (?:x ?)?(?:\(?[\d.]+[ -]?(?:g|oz|ounce)\.?\)? )?(?:can|tin)s?(?=$|[),])|(?:\(|, )(?:canned|tinned)(?=$|[),])/i
/** Makes the can one choice of several: "corn (fresh, canned, or frozen)". */
const ALTERNATIVE_PATTERN = /[(,] ?(?:fresh|frozen|or)\b/i
/** By weight these are sold in cans; by count or by cup the cook cuts them. */
const CANNED_BY_WEIGHT_PATTERN = /^(?:chopped|diced|peeled) (?:plum )?tomato/i

type LineParts = Description & { amount: AmountWithNotes }

function describeAmount(amount: AmountWithNotes, text: string): LineParts {
  const description = text.replace(CONNECTOR_PATTERN, '').trim()
  const isFromCan =
    !isContainerUnit(amount.unit) &&
    !ALTERNATIVE_PATTERN.test(description) &&
    [description, amount.equivalent ?? ''].some((part) =>
      CAN_REMARK_PATTERN.test(part)
    )
  const isPackaged =
    isFromCan ||
    isContainerUnit(amount.unit) ||
    (getUnitDimension(amount.unit) === 'weight' &&
      CANNED_BY_WEIGHT_PATTERN.test(description))
  const { name, size, notes } = splitDescription(description, isPackaged)
  // The matching key is made from the name, so the name must state the can.
  const needsState = isFromCan && name !== '' && needsCannedPrefix(name)
  return {
    amount: countLengthAsPiece(amount, name),
    name: needsState ? `canned ${name}` : name,
    size,
    notes,
  }
}

function describeLeadingAmount({
  value: amount,
  rest,
}: Match<AmountWithNotes>): LineParts {
  const [, nameBefore, countAfter, countBefore, nameAfter] =
    MULTIPLIER_PATTERN.exec(rest) ?? []
  const name = nameBefore ?? nameAfter
  if (!name || amount.quantity === null || amount.quantityMax !== null)
    return describeAmount(amount, rest)
  const quantity = amount.quantity * Number(countAfter ?? countBefore)
  return describeAmount({ ...amount, quantity }, name)
}

/** Reads a line that starts with a note and an amount, or returns null. */
function splitPrefixedLine(text: string): LineParts | null {
  const prefix = readLeadingNote(text)
  const leading = prefix && readLeadingAmount(prefix.rest)
  if (!prefix || !leading) return null
  // In "Dressing: 2 tbsp, optional" only a note follows the amount.
  if (/^,|^\([^()]*\)$/.test(leading.rest)) return null
  const parts = describeLeadingAmount(leading)
  // In "Sauce: 200 ml" the prefix is the food, and "Marinade: 2 hours" has none.
  return parts.name && !TIME_UNIT_PATTERN.test(parts.name)
    ? { ...parts, notes: [prefix.value, ...parts.notes] }
    : null
}

function splitLine(text: string): LineParts {
  const prefixedParts = splitPrefixedLine(text)
  if (prefixedParts) return prefixedParts
  const leading = readLeadingAmount(text)
  // In "Stick celery - 2" and "Cloves: 4" the first word only looks like a unit.
  const mayBeNameFirst =
    !leading || (leading.value.quantity === null && /(?::| -) ?\d/.test(text))
  const trailing = mayBeNameFirst ? findTrailingAmount(text) : null
  if (!leading || trailing) {
    return describeAmount(
      trailing?.amount ?? NO_AMOUNT,
      trailing?.description ?? text
    )
  }

  const parts = describeLeadingAmount(leading)
  if (parts.name !== '' || !isCountUnit(parts.amount.unit)) return parts
  // In "4 cloves" and "1 200 g pack" the count unit is the ingredient.
  const { quantity, quantityMax, packageSize, unit } = parts.amount
  const amount = { ...NO_AMOUNT, quantity, quantityMax, packageSize }
  if (packageSize) return { ...parts, amount, name: unit }
  return describeAmount(
    amount,
    readQuantity(removeApproximation(text))?.rest ?? text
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
      : movePackageSizeFromNotes(
          moveUnitFromName(
            splitLine(text.replace(UNIT_BEFORE_NUMBER_PATTERN, '$1$3 $2'))
          )
        )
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
  const lines = removeLineNumbers(
    splitLines(text)
      .map((line) => line.trim())
      .filter((line) => /[\p{L}\p{N}]/u.test(line))
  )
  const ingredients: GroupedIngredient[] = []
  let group: string | null = null
  lines.forEach((line, index) => {
    const heading = readGroupHeading(line, lines[index + 1])
    if (heading !== null) group = heading
    else ingredients.push({ ...parseIngredientLine(line), group })
  })
  return ingredients
}

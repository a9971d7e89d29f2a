import { formatAmount } from './formatAmount'
import { inflectName, isCountedName } from './inflectName'
import type { ParsedIngredient } from './ingredient'
import { readMeasure } from './measure'
import { readQuantity } from './quantity'
import { readUnit } from './units'
import { APPROXIMATION } from './vocabulary'

type Scalable = Pick<ParsedIngredient, 'quantity' | 'quantityMax'> &
  Partial<Pick<ParsedIngredient, 'preparation'>>

/** After a digit nothing separates: "2 or 3", "1/2" and "2 (14 oz) cans". */
const NOTE_SEPARATOR_PATTERN =
  /((?<!\d )\(| ?\)|[;,] | for |(?<!\d)(?: (?=or |\+ )| ?\/ ?))/
/** Introduces an alternative, an addition or an estimate of the amount. */
const INTRODUCTION_PATTERN = new RegExp(
  `^(?:(?:or|plus|minus|from|\\+) )?${APPROXIMATION}?`,
  'i'
)
/** Follows a number that gives a size, a time, a temperature or a ratio. */
const UNSCALED_PATTERN =
  /^(?:[%°º"”x×]|(?:[cf]|degrees?|percent|[cm]m|in|inch(?:es)?|count|by|(?:sec|second|min|minute|hour|hr|day|week|month|year)s?)\b)|\b(?:each|per|apiece|thick|wide|long)\b/i

function scaleQuantities<Value extends Scalable>(
  value: Value,
  factor: number
): Value {
  return {
    ...value,
    quantity: value.quantity && value.quantity * factor,
    quantityMax: value.quantityMax && value.quantityMax * factor,
  }
}

/** Scales "120 g", "2 sticks" or "1 lemon"; with `isIntroduced`, any amount. */
function scaleAmountText(
  text: string,
  factor: number,
  isIntroduced: boolean
): string {
  const measure = readMeasure(text)
  const count = measure ?? readQuantity(text)
  if (!count || !(measure || /^(?: |$)/.test(count.rest))) return text
  const countUnit = measure ? null : readUnit(count.rest)
  const unit = measure?.value.unit ?? countUnit?.value ?? ''
  const rest = (countUnit ?? count).rest.trimStart()
  const isAlone =
    unit === ''
      ? /^[\d¼-¾]/.test(text) && isCountedName(rest)
      : /^(?:total)?$/.test(rest)
  if (!(isAlone || isIntroduced) || UNSCALED_PATTERN.test(rest)) return text

  const amount = scaleQuantities({ ...count.value, unit }, factor)
  const name =
    unit === ''
      ? inflectName(rest, amount.quantityMax ?? amount.quantity)
      : rest
  return [formatAmount(amount), name].filter(Boolean).join(' ')
}

function scaleNotePart(text: string, factor: number): string {
  const introduction = INTRODUCTION_PATTERN.exec(text)?.[0] ?? ''
  const amountText = text.slice(introduction.length)
  // The words of "or half butter" and "or quarters" are not amounts.
  const isIntroduced = introduction !== '' && /^[\d¼-¾⅐-⅞]/.test(amountText)
  return introduction + scaleAmountText(amountText, factor, isIntroduced)
}

/**
 * Multiplies the quantity and the amounts in the note, such as "(120 g)" and
 * "or 1 tsp dried". A package size stays as it is.
 */
export function scaleIngredient<Ingredient extends Scalable>(
  ingredient: Ingredient,
  factor: number
): Ingredient {
  if (factor === 1 || ingredient.quantity === null) return ingredient
  const scaled = scaleQuantities(ingredient, factor)
  if (!ingredient.preparation) return scaled
  const preparation = ingredient.preparation
    .split(NOTE_SEPARATOR_PATTERN)
    .map((part) => scaleNotePart(part, factor))
    .join('')
  return { ...scaled, preparation }
}

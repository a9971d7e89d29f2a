import { readMeasure } from './measure'
import { formatAmount } from './formatAmount'
import type { ParsedIngredient } from './ingredient'

type Scalable = Pick<ParsedIngredient, 'quantity' | 'quantityMax'> &
  Partial<Pick<ParsedIngredient, 'preparation'>>

const NOTE_SEPARATOR_PATTERN = /([()]|[;,] | or | for | ?(?<=\D)\/ ?)/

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

/** Scales "120 g", "about 1 cup" or "plus 2 tbsp"; returns any other `text` unchanged. */
function scaleMeasureText(text: string, factor: number): string {
  const measure = readMeasure(text.replace(/^(?:plus|or|\+) /, ''))
  if (!measure || !/^(?:total)?$/.test(measure.rest)) return text
  const prefix = /^[^\d¼-¾⅐-⅞]*(?=[\d¼-¾⅐-⅞])/.exec(text)?.[0] ?? ''
  return prefix + formatAmount(scaleQuantities(measure.value, factor))
}

/**
 * Multiplies the quantity and any measure in the note, such as the "(120 g)"
 * of "1 cup flour (120 g)". A package size stays as it is.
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
    .map((part) => scaleMeasureText(part, factor))
    .join('')
  return { ...scaled, preparation }
}

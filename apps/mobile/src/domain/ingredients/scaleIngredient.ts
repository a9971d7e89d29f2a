import { readMeasure } from './amount'
import { formatAmount } from './formatAmount'
import type { ParsedIngredient } from './ingredient'

type Scalable = Pick<ParsedIngredient, 'quantity' | 'quantityMax'> &
  Partial<Pick<ParsedIngredient, 'preparation'>>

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

/** Scales "120 g" or "about 1 cup"; returns any other `text` unchanged. */
function scaleEquivalent(text: string, factor: number): string {
  const measure = readMeasure(text)
  if (!measure || !/^(?:total)?$/.test(measure.rest)) return text
  const approximation = /^[^\d¼-¾⅐-⅞]*(?=[\d¼-¾⅐-⅞])/.exec(text)?.[0] ?? ''
  return approximation + formatAmount(scaleQuantities(measure.value, factor))
}

/**
 * Multiplies the quantity and any equivalent in the note, such as the "(120 g)"
 * of "1 cup flour (120 g)". A package size stays as it is.
 */
export function scaleIngredient<Ingredient extends Scalable>(
  ingredient: Ingredient,
  factor: number
): Ingredient {
  if (factor === 1 || ingredient.quantity === null) return ingredient
  const scaled = scaleQuantities(ingredient, factor)
  if (!ingredient.preparation) return scaled
  const preparation = ingredient.preparation.replace(/\([^()]*\)/g, (note) =>
    note
      .split(/([()]|[;,] | or | ?(?<=\D)\/ ?)/)
      .map((part) => scaleEquivalent(part, factor))
      .join('')
  )
  return { ...scaled, preparation }
}

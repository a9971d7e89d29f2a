import { formatIngredientLine } from '../ingredients/formatIngredient'
import type { ParsedIngredient } from '../ingredients/ingredient'
import { getLanguageCode } from './language'

const UNIT_NAMES: Record<string, string> = {
  g: 'gram',
  kg: 'kilogram',
  ml: 'millilitre',
  l: 'litre',
  oz: 'ounce',
  lb: 'pound',
  tsp: 'teaspoon',
  tbsp: 'tablespoon',
  'fl oz': 'fluid ounce',
}

/** Spells out the unit, which a speech synthesiser may read letter by letter. */
export const formatSpokenIngredient = (
  ingredient: ParsedIngredient,
  language: string | null
): string => {
  const line = formatIngredientLine(ingredient)
  const { unit, quantity, quantityMax } = ingredient
  const unitName = UNIT_NAMES[unit]
  if (!unitName || getLanguageCode(language ?? 'en') !== 'en') return line
  const isPlural = (quantityMax ?? quantity ?? 1) > 1
  return line.replace(` ${unit} `, ` ${unitName}${isPlural ? 's' : ''} `)
}

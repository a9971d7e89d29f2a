import type { QuantityRange } from '../ingredients/ingredient'
import { normalizeLine } from '../ingredients/normalizeLine'
import { parseQuantityRange, readQuantity } from '../ingredients/quantity'

/**
 * Parses a quantity field whose `unit` is typed in another field. The unit
 * decides a separator before three digits: "1,250" is 1.25 kg but 1250 g.
 */
export const parseQuantityField = (
  text: string,
  unit: string
): QuantityRange | null => {
  const range = parseQuantityRange(text)
  const match = readQuantity(normalizeLine(`${text} ${unit}`))
  const isWholeText = match?.rest.trim() === normalizeLine(unit)
  return range && isWholeText ? match.value : range
}

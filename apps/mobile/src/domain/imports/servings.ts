import { readLength, readMeasure } from '../ingredients/measure'
import { normalizeLine } from '../ingredients/normalizeLine'
import { readQuantity } from '../ingredients/quantity'

const MAX_YIELD = 999
const MAX_YIELD_LENGTH = 100
const STATED_SERVINGS_PATTERN =
  /(?:serves|feeds):? (?:about )?(\d+)|(\d+)(?: ?(?:[-/àa]|to|bis|ou|or|o) ?\d+)? (?:servings|portion|people|person|porci|porzi|porç)/i

/**
 * Reads a yield such as "Serves 4-6" as its lower bound. Returns null when
 * `yieldText` gives a weight, a volume, a pan size, a fraction or no number.
 */
export function parseServings(yieldText: string): number | null {
  const text = normalizeLine(yieldText.slice(0, MAX_YIELD_LENGTH))
  const countText =
    STATED_SERVINGS_PATTERN.exec(text)?.slice(1).join('') ??
    text.replace(/^(?:serves|makes) |^\D+(?=\d)/i, '')
  const count = readQuantity(countText)
  const isPanSize =
    readLength(countText) !== null ||
    /^\d+ ?[x×] ?\d+(?! ?[\dgm])/.test(countText)
  if (!count || isPanSize || readMeasure(countText)) return null
  const servings = count.value.quantity * (/^ dozen/i.test(count.rest) ? 12 : 1)
  return Number.isInteger(servings) && servings >= 1 && servings <= MAX_YIELD
    ? servings
    : null
}

import { readLength, readMeasure } from '../ingredients/measure'
import { normalizeLine } from '../ingredients/normalizeLine'
import { readQuantity } from '../ingredients/quantity'

const MAX_YIELD = 999
const MAX_YIELD_LENGTH = 100
const STATED_SERVINGS_PATTERN =
  /(?:serves|feeds):? (?:about )?(\d+)|(\d+)(?: ?(?:[-/àa]|to|bis|ou|or|o) ?\d+)? (?:servings|portion|people|person|porci|porzi|porç)/i

/** True for "9-inch pie" and "9x13 pan", but not "2 x 20cm cakes" or "4 in total". */
function isPanSize(text: string): boolean {
  if (/^\d+ in (?:total|all|an?|the)\b/i.test(text)) return false
  const itemText = /^\d+ ?[x×] ?(\d.*)/.exec(text)?.[1]
  if (itemText === undefined) return readLength(text) !== null
  const isPlural = /(?<!inche)s$/i.test(itemText)
  return !isPlural && readMeasure(itemText) === null
}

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
  if (!count || isPanSize(countText) || readMeasure(countText)) return null
  const servings = count.value.quantity * (/^ dozen/i.test(count.rest) ? 12 : 1)
  return Number.isInteger(servings) && servings >= 1 && servings <= MAX_YIELD
    ? servings
    : null
}

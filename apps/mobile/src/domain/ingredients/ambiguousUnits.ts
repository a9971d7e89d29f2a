/** Abbreviations whose meaning depends on the quantity and the food. */
import type { Match } from './ingredient'
import { isCountUnit, readUnit } from './units'
import { LARGE_COUNTED_FOOD } from './vocabulary'

const MAX_LARGE_ITEM_COUNT = 12
const MAX_TEASPOON_COUNT = 4
const LARGE_ABBREVIATION_PATTERN = /^ ?gr(?:\. ?| )/i
const LARGE_FOOD_PATTERN = new RegExp(
  String.raw`^(?:\p{L}+,? ){0,2}${LARGE_COUNTED_FOOD}(?!\p{L})`,
  'iu'
)
const FRENCH_TEASPOON_PATTERN = /^ ?c\.? ?c\.? (?=de |d['’])/i

/** True for the "gr." of "1 gr. Zwiebel" (große), false for "200 gr. Mehl". */
export function startsWithLargeAbbreviation(
  quantity: number,
  text: string
): boolean {
  const abbreviation = LARGE_ABBREVIATION_PATTERN.exec(text)?.[0]
  if (!abbreviation || quantity > MAX_LARGE_ITEM_COUNT) return false
  const name = text.slice(abbreviation.length)
  const nextUnit = readUnit(name)?.value
  // "1 gr. Dose" and "1 gr. EL" are sizes, and "7 gr. sachet" is a weight.
  if (nextUnit) return !isCountUnit(nextUnit) || /^\p{Lu}/u.test(nextUnit)
  const food = LARGE_FOOD_PATTERN.exec(name)?.[0]
  if (!food) return false
  // Unless it is a German noun, the food must end the name: "10 gr orange zest".
  return /\p{Lu}/u.test(food) || !/^ \p{L}/u.test(name.slice(food.length))
}

/** Reads the "cc" of "1 cc de sel" (cuillère à café), but not of "200 cc". */
export function readFrenchTeaspoon(
  quantity: number,
  text: string
): Match<string> | null {
  const spelling = FRENCH_TEASPOON_PATTERN.exec(text)?.[0]
  return spelling && quantity <= MAX_TEASPOON_COUNT
    ? { value: 'c. à café', rest: text.slice(spelling.length) }
    : null
}

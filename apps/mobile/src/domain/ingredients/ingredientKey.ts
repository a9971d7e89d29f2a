import { memoizeByText } from '../memoize'
import { foldText } from '../text'
import { splitDescription } from './description'
import type { ParsedIngredient } from './ingredient'
import { readPackageSize } from './measure'
import { normalizeLine } from './normalizeLine'
import { isCanUnit } from './units'
import {
  LIQUID_FOOD,
  PRODUCT_STATE,
  PRODUCT_VARIETY,
  removeOptionalPlurals,
} from './vocabulary'

const IRREGULAR_SINGULARS = new Map([
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['halves', 'half'],
  ['chilies', 'chili'],
  ['chillies', 'chili'],
  ['chilli', 'chili'],
  ['chillis', 'chili'],
])
const PRODUCT_STATE_PATTERN = new RegExp(`^${PRODUCT_STATE}$`)
const TRAILING_VARIETY_PATTERN = new RegExp(
  `^(.+)(?:, | \\()(${PRODUCT_VARIETY})\\)?$`,
  'i'
)
const LIQUID_FOOD_PATTERN = new RegExp(`(?:^| )${LIQUID_FOOD}$`, 'i')
const TAP_WATER_PATTERN =
  /^(?:(?:very|fresh|freshly|just|room temperature|cold|cool|warm|lukewarm|tepid|hot|boiling|boiled|ice|iced|filtered|tap|pasta|cooking|kaltes|warmes|lauwarmes|heisses|kochendes) )*(?:water|wasser|eau|agua|acqua|vatten|vand|vann|woda|voda|viz|su|вода|水)$/

/** Maps the singular and the plural of an English word to the same stem. */
function stemWord(word: string): string {
  return (
    IRREGULAR_SINGULARS.get(word) ??
    word
      .replace(/(ch|sh|ss|x|o)es$/, '$1')
      .replace(/([^su])s$/, '$1')
      // "berrie(s)" meets "berry", "cookie(s)" itself, and "quich(es)" "quiche".
      .replace(/ie$/, 'y')
      .replace(/(ch|ss|o)e$/, '$1')
  )
}

export function splitWords(text: string): string[] {
  return removeOptionalPlurals(foldText(text))
    .replace(/'/g, '')
    .replace(/&/g, ' and ')
    .split(/[^\p{L}\p{M}\p{N}%]+/u)
    .filter(Boolean)
}

/** Splits `text` into words without case, accents or English plural endings. */
export function splitStems(text: string): string[] {
  return splitWords(text).map(stemWord)
}

/** A name typed into its own field may still end with a preparation note. */
function splitNameWords(name: string): string[] {
  const text = normalizeLine(name)
  const productName = splitDescription(text, true).name || text
  const words = splitWords(
    productName.replace(TRAILING_VARIETY_PATTERN, '$2 $1')
  ).map((word) => (word === 'tinned' ? 'canned' : word))
  // "chickpeas (canned)" is "canned chickpeas".
  const lastWord = words.at(-1) ?? ''
  return PRODUCT_STATE_PATTERN.test(lastWord)
    ? [lastWord, ...words.slice(0, -1)]
    : words
}

/** Costing and shopping ask about one name several times, so it is cached. */
const analyzeName = memoizeByText((name) => {
  const words = splitNameWords(name)
  return {
    nameKey: words.map(stemWord).join(' ') || name.trim(),
    isTapWater: TAP_WATER_PATTERN.test(words.join(' ')),
  }
})

/** True when `name` alone would mean the fresh or dry form of a canned food. */
export function needsCannedPrefix(name: string): boolean {
  return !/canned|tinned/i.test(name) && !LIQUID_FOOD_PATTERN.test(name)
}

/**
 * Identifies what is bought. Case, accents, English plural endings and notes
 * do not change the key; words such as "dried", a can as the `unit` and the
 * package size do.
 */
export function getIngredientKey({
  name,
  unit = '',
  packageSize = null,
}: {
  name: string
  unit?: string
  packageSize?: string | null
}): string {
  const words = analyzeName(name).nameKey
  const nameKey =
    unit !== '' && isCanUnit(unit) && needsCannedPrefix(words)
      ? `canned ${words}`
      : words
  if (!packageSize) return nameKey
  const size = normalizeLine(packageSize).toLowerCase()
  return `${nameKey}|${readPackageSize(size)?.value ?? size}`
}

/** Tap water and lines without a quantity cost nothing. */
export function needsPrice({
  name,
  quantity,
}: Pick<ParsedIngredient, 'name' | 'quantity'>): boolean {
  if (quantity === null) return false
  return !analyzeName(name).isTapWater
}

import { getIngredientKey } from '../ingredients/ingredientKey'
import type { Aisle } from './aisle'
import { AISLE_KEYWORDS, FRESH_SEASONINGS } from './aisleKeywords'

const MAX_KEYWORD_WORD_COUNT = 3
const PRESERVED_PATTERN = /\b(?:canned|tinned|jarred|pickled|dried)\b/
const DRY_SEASONING_PATTERN = /\b(?:dried|ground|granulated)\b/
const PRESERVING_UNIT_PATTERN = /^(?:can|tin|jar)$/

const parseKeywords = (keywords: string): string[] =>
  keywords.split(',').map((name) => getIngredientKey({ name }))

const indexKeywords = (): Map<string, Aisle> =>
  new Map(
    Object.entries(AISLE_KEYWORDS).flatMap(([aisle, keywords]) =>
      parseKeywords(keywords).map((key) => [key, aisle as Aisle] as const)
    )
  )

// Built on first use, which keeps hundreds of key computations out of start-up.
let aislesByKeyword: Map<string, Aisle> | undefined
const FRESH_SEASONING_KEYS = new Set(parseKeywords(FRESH_SEASONINGS))

/**
 * Finds the keyword that ends last in `nameKey`, the longest one on a tie. An
 * English name ends with its head noun: "chicken stock" is stock.
 */
const findKeyword = (
  nameKey: string
): { keyword: string; aisle: Aisle } | null => {
  aislesByKeyword ??= indexKeywords()
  const words = nameKey.replace(/ (?:in|with|for) .*/, '').split(' ')
  for (let end = words.length; end > 0; end -= 1) {
    const firstStart = Math.max(0, end - MAX_KEYWORD_WORD_COUNT)
    for (let start = firstStart; start < end; start += 1) {
      const keyword = words.slice(start, end).join(' ')
      const aisle = aislesByKeyword.get(keyword)
      if (aisle) return { keyword, aisle }
    }
  }
  return null
}

export const guessAisle = ({
  nameKey,
  quantity,
  unit,
}: {
  nameKey: string
  quantity: number | null
  unit: string
}): Aisle => {
  if (/\bfrozen\b/.test(nameKey)) return 'frozen'
  const { keyword = '', aisle = 'other' } = findKeyword(nameKey) ?? {}

  // Pepper that is counted is the vegetable.
  if (keyword === 'pepper' && unit === '' && quantity !== null) return 'produce'
  if (
    FRESH_SEASONING_KEYS.has(keyword) &&
    DRY_SEASONING_PATTERN.test(nameKey)
  ) {
    return 'spices'
  }
  const isPreserved =
    PRESERVED_PATTERN.test(nameKey) || PRESERVING_UNIT_PATTERN.test(unit)
  const isShelfAisle = ['spices', 'drinks', 'household'].includes(aisle)
  return isPreserved && !isShelfAisle ? 'pantry' : aisle
}

import { ENGLISH_UNITS } from './englishUnits'
import type { Match } from './ingredient'
import { INTERNATIONAL_UNITS } from './internationalUnits'
import type { UnitDefinition } from './unitDefinition'
import { OPTIONAL_PLURAL, removeOptionalPlurals } from './vocabulary'

const MAX_UNIT_WORD_COUNT = 3
const CAN_UNITS = new Set('can Dose blik lata dåse puszka 缶'.split(' '))
const UNIT_WORD_PATTERN = new RegExp(
  String.raw`^ ?(?:\p{L}+(?:${OPTIONAL_PLURAL})?\.?|\(\p{L}{3,4}\))`,
  'u'
)

/** The "T" of "T bone" is no spoon, and the "c." of "c. de sucre" is no cup. */
const UNIT_LIKE_WORD_PATTERN =
  /^ ?(?:t bone(?! broth)|c\.? (?:à |de |d['’])|c\/)/i

function getLookupKey(spelling: string): string {
  return removeOptionalPlurals(spelling.toLowerCase())
    .replace(/[.\s]+/g, ' ')
    .trim()
}

function indexDefinitions(): Map<string, UnitDefinition> {
  const definitions = [...ENGLISH_UNITS, ...INTERNATIONAL_UNITS]
  const index = new Map<string, UnitDefinition>()
  // Exact spellings are indexed last, so they replace a generated plural.
  for (const suffix of ['s', '']) {
    for (const definition of definitions) {
      for (const spelling of definition.spellings) {
        index.set(getLookupKey(spelling) + suffix, definition)
      }
    }
  }
  return index
}

const DEFINITIONS_BY_SPELLING = indexDefinitions()

function findDefinition(spelling: string): UnitDefinition | undefined {
  const key = getLookupKey(spelling)
  // "T" and "t" are the only spellings that differ by case alone.
  if (key === 't') {
    return DEFINITIONS_BY_SPELLING.get(spelling.includes('T') ? 'tbsp' : 'tsp')
  }
  return DEFINITIONS_BY_SPELLING.get(key)
}

/** Returns the canonical unit. An unknown spelling is kept, in lower case. */
export function canonicalizeUnit(spelling: string): string {
  return findDefinition(spelling)?.spellings[0] ?? spelling.trim().toLowerCase()
}

export function getPluralUnit(unit: string): string {
  return findDefinition(unit)?.spellings[1] ?? unit
}

/** True for every unit that is neither a weight nor a volume, including ''. */
export function isCountUnit(unit: string): boolean {
  const kind = findDefinition(unit)?.kind
  return kind !== 'weight' && kind !== 'volume'
}

export function isContainerUnit(unit: string): boolean {
  return findDefinition(unit)?.kind === 'container'
}

/** True for "can" and its translations. */
export function isCanUnit(unit: string): boolean {
  return CAN_UNITS.has(canonicalizeUnit(unit))
}

/**
 * Returns 'weight', 'volume', or the canonical count unit itself. Quantities
 * convert into each other only when their dimensions are equal.
 */
export function getUnitDimension(unit: string): string {
  const kind = findDefinition(unit)?.kind
  return kind === 'weight' || kind === 'volume' ? kind : canonicalizeUnit(unit)
}

/** Returns grams for a weight, millilitres for a volume, or the same count. */
export function convertToBaseQuantity(quantity: number, unit: string): number {
  return quantity * (findDefinition(unit)?.baseQuantity ?? 1)
}

/** Reads the longest known unit at the start of `text`. */
export function readUnit(text: string): Match<string> | null {
  let longestMatch: Match<string> | null = null
  let endIndex = 0
  for (let wordCount = 0; wordCount < MAX_UNIT_WORD_COUNT; wordCount += 1) {
    const word = UNIT_WORD_PATTERN.exec(text.slice(endIndex))
    if (!word) break
    endIndex += word[0].length
    const definition = findDefinition(text.slice(0, endIndex))
    const rest = text.slice(endIndex)
    // "T-bone" and "l'huile" only start like a unit.
    const isOtherWord =
      /^[-'’]\p{L}/u.test(rest) ||
      (wordCount === 0 && UNIT_LIKE_WORD_PATTERN.test(text))
    if (definition && !isOtherWord) {
      longestMatch = { value: definition.spellings[0], rest: rest.trimStart() }
    }
  }
  return longestMatch
}

/** The first spelling is the canonical unit. */
export type UnitSpellings = readonly [
  singular: string,
  plural: string,
  ...aliases: string[],
]

export interface UnitDefinition {
  spellings: UnitSpellings
  /** A container is a count unit that is sold in a package size. */
  kind: 'weight' | 'volume' | 'container' | 'count'
  /** Grams or millilitres in one unit; 1 for containers and counts. */
  baseQuantity: number
}

export function defineWeight(
  grams: number,
  ...spellings: UnitSpellings
): UnitDefinition {
  return { spellings, kind: 'weight', baseQuantity: grams }
}

export function defineVolume(
  millilitres: number,
  ...spellings: UnitSpellings
): UnitDefinition {
  return { spellings, kind: 'volume', baseQuantity: millilitres }
}

export function defineContainer(...spellings: UnitSpellings): UnitDefinition {
  return { spellings, kind: 'container', baseQuantity: 1 }
}

export function defineCount(...spellings: UnitSpellings): UnitDefinition {
  return { spellings, kind: 'count', baseQuantity: 1 }
}

import { needsPrice } from '../ingredients/ingredientKey'
import {
  getPriceKey,
  type CostableLine,
  type CostTally,
} from '../prices/ingredientPrice'

export interface RecipeCost extends CostTally {
  /**
   * The cost of all servings, in hundredths. Null while it is unknown:
   * `knownSum` is then only a lower bound, which would overstate savings.
   */
  total: number | null
}

/** A typed total wins; a sum counts only when every line is priced. */
export const resolveRecipeCost = (
  costEstimate: number | null,
  tally: CostTally
): RecipeCost => {
  const isComplete =
    tally.lineCount > 0 && tally.pricedCount === tally.lineCount
  return {
    ...tally,
    total: costEstimate ?? (isComplete ? tally.knownSum : null),
  }
}

/** Returns one line for each price that the ingredients still need. */
export const listUnpricedLines = <
  Line extends CostableLine & { knownCost: number | null },
>(
  lines: readonly Line[]
): Line[] => {
  const linesByKey = new Map<string, Line>()
  for (const line of lines) {
    if (line.knownCost !== null || !needsPrice(line)) continue
    const key = getPriceKey(line)
    if (!linesByKey.has(key)) linesByKey.set(key, line)
  }
  return [...linesByKey.values()]
}

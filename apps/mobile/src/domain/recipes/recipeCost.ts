import type { CostTally } from '../prices/ingredientPrice'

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

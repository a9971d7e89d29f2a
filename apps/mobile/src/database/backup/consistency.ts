import type { BackupRecords } from './backupTables'

const hasUniqueKeys = <Row>(
  rows: Row[],
  getKey: (row: Row) => string
): boolean => new Set(rows.map(getKey)).size === rows.length

const hasUniqueIds = (rows: { id: string }[]): boolean =>
  hasUniqueKeys(rows, ({ id }) => id)

const hasParents = <Row>(
  rows: Row[],
  getParentId: (row: Row) => string | null,
  parents: { id: string }[]
): boolean => {
  const parentIds = new Set<string | null>(parents.map(({ id }) => id)).add(
    null
  )
  return rows.every((row) => parentIds.has(getParentId(row)))
}

/** Checks what the database's keys and the app's rules require across rows. */
export const hasConsistentRecords = (records: BackupRecords): boolean => {
  const {
    recipes,
    ingredients,
    steps,
    planEntries,
    meals,
    stampBooks,
    stamps,
  } = records
  const recipeChildren = [...ingredients, ...steps, ...planEntries, ...meals]

  return (
    [
      recipes,
      ingredients,
      steps,
      planEntries,
      records.manualShoppingItems,
      meals,
      stampBooks,
      stamps,
    ].every(hasUniqueIds) &&
    hasUniqueKeys(stamps, ({ mealId }) => mealId) &&
    hasUniqueKeys(records.aisleCorrections, ({ nameKey }) => nameKey) &&
    hasUniqueKeys(records.staples, ({ nameKey }) => nameKey) &&
    hasUniqueKeys(records.shoppingChecks, ({ date, ingredientKey, unit }) =>
      [date, ingredientKey, unit].join('\n')
    ) &&
    hasParents(recipeChildren, ({ recipeId }) => recipeId, recipes) &&
    hasParents(meals, ({ planEntryId }) => planEntryId, planEntries) &&
    hasParents(stamps, ({ bookId }) => bookId, stampBooks) &&
    planEntries.every(
      ({ recipeId, freeText }) => (recipeId === null) !== (freeText === null)
    ) &&
    stampBooks.every(
      ({ state, redeemedAt }) =>
        (state === 'redeemed') === (redeemedAt !== null)
    ) &&
    stampBooks.filter(({ redeemedAt }) => redeemedAt === null).length === 1
  )
}

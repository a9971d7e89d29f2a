import type { PortablePreferences } from '../../domain/preferences'
import { deriveMealColumns } from '../../domain/savings/meal'
import type { Transaction } from '../database'
import { deleteAllRecords } from '../deleteAllRecords'
import { insertRows } from '../insertRows'
import { derivePriceColumns } from '../prices/prices'
import { refreshCookCounts } from '../recipes/cookCounts'
import { refreshCostSortKeys } from '../recipes/recipeCosts'
import {
  deriveIngredientColumns,
  deriveRecipeColumns,
} from '../recipes/recipeRows'
import { restoredPreferences } from '../schema'
import type { ProgressListener } from './backupFormat'
import { BACKUP_TABLES, TABLE_NAMES, type BackupRecords } from './backupTables'
import type { Backup } from './parseBackup'

const addDerivedColumns = (records: BackupRecords) => {
  const ingredientsByRecipeId = new Map<string, BackupRecords['ingredients']>(
    records.recipes.map(({ id }) => [id, []])
  )
  for (const ingredient of records.ingredients) {
    ingredientsByRecipeId.get(ingredient.recipeId)?.push(ingredient)
  }

  // A later version may give two stored spellings one key; the last one wins.
  const pricesByKey = new Map(
    records.ingredientPrices.map((price) => {
      const derived = derivePriceColumns(price)
      return [derived.key, { ...price, ...derived }]
    })
  )

  return {
    ...records,
    recipes: records.recipes.map((recipe) => ({
      ...recipe,
      ...deriveRecipeColumns({
        ...recipe,
        ingredients: ingredientsByRecipeId.get(recipe.id) ?? [],
      }),
    })),
    ingredients: records.ingredients.map((ingredient) => ({
      ...ingredient,
      ...deriveIngredientColumns(ingredient),
    })),
    ingredientPrices: [...pricesByKey.values()],
    meals: records.meals.map((meal) => ({
      ...meal,
      ...deriveMealColumns(meal),
    })),
  }
}

/** Replaces every record with those of `backup`, and queues its preferences. */
export const writeBackup = async (
  transaction: Transaction,
  { records, preferences }: Backup,
  onProgress?: ProgressListener
): Promise<void> => {
  const rows = addDerivedColumns(records)
  const totalCount = TABLE_NAMES.reduce(
    (count, name) => count + rows[name].length,
    0
  )
  let writtenCount = 0

  await deleteAllRecords(transaction)
  for (const name of TABLE_NAMES) {
    await insertRows(
      transaction,
      BACKUP_TABLES[name].table,
      rows[name],
      (rowCount) => {
        writtenCount += rowCount
        onProgress?.(writtenCount / totalCount)
      }
    )
  }
  await refreshCookCounts(transaction)
  await refreshCostSortKeys(transaction)
  await transaction.insert(restoredPreferences).values({ preferences })
}

export const getRestoredPreferences = async (
  transaction: Transaction
): Promise<PortablePreferences | undefined> =>
  (await transaction.select().from(restoredPreferences).get())?.preferences

export const deleteRestoredPreferences = async (
  transaction: Transaction
): Promise<void> => {
  await transaction.delete(restoredPreferences)
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { PortablePreferences } from '../../domain/preferences'
import { getPriceKey } from '../../domain/prices/ingredientPrice'
import { deriveMealColumns } from '../../domain/savings/meal'
import type { Transaction } from '../database'
import { replaceAllRecords } from '../deleteAllRecords'
import { insertRows, ROWS_PER_STATEMENT } from '../insertRows'
import { derivePriceColumns } from '../prices/prices'
import { refreshCookCounts } from '../recipes/cookCounts'
import { refreshCostSortKeys } from '../recipes/recipeCosts'
import {
  deriveIngredientColumns,
  deriveRecipeColumns,
} from '../recipes/recipeRows'
import { restoredPreferences } from '../schema'
import type { ProgressListener } from './backupFormat'
import {
  BACKUP_TABLES,
  TABLE_NAMES,
  type BackupRecords,
  type TableName,
} from './backupTables'
import type { Backup } from './parseBackup'

/** Computes the derived columns of one record, for each table that has any. */
type ColumnDerivers = {
  [Name in TableName]?: (record: BackupRecords[Name][number]) => object
}

const createColumnDerivers = (records: BackupRecords): ColumnDerivers => {
  const ingredientsByRecipeId = new Map<string, BackupRecords['ingredients']>(
    records.recipes.map(({ id }) => [id, []])
  )
  for (const ingredient of records.ingredients) {
    ingredientsByRecipeId.get(ingredient.recipeId)?.push(ingredient)
  }

  return {
    recipes: (recipe) =>
      deriveRecipeColumns({
        ...recipe,
        ingredients: ingredientsByRecipeId.get(recipe.id) ?? [],
      }),
    ingredients: deriveIngredientColumns,
    ingredientPrices: derivePriceColumns,
    meals: deriveMealColumns,
  }
}

/** A later version may give two stored spellings one key; the last one wins. */
const deduplicatePrices = (records: BackupRecords): BackupRecords => {
  const pricesByKey = new Map(
    records.ingredientPrices.map((price) => [getPriceKey(price), price])
  )
  return { ...records, ingredientPrices: [...pricesByKey.values()] }
}

/** Derives the columns a batch at a time, so that no step blocks for long. */
const insertTable = async <Name extends TableName>(
  transaction: Transaction,
  name: Name,
  records: BackupRecords[Name][number][],
  deriveColumns: ColumnDerivers[Name],
  onBatchInserted: (rowCount: number) => Promise<void> | void
): Promise<void> => {
  const table: SQLiteTable = BACKUP_TABLES[name].table
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((record) => ({ ...record, ...deriveColumns?.(record) }))
    await insertRows(transaction, table, rows)
    await onBatchInserted(rows.length)
  }
}

/** Replaces every record with those of `backup`, and queues its preferences. */
export const writeBackup = async (
  transaction: Transaction,
  backup: Backup,
  onProgress?: ProgressListener
): Promise<void> => {
  const records = deduplicatePrices(backup.records)
  const derivers = createColumnDerivers(records)
  const totalCount = TABLE_NAMES.reduce(
    (count, name) => count + records[name].length,
    0
  )
  let writtenCount = 0
  const reportBatch = (rowCount: number): Promise<void> | void => {
    writtenCount += rowCount
    return onProgress?.(writtenCount / totalCount)
  }

  await replaceAllRecords(transaction, async () => {
    for (const name of TABLE_NAMES) {
      await insertTable(
        transaction,
        name,
        records[name],
        derivers[name],
        reportBatch
      )
    }
  })
  await refreshCookCounts(transaction)
  await refreshCostSortKeys(transaction)
  await transaction
    .insert(restoredPreferences)
    .values({ preferences: backup.preferences })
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

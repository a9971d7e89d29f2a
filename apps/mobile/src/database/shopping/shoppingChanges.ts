import { and, between, eq } from 'drizzle-orm'
import { getWeekEnd, type CalendarDay } from '../../domain/calendar'
import type { Aisle } from '../../domain/shopping/aisle'
import type {
  ManualItemRecord,
  UnresolvedItem,
} from '../../domain/shopping/shoppingItem'
import type { Transaction } from '../database'
import { insertRows } from '../insertRows'
import {
  aisleCorrections,
  manualShoppingItems,
  shoppingChecks,
  staples,
} from '../schema'
import type { Staple } from './shoppingList'

export interface CheckChange {
  weekStart: CalendarDay
  /** The item as shown, since a check covers the quantity that the cook saw. */
  item: UnresolvedItem
  isChecked: boolean
}

export interface AisleCorrection {
  nameKey: string
  aisle: Aisle
}

export const setItemChecked = async (
  transaction: Transaction,
  { weekStart, item, isChecked }: CheckChange
): Promise<void> => {
  if (item.source === 'manual') {
    await transaction
      .update(manualShoppingItems)
      .set({ isChecked })
      .where(eq(manualShoppingItems.id, item.id))
    return
  }

  const { ingredientKey, unit, dailyQuantities } = item
  await transaction
    .delete(shoppingChecks)
    .where(
      and(
        between(shoppingChecks.date, weekStart, getWeekEnd(weekStart)),
        eq(shoppingChecks.ingredientKey, ingredientKey),
        eq(shoppingChecks.unit, unit)
      )
    )
  if (!isChecked) return
  await insertRows(
    transaction,
    shoppingChecks,
    dailyQuantities.map((daily) => ({ ...daily, ingredientKey, unit }))
  )
}

/** Inserts `record`, or changes only the line of the item with its id. */
export const saveManualItem = async (
  transaction: Transaction,
  record: ManualItemRecord
): Promise<void> => {
  await transaction
    .insert(manualShoppingItems)
    .values(record)
    .onConflictDoUpdate({
      target: manualShoppingItems.id,
      set: { line: record.line },
    })
}

export const deleteManualItem = async (
  transaction: Transaction,
  id: string
): Promise<void> => {
  await transaction
    .delete(manualShoppingItems)
    .where(eq(manualShoppingItems.id, id))
}

export const saveAisleCorrection = async (
  transaction: Transaction,
  correction: AisleCorrection
): Promise<void> => {
  await transaction
    .insert(aisleCorrections)
    .values(correction)
    .onConflictDoUpdate({ target: aisleCorrections.nameKey, set: correction })
}

export const addStaple = async (
  transaction: Transaction,
  staple: Staple
): Promise<void> => {
  await transaction.insert(staples).values(staple).onConflictDoNothing()
}

export const deleteStaple = async (
  transaction: Transaction,
  nameKey: string
): Promise<void> => {
  await transaction.delete(staples).where(eq(staples.nameKey, nameKey))
}

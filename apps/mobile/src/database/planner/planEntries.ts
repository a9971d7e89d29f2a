import { between, eq, inArray } from 'drizzle-orm'
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekEnd,
  type CalendarDay,
} from '../../domain/calendar'
import {
  isSamePosition,
  type NewPlanEntry,
  type PlanEntry,
} from '../../domain/planner/planEntry'
import type { Transaction } from '../database'
import { generateId } from '../generateId'
import { insertRows } from '../insertRows'
import { planEntries } from '../schema'

export type PlanEntryChanges = Partial<Omit<PlanEntry, 'id' | 'createdAt'>>

/** Inserts `entry` unless its id exists, so a repeated call is harmless. */
export const restorePlanEntry = async (
  transaction: Transaction,
  entry: PlanEntry
): Promise<void> => {
  await transaction.insert(planEntries).values(entry).onConflictDoNothing()
}

export const addPlanEntry = (
  transaction: Transaction,
  entry: NewPlanEntry,
  now: Date
): Promise<void> =>
  restorePlanEntry(transaction, {
    ...entry,
    isSkipped: false,
    createdAt: now.toISOString(),
  })

export const updatePlanEntry = async (
  transaction: Transaction,
  id: string,
  changes: PlanEntryChanges
): Promise<void> => {
  await transaction
    .update(planEntries)
    .set(changes)
    .where(eq(planEntries.id, id))
}

export const deletePlanEntries = async (
  transaction: Transaction,
  ids: string[]
): Promise<void> => {
  await transaction.delete(planEntries).where(inArray(planEntries.id, ids))
}

/** Must run before the recipe is deleted, since its entries reference it. */
export const convertRecipeEntriesToFreeText = async (
  transaction: Transaction,
  recipeId: string,
  title: string
): Promise<void> => {
  await transaction
    .update(planEntries)
    .set({ recipeId: null, freeText: title })
    .where(eq(planEntries.recipeId, recipeId))
}

/**
 * Copies the previous week's entries into the empty slots of the week at
 * `weekStart`, so a repeated call copies nothing. Returns the new ids, and the
 * number of entries in the previous week.
 */
export const copyPreviousWeek = async (
  transaction: Transaction,
  weekStart: CalendarDay,
  now: Date
): Promise<{ copiedIds: string[]; sourceCount: number }> => {
  const previousStart = addDays(weekStart, -DAYS_PER_WEEK)
  const entries = await transaction
    .select()
    .from(planEntries)
    .where(between(planEntries.date, previousStart, getWeekEnd(weekStart)))

  const sources = entries.filter(({ date }) => date < weekStart)
  const copies = sources
    .map((source) => ({
      ...source,
      id: generateId(),
      date: addDays(source.date, DAYS_PER_WEEK),
      isSkipped: false,
      createdAt: now.toISOString(),
    }))
    .filter((copy) => !entries.some((entry) => isSamePosition(entry, copy)))

  await insertRows(transaction, planEntries, copies)
  return { copiedIds: copies.map(({ id }) => id), sourceCount: sources.length }
}

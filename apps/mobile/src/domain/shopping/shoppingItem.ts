import type { CalendarDay } from '../calendar'
import { formatAmount } from '../ingredients/formatIngredient'
import type { Amount } from '../ingredients/ingredient'
import type { Aisle } from './aisle'

export const MAX_ITEM_LINE_LENGTH = 120

export interface ManualItemRecord {
  id: string
  date: CalendarDay
  line: string
  isChecked: boolean
  createdAt: string
}

export interface DailyQuantity {
  date: CalendarDay
  quantity: number | null
}

interface BaseItem extends Amount {
  id: string
  name: string
  /** Identifies the food in any size, for aisle corrections and staples. */
  nameKey: string
  isChecked: boolean
}

export interface PlannedItem extends BaseItem {
  source: 'plan'
  /** Identifies the food and its package size. */
  ingredientKey: string
  recipes: { id: string; title: string }[]
  /** What each day's meals need; checking the item stores these. */
  dailyQuantities: DailyQuantity[]
  /** What the plan needs beyond an amount that was already checked off. */
  extraQuantity: number | null
  /** The part of `quantity` whose cost was typed in a recipe, and that cost. */
  typed: { quantity: number; cost: number; isComplete: boolean }
}

export interface ManualItem extends BaseItem {
  source: 'manual'
  note: string | null
  record: ManualItemRecord
}

export type UnresolvedItem = PlannedItem | ManualItem

export type ShoppingItem = UnresolvedItem & {
  aisle: Aisle
  /** Null when the item has no known price or needs none. */
  cost: number | null
}

/** Formats `quantity`, by default the item's own, in the item's unit. */
export const formatItemAmount = (
  item: UnresolvedItem,
  quantity = item.quantity
): string => formatAmount({ ...item, quantity })

/** Formats "rice 400 g". */
export const formatItem = (
  item: UnresolvedItem,
  quantity = item.quantity
): string => `${item.name} ${formatItemAmount(item, quantity)}`.trim()

export const getExtraQuantity = (item: UnresolvedItem): number | null =>
  item.source === 'plan' && !item.isChecked ? item.extraQuantity : null

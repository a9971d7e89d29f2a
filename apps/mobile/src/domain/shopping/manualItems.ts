import { z } from 'zod'
import { getWeekEnd, type CalendarDay } from '../calendar'
import type { ParsedIngredient } from '../ingredients/ingredient'
import { getIngredientKey } from '../ingredients/ingredientKey'
import { parseIngredientLine } from '../ingredients/parseIngredient'
import { getWeekMiddle } from '../planner/week'
import { collapseWhitespace } from '../text'
import {
  MAX_ITEM_LINE_LENGTH,
  type ManualItem,
  type ManualItemRecord,
} from './shoppingItem'

export const manualItemFormSchema = z.object({
  line: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1)
    .max(MAX_ITEM_LINE_LENGTH),
})

/**
 * Returns the day under which a new item of the week is stored. If the first
 * weekday changes, an item added for this week is still in this week.
 */
export const getManualItemDate = (
  weekStart: CalendarDay,
  today: CalendarDay
): CalendarDay =>
  weekStart <= today && today <= getWeekEnd(weekStart)
    ? today
    : getWeekMiddle(weekStart)

/** Digits that are part of a word, as in "7up"; "2x" is a count. */
const NUMBERED_NAME_PATTERN = /^\d+(?!x)\p{L}/iu

/** A line with no quantity names a product ("cup noodles"), so it stays whole. */
const parseItemLine = (line: string): ParsedIngredient => {
  const parsedLine = parseIngredientLine(line)
  const isName =
    parsedLine.quantity === null ||
    (parsedLine.unit === '' && NUMBERED_NAME_PATTERN.test(line))
  if (!isName) return parsedLine
  return {
    originalLine: line,
    name: line,
    quantity: null,
    quantityMax: null,
    unit: '',
    packageSize: null,
    preparation: null,
  }
}

export const parseManualItem = (record: ManualItemRecord): ManualItem => {
  const { name, quantity, quantityMax, unit, packageSize, preparation } =
    parseItemLine(record.line)
  return {
    source: 'manual',
    id: record.id,
    name,
    nameKey: getIngredientKey({ name, unit }),
    quantity,
    quantityMax,
    unit,
    packageSize,
    note: preparation,
    isChecked: record.isChecked,
    record,
  }
}

import { z } from 'zod'
import { getWeekEnd, type CalendarDay } from '../calendar'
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

export const parseManualItem = (record: ManualItemRecord): ManualItem => {
  const { name, quantity, quantityMax, unit, packageSize, preparation } =
    parseIngredientLine(record.line)
  return {
    source: 'manual',
    id: record.id,
    name,
    nameKey: getIngredientKey({ name }),
    quantity,
    quantityMax,
    unit,
    packageSize,
    note: preparation,
    isChecked: record.isChecked,
    record,
  }
}

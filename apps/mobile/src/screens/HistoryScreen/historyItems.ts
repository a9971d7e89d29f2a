import type { HistoryPage } from '../../database/savings/history'
import { getMonth, type CalendarMonth } from '../../domain/calendar'
import type { MealSummary } from '../../domain/savings/meal'

export type HistoryItem =
  | { type: 'month'; key: string; month: CalendarMonth; savings: number }
  | {
      type: 'meal'
      key: string
      meal: MealSummary
      isFirst: boolean
      isLast: boolean
    }

/** Flattens pages into list items, with a heading before each month's meals. */
export const buildHistoryItems = (pages: HistoryPage[]): HistoryItem[] => {
  const rows = pages.flatMap(({ meals, monthSavings }) =>
    meals.map((meal) => {
      const month = getMonth(meal.day)
      return { meal, month, savings: monthSavings[month] ?? 0 }
    })
  )
  return rows.flatMap(({ meal, month, savings }, index): HistoryItem[] => {
    const isFirst = rows[index - 1]?.month !== month
    const isLast = rows[index + 1]?.month !== month
    const item = { type: 'meal', key: meal.id, meal, isFirst, isLast } as const
    return isFirst
      ? [{ type: 'month', key: month, month, savings }, item]
      : [item]
  })
}

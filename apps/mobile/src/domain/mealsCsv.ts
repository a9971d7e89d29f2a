import { unparse } from 'papaparse'
import type { CalendarDay } from './calendar'
import { formatPlainAmount } from './intl'

export interface ExportedMeal {
  day: CalendarDay
  name: string
  servings: number
  homeCost: number
  outsidePrice: number
  comparison: string
  savings: number
  note: string
}

const COLUMNS = [
  'date',
  'meal',
  'servings',
  'homeCost',
  'outsidePrice',
  'comparison',
  'savings',
  'currency',
  'note',
] as const

interface CsvOptions {
  currency: string
  decimalSeparator: string
  getHeading(column: (typeof COLUMNS)[number]): string
}

/** Without a byte order mark, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff'

/** A spreadsheet evaluates a cell that starts with one of these. */
const FORMULA_START = /^[=+\-@\t\r]/

export const formatMealsCsv = (
  meals: ExportedMeal[],
  { currency, decimalSeparator, getHeading }: CsvOptions
): string => {
  // Where the decimal mark is a comma, spreadsheets separate with semicolons.
  const usesDecimalComma = decimalSeparator === ','
  const formatAmount = (amount: number): string =>
    formatPlainAmount(amount, currency, usesDecimalComma ? ',' : '.')

  const rows = meals.map((meal) => [
    meal.day,
    meal.name,
    meal.servings,
    formatAmount(meal.homeCost),
    formatAmount(meal.outsidePrice),
    meal.comparison,
    formatAmount(meal.savings),
    currency,
    meal.note,
  ])

  return (
    BYTE_ORDER_MARK +
    unparse([COLUMNS.map(getHeading), ...rows], {
      delimiter: usesDecimalComma ? ';' : ',',
      escapeFormulae: FORMULA_START,
    })
  )
}

/** Undoes the layout of the page, table or chat that a text was copied from. */
import { readGroupHeading } from '../ingredients/groupHeading'
import {
  normalizeLine,
  removeListMarker,
  splitLines,
} from '../ingredients/normalizeLine'
import { parseIngredientLine } from '../ingredients/parseIngredient'
import { readQuantity } from '../ingredients/quantity'
import { isCountUnit, readUnit } from '../ingredients/units'
import { collapseWhitespace } from '../text'

/** The time and sender that a chat app puts before each copied message. */
const CHAT_PREFIX_PATTERN =
  /^\u200e?\[[\d/.,: -]{5,25}(?:[ap]m)?[\d/., ]{0,12}\] [^:]{1,40}: /i
/** The buttons and switches of a recipe page. */
const PAGE_CONTROL_PATTERN =
  /^(?:(?:(?:[\d./½]{1,3}x|scale|us customary|metric|jump to (?:recipe|video)|(?:print|pin|save|rate)(?: this)? recipe)[ |·-]*){1,6}|(?:cook mode ?)?(?:prevent your screen from going dark)?)$/i
const DETAIL_LABEL_PATTERN =
  /^(?:(?:prep|preparation|cook|cooking|total) time|servings|serves|yield):?$/i
const TABLE_RULE_PATTERN = /^\|[ :|-]+$/

/** Splits a list in columns, whose tab-separated cells are whole ingredients. */
function splitColumns(line: string): string[] {
  const cells = line
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean)
  const isList =
    cells.length > 1 &&
    cells.every(
      (cell) =>
        /^[\d¼-¾⅐-⅞]/.test(cell) &&
        parseIngredientLine(cell).quantity !== null &&
        readLoneUnit(cell) === null
    )
  return isList ? cells : [line]
}

/** Splits `text` into lines, with one detail or one table row to a line. */
export function splitPastedText(text: string): string[] {
  const rawLines = splitLines(text)
    .flatMap(splitColumns)
    .map((line) => collapseWhitespace(line).replace(CHAT_PREFIX_PATTERN, ''))
  const lines: string[] = []
  rawLines.forEach((line, index) => {
    const isTableHeader =
      TABLE_RULE_PATTERN.test(rawLines[index + 1] ?? '') && !/\d/.test(line)
    if (isTableHeader || PAGE_CONTROL_PATTERN.test(line)) {
      lines.push('')
    } else if (line.startsWith('|')) {
      lines.push(collapseWhitespace(line.replace(/\|/g, ' ')))
    } else if (
      /^\d/.test(line) &&
      DETAIL_LABEL_PATTERN.test(rawLines[index - 1] ?? '')
    ) {
      lines.push(`${lines.pop()} ${line}`)
    } else {
      lines.push(line)
    }
  })
  return lines
}

/** Returns the unit of a line that is only an amount, else null. */
function readLoneUnit(line: string): string | null {
  const text = normalizeLine(removeListMarker(line))
  const rest = readQuantity(text)?.rest ?? text
  if (rest === '') return ''
  const unit = readUnit(rest)
  return unit?.rest === '' ? unit.value : null
}

/** Joins the cells of a list that was copied as "200", "g", "flour". */
export function joinIngredientCells(lines: readonly string[]): string[] {
  const cells = lines.filter(Boolean)
  const units = cells.map(readLoneUnit)
  // "4 cloves" is a whole ingredient, so it does not show that a list is split.
  const firstIndex = units.findIndex(
    (unit) => unit === '' || (unit !== null && !isCountUnit(unit))
  )
  if (firstIndex < 0) return cells

  const cellAbove = cells[firstIndex - 1] ?? ''
  // "Flour:" is a heading unless the list also ends with a label and an amount.
  const endsWithLabelledAmount =
    units.at(-1) !== null && readGroupHeading(cells.at(-2) ?? '') !== null
  const isNameFirst =
    /^\D+$/.test(cellAbove) &&
    (readGroupHeading(cellAbove) === null || endsWithLabelledAmount)
  const rows: string[] = []
  cells.forEach((cell, index) => {
    const isFractionPart =
      /^\d+$/.test(cells[index - 1] ?? '') && /^(?:[¼-¾⅐-⅞]|\d\/\d)/.test(cell)
    const continuesRow = isNameFirst
      ? units[index] !== null
      : isFractionPart ||
        (units[index - 1] !== null && !/^[\d¼-¾⅐-⅞]/.test(cell))
    rows.push(index > 0 && continuesRow ? `${rows.pop()} ${cell}` : cell)
  })
  return rows
}

import { formatAmount, type FormattableAmount } from './formatAmount'
import { inflectName } from './inflectName'
import type { ParsedIngredient } from './ingredient'
import { isCountUnit } from './units'
import { SIZE_WORD, UNIT_ADJECTIVE, UNMEASURED_AMOUNT } from './vocabulary'

export { formatAmount, formatKitchenNumber } from './formatAmount'

const LEADING_ADJECTIVE_PATTERN = new RegExp(
  `^(?:(${SIZE_WORD})|${UNIT_ADJECTIVE}|${UNMEASURED_AMOUNT})(?=$|,| \\()`,
  'i'
)

/** Joins notes with commas, except before "(" and "+". */
export function joinNotes(notes: readonly (string | null)[]): string {
  return notes.reduce<string>((text, note) => {
    if (!text || !note) return text || (note ?? '')
    return `${text}${/^[(+]/.test(note) ? '' : ','} ${note}`
  }, '')
}

/** Formats a whole line, such as "2 large cloves garlic, minced". */
export function formatIngredientLine(
  ingredient: FormattableAmount &
    Pick<ParsedIngredient, 'name'> &
    Partial<Pick<ParsedIngredient, 'preparation'>>
): string {
  const { name, unit } = ingredient
  const count = ingredient.quantityMax ?? ingredient.quantity
  const preparation = ingredient.preparation ?? ''
  const [adjective = '', size] =
    LEADING_ADJECTIVE_PATTERN.exec(preparation) ?? []
  // "1 lb small potatoes", but "1 small bunch mint" and "1 heaped tbsp flour".
  const describesName = size !== undefined && !isCountUnit(unit)
  const amountAndName = [
    formatAmount(ingredient, describesName ? '' : adjective),
    describesName && adjective,
    unit === '' && count !== null ? inflectName(name, count) : name,
  ]
    .filter(Boolean)
    .join(' ')
  const note = preparation.slice(adjective.length).replace(/^,? /, '')
  return joinNotes([amountAndName, note])
}

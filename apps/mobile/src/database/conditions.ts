import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { foldText } from '../domain/text'

/** Like `inArray`, with one parameter for any number of values. */
export const isAnyOf = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`

/**
 * Matches a `foldText` column that contains each word of `searchText`, or every
 * row when that is blank. Unlike LIKE, `instr` has no wildcard characters.
 */
export const containsWords = (
  foldedColumn: SQLWrapper,
  searchText: string
): SQL | undefined =>
  and(
    ...foldText(searchText)
      .split(' ')
      .filter(Boolean)
      .map((word) => sql`instr(${foldedColumn}, ${word}) > 0`)
  )

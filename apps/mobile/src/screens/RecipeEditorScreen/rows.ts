import { generateId } from '../../database/generateId'

/** An item of an editable list, with a key that follows it when it moves. */
export interface KeyedRow<Value> {
  key: string
  value: Value
}

export const createRows = <Value>(
  values: readonly Value[]
): KeyedRow<Value>[] => values.map((value) => ({ key: generateId(), value }))

export const getRowValues = <Value>(
  rows: readonly KeyedRow<Value>[]
): Value[] => rows.map(({ value }) => value)

/** Swaps the row `key` with its neighbour; at either end, nothing changes. */
export const moveRow = <Value>(
  rows: KeyedRow<Value>[],
  key: string,
  offset: -1 | 1
): KeyedRow<Value>[] => {
  const index = rows.findIndex((row) => row.key === key)
  const [row, neighbor] = [rows[index], rows[index + offset]]
  if (!row || !neighbor) return rows
  const movedRows = [...rows]
  movedRows[index] = neighbor
  movedRows[index + offset] = row
  return movedRows
}

/** Puts `values` in place of the row `key`; no values remove it. */
export const replaceRow = <Value>(
  rows: KeyedRow<Value>[],
  key: string,
  values: readonly Value[]
): KeyedRow<Value>[] =>
  rows.flatMap((row) => (row.key === key ? createRows(values) : row))

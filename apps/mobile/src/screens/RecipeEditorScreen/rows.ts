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

/** Moves the row `key` to the index of the row `targetKey`. */
export const moveRow = <Value>(
  rows: KeyedRow<Value>[],
  key: string,
  targetKey: string
): KeyedRow<Value>[] => {
  const movedRow = rows.find((row) => row.key === key)
  if (!movedRow || key === targetKey) return rows
  const targetIndex = rows.findIndex((row) => row.key === targetKey)
  const reorderedRows = rows.filter((row) => row !== movedRow)
  reorderedRows.splice(targetIndex, 0, movedRow)
  return reorderedRows
}

/** Replaces the row `key` with `values`; no values remove it. */
export const replaceRow = <Value>(
  rows: KeyedRow<Value>[],
  key: string,
  values: readonly Value[]
): KeyedRow<Value>[] =>
  rows.flatMap((row) => (row.key === key ? createRows(values) : row))

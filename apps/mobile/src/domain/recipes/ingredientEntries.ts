import { readGroupHeading } from '../ingredients/groupHeading'
import { parseIngredientLines } from '../ingredients/parseIngredient'
import { groupIngredients } from './groupIngredients'
import type { IngredientDraft } from './recipe'

/** Holds the lines below it. A null name ends the group above. */
export interface GroupEntry {
  kind: 'group'
  name: string | null
}

export interface LineEntry {
  kind: 'line'
  line: IngredientDraft
}

/** The editor's form of an ingredient list, in which a heading can move too. */
export type IngredientEntry = GroupEntry | LineEntry

export const convertToEntries = (
  ingredients: readonly IngredientDraft[]
): IngredientEntry[] =>
  groupIngredients(ingredients).flatMap(({ name, lines }, index) => [
    ...(name === null && index === 0 ? [] : [{ kind: 'group' as const, name }]),
    ...lines.map((line) => ({ kind: 'line' as const, line })),
  ])

/** Gives each line the group of the nearest heading above it. */
export const convertToIngredients = (
  entries: readonly IngredientEntry[]
): IngredientDraft[] => {
  const ingredients: IngredientDraft[] = []
  let group: string | null = null
  for (const entry of entries) {
    if (entry.kind === 'group') group = entry.name
    else ingredients.push({ ...entry.line, group })
  }
  return ingredients
}

/** Parses typed lines. A final heading is kept for the lines that come later. */
export const parseEntries = (text: string): IngredientEntry[] => {
  const entries = convertToEntries(
    parseIngredientLines(text).map((line) => ({ ...line, cost: null }))
  )
  const name = readGroupHeading(text.trim().split('\n').at(-1)?.trim() ?? '')
  return name === null ? entries : [...entries, { kind: 'group', name }]
}

export interface IngredientGroup<Line> {
  name: string | null
  lines: Line[]
}

/** Splits `lines` into runs that share a group, keeping their order. */
export const groupIngredients = <Line extends { group: string | null }>(
  lines: readonly Line[]
): IngredientGroup<Line>[] => {
  const groups: IngredientGroup<Line>[] = []
  for (const line of lines) {
    const lastGroup = groups.at(-1)
    if (lastGroup?.name === line.group) lastGroup.lines.push(line)
    else groups.push({ name: line.group, lines: [line] })
  }
  return groups
}

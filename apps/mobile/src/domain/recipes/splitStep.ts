export const MAX_STEP_LENGTH = 500

const CLOSING_MARKS = `["'”’»)\\]」』）]*`

/** Where a long step may end, best first. */
const BOUNDARY_PATTERNS = [
  // A full stop before a small letter or a digit is an abbreviation's.
  `[.!?…]${CLOSING_MARKS}(?=\\s+[^\\s\\p{Ll}\\p{N}])|[。！？｡؟۔।॥።։။។]${CLOSING_MARKS}|\\n`,
  `[.!?…]${CLOSING_MARKS}(?=\\s)`,
  `[;:,](?=\\s)|[；，、،؛]`,
  `\\s`,
  // Between two characters, and never before a combining mark.
  `[^](?=\\P{M})`,
].map((pattern) => new RegExp(pattern, 'gu'))

/** Characters past the limit that a pattern's lookahead may need. */
const LOOKAHEAD_LENGTH = 8

const findSplitIndex = (text: string): number => {
  const head = text.slice(0, MAX_STEP_LENGTH + LOOKAHEAD_LENGTH)
  for (const pattern of BOUNDARY_PATTERNS) {
    const endIndex = [...head.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((index) => index <= MAX_STEP_LENGTH)
      .at(-1)
    if (endIndex !== undefined) return endIndex
  }
  return MAX_STEP_LENGTH
}

/**
 * Splits `text` into steps of 1 to MAX_STEP_LENGTH characters, at sentence
 * ends where it has any. Only the whitespace at each split is dropped.
 */
export const splitStep = (text: string): string[] => {
  const parts: string[] = []
  let rest = text.trim()
  while (rest.length > MAX_STEP_LENGTH) {
    const splitIndex = findSplitIndex(rest)
    parts.push(rest.slice(0, splitIndex).trimEnd())
    rest = rest.slice(splitIndex).trimStart()
  }
  return rest === '' ? parts : [...parts, rest]
}

import { readPackageSize } from './measure'

const LINE_NUMBER_PATTERN = /^(\d{1,2})(?:[.)]\s*|\s+(?=\d+(?![\d/])))/
const COMMON_DECIMAL_PATTERN =
  /^\d+\.(?:(?:5|25|75)(?!\d)|\d ?(?:kg|d?l|oz|lbs?)\b)/i
const MIN_NUMBERED_LINE_COUNT = 3

/** True for "2.5 cups" and "2 400 g tins", and false for "2.3 eggs". */
function startsWithPlausibleAmount(line: string): boolean {
  const sizeText = /^\d+\s+(.+)/.exec(line)?.[1] ?? ''
  return COMMON_DECIMAL_PATTERN.test(line) || readPackageSize(sizeText) !== null
}

/**
 * Removes the numbers of a list that counts from 1, unless every line starts
 * with a plausible amount. Only the sequence shows that "3.100 g" is line 3.
 */
export function removeLineNumbers(lines: readonly string[]): string[] {
  const matches = lines.map((line) => LINE_NUMBER_PATTERN.exec(line))
  const isNumbered =
    lines.length >= MIN_NUMBERED_LINE_COUNT &&
    matches.every((match, index) => Number(match?.[1]) === index + 1) &&
    !lines.every(startsWithPlausibleAmount)
  return lines.map((line) =>
    isNumbered ? line.replace(LINE_NUMBER_PATTERN, '') : line
  )
}

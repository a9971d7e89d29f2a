import { removeListMarker } from '../ingredients/normalizeLine'

const STEP_NUMBER_PATTERN =
  /^(?:(?:step|schritt|étape|paso|passo|stap) ?\d{1,2}\b ?[.):–-]?|\(?\d{1,2}(?:[.)](?!\d)|: |\ufe0f?\u20e3|$)|[①-⑳]|\d{1,2} ?[-–] (?=[^\d].{20,}\.$)) */i
const STEP_HEADING_PATTERN = /^#+ ?(.+)|^([^.:]{1,40}):$/
/** A shorter line was ended by its writer, not by a mail program or a page. */
const MIN_WRAPPED_LINE_LENGTH = 40

/** Removes a bullet and a number such as "1." or "Step 2:". */
export function removeStepMarker(line: string): string {
  const text = line.replace(STEP_NUMBER_PATTERN, '')
  return text === line
    ? removeListMarker(line).replace(STEP_NUMBER_PATTERN, '')
    : text
}

/** Removes Markdown emphasis and turns a link into its text. */
export function removeMarkdown(line: string): string {
  return line
    .replace(/\*\*|__/g, '')
    .replace(/^([*_])([^\s*_][^*_]*)\1(:?)$/, '$2$3')
    .replace(/\[([^[\]]{1,200})\]\([^()\s]{1,500}\)/g, '$1')
}

export function isWrappedContinuation(
  previousLine: string,
  line: string
): boolean {
  return (
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
    !/[.!?:。]$/.test(previousLine) &&
    /^(?:\p{Ll}|\d+ ?[°\p{Ll}])/u.test(line) &&
    removeStepMarker(line) === line &&
    // A writer who starts in lower case does so on every step.
    !/^\p{Ll}/u.test(removeStepMarker(previousLine))
  )
}

/**
 * Turns lines of instructions into steps. Numbers and bullets are removed,
 * wrapped lines are joined, and a heading leads the step below it.
 */
export function parseStepLines(lines: readonly string[]): string[] {
  const steps: string[][] = []
  let heading = ''
  let previousLine = ''
  for (const rawLine of lines) {
    const line = removeMarkdown(rawLine.trim())
    const text = removeStepMarker(line)
    const headingText = STEP_HEADING_PATTERN.exec(text)?.slice(1).join('')
    if (headingText) {
      heading += `${headingText.replace(/:$/, '')}: `
      previousLine = ''
    } else if (isWrappedContinuation(previousLine, line)) {
      steps.at(-1)?.push(line)
      // The step's first word decides the case, and its last line the ending.
      previousLine = `${previousLine.slice(0, 1)}${line}`
    } else if (/[\p{L}\p{N}]/u.test(text)) {
      steps.push([heading + text])
      heading = ''
      previousLine = text
    } else {
      previousLine = ''
    }
  }
  if (heading) steps.push([heading.trim()])
  return steps.map((stepLines) => stepLines.join(' '))
}

import { removeLineNumbers } from '../ingredients/lineNumbers'
import { removeListMarker } from '../ingredients/normalizeLine'
import { parseIngredientLines } from '../ingredients/parseIngredient'
import { EMPTY_RECIPE_DRAFT, type RecipeDraft } from '../recipes/recipe'
import { splitInlineList, splitParagraph } from './inlineLists'
import { findLink } from './link'
import { joinIngredientCells, splitPastedText } from './pastedLayout'
import {
  classifyLine,
  type LineKind,
  readDetails,
  readDetailsAmongSteps,
  readSectionHeading,
  type RecipeDetails,
  type Section,
} from './pastedLine'
import { parseServings } from './servings'
import {
  isWrappedContinuation,
  parseStepLines,
  removeMarkdown,
  removeStepMarker,
} from './stepLines'
import { getTotalMinutes } from './totalTime'

/** About fifteen printed pages. */
export const MAX_PASTED_TEXT_LENGTH = 50_000

const MAX_TITLE_LENGTH = 100
const HASHTAGS_PATTERN = /^#\S+(?: #\S+)+$/
/** "450 kcal | 30g protein" and "Carbs: 50g" look like ingredients. */
const NUTRITION_PATTERN =
  /^(?:\d+ ?(?:kcal|calories)(?! [a-z]{4,} [a-z])|(?:calories|kcal):? \d|(?:protein|carbs|carbohydrates|fat|fib(?:re|er)|sodium):? [\d.]+ ?m?g(?:$| ?[|,]))/i
const TITLE_REMARK_PATTERN = / ?\(([^()]+)\)$/
const BOLD_LINE_PATTERN = /^\*\*[^*\d.:]+\*\*$/
const AMOUNT_PATTERN = /[\d¼-¾⅐-⅞](?!\d*[ -]?(?:min|ingredient|分))|^an? /i

interface Line {
  text: string
  kind: LineKind
  /** The section that a heading above this line has named. */
  section: Section | null
  followsBlankLine: boolean
}

function isStepLike(line: Line | undefined): boolean {
  return line?.kind === 'instruction' || line?.kind === 'prose'
}

/** Splits `text` into lines, and takes out its headings and details. */
function readLines(text: string): { lines: Line[]; details: RecipeDetails } {
  const details = {
    servings: '',
    total: '',
    preparation: '',
    cooking: '',
    link: '',
  }
  const lines: Line[] = []
  let section: Section | null = null
  let followsBlankLine = false
  let hasIngredient = false

  for (const rawLine of splitPastedText(text)) {
    // Below a section heading, a bold line names a group.
    const isGroup = section !== null && BOLD_LINE_PATTERN.test(rawLine)
    const line = removeMarkdown(rawLine) + (isGroup ? ':' : '')
    const followsStep = hasIngredient && isStepLike(lines.at(-1))
    const lineDetails =
      section === 'steps' || (section !== 'notes' && followsStep)
        ? readDetailsAmongSteps(line)
        : readDetails(line)
    // A later "Makes 2 jars" does not replace "Serves 4".
    const isSecondYield =
      details.servings !== '' &&
      /^(?:makes|yields?)\b/i.test(lineDetails?.servings ?? '')
    if ((lineDetails && !isSecondYield) || !/[\p{L}\p{N}]/u.test(line)) {
      Object.assign(details, lineDetails)
      followsBlankLine = true
      continue
    }

    const heading = readSectionHeading(line)
    let texts =
      section === 'steps' || section === 'notes' ? [line] : splitParagraph(line)
    // "Tip: ..." is one note, and does not end the section that it stands in.
    const isNote =
      isSecondYield ||
      HASHTAGS_PATTERN.test(line) ||
      (section !== 'ingredients' && NUTRITION_PATTERN.test(line))
    const lineSection: Section | null = isNote
      ? 'notes'
      : (heading?.section ?? section)
    if (heading?.section === 'notes' && heading.content) {
      texts = [line]
    } else if (heading) {
      section = heading.section
      Object.assign(details, readDetails(heading.remark))
      texts =
        section === 'ingredients'
          ? splitInlineList(heading.content, 0)
          : [heading.content]
    }
    for (const lineText of texts.filter(Boolean)) {
      const kind = classifyLine(lineText)
      // The first line may be a title such as "3 bean chilli".
      hasIngredient ||= kind === 'ingredient' && lines.length > 0
      lines.push({
        text: lineText,
        kind,
        section: lineSection,
        followsBlankLine,
      })
      followsBlankLine = false
    }
  }
  return { lines, details }
}

function startsBlock(line: Line | undefined): line is Line {
  return line !== undefined && (line.followsBlankLine || line.section !== null)
}

function isTitle(line: Line | undefined, nextLine: Line | undefined): boolean {
  if (!line || line.section !== null || line.text.length > MAX_TITLE_LENGTH)
    return false
  if (/^(?:[-*•] |for the )/i.test(line.text)) return false

  // "3 bean chilli" is a title only when it stands apart; "Four cheese pizza" always is.
  if (line.kind === 'ingredient' && AMOUNT_PATTERN.test(line.text))
    return startsBlock(nextLine) && nextLine.kind !== 'instruction'
  if (line.kind === 'instruction')
    return nextLine?.kind === 'ingredient' && !line.text.endsWith('.')
  return line.kind !== 'prose' || !line.text.endsWith('.')
}

/** Returns the first line, or the line after a greeting, if it is a title. */
function findTitleLine([first, second, third]: readonly Line[]):
  Line | undefined {
  const followsGreeting =
    first?.kind === 'prose' &&
    /[.!?]$/.test(first.text) &&
    second?.kind === 'unknown' &&
    second.followsBlankLine
  if (followsGreeting && startsBlock(third) && isTitle(second, third))
    return second
  return isTitle(first, second) ? first : undefined
}

function cleanTitle(text: string): string {
  return removeListMarker(text.replace(/^#+/, '')).replace(
    /^(?:title|recipe): |:$/gi,
    ''
  )
}

/** Returns the section of `line` from its look and the lines around it. */
function inferSection(
  line: Line,
  [previousLine, nextLine]: (Line | undefined)[],
  currentSection: Section | null
): Section {
  const precedesStep = isStepLike(nextLine)
  switch (line.kind) {
    case 'ingredient':
      // "5 more minutes, then serve" continues the steps; a new list stands apart.
      return currentSection === 'steps' &&
        !line.followsBlankLine &&
        nextLine?.kind !== 'ingredient'
        ? 'steps'
        : 'ingredients'
    case 'instruction':
      return 'steps'
    case 'prose':
      if (currentSection === null) return 'notes'
      // A wordy line in the middle of a list is one of its items.
      return currentSection === 'ingredients' &&
        !line.followsBlankLine &&
        nextLine?.kind === 'ingredient' &&
        !nextLine.followsBlankLine
        ? 'ingredients'
        : 'steps'
    case 'heading':
      return precedesStep ? 'steps' : 'ingredients'
    case 'unknown': {
      if (currentSection === null) return 'ingredients'
      const startsNumberedSteps =
        previousLine?.kind === 'ingredient' && /^1[.)] /.test(line.text)
      return startsNumberedSteps || (line.followsBlankLine && precedesStep)
        ? 'steps'
        : currentSection
    }
  }
}

function assignSections(lines: readonly Line[]): Record<Section, string[]> {
  const sections: Record<Section, string[]> = {
    ingredients: [],
    steps: [],
    notes: [],
  }
  const namedSections = new Set(lines.map((line) => line.section))
  let currentSection: Section | null = null
  lines.forEach((line, index) => {
    let section = line.section
    if (section === null && namedSections.has('ingredients')) {
      section = 'notes'
    } else if (
      section === null ||
      (section === 'ingredients' && !namedSections.has('steps'))
    ) {
      const isWrapped =
        currentSection === 'steps' &&
        isWrappedContinuation(lines[index - 1]?.text ?? '', line.text)
      section = isWrapped
        ? 'steps'
        : inferSection(
            line,
            [lines[index - 1], lines[index + 1]],
            currentSection ?? section
          )
    }
    // A heading with no ingredient below it would otherwise be lost.
    const nextLine = lines[index + 1]
    const isEmptyGroup =
      section === 'ingredients' &&
      line.kind === 'heading' &&
      (!nextLine ||
        nextLine.kind === 'heading' ||
        nextLine.section !== line.section)
    if (isEmptyGroup) section = 'notes'
    if (section !== 'notes') currentSection = section
    if (line.followsBlankLine) sections[section].push('')
    sections[section].push(line.text)
  })
  return sections
}

/**
 * Reads a recipe from a note or message, with or without headings, bullets and
 * numbers. A line that is neither an ingredient nor a step goes to the notes.
 */
export function parsePastedRecipe(text: string): RecipeDraft {
  const { lines, details } = readLines(text)
  const titleLine = findTitleLine(lines)
  const { ingredients, steps, notes } = assignSections(
    lines.filter((line) => line !== titleLine)
  )
  const title = titleLine ? cleanTitle(titleLine.text) : ''
  const titleYield = readDetails(
    TITLE_REMARK_PATTERN.exec(title)?.[1] ?? ''
  )?.servings
  const servings = parseServings(details.servings || (titleYield ?? ''))
  // A yield such as "Makes 1.5 litres" has no field.
  if (servings === null) notes.push(details.servings)
  return {
    ...EMPTY_RECIPE_DRAFT,
    title,
    servings,
    sourceUrl: details.link || null,
    totalMinutes: getTotalMinutes(details),
    notes: notes.join('\n').trim(),
    ingredients: parseIngredientLines(
      removeLineNumbers(joinIngredientCells(ingredients))
        .map(removeStepMarker)
        .join('\n')
    ).map((ingredient) => ({ ...ingredient, cost: null })),
    steps: parseStepLines(steps),
  }
}

/** True when shared `text` is a recipe itself, and not a link with a remark. */
export function isRecipeText(text: string): boolean {
  if (text.trim() === '') return false
  if ('error' in findLink(text)) return true
  const { ingredients } = parsePastedRecipe(
    text.slice(0, MAX_PASTED_TEXT_LENGTH)
  )
  return ingredients.filter(({ quantity }) => quantity !== null).length >= 2
}

import {
  NAME_ADJECTIVE,
  NOTE_OPENER,
  OPTIONAL_PLURAL,
  PREPARATION_ADVERB,
  PREPARATION_VERB,
  PREPARED_PRODUCT,
  PRODUCT_STATE,
  PRODUCT_VARIETY,
  SIZE_WORD,
  UNMEASURED_AMOUNT,
} from './vocabulary'

export interface Description {
  name: string
  /** The size that preceded the name, such as "large". */
  size: string | null
  /** Preparation and remarks, in the order of the line. */
  notes: string[]
}

/** Longer text is prose. It is kept whole, which bounds parsing time. */
export const MAX_PARSED_LENGTH = 500

const PREPARATION = `(?:(?:${PREPARATION_ADVERB}[ -])*${PREPARATION_VERB}|(?:${PREPARATION_ADVERB}[ -])+(?:ground|cracked|milled|cut)|fresh[ -](?:ground|cracked|squeezed|grated)|room[ -]temperature|[\\d¼-¾/.]+[ -]?(?:inch|cm|")(?:-thick)? (?:cubes|pieces|chunks|slices|dice))`
const PREPARATIONS = `${PREPARATION}(?:(?:,? (?:and|or|&) |, | )${PREPARATION}| or ground)*`
const LEADING_PREPARATION_PATTERN = new RegExp(
  `^(${PREPARATIONS}|${UNMEASURED_AMOUNT}),? (?:of |and )?(?=\\S)`,
  'i'
)
const LEADING_SIZE_PATTERN = new RegExp(
  `^(${SIZE_WORD}(?:(?:[ -](?:or|to)[ -]|[/-])${SIZE_WORD})?|heaping|heaped|scant|level),? (?!gem|neck|bohnen)`,
  'i'
)
const LEADING_REMARK_PATTERN =
  /^(\([^()]*\)|(?:plus|minus|\+) (?:[\d¼-¾/. ]+ )?[\p{L}.]+|or \d+ (?:small|medium|large)),? (?=\S)/u
const LEADING_ADJECTIVE_PATTERN = new RegExp(`^${NAME_ADJECTIVE}(?:, ?| )`, 'i')
const PREPARED_PRODUCT_PATTERN = new RegExp(`^${PREPARED_PRODUCT}`, 'i')
const NOTE_START_PATTERN = new RegExp(
  `,(?!\\d)|;|、| [-+] |(?!${OPTIONAL_PLURAL}) ?\\(| \\[| (?=${NOTE_OPENER}(?:[ ,]|$)|${UNMEASURED_AMOUNT}$|${PREPARATIONS}(?:$|[,(]| (?:\\(|in|into|and|with|to|for|on|fine\\w*|thin\\w*)\\b)|or (?:[\\d¼-¾⅐-⅞]|(?:to|as|more|less|a|an|other|any|use|substitute) ))`,
  'i'
)
const INNER_PARENTHESES_PATTERN = new RegExp(
  `^ ?(\\([^()]*\\)) (?!${NOTE_OPENER} |or |and |${PREPARATIONS}\\b)(?=\\p{L})`,
  'iu'
)

const TRAILING_STATE_PATTERN = new RegExp(
  `^(?:, ${PRODUCT_STATE}(?=$|,| \\()|, ${PRODUCT_VARIETY}$| \\((?:${PRODUCT_STATE}|${PRODUCT_VARIETY})\\))`,
  'i'
)

function trimPunctuation(text: string): string {
  return text.replace(/^[ ,;:、*-]+|[ ,;:…・*-]+$/g, '')
}

/** Moves sizes and preparation words from the start of `text` into notes. */
function readLeadingWords(text: string, isPackaged: boolean): Description {
  const notes: string[] = []
  let size: string | null = null
  let adjectives = ''
  let rest = text
  for (;;) {
    const sizeMatch: RegExpExecArray | null =
      size === null ? LEADING_SIZE_PATTERN.exec(rest) : null
    const noteMatch =
      LEADING_REMARK_PATTERN.exec(rest) ??
      // A packaged food is bought already prepared: "1 can diced tomatoes".
      (isPackaged || PREPARED_PRODUCT_PATTERN.test(rest)
        ? null
        : LEADING_PREPARATION_PATTERN.exec(rest))
    const match = sizeMatch ?? noteMatch ?? LEADING_ADJECTIVE_PATTERN.exec(rest)
    if (!match) return { name: adjectives + rest, size, notes }

    if (sizeMatch) size = sizeMatch[1] ?? null
    else if (noteMatch) notes.push(noteMatch[1] ?? '')
    else adjectives += match[0].replace(/, ?/, ' ')
    rest = rest.slice(match[0].length)
  }
}

/** Splits the text that follows an amount into a name and notes. */
export function splitDescription(
  text: string,
  isPackaged: boolean
): Description {
  if (text.length > MAX_PARSED_LENGTH)
    return { name: text, size: null, notes: [] }
  const { name: remainder, size, notes } = readLeadingWords(text, isPackaged)
  let nameEndIndex = 0
  for (;;) {
    const noteIndex = remainder.slice(nameEndIndex).search(NOTE_START_PATTERN)
    nameEndIndex = noteIndex < 0 ? remainder.length : nameEndIndex + noteIndex
    // Parentheses between two words belong to the name: "roma (plum) tomato".
    const inner = INNER_PARENTHESES_PATTERN.exec(remainder.slice(nameEndIndex))
    if (!inner) break
    nameEndIndex += inner[0].length
  }
  nameEndIndex +=
    TRAILING_STATE_PATTERN.exec(remainder.slice(nameEndIndex))?.[0].length ?? 0
  const note = trimPunctuation(remainder.slice(nameEndIndex))
  return {
    name: trimPunctuation(remainder.slice(0, nameEndIndex)).replace(/\.$/, ''),
    size,
    notes: note ? [...notes, note] : notes,
  }
}

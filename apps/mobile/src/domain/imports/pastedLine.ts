import { readForeignNumber } from '../ingredients/foreignNumbers'
import { readGroupHeading } from '../ingredients/groupHeading'
import { normalizeLine, removeListMarker } from '../ingredients/normalizeLine'
import { parseIngredientLine } from '../ingredients/parseIngredient'
import { removeStepMarker } from './stepLines'
import { parseMinutes, type RecipeTimes } from './totalTime'

export type Section = 'ingredients' | 'steps' | 'notes'

/** What a line looks like when no heading says what it is. */
export type LineKind =
  'ingredient' | 'instruction' | 'prose' | 'heading' | 'unknown'

export type RecipeDetails = RecipeTimes & { servings: string; link: string }

const SECTION_HEADINGS: readonly (readonly [Section, string])[] = [
  [
    'ingredients',
    "ingredients?(?: list| needed)?|(?:what )?you(?:['’]ll| will)? need|shopping list|zutaten|ingrédients|ingredientes|ingredienti|ingrediënten|ingredienser|składniki|suroviny|hozzávalók|malzemeler|ингредиенты|材料|食材|재료",
  ],
  [
    'steps',
    'method|instructions?|directions?|steps|preparation|procedure|(?:how )?to (?:make|cook)(?: it)?|what to do|zubereitung|anleitung|préparation|étapes|preparación|elaboración|instrucciones|preparazione|procedimento|modo de preparo|preparação|bereiding(?:swijze)?|gör så här|frem?gangsmå[dt]e|przygotowanie|postup|elkészítés|yapılışı|приготовление|作り方|做法|만드는 법',
  ],
  [
    'notes',
    "(?:recipe |cook['’]s )?notes?|tips?|nutrition|equipment|storage|notizen|tipps?|notas|conseils?",
  ],
]
const SECTION_PATTERNS = SECTION_HEADINGS.map(
  ([section, words]) =>
    [
      section,
      new RegExp(
        `^[#[【< ]*(?:${words})[\\]】>]? ?(\\([^()]*\\)|(?:for|für|pour|para) \\d[^:]*)?(?: ?: ?(.*)|[^\\p{L}\\p{N}]*)$`,
        'iu'
      ),
    ] as const
)

const COUNT = String.raw`(?:about )?\d(?:\.\d)?[^.]{0,30}`
const DURATION = String.raw`(?:ca\. )?(?:\d+ ?(?:h|std|stunden?|min[a-z]*|mn)\.? ?){1,2}\d{0,2}`
const PEOPLE =
  'servings?|portions?|people|persons?|portionen|personen|personnes|personas|porciones|persone|porções|portioner|порций|порции'
const DETAIL_PATTERNS: readonly (readonly [keyof RecipeDetails, RegExp])[] = [
  [
    'servings',
    new RegExp(
      `^(?!portion:? \\d+ \\D)(?:serves|feeds|yields?|makes|${PEOPLE}):? ${COUNT}\\.?$|^serves \\w+$`,
      'i'
    ),
  ],
  [
    'servings',
    new RegExp(
      `^(?:(?:for|für|pour|para|per|voor) )?\\d+(?: ?(?:-|to) ?\\d+)? ?(?:${PEOPLE}|人分|人前|인분)$|^for \\d+$`,
      'i'
    ),
  ],
  [
    'preparation',
    new RegExp(`^prep(?:aration)?(?: time:?|:)? (${COUNT})$`, 'i'),
  ],
  [
    'preparation',
    new RegExp(
      `^(?:(?:temps de )?préparation|zubereitung(?:szeit)?|arbeitszeit|preparación|preparazione): (${DURATION})$`,
      'i'
    ),
  ],
  [
    'cooking',
    new RegExp(
      `^(?:(?:temps de )?cuisson|(?:koch|back)zeit|cocción|cottura): (${DURATION})$`,
      'i'
    ),
  ],
  [
    'cooking',
    new RegExp(`^(?:cook(?:ing)?|bak(?:e|ing))(?: time:?|:) (${COUNT})$`, 'i'),
  ],
  [
    'total',
    new RegExp(`^(?:total(?: time)?|time|ready in|takes):? (${COUNT})$`, 'i'),
  ],
  ['total', /^((?:\d+ ?(?:h|hrs?|hours?|mins?|minutes)\b ?){1,2})$/i],
  ['link', /^(?:(?:source|from|link|via|recipe):? )?(https?:\/\/\S+)$/i],
]
const DETAIL_SEPARATOR_PATTERN =
  / ?[|·•] ?|[,;] | (?=(?:prep|cook|total)(?: time\b|: \d)|(?:servings|serves|yield):? \d)/i

const TEMPERATURE_PATTERN = /°|\b\d{3} ?(?:[cf]|degrees|for)\b|\bat (?:\d|gas)/i
/** Among the steps, only these labels state a time of the whole recipe. */
const RECIPE_TIME_LABEL_PATTERN = /\b(?:time|prep|total|ready in|serves)/i

const COOKING_VERBS =
  `add allow arrange bake beat blend blitz boil bring brown\\s(?:the|off)
  brush chill chop\\s(?:the|up|and|all) coat combine cook cool cover cut dice divide drain enjoy finally flip
  fold fry garnish\\swith grate grease heat knead leave let marinate mash meanwhile melt
  mix next once peel\\s(?:the|and) place pour preheat put reduce remove rinse roll\\s(?:out|the|into) rub
  saut[eé] scatter season serve simmer soak soften spread sprinkle stir then toss
  prepare make wash start refrigerate slice\\sthe press\\sthe
  top\\swith transfer turn when whisk`
    .split(/\s+/)
    .join('|')
const INSTRUCTION_PATTERN = new RegExp(
  `^(?:${COOKING_VERBS})(?:[ ,.!]|$)|^in an? `,
  'i'
)
/** "Mix vegetables - 1 cup" and "Cut beans: 200 g" only start like a step. */
const VERB_NAMED_FOOD_PATTERN =
  /^(?:mix|cut) (?!the |in )(?:[a-z]+ ){0,2}[a-z]+ ?[:–-]? [\d¼-¾/.]+ ?(?:g|gms?|grams?|kg|cups?|tbsp|tsp)$/i
const MAX_NAME_WORD_COUNT = 7
const MIN_SENTENCE_WORD_COUNT = 3

function countWords(text: string): number {
  return text.split(' ').length
}

/** Reads "Ingredients (serves 4): 2 eggs" as a section, a remark and content. */
export function readSectionHeading(
  line: string
): { section: Section; remark: string; content: string } | null {
  const text = removeListMarker(line)
    .replace('：', ':')
    .replace('（', '(')
    .replace('）', ')')
  for (const [section, pattern] of SECTION_PATTERNS) {
    const match = pattern.exec(text)
    if (match) {
      const remark = match[1]?.replace(/^\(|\)$/g, '') ?? ''
      return { section, remark, content: match[2] ?? '' }
    }
  }
  return null
}

function isTimeField(field: string): boolean {
  return field !== 'servings' && field !== 'link'
}

/** False for "Prep: 2 onions" and "Bake: 180C for 30 min", which are steps. */
function isTimeDetail(part: string, value: string): boolean {
  if (/time:? (?:about )?\d/i.test(part)) return true
  const hasDuration = parseMinutes(value) > 0 || value.startsWith('0')
  return hasDuration && !TEMPERATURE_PATTERN.test(value)
}

/** Reads a line of only details, such as "Serves 4 | Prep: 10 min". */
export function readDetails(line: string): Partial<RecipeDetails> | null {
  const details: Partial<RecipeDetails> = {}
  const parts = normalizeLine(removeListMarker(line))
    // "Serves - 4" and "Cuisson : 45 min" are "Serves: 4" and "Cuisson: 45 min".
    .replace(
      /(?<=^[\p{L} ]{3,25}) ?(?::-|[:=-]) ?(?=\d|ca\. )|(?<=\p{L}) [:-] (?=\d)/gu,
      ': '
    )
    .replace(/ (prep|cook|total) (?=\d)/gi, ' $1: ')
    .split(DETAIL_SEPARATOR_PATTERN)
  for (const part of parts) {
    const detail = DETAIL_PATTERNS.find(([, pattern]) => pattern.test(part))
    if (!detail) return null
    const [field, pattern] = detail
    const value = pattern.exec(part)?.[1] ?? part
    if (isTimeField(field) && !isTimeDetail(part, value)) return null
    details[field] = value
  }
  return details
}

/** Like `readDetails`, but returns null for the time of a step: "Bake - 30 min". */
export function readDetailsAmongSteps(
  line: string
): Partial<RecipeDetails> | null {
  const details = readDetails(line)
  const hasTime = Object.keys(details ?? {}).some(isTimeField)
  return hasTime && !RECIPE_TIME_LABEL_PATTERN.test(line) ? null : details
}

export function classifyLine(line: string): LineKind {
  const text = removeStepMarker(line)
  if (VERB_NAMED_FOOD_PATTERN.test(text)) return 'ingredient'
  if (INSTRUCTION_PATTERN.test(text)) return 'instruction'
  if (readGroupHeading(line) !== null) return 'heading'

  const { quantity, unit, name } = parseIngredientLine(text)
  const isSentence =
    text.endsWith('。') ||
    (/[.!?]$/.test(text) && countWords(text) >= MIN_SENTENCE_WORD_COUNT)
  const hasLongName = countWords(name) > MAX_NAME_WORD_COUNT
  const startsWithNumber = /^[\d¼-¾⅐-⅞]/.test(text)
  if (startsWithNumber && (unit !== '' || !hasLongName)) return 'ingredient'
  if (isSentence || hasLongName) {
    return /^(?:\d|step)/i.test(line) ? 'instruction' : 'prose'
  }
  // An article starts steps too: "Eine Pfanne erhitzen".
  const hasQuantity = quantity !== null && readForeignNumber(text) === null
  return hasQuantity || unit !== '' ? 'ingredient' : 'unknown'
}

import type { Match } from '../ingredients/ingredient'
import { normalizeLine } from '../ingredients/normalizeLine'
import { readQuantity } from '../ingredients/quantity'
import { readUnit } from '../ingredients/units'
import {
  NORDIC_HOUR,
  NORDIC_LANGUAGES,
  replaceNumberWords,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  TIME_UNITS,
  TRAILING_TIME_UNITS,
  type TimeUnit,
} from './durationVocabulary'
import { getLanguageCode } from './language'

export interface Duration {
  /** For a range, its lower bound: the time at which to check the food. */
  seconds: number
  maxSeconds: number | null
}

/** Anything shorter, such as a blender's "1-second pulses", needs no timer. */
const MIN_DURATION_SECONDS = 5
export const MAX_DURATION_SECONDS = 72 * SECONDS_PER_HOUR

/** Bounds the text that each number is read with, so the scan is linear. */
const MAX_PHRASE_LENGTH = 80

const NUMBER_START_PATTERN = /[\d¼-¾⅐-⅞]|(?<![\p{L}\d])\.\d/gu
const NUMBER_PATTERN = /^[.,]?[\d¼-¾⅐-⅞]+(?:[.,/]\d+)?/
const UNIT_PREFIX_PATTERN =
  /^[ +-]{0,3}(?:(?:or so|or more|more|additional|extra|further|full|weitere|bonnes) )?/
const HALF_SUFFIX_PATTERN =
  /^(?: and a half| et demie| y media| e mezz[ao]| e meia|半)/
const PART_SEPARATOR_PATTERN = /^[.,]? ?(?:(?:and|und|et|y|e|en|och|og|&) )?/
const RANGE_SEPARATOR_PATTERN = /^\.? ?(?:[-~〜]|(?:to|or|bis|à|a|tot) ) ?/
/** The minutes of "1h30" and "1 hour 15". */
const BARE_MINUTES_PATTERN = /^\.? ?([0-5]\d)(?![\d°/]|[.,]\d)/
const CLAUSE_END_PATTERN =
  /^(?:$|[.,;!]| ?[()]| (?:at|in|on|or|and|until|then|bei) )/
/** Follows a point in time: "1 hour, 10 minutes before the end add the peas". */
const RELATIVE_TIME_PATTERN =
  /^\.? (?:before the end|later|from the end|vor|avant)\b/

const skipPattern = (text: string, pattern: RegExp): string =>
  text.replace(pattern, '')

interface DurationPart extends Duration {
  unitSeconds: number
  unitText: string
}

/** Reads one amount and its unit, such as "20 to 25 more minutes". */
const readPart = (
  text: string,
  units: TimeUnit[]
): Match<DurationPart> | null => {
  const amount = readQuantity(text)
  if (!amount) return null
  const textFromUnit = skipPattern(amount.rest, UNIT_PREFIX_PATTERN)

  for (const { seconds: unitSeconds, pattern } of units) {
    const unitText = pattern.exec(textFromUnit)?.[0]
    if (!unitText) continue
    const rest = textFromUnit.slice(unitText.length)
    const { quantity, quantityMax } = amount.value
    const half = HALF_SUFFIX_PATTERN.test(rest) ? 0.5 : 0
    return {
      value: {
        seconds: (quantity + half) * unitSeconds,
        maxSeconds: quantityMax && quantityMax * unitSeconds,
        unitSeconds,
        unitText,
      },
      rest: skipPattern(rest, HALF_SUFFIX_PATTERN),
    }
  }
  return null
}

/** Reads the smaller amount that follows `first`: the "15 min" of "1 h 15 min". */
const readRemainder = (
  { value: { unitSeconds, unitText }, rest }: Match<DurationPart>,
  units: TimeUnit[]
): Match<Duration> | null => {
  const isAbbreviation = unitText.length <= 3
  if (rest.startsWith('.') && !isAbbreviation) return null

  const part = readPart(skipPattern(rest, PART_SEPARATOR_PATTERN), [
    ...units,
    ...TRAILING_TIME_UNITS,
  ])
  if (part) {
    const isSmaller =
      part.value.unitSeconds < unitSeconds && part.value.seconds < unitSeconds
    const isSeparate =
      /^[.,]/.test(rest) && RELATIVE_TIME_PATTERN.test(part.rest)
    return isSmaller && !isSeparate ? part : null
  }

  const bareMinutes = BARE_MINUTES_PATTERN.exec(rest)
  if (!bareMinutes || unitSeconds !== SECONDS_PER_HOUR) return null
  const textAfter = rest.slice(bareMinutes[0].length)
  // In "1 h 50 g de beurre" and "1 hour 12 muffins" the number counts food.
  const isMinutes = /^(?:h|heures?)$/.test(unitText)
    ? readUnit(textAfter) === null
    : CLAUSE_END_PATTERN.test(textAfter)
  if (!isMinutes) return null
  return {
    value: {
      seconds: Number(bareMinutes[1]) * SECONDS_PER_MINUTE,
      maxSeconds: null,
    },
    rest: textAfter,
  }
}

/** Reads an amount with an optional smaller one: "1 hour and 15 minutes". */
const readCompound = (
  text: string,
  units: TimeUnit[]
): Match<Duration> | null => {
  const first = readPart(text, units)
  const remainder = first && readRemainder(first, units)
  if (!first || !remainder) return first

  const { seconds, maxSeconds } = first.value
  const extra = remainder.value
  // After a range, as in "1-2 hours 30 minutes", it extends the upper bound.
  const value = maxSeconds
    ? { seconds, maxSeconds: maxSeconds + extra.seconds }
    : {
        seconds: seconds + extra.seconds,
        maxSeconds: extra.maxSeconds && seconds + extra.maxSeconds,
      }
  return { value, rest: remainder.rest }
}

/** Also reads a range whose bounds have their own units: "45 min to 1 hour". */
const readDuration = (
  text: string,
  units: TimeUnit[]
): Match<Duration> | null => {
  const lower = readCompound(text, units)
  if (!lower || !RANGE_SEPARATOR_PATTERN.test(lower.rest)) return lower
  const upper = readCompound(
    skipPattern(lower.rest, RANGE_SEPARATOR_PATTERN),
    units
  )
  if (!upper || upper.value.seconds <= lower.value.seconds) return lower
  return {
    value: {
      seconds: lower.value.seconds,
      maxSeconds: upper.value.maxSeconds ?? upper.value.seconds,
    },
    rest: upper.rest,
  }
}

/** Returns the distinct durations in a step, in the order of their mention. */
export const findDurations = (
  stepText: string,
  language: string | null = null
): Duration[] => {
  const text = replaceNumberWords(normalizeLine(stepText).toLowerCase())
  const units = NORDIC_LANGUAGES.includes(getLanguageCode(language ?? ''))
    ? [...TIME_UNITS, NORDIC_HOUR]
    : TIME_UNITS
  const durationsBySeconds = new Map<number, Duration>()

  let nextIndex = 0
  for (const { index } of text.matchAll(NUMBER_START_PATTERN)) {
    if (index < nextIndex) continue
    const phrase = text.slice(index, index + MAX_PHRASE_LENGTH)
    const match = readDuration(phrase, units)
    const rest = match?.rest ?? skipPattern(phrase, NUMBER_PATTERN)
    nextIndex = index + phrase.length - rest.length
    if (!match) continue

    const seconds = Math.round(match.value.seconds)
    const isTimeable =
      seconds >= MIN_DURATION_SECONDS && seconds <= MAX_DURATION_SECONDS
    if (isTimeable && !durationsBySeconds.has(seconds)) {
      const { maxSeconds } = match.value
      durationsBySeconds.set(seconds, {
        seconds,
        maxSeconds: maxSeconds && Math.round(maxSeconds),
      })
    }
  }
  return [...durationsBySeconds.values()]
}

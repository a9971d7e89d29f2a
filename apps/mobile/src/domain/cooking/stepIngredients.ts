import { getIngredientKey } from '../ingredients/ingredientKey'
import { getLanguageCode } from './language'

const splitStems = (text: string): string[] =>
  (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((name) =>
    getIngredientKey({ name })
  )

/** The word before one of these names the food: "salmon fillet", "miso paste". */
const FORM_WORDS = new Set(
  splitStems(`fillet breast thigh drumstick wing leg steak chop loin shoulder
  mince leaf sprig stalk stem clove floret cheese paste seed flake extract juice
  zest wedge slice stick pod kernel noodle mushroom rice pasta bean`)
)

/** Too general to identify an ingredient without the rest of its name. */
const GENERAL_WORDS = new Set(
  splitStems(`powder sauce paste mix mixture half piece slice top side taste
  serve serving garnish and or of the to for with in a fresh dried ground large
  small medium white black red green brown hot cold warm whole baby`)
)

const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/

/** Returns the shorter names that a step may use, as lists of stems. */
const listShortNames = (stems: string[], isEnglish: boolean): string[][] => {
  const lastStem = stems.at(-1) ?? ''
  const keywords = [lastStem]
  if (FORM_WORDS.has(lastStem)) keywords.push(stems.at(-2) ?? '')
  // Romance languages put the noun first: "huile d'olive".
  if (!isEnglish) keywords.push(stems[0] ?? '')
  const suffixes = stems.slice(1, -1).map((_, index) => stems.slice(index + 1))
  return [
    ...suffixes,
    ...keywords
      .filter((stem) => stem.length > 2 && !GENERAL_WORDS.has(stem))
      .map((stem) => [stem]),
  ]
}

/**
 * Returns the ingredients that `stepText` mentions, in the recipe's order. The
 * longest name takes its words, so "coconut milk" is no mention of "milk".
 */
export const findStepIngredients = <Ingredient extends { name: string }>(
  stepText: string,
  ingredients: Ingredient[],
  language: string | null
): Ingredient[] => {
  const isEnglish = getLanguageCode(language ?? 'en') === 'en'
  const stepStems = splitStems(stepText)
  const candidates = ingredients
    .flatMap((ingredient) => {
      const stems = splitStems(ingredient.name.replace(/\([^()]*\)/g, ''))
      return [stems, ...listShortNames(stems, isEnglish)].map((name) => ({
        ingredient,
        name,
        // At equal length, a whole name outranks a shortened one.
        rank: name.length * 2 + (name === stems ? 1 : 0),
      }))
    })
    .filter(({ name }) => name.length > 0)
    .sort((first, second) => second.rank - first.rank)

  const mentioned = new Set<Ingredient>()
  const ranksByPosition = stepStems.map(() => 0)
  for (const { ingredient, name, rank } of candidates) {
    stepStems.forEach((_, start) => {
      const isMatch = name.every(
        (stem, offset) =>
          stepStems[start + offset] === stem &&
          (ranksByPosition[start + offset] ?? 0) <= rank
      )
      if (!isMatch) return
      mentioned.add(ingredient)
      ranksByPosition.fill(rank, start, start + name.length)
    })
  }

  return ingredients.filter(
    (ingredient) =>
      mentioned.has(ingredient) ||
      (UNSPACED_SCRIPT_PATTERN.test(ingredient.name) &&
        stepText.includes(ingredient.name))
  )
}

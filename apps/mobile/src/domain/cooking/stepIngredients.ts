import { splitStems } from '../ingredients/ingredientKey'
import { getLanguageCode } from './language'

/** The word before one of these names the food: "salmon fillet", "miso paste". */
const FORM_WORDS = new Set(
  splitStems(`fillet breast thigh drumstick wing leg steak chop loin shoulder
  mince leaf sprig stalk stem clove floret cheese paste seed flake extract juice
  zest wedge slice stick pod kernel noodle mushroom rice pasta bean breadcrumb`)
)

/** Too general to identify an ingredient without the rest of its name. */
const GENERAL_WORDS = new Set(
  splitStems(`powder sauce paste mix mixture half piece slice top side taste
  serve serving garnish and or of the to for with in a fresh dried ground large
  small medium white black red green brown hot cold warm whole baby`)
)

const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/

interface Alias {
  stems: string[]
  /** Where aliases overlap in a step, only those of the highest rank match. */
  rank: number
}

/** Returns the ways in which a step may refer to the ingredient `name`. */
const listAliases = (name: string, isEnglish: boolean): Alias[] => {
  const stems = splitStems(name.replace(/\([^()]*\)/g, ''))
  // Longer endings rank higher, and the whole name above an ending of its length.
  const endings = stems.map((_, start) => ({
    stems: stems.slice(start),
    rank: (stems.length - start) * 2 + (start === 0 ? 1 : 0),
  }))
  const keywords = [
    ...(FORM_WORDS.has(stems.at(-1) ?? '') ? stems.slice(-2, -1) : []),
    // Romance languages put the noun first: "huile d'olive".
    ...(isEnglish ? [] : stems.slice(0, 1)),
  ].map((stem) => ({ stems: [stem], rank: 1 }))

  const isDistinctive = (stem: string): boolean =>
    stem.length > 2 && !GENERAL_WORDS.has(stem)
  return [...endings, ...keywords].filter(
    (alias) =>
      alias.stems.length === stems.length || alias.stems.some(isDistinctive)
  )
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
    .flatMap((ingredient) =>
      listAliases(ingredient.name, isEnglish).map((alias) => ({
        ingredient,
        ...alias,
      }))
    )
    .sort((first, second) => second.rank - first.rank)

  const mentioned = new Set<Ingredient>()
  const ranksByPosition = stepStems.map(() => 0)
  for (const { ingredient, stems, rank } of candidates) {
    stepStems.forEach((_, start) => {
      const isMatch = stems.every(
        (stem, offset) =>
          stepStems[start + offset] === stem &&
          (ranksByPosition[start + offset] ?? 0) <= rank
      )
      if (!isMatch) return
      mentioned.add(ingredient)
      ranksByPosition.fill(rank, start, start + stems.length)
    })
  }

  return ingredients.filter(
    (ingredient) =>
      mentioned.has(ingredient) ||
      (UNSPACED_SCRIPT_PATTERN.test(ingredient.name) &&
        stepText.includes(ingredient.name))
  )
}

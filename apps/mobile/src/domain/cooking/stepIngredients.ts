import { splitStems, splitWords } from '../ingredients/ingredientKey'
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

/** They describe the kind that a bare "sugar", "salt" or "butter" means. */
const PLAIN_WORDS = new Set(
  splitStems(`plain all purpose unbleached white granulated caster raw cane salted
  unsalted kosher sea fine table black ground fresh freshly whole large neutral
  vegetable pure`)
)

/** A word that can tell two kinds of a food apart. */
const QUALIFIER_PATTERN = /^(?!and$|the$).{3}/
const PLURAL_PATTERN = /[^s]s$/
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/

interface Alias {
  stems: string[]
  /** Where aliases overlap in a step, only those of the highest rank match. */
  rank: number
}

interface Mention<Ingredient> extends Alias {
  ingredient: Ingredient
  nameStems: string[]
  /** The index of the alias's first word in the step. */
  startIndex: number
}

/** Returns the ways in which a step may refer to the name with `stems`. */
const listAliases = (stems: string[], isEnglish: boolean): Alias[] => {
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

/** The longest name takes its words, so "coconut milk" is no mention of "milk". */
const findMentions = <Ingredient extends { name: string }>(
  stepStems: string[],
  ingredients: Ingredient[],
  isEnglish: boolean
): Mention<Ingredient>[] => {
  const candidates = ingredients
    .flatMap((ingredient) => {
      const nameStems = splitStems(ingredient.name.replace(/\([^()]*\)/g, ''))
      return listAliases(nameStems, isEnglish).map((alias) => ({
        ...alias,
        ingredient,
        nameStems,
      }))
    })
    .sort((first, second) => second.rank - first.rank)

  const mentions: Mention<Ingredient>[] = []
  const ranksByIndex = stepStems.map(() => 0)
  for (const candidate of candidates) {
    const { stems, rank } = candidate
    for (const startIndex of stepStems.keys()) {
      const isMatch = stems.every(
        (stem, offset) =>
          stepStems[startIndex + offset] === stem &&
          (ranksByIndex[startIndex + offset] ?? 0) <= rank
      )
      if (!isMatch) continue
      mentions.push({ ...candidate, startIndex })
      ranksByIndex.fill(rank, startIndex, startIndex + stems.length)
    }
  }
  return mentions
}

/**
 * Chooses among the `mentions` of one word. If they are different ingredients,
 * the word names those that the word before it selects ("nut oil" for walnut
 * oil), else all in the plural ("sugars"), else the plain kind ("sugar" for
 * granulated sugar). It may name none: a wrong amount is worse than no amount.
 */
const selectMentions = <Ingredient>(
  mentions: Mention<Ingredient>[],
  word: string,
  previousStem: string
): Mention<Ingredient>[] => {
  const names = new Set(mentions.map(({ nameStems }) => nameStems.join()))
  if (names.size <= 1) return mentions

  const qualifiedMentions = mentions.filter(({ nameStems }) =>
    nameStems.some(
      (stem) =>
        QUALIFIER_PATTERN.test(previousStem) && stem.endsWith(previousStem)
    )
  )
  if (qualifiedMentions.length > 0) return qualifiedMentions
  if (PLURAL_PATTERN.test(word)) return mentions
  return mentions.filter(({ stems, nameStems }) =>
    nameStems.every((stem) => stems.includes(stem) || PLAIN_WORDS.has(stem))
  )
}

/** Returns the ingredients that `stepText` mentions, in the recipe's order. */
export const findStepIngredients = <Ingredient extends { name: string }>(
  stepText: string,
  ingredients: Ingredient[],
  language: string | null
): Ingredient[] => {
  const isEnglish = getLanguageCode(language ?? 'en') === 'en'
  const stepStems = splitStems(stepText)
  const mentions = findMentions(stepStems, ingredients, isEnglish)

  const mentionedIngredients = new Set(
    splitWords(stepText)
      .flatMap((word, index) =>
        selectMentions(
          mentions.filter(({ startIndex }) => startIndex === index),
          word,
          stepStems[index - 1] ?? ''
        )
      )
      .map(({ ingredient }) => ingredient)
  )
  return ingredients.filter(
    (ingredient) =>
      mentionedIngredients.has(ingredient) ||
      (UNSPACED_SCRIPT_PATTERN.test(ingredient.name) &&
        stepText.includes(ingredient.name))
  )
}

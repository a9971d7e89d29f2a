import type { Match } from './ingredient'

/** German, Dutch, French, Spanish, Italian, Portuguese and a few others. */
const NUMBER_WORDS: readonly (readonly [value: number, words: string])[] = [
  [
    0.5,
    '(?:(?:eine?[rs]?|een|une?) )?(?:halbe?[nrs]?|halve(?! the| and)|demie?(?![ -](?:glace|sel|écr))|mezz[oa])|medi[oa](?! crema)|mei[oa]|yarım|pół',
  ],
  [1, 'eine?[nr]?|une?|un[ao]|uma?|een|ett'],
  [2, 'zwei|twee|deux|dos(?! de)|due|dois|duas'],
  [3, 'drei|drie|trois|tres(?! leches)|tre|três'],
  [4, 'vier|quatre(?![ -][eé]pices)|cuatro|quattro|quatro'],
]
const NUMBER_PATTERNS = NUMBER_WORDS.map(
  ([value, words]) =>
    [
      value,
      new RegExp(`^(?:${words})${value < 1 ? '[ -]' : ' '}(?=\\p{L})`, 'iu'),
    ] as const
)
/** These words change the number before them: "a few", "a quarter", "about 20". */
const NUMBER_MODIFIER_PATTERN =
  /^(?:peu|poco|poquito|par|po|paio|pouco|pouquinho|paar|wenig|bisschen|beetje|viertel|kwart|[cq]uarto?s?|tiers|tercios?|(?:diz|quinz|vingt|trent)aines?|(?:klein |petit )(?:wenig|beetje|peu))(?!\p{L})/iu

/** Reads "zwei", "une" or "ein halber" from the start of normalised `text`. */
export function readForeignNumber(text: string): Match<number> | null {
  for (const [value, pattern] of NUMBER_PATTERNS) {
    const word = pattern.exec(text)?.[0]
    if (!word) continue
    const rest = text.slice(word.length)
    return NUMBER_MODIFIER_PATTERN.test(rest) ? null : { value, rest }
  }
  return null
}

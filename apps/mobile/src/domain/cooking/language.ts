/** Returns "de" for "de-CH", "de_CH" or "DE". */
export const getLanguageCode = (languageTag: string): string =>
  languageTag.toLowerCase().replace(/[-_].*/, '')

const normalizeTag = (languageTag: string): string =>
  languageTag.toLowerCase().replace(/_/g, '-')

/**
 * Returns the candidates in `language`. Those whose whole tag is in
 * `preferredTags` come first, in that order.
 */
export const rankByLanguage = <Candidate extends { language: string }>(
  candidates: Candidate[],
  language: string,
  preferredTags: string[]
): Candidate[] => {
  const tags = preferredTags.map(normalizeTag)
  const getRank = (candidate: Candidate): number => {
    const index = tags.indexOf(normalizeTag(candidate.language))
    return index === -1 ? tags.length : index
  }
  return candidates
    .filter(
      (candidate) =>
        getLanguageCode(candidate.language) === getLanguageCode(language)
    )
    .sort((first, second) => getRank(first) - getRank(second))
}

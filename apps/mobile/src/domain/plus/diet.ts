import { DIETARY_TAGS } from '../recipes/recipe'
import { collapseWhitespace } from '../text'

export interface Diet {
  /** Members of DIETARY_TAGS. */
  knownTags: string[]
  otherText: string
}

const isKnownTag = (tag: string): boolean =>
  DIETARY_TAGS.some((knownTag) => knownTag === tag)

export const splitDiet = (dietaryTags: string[]): Diet => ({
  knownTags: dietaryTags.filter(isKnownTag),
  otherText: dietaryTags
    .filter((tag) => tag.trim() !== '' && !isKnownTag(tag))
    .join(', '),
})

/** The text stays one tag: splitting "no eggs, fish or soy" would invert it. */
export const joinDiet = ({ knownTags, otherText }: Diet): string[] => {
  const tags = DIETARY_TAGS.filter((tag) => knownTags.includes(tag))
  return [...new Set([...tags, collapseWhitespace(otherText)])].filter(Boolean)
}

import { DIETARY_TAGS } from '../recipes/recipe'
import { isDietaryTag } from '../recipes/tags'
import { collapseWhitespace } from '../text'

export interface Diet {
  /** Members of DIETARY_TAGS. */
  knownTags: string[]
  otherText: string
}

export const splitDiet = (dietaryTags: string[]): Diet => ({
  knownTags: dietaryTags.filter(isDietaryTag),
  otherText: dietaryTags
    .filter((tag) => tag.trim() !== '' && !isDietaryTag(tag))
    .join(', '),
})

/** The text stays one tag: splitting "no eggs, fish or soy" would invert it. */
export const joinDiet = ({ knownTags, otherText }: Diet): string[] => {
  const tags = DIETARY_TAGS.filter((tag) => knownTags.includes(tag))
  return [...new Set([...tags, collapseWhitespace(otherText)])].filter(Boolean)
}

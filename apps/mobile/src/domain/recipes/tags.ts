import { collapseWhitespace, foldText } from '../text'
import { DIETARY_TAGS } from './recipe'

export type DietaryTag = (typeof DIETARY_TAGS)[number]

export const isDietaryTag = (tag: string): tag is DietaryTag =>
  (DIETARY_TAGS as readonly string[]).includes(tag)

const getTagKey = (tag: string): string => foldText(tag).replace(/ /g, '-')

/** Equal for every spelling of `tag`, and never a part of another tag's token. */
export const getTagToken = (tag: string): string => ` ${getTagKey(tag)} `

/** Drops blank and repeated tags, and reads "Gluten Free" as `gluten-free`. */
export const normalizeTags = (tags: readonly string[]): string[] => {
  const tagsByKey = new Map<string, string>()
  for (const tag of tags) {
    const key = getTagKey(tag)
    if (key === '' || tagsByKey.has(key)) continue
    tagsByKey.set(key, isDietaryTag(key) ? key : collapseWhitespace(tag))
  }
  return [...tagsByKey.values()]
}

/** Returns the dietary tags in their fixed order, then the rest by name. */
export const sortTags = (tags: readonly string[]): string[] => [
  ...DIETARY_TAGS.filter((tag) => tags.includes(tag)),
  ...tags
    .filter((tag) => !isDietaryTag(tag))
    .sort((left, right) => (getTagKey(left) < getTagKey(right) ? -1 : 1)),
]

export const toggleTag = (tags: readonly string[], tag: string): string[] =>
  tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]

/** Reads tags that were typed with commas between them. */
export const parseTags = (text: string): string[] =>
  normalizeTags(text.split(/[,，、]/))

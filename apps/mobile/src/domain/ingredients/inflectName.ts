/** Common foods that are counted. Other names are never inflected. */
const REGULAR_NOUNS =
  `apple apricot artichoke aubergine avocado bagel banana beet
  breast bun carrot chile chop courgette cucumber date drumstick egg eggplant
  fig fillet leek lemon lime mushroom olive onion orange parsnip pear pepper
  plum roll sausage scallion shallot steak stick thigh tortilla turnip white
  wing wrap yolk cube baguette chicken clove crust jalapeño jalapeno muffin
  pita pitta`.split(/\s+/)

const NOUN_FORMS: readonly (readonly [singular: string, plural: string])[] = [
  ...REGULAR_NOUNS.map((noun) => [noun, `${noun}s`] as const),
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['leaf', 'leaves'],
  ['mango', 'mangoes'],
  ['peach', 'peaches'],
  ['potato', 'potatoes'],
  ['radish', 'radishes'],
  ['tomato', 'tomatoes'],
]

const FORMS_BY_WORD = new Map(
  NOUN_FORMS.flatMap((forms) => forms.map((word) => [word, forms] as const))
)

/** True when `name` is a counted food with at most two words before it. */
export function isCountedName(name: string): boolean {
  const words = name.split(' ')
  return words.length <= 3 && FORMS_BY_WORD.has(words.at(-1) ?? '')
}

/** Makes a counted English name agree with `count`: "1 egg", "2 eggs". */
export function inflectName(name: string, count: number): string {
  // The counted word of "onion, red" and "pepper (red)" precedes the variety.
  const head = name.replace(/, .*| \([^()]*\)$/, '')
  const wordIndex = head.lastIndexOf(' ') + 1
  const forms = FORMS_BY_WORD.get(head.slice(wordIndex))
  // In "oranges or a lemon" the last word is not the only one counted.
  if (!forms || / (?:or|and|of|with|in) /.test(name)) return name
  return (
    head.slice(0, wordIndex) +
    forms[count > 1 ? 1 : 0] +
    name.slice(head.length)
  )
}

import { foldText } from './text'

/**
 * MaterialCommunityIcons names with the title words that select them. The
 * first match wins, so kinds of dish come before their main ingredients.
 */
const GLYPH_KEYWORDS = {
  pizza: 'pizza|calzone|flatbread|margherita',
  taco: 'taco|burrito|quesadilla|fajita|enchilada|wrap|nacho|shawarma',
  hamburger: 'burger|hamburger|cheeseburger|slider',
  noodles: 'noodle|ramen|udon|soba|pho|pad thai|laksa|mein|stir.fry',
  pasta:
    'pasta|spaghetti|lasagn[ae]|penne|gnocchi|ravioli|mac|macaroni|carbonara|bolognese|linguine|tagliatelle|orzo',
  'pot-steam': 'curry|stew|chill?i|dh?al|casserole|tagine|goulash|masala',
  'bowl-mix': 'soup|chowder|broth|minestrone|porridge|oat|granola',
  rice: 'rice|risotto|paella|biryani|sushi|pilaf|bibimbap|poke',
  leaf: 'salad|slaw|coleslaw|green|spinach|tabbouleh|pesto',
  'cake-variant': 'cake|cheesecake|tart|crumble|pudding|tiramisu',
  cookie: 'cookie|biscuit|brownie|muffin|pancake|waffle',
  'bread-slice': 'bread|toast|toastie|sandwich|focaccia|bagel|loaf',
  fish: 'fish|salmon|tuna|cod|prawn|shrimp|trout|seafood|mackerel',
  'food-drumstick': 'chicken|turkey|duck|wing',
  'food-steak': 'steak|beef|pork|lamb|rib|meatball|sausage',
  'egg-fried': 'egg|omelett?e?|frittata|shakshuka|quiche',
  carrot: 'vegetable|veggie|carrot|potato|squash|tofu|ratatouille|mushroom',
  'silverware-fork-knife': null,
} as const

export type DishGlyph = keyof typeof GLYPH_KEYWORDS

export const DISH_GLYPHS = Object.keys(GLYPH_KEYWORDS) as DishGlyph[]

const DEFAULT_GLYPH: DishGlyph = 'silverware-fork-knife'

const GLYPH_PATTERNS = DISH_GLYPHS.flatMap((glyph) => {
  const keywords = GLYPH_KEYWORDS[glyph]
  return keywords === null
    ? []
    : [{ glyph, pattern: new RegExp(`\\b(?:${keywords})(?:e?s)?\\b`) }]
})

const findGlyph = (text: string): DishGlyph | undefined =>
  GLYPH_PATTERNS.find(({ pattern }) => pattern.test(text))?.glyph

/** The words after "with" name a side, which decides only if the rest does not. */
export const getDishGlyph = (title: string): DishGlyph => {
  const foldedTitle = foldText(title)
  const mainDish = foldedTitle.replace(/ with .*/, '')
  return findGlyph(mainDish) ?? findGlyph(foldedTitle) ?? DEFAULT_GLYPH
}

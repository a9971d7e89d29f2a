import { getIngredientKey } from '../ingredients/ingredientKey'
import { parseIngredientLine } from '../ingredients/parseIngredient'
import { AISLE_KEYWORDS } from './aisleKeywords'
import { guessAisle } from './guessAisle'

const guessLineAisle = (line) => {
  const { name, quantity, unit } = parseIngredientLine(line)
  return guessAisle({ nameKey: getIngredientKey({ name }), quantity, unit })
}

test.each([
  ['3 Tomatoes', 'produce'],
  ['2 red peppers', 'produce'],
  ['2 peppers', 'produce'],
  ['3 garlic cloves', 'produce'],
  ['fresh basil leaves', 'produce'],
  ['200 g green beans', 'produce'],
  ['2 chicken breasts', 'meatAndFish'],
  ['500 g ground beef', 'meatAndFish'],
  ['100 g cream cheese', 'dairy'],
  ['8 corn tortillas', 'bakery'],
  ['1 l chicken stock', 'pantry'],
  ['2 tbsp peanut butter', 'pantry'],
  ['400 ml coconut milk', 'pantry'],
  ['1 can tomatoes', 'pantry'],
  ['50 g dried apricots', 'pantry'],
  ['black pepper', 'spices'],
  ['1 tsp red pepper flakes', 'spices'],
  ['1 tsp dried thyme', 'spices'],
  ['1 tsp ground ginger', 'spices'],
  ['1 tsp garlic powder', 'spices'],
  ['200 g frozen spinach', 'frozen'],
  ['vanilla ice cream', 'frozen'],
  ['6 cans beer', 'drinks'],
  ['kitchen roll', 'household'],
  ['salmon with lemon', 'meatAndFish'],
  ['postage stamps', 'other'],
  ['constructor', 'other'],
])('"%s" is in %s', (line, expected) => {
  expect(guessLineAisle(line)).toBe(expected)
})

test('no keyword is listed twice', () => {
  const keys = Object.values(AISLE_KEYWORDS)
    .flatMap((keywords) => keywords.split(','))
    .map((name) => getIngredientKey({ name }))
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
})

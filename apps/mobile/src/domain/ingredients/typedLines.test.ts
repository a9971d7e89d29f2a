import { getPriceKey } from '../prices/ingredientPrice'
import { formatIngredientLine } from './formatIngredient'
import { getIngredientKey } from './ingredientKey'
import { parseIngredientLine, parseIngredientLines } from './parseIngredient'
import { scaleIngredient } from './scaleIngredient'

/** Returns the fields that scaling, shopping and costing use. */
const getPurchase = (line) => {
  const ingredient = parseIngredientLine(line)
  const { quantity, quantityMax, unit } = ingredient
  return { quantity, quantityMax, unit, key: getIngredientKey(ingredient) }
}

describe.each([
  [
    'thousands',
    [
      ['1 200 g flour', '1200 g flour'],
      ['1\u00a0200 g flour', '1200 g flour'],
      ['1\u202f200\u202fg flour', '1200 g flour'],
      ["1'200 g Mehl", '1200 g Mehl'],
      ['1.200 г муки', '1200 g муки'],
      ['1 125 g de farine', '1125 g farine'],
      ['1 200 g steaks', '1200 g steaks'],
      ['1.000 - 1.200 g Rind', '1000-1200 g Rind'],
      ['Farine : 1 200 g', '1200 g farine'],
    ],
  ],
  [
    'a count and a size',
    [
      ['2 400 g cans tomatoes', '2 (400 g) cans tomatoes'],
      ['1 400g/14oz can tomatoes', '1 (400 g) can tomatoes'],
      ['1 150 g pot yogurt', '1 (150 g) pot yogurt'],
      ['2 150 g salmon fillets', '2 (150 g) salmon fillets'],
      ['2 125 g mozzarella', '2 (125 g) mozzarella'],
      ['2 - 200g salmon fillets', '2 (200 g) salmon fillets'],
      ['2-8oz. cream cheese', '2 (8 oz) cream cheese'],
      ['2, 5 kg bags potatoes', '2 (5 kg) bags potatoes'],
      ['half a 400g tin tomatoes', '0.5 (400 g) can tomatoes'],
      ['400g tin tomatoes x 2', '2 (400 g) cans tomatoes'],
      ['2 tins tomatoes (800 g total)', '2 cans tomatoes'],
    ],
  ],
  [
    'fractions and ranges',
    [
      ['11/2 cups flour', '1.5 cups flour'],
      ['1.1/2 cups flour', '1.5 cups flour'],
      ['1 - 1/2 cups flour', '1.5 cups flour'],
      ['1¹/₂ cups flour', '1.5 cups flour'],
      ['1\\2 cup flour', '0.5 cup flour'],
      ['5/8 cup flour', '0.625 cup flour'],
      ['1,125 cups flour', '1.125 cups flour'],
      ['1, 5 kg potatoes', '1.5 kg potatoes'],
      ["1'5 kg de patatas", '1.5 kg patatas'],
      ['1kg200 de boeuf', '1.2 kg boeuf'],
      ['10/12 prawns', '10-12 prawns'],
      ['35/40 g sugar', '35-40 g sugar'],
    ],
  ],
  [
    'abbreviations',
    [
      ['1 gr. Zwiebel', '1 Zwiebel'],
      ['1 gr. rote Paprika', '1 rote Paprika'],
      ['1 gr. Dose Tomaten', '1 Dose Tomaten'],
      ['200 gr. Mehl', '200 g Mehl'],
      ['100 gr. Zwiebeln', '100 g Zwiebeln'],
      ['5 gr. Salz', '5 g Salz'],
      ['5 gr. Zwiebelpulver', '5 g Zwiebelpulver'],
      ['1 cc de sel', '1 c. à café de sel'],
      ['200 c.c. de leche', '200 ml leche'],
      ['1 c. à table de beurre', '1 c. à soupe de beurre'],
    ],
  ],
  [
    'the name first',
    [
      ['Ginger - 1 inch', '1 (1 inch) piece ginger'],
      ['Flour: 200 g', '200 g flour'],
      ['Sugar = 100 g', '100 g sugar'],
      ['Sugar-100g', '100 g sugar'],
      ['Cashews - 60', '60 cashews'],
      ['Milk: half a cup', '0.5 cup milk'],
      ['Water - 2 cups or as needed', '2 cups water'],
      ['Gram flour - 2 tbsp', '2 tbsp gram flour'],
      ['Cloves - 4', '4 cloves'],
      ['Zucchero g 200', '200 g zucchero'],
    ],
  ],
  [
    'words around the number',
    [
      ['zwei Eier', '2 Eier'],
      ['ein halber Liter Milch', '0.5 l Milch'],
      ['1 dúzia de ovos', '12 ovos'],
      ['± 200 g bloem', '200 g bloem'],
      ['2+ cups flour', '2 cups flour'],
      ['zest and juice 2 limes', '2 limes'],
      ['Saft von 2 Zitronen', '2 Zitronen'],
      ['For the topping: 50 g cheese', '50 g cheese'],
    ],
  ],
  [
    'the product in a remark',
    [
      ['400 g tomatoes (1 tin)', '400 g canned tomatoes'],
      ['400g (1 tin) tomatoes', '400 g canned tomatoes'],
      ['400 g tinned tomatoes', '400 g canned tomatoes'],
      ['400 g tomatoes (or 1 can)', '400 g tomatoes'],
      ['1 cup chopped tomatoes', '1 cup tomatoes'],
      ['200 g chocolate (dark)', '200 g dark chocolate'],
    ],
  ],
])('a line with %s', (_form, cases) => {
  test.each(cases)('%j is read like %j', (line, cleanLine) => {
    expect(getPurchase(line)).toEqual(getPurchase(cleanLine))
  })
})

test('reads a package without a food as a count and a size', () => {
  expect(parseIngredientLine('1 200 g pack')).toMatchObject({
    quantity: 1,
    packageSize: '200 g',
  })
})

test.each([
  'Oven: 180 C',
  'Marinade: 2 hours',
  'Omega-3 eggs',
  'un peu de sel',
  'demi glace',
  'dos de cabillaud',
  'butter for a 9 inch tin',
])('finds no quantity in %j', (line) => {
  expect(parseIngredientLine(line).quantity).toBeNull()
})

test.each(['1 c. de sucre', '2 T bone steaks'])(
  'finds no unit in %j',
  (line) => {
    expect(parseIngredientLine(line).unit).toBe('')
  }
)

test.each([
  ['400 g tin chopped tomatoes', '400 g tomatoes'],
  ['400g chopped tomatoes', '400 g tomatoes'],
  ['200 g chocolate, white', '200 g chocolate (dark)'],
  ['100 g gram flour', '100 g flour'],
])('%j and %j have different prices', (first, second) => {
  expect(getPriceKey(parseIngredientLine(first))).not.toBe(
    getPriceKey(parseIngredientLine(second))
  )
})

test('a can as the unit has the key of the canned food', () => {
  expect(getPurchase('1 tin tomatoes').key).toBe(
    getIngredientKey({ name: 'canned tomatoes' })
  )
})

test.each([
  ['Ginger - 1 inch', '2 (1 inch) pieces Ginger'],
  ['1 gr. Zwiebel', '2 gr. Zwiebel'],
  ['1 onion, red', '2 onions, red'],
  ['2 tbsp lemon juice (1 lemon)', '4 tbsp lemon juice (2 lemons)'],
])('%j doubles to %j', (line, expected) => {
  const doubled = scaleIngredient(parseIngredientLine(line), 2)
  expect(formatIngredientLine(doubled)).toBe(expected)
})

test.each([
  ['1.200 g flour\n2.3 eggs\n3.100 g sugar', [200, 3, 100]],
  ['1 200 g flour\n2 3 eggs\n3 100 g sugar', [200, 3, 100]],
  ['1 onion\n2 carrots\n3 eggs', [1, 2, 3]],
])('tells line numbers from quantities in %j', (text, expected) => {
  expect(parseIngredientLines(text).map(({ quantity }) => quantity)).toEqual(
    expected
  )
})

import { getIngredientKey } from './ingredientKey'
import { parseIngredientLine, parseIngredientLines } from './parseIngredient'

test.each([
  ['1 400g chopped tomatoes', 1, '400 g'],
  ['2 400ml coconut milk', 2, '400 ml'],
  ['1 500g pasta', 1, '500 g'],
  ['2 250 g mozzarella', 2, '250 g'],
  ['2 400 g of tomatoes', 2, '400 g'],
  ['1 - 1/4 oz package dry yeast', 1, '¼ oz'],
  ['2 - 1/4 oz packets yeast', 2, '¼ oz'],
  ['4 - 1/2 inch thick pork chops', 4, '½ inch'],
  ['6 - 3/4 inch slices bread', 6, '¾ inch'],
  ['4 - 1/4 lb burgers', 4, '¼ lb'],
  ['half a 2 lb squash', 0.5, '2 lb'],
])('%j is %d items of %s', (line, quantity, packageSize) => {
  expect(parseIngredientLine(line)).toMatchObject({ quantity, packageSize })
})

test.each([
  ['2 500 g flour', 2500, 'g', 'flour'],
  ['3 lb pot roast', 3, 'lb', 'pot roast'],
  ['500 g pot barley', 500, 'g', 'pot barley'],
  ['2 T bone broth', 2, 'tbsp', 'bone broth'],
  ['10 gr orange zest', 10, 'g', 'orange zest'],
  ['Dressing: 2 tbsp, optional', 2, 'tbsp', 'Dressing'],
  ['1 cup corn (canned, or fresh)', 1, 'cup', 'corn'],
  ['375 g condensed milk (one tin)', 375, 'g', 'condensed milk'],
])('%j is %d %s of %s', (line, quantity, unit, name) => {
  expect(parseIngredientLine(line)).toMatchObject({
    quantity,
    unit,
    name,
    packageSize: null,
  })
})

test.each([
  ['1/2-2 lb mushrooms', 0.5, 2],
  ['1/4-1 lb bacon', 0.25, 1],
  ['1-3 lbs potatoes', 1, 3],
])('%j is a range from %d to %d', (line, quantity, quantityMax) => {
  expect(parseIngredientLine(line)).toMatchObject({ quantity, quantityMax })
})

test('a decimal before a slash is not a mixed number', () => {
  expect(parseIngredientLine('1.5/2 kg beef').quantity).toBe(1.5)
})

test.each(["une vingtaine d'olives", 'ein viertel Liter Milch'])(
  'the article of %j is not a quantity',
  (line) => {
    expect(parseIngredientLine(line).quantity).toBeNull()
  }
)

test('a can does not change the key of a liquid', () => {
  expect(getIngredientKey({ name: 'coconut milk', unit: 'can' })).toBe(
    getIngredientKey({ name: 'coconut milk', unit: 'ml' })
  )
})

test.each([
  ['1.5 cups flour\n2.5 cups milk\n3.5 oz butter', [1.5, 2.5, 3.5]],
  ['1.2 kg beef\n2.25 cups stock\n3.2 oz butter', [1.2, 2.25, 3.2]],
  ['1 14 oz can corn\n2 15 oz cans beans\n3 6 oz fillets', [1, 2, 3]],
])('the quantities of %j are not line numbers', (text, expected) => {
  expect(parseIngredientLines(text).map(({ quantity }) => quantity)).toEqual(
    expected
  )
})

import { getIngredientKey, needsPrice } from './ingredientKey'

const getKey = (name, packageSize = null) =>
  getIngredientKey({ name, packageSize })

describe('getIngredientKey', () => {
  test.each([
    ['Rice', 'rice'],
    ['jalapeños', 'Jalapeno'],
    ['tomatoes', 'tomato'],
    ['berries', 'berry'],
    ['cookies', 'cookie'],
    ['peaches', 'peach'],
    ['bay leaves', 'bay leaf'],
    ['chillies', 'chilli'],
    ['all-purpose flour', 'all purpose flour'],
    ['salt & pepper', 'salt and pepper'],
    ['Zwiebel(n)', 'Zwiebel'],
    ['onion, finely chopped', 'onions'],
    ['chickpeas (canned)', 'canned chickpeas'],
  ])('is equal for %j and %j', (first, second) => {
    expect(getKey(first)).toBe(getKey(second))
  })

  test.each([
    ['cooked rice', 'rice'],
    ['ground ginger', 'ginger'],
    ['oregano, dried', 'oregano'],
    ['milk chocolate', 'chocolate milk'],
    ['パン', 'バン'],
  ])('differs for %j and %j', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second))
  })

  test('differs between package sizes', () => {
    expect(getKey('tomatoes', '14 oz')).not.toBe(getKey('tomatoes', '28 oz'))
  })

  test('ignores the spelling of a package size', () => {
    expect(getKey('tomatoes', '14-Ounce')).toBe(getKey('tomatoes', '14 oz'))
  })
})

test.each([
  ['rice', 200, true],
  ['coconut water', 200, true],
  ['Boiling water', 200, false],
  ['freshly boiled water', 200, false],
  ['Wasser', 200, false],
  ['salt', null, false],
])('needsPrice for %j with quantity %j is %j', (name, quantity, expected) => {
  expect(needsPrice({ name, quantity })).toBe(expected)
})

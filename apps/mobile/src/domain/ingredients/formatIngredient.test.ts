import { formatAmount, formatIngredientLine } from './formatIngredient'
import { parseIngredientLine } from './parseIngredient'
import { scaleIngredient } from './scaleIngredient'

test.each([
  [{ quantity: 1.5, unit: 'tbsp' }, '1½ tbsp'],
  [{ quantity: 0.33, unit: 'cup' }, '⅓ cup'],
  [{ quantity: 1.9999, unit: 'can' }, '2 cans'],
  [{ quantity: 2, quantityMax: 3, unit: '' }, '2–3'],
  [{ quantity: 133.33, unit: 'g' }, '133 g'],
  [{ quantity: 1.25, unit: 'kg' }, '1.25 kg'],
  [{ quantity: 0.004, unit: 'tsp' }, '0.004 tsp'],
  [{ quantity: 2, unit: 'can', packageSize: '14 oz' }, '2 (14 oz) cans'],
  [{ quantity: 0.5, unit: '大さじ' }, '大さじ½'],
  [{ quantity: null, unit: '' }, ''],
])('formatAmount formats %j as %j', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected)
})

test.each([
  '2 large eggs, beaten',
  '1 small bunch mint',
  '1 heaped tbsp flour',
  '1 lb small potatoes',
  '1 cup flour (120 g), sifted',
  'a few sprigs thyme',
  'pinch salt',
  'salt, to taste',
])('formatIngredientLine reproduces %j', (line) => {
  expect(formatIngredientLine(parseIngredientLine(line))).toBe(line)
})

test.each([
  ['¾ cup milk', 2, '1½ cups milk'],
  ['2-3 carrots', 2, '4–6 carrots'],
  ['1 egg', 3, '3 eggs'],
  ['2 tomatoes', 0.5, '1 tomato'],
  ['1 (14 oz) can beans', 2, '2 (14 oz) cans beans'],
  ['100g/4oz butter', 2, '200 g butter (8 oz)'],
  [
    '1 cup flour, plus 2 tbsp for dusting',
    2,
    '2 cups flour, plus 4 tbsp for dusting',
  ],
  ['1 cup (2 sticks) butter', 2, '2 cups butter (4 sticks)'],
  ['1 tbsp thyme or 1 tsp dried', 2, '2 tbsp thyme, or 2 tsp dried'],
  ['3 eggs + 1 yolk', 2, '6 eggs + 2 yolks'],
  ['2 tbsp juice (from 1 lemon)', 2, '4 tbsp juice (from 2 lemons)'],
  [
    '300 g carrots (about 3 small or 1 large)',
    2,
    '600 g carrots (about 6 small or 2 large)',
  ],
  ['2 tbsp oil (1 tbsp + 1 tbsp)', 2, '4 tbsp oil (2 tbsp + 2 tbsp)'],
  ['salt', 2, 'salt'],
])('%j scaled by %d reads %j', (line, factor, expected) => {
  const scaled = scaleIngredient(parseIngredientLine(line), factor)
  expect(formatIngredientLine(scaled)).toBe(expected)
})

test.each([
  '(at 40 degrees)',
  '(about 110 F)',
  '(about 3 cm thick)',
  '(about 100 g per person)',
  '(or 2%)',
  '(or half butter)',
  'cut into 25 g cubes',
  'cut into 2 or 3 pieces',
  'soaked, about 20 minutes',
])('scaling leaves the note %j unchanged', (preparation) => {
  const ingredient = { quantity: 1, quantityMax: null, preparation }
  expect(scaleIngredient(ingredient, 2).preparation).toBe(preparation)
})

import { parseIngredientLine } from '../ingredients/parseIngredient'
import {
  derivePrice,
  getLineCost,
  getPriceKey,
  tallyCosts,
} from './ingredientPrice'

const parseLine = (text, cost = null) => ({
  ...parseIngredientLine(text),
  cost,
})

const PRICES = Object.fromEntries(
  [
    parseLine('1 kg rice', 240),
    parseLine('1 l milk', 120),
    parseLine('6 eggs', 300),
    parseLine('1 (400 g) can tomatoes', 90),
  ].map((line) => [getPriceKey(line), derivePrice(line)])
)

test.each([
  ['250 g rice', 60],
  ['1 lb Rice, rinsed', 109],
  ['500 ml milk', 60],
  ['2 tbsp milk', 4],
  ['1 egg', 50],
  ['2-3 eggs', 150],
  ['2 (400 g) cans tomatoes', 180],
])('%s costs %d', (text, expected) => {
  expect(getLineCost(parseLine(text), PRICES)).toBe(expected)
})

test.each([
  '1 cup rice',
  '100 g milk',
  '100 g eggs',
  '200 g cooked rice',
  '1 (800 g) can tomatoes',
  'rice',
])('%s has no known cost', (text) => {
  expect(getLineCost(parseLine(text), PRICES)).toBeNull()
})

test.each([0, 999])('a typed cost of %d wins over the price', (cost) => {
  expect(getLineCost(parseLine('250 g rice', cost), PRICES)).toBe(cost)
})

test('water and lines without a quantity are not counted', () => {
  const lines = ['250 g rice', '500 ml water', 'Salt', '1 leek'].map((text) =>
    parseLine(text)
  )
  expect(tallyCosts(lines, PRICES)).toEqual({
    knownSum: 60,
    pricedCount: 1,
    lineCount: 2,
  })
})

test('a typed cost counts on a line without a quantity', () => {
  expect(tallyCosts([parseLine('Saffron', 150)], {})).toEqual({
    knownSum: 150,
    pricedCount: 1,
    lineCount: 1,
  })
})

test.each([
  ['a cost of 0', parseLine('1 bunch basil', 0)],
  ['a line without a quantity', parseLine('Saffron', 150)],
])('%s implies no price', (_name, line) => {
  expect(derivePrice(line)).toBeNull()
})

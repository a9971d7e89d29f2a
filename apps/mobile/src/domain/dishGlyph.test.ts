import { getDishGlyph } from './dishGlyph'

test.each([
  ['Pad Thai', 'noodles'],
  ['Miso salmon', 'fish'],
  ['Fish tacos', 'taco'],
  ['Lamb with flatbreads', 'food-steak'],
  ['Traybake with cod', 'fish'],
  ['Eggplant bake', 'silverware-fork-knife'],
  ['親子丼', 'silverware-fork-knife'],
])('%s has the glyph %s', (title, expectedGlyph) => {
  expect(getDishGlyph(title)).toBe(expectedGlyph)
})

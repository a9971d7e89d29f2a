import { parseQuantityField } from './quantityField'

test.each([
  ['1,250', 'kg', 1.25],
  ['1.250', 'kg', 1.25],
  ['1,250', 'l', 1.25],
  ['1,250', 'g', 1250],
  ['1 250', 'g', 1250],
  ['1,250', 'lb', 1.25],
  ['1.250', 'g', 1250],
  ['1 250', 'g', 1250],
  ['1,250', 'lb', 1.25],
  ['1 1/2', 'cup', 1.5],
  ['２', '', 2],
])('"%s" with the unit "%s" is %d', (text, unit, quantity) => {
  expect(parseQuantityField(text, unit)).toEqual({
    quantity,
    quantityMax: null,
  })
})

test.each(['', '0', 'lots', '2 big'])('"%s" is refused', (text) => {
  expect(parseQuantityField(text, 'kg')).toBeNull()
})

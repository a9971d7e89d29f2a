import { parseQuantityRange } from './quantity'

test.each([
  [' 2 ', 2, null],
  ['1 1/2', 1.5, null],
  ['¾', 0.75, null],
  ['1,5', 1.5, null],
  ['2–3', 2, 3],
  ['½ to 1', 0.5, 1],
])('parseQuantityRange reads %j', (text, quantity, quantityMax) => {
  expect(parseQuantityRange(text)).toEqual({ quantity, quantityMax })
})

test.each(['', '0', '-1', '1/0', '3-2', '2 cups', '1e9', 'some'])(
  'parseQuantityRange rejects %j',
  (text) => {
    expect(parseQuantityRange(text)).toBeNull()
  }
)

import { parseServings } from './servings'

test.each([
  ['4', 4],
  ['Serves 4-6', 4],
  ['serves four', 4],
  ['für 2 Personen', 2],
  ['４人分', 4],
  ['2 dozen cookies', 24],
  ['1 loaf (10 servings)', 10],
  ['0.5 litre', null],
  ['500 g', null],
  ['1½ loaves', null],
  ['0', null],
  ['', null],
])('parseServings reads %j as %j', (text, expected) => {
  expect(parseServings(text)).toBe(expected)
})

test.each(['9-inch pie', '26 cm Springform', '9x13 pan'])(
  'the pan size %j is not a number of servings',
  (text) => {
    expect(parseServings(text)).toBeNull()
  }
)

test.each(['4/6', '4 à 6 personnes', '1 Kuchen (4 Portionen)'])(
  '%j is 4 servings',
  (text) => {
    expect(parseServings(text)).toBe(4)
  }
)

test.each(['4 in total', '4 x 10cm tarts', '4 x 1 cup'])(
  '%j is a count and not a pan size',
  (text) => {
    expect(parseServings(text)).toBe(4)
  }
)

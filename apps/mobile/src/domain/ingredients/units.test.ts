import { ENGLISH_UNITS } from './englishUnits'
import { INTERNATIONAL_UNITS } from './internationalUnits'
import {
  canonicalizeUnit,
  convertToBaseQuantity,
  getUnitDimension,
  isCountUnit,
} from './units'

test.each([
  ['Grams', 'g'],
  ['Tbsp.', 'tbsp'],
  ['fl. oz.', 'fl oz'],
  ['tins', 'can'],
  [' Thimble ', 'thimble'],
  ['', ''],
])('canonicalizeUnit maps %j to %j', (spelling, expected) => {
  expect(canonicalizeUnit(spelling)).toBe(expected)
})

test('no spelling belongs to two units', () => {
  const conflicts = [...ENGLISH_UNITS, ...INTERNATIONAL_UNITS].flatMap(
    ({ spellings }) =>
      spellings.filter(
        (spelling) => canonicalizeUnit(spelling) !== spellings[0]
      )
  )
  expect(conflicts).toEqual([])
})

test.each([
  ['lb', 'weight'],
  ['EL', 'volume'],
  ['cloves', 'clove'],
  ['', ''],
])('the dimension of %j is %j', (unit, expected) => {
  expect(getUnitDimension(unit)).toBe(expected)
})

test.each([
  [1.5, 'kg', 1500],
  [1, 'lb', 453.59],
  [16, 'tbsp', 236.59],
  [3, 'can', 3],
])('%d %s converts to the base quantity %d', (quantity, unit, expected) => {
  expect(convertToBaseQuantity(quantity, unit)).toBeCloseTo(expected)
})

test('only weights and volumes are not counted', () => {
  expect(['', 'can', 'thimble', 'g', 'cup'].filter(isCountUnit)).toEqual([
    '',
    'can',
    'thimble',
  ])
})

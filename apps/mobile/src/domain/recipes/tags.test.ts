import { normalizeTags, parseTags, sortTags } from './tags'

test('a category that names a dietary tag becomes that tag', () => {
  expect(normalizeTags(['Gluten Free', 'VEGAN'])).toEqual([
    'gluten-free',
    'vegan',
  ])
})

test('blank and repeated tags are dropped', () => {
  expect(parseTags('Entrée, , entree、Freezer')).toEqual(['Entrée', 'Freezer'])
})

test('dietary tags sort before the others', () => {
  expect(sortTags(['Soup', 'halal', 'bread', 'vegan'])).toEqual([
    'vegan',
    'halal',
    'bread',
    'Soup',
  ])
})

import { getSourceHost, getSourceUrlKey } from './sourceUrl'

const URL = 'https://example.com/dal?id=7'

test.each([
  'http://example.com/dal?id=7',
  'https://WWW.Example.com/dal/?id=7',
  'example.com/dal?utm_source=mail&id=7&fbclid=x',
  'https://example.com/dal?id=7#recipe',
])('%s is the same page', (url) => {
  expect(getSourceUrlKey(url)).toBe(getSourceUrlKey(URL))
})

test.each([
  'https://example.com/dal?id=8',
  'https://example.com/Dal?id=7',
  'https://example.org/dal?id=7',
  'https://example.com/dal?id=7#/recipes/2',
])('%s is another page', (url) => {
  expect(getSourceUrlKey(url)).not.toBe(getSourceUrlKey(URL))
})

test('the host has no scheme or www', () => {
  expect(getSourceHost('https://www.Example.com/dal')).toBe('example.com')
})

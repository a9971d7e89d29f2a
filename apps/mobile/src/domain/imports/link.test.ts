import { findLink, readImportDeepLink } from './link'

describe('findLink', () => {
  test.each([
    ' https://example.com/dal \n',
    'example.com/dal',
    'Https://example.com/dal',
    'Try this: https://example.com/dal.',
    'Red lentil dal\nhttps://example.com/dal\nSent from my phone',
    'So tasty.Try it (example.com/dal)!',
    '[Dal](https://example.com/dal)',
    'おすすめ「https://example.com/dal」です',
  ])('finds the link in %j', (text) => {
    expect(findLink(text)).toEqual({ url: 'https://example.com/dal' })
  })

  test.each([
    'http://example.com/wiki/Dal_(dish)',
    'https://example.com/?p=12#recipe',
  ])('leaves %j unchanged', (url) => {
    expect(findLink(url)).toEqual({ url })
  })

  test.each([
    [' ', 'empty'],
    ['lentil soup', 'notFound'],
    ['cook@example.com', 'notFound'],
    ['ftp://example.com/dal', 'unsupportedScheme'],
    ['javascript:alert(1)', 'unsupportedScheme'],
  ])('rejects %j as %s', (text, error) => {
    expect(findLink(text)).toEqual({ error })
  })

  test('rejects a link over the length limit', () => {
    expect(findLink(`https://example.com/${'a'.repeat(4096)}`)).toEqual({
      error: 'tooLong',
    })
  })
})

test.each([
  [
    'pennypot://import?url=https%3A%2F%2Fexample.com%2F%3Fa%3D1&from=web',
    'https://example.com/?a=1',
  ],
  [
    'pennypot://import?url=https://example.com/?a=1&b=%20',
    'https://example.com/?a=1&b=%20',
  ],
  ['pennypot://import?url=example.com/100%', 'example.com/100%'],
  ['pennypot://import', ''],
  ['pennypot://settings?url=example.com', null],
])('readImportDeepLink reads %j as %j', (deepLink, expected) => {
  expect(readImportDeepLink(deepLink)).toBe(expected)
})

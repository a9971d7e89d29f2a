import fc from 'fast-check'
import { formatMoney } from '../intl'
import { getAmountLimit } from './currency'
import { parseAmount } from './parseAmount'

const POINT_REGION = { decimalSeparator: '.', limit: getAmountLimit('JPY') }
const COMMA_REGION = { ...POINT_REGION, decimalSeparator: ',' }

describe.each([POINT_REGION, COMMA_REGION])(
  'where the decimal separator is "$decimalSeparator"',
  (rules) => {
    test.each([
      ['6', 600],
      ['0', 0],
      ['6.50', 650],
      ['7,85', 785],
      ['12.4', 1240],
      ['.5', 50],
      ['6,', 600],
      ['0.500', 50],
      [' 6 ', 600],
      ['1 200', 120_000],
      ['1\u202f200,50', 120_050],
      ["1'200.50", 120_050],
      ['1,200.50', 120_050],
      ['1.200,50', 120_050],
      ['1,23,456', 12_345_600],
      ['€6', 600],
      ['$.50', 50],
      ['6,50 €', 650],
      ['R$ 6,50', 650],
      ['kr. 45', 4500],
      ['6 EUR', 600],
      ['6 euros', 600],
      ['6€50', 650],
      ['12,-', 1200],
      ['Rs 120/-', 12_000],
      ['KES 450', 45_000],
      ['Ksh 450', 45_000],
      ['12 php', 1200],
      ['９５０円', 95_000],
      ['６．５', 650],
      ['٦٫٥٠', 650],
      ['۱۲', 1200],
    ])('reads %j as %i hundredths', (text, amount) => {
      expect(parseAmount(text, rules)).toEqual({ amount })
    })

    test.each([
      ['', 'blank'],
      ['  ', 'blank'],
      ['-6', 'negative'],
      ['$-6', 'negative'],
      ['six', 'notANumber'],
      ['6k', 'notANumber'],
      ['5 mil', 'notANumber'],
      ['50 cts', 'notANumber'],
      ['50¢', 'notANumber'],
      ['1e3', 'notANumber'],
      ['6²', 'notANumber'],
      ['.', 'notANumber'],
      ['6 50', 'misplacedSeparator'],
      ['1.2.3', 'misplacedSeparator'],
      ['1,200,50', 'misplacedSeparator'],
      ['6.5055', 'tooManyDecimals'],
      ['1000001', 'tooLarge'],
      ['9'.repeat(5000), 'tooLarge'],
    ])('rejects invalid text %#', (text, error) => {
      expect(parseAmount(text, rules)).toEqual({ error })
    })
  }
)

test.each([
  ['1,200', POINT_REGION, 120_000],
  ['1.200', POINT_REGION, 120],
  ['1,200', COMMA_REGION, 120],
  ['1.200', COMMA_REGION, 120_000],
])(
  'the region decides a separator before 3 digits: %s',
  (text, rules, amount) => {
    expect(parseAmount(text, rules)).toEqual({ amount })
  }
)

test.each([
  ['USD', 10_000],
  ['EUR', 10_000],
  ['JPY', 1_000_000],
  ['VND', 100_000_000],
])('the limit in %s is %i units', (currency, unitCount) => {
  expect(getAmountLimit(currency)).toBe(unitCount * 100)
})

test.each([
  ['en-US', 'USD', POINT_REGION],
  ['de-DE', 'EUR', COMMA_REGION],
  ['en-DE', 'EUR', COMMA_REGION],
  ['fr-FR', 'EUR', COMMA_REGION],
  ['de-CH', 'CHF', POINT_REGION],
  ['ja-JP', 'JPY', POINT_REGION],
  ['en-IN', 'INR', POINT_REGION],
])(
  'an amount formatted in %s parses to itself',
  (languageTag, currency, rules) => {
    fc.assert(
      fc.property(fc.nat(rules.limit), (amount) => {
        const text = formatMoney(amount, currency, { ...rules, languageTag })
        expect(parseAmount(text, rules)).toEqual({ amount })
      }),
      { seed: 1 }
    )
  }
)

test('any text gives an integer amount or an error', () => {
  const unit = fc.constantFrom(..."0123456789.,' -$€k٦٫½")
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const { amount, error } = parseAmount(text, POINT_REGION)
      expect(error !== undefined || Number.isSafeInteger(amount)).toBe(true)
    }),
    { seed: 1, numRuns: 1000 }
  )
})

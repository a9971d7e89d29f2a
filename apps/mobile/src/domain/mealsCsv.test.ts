import { parse } from 'papaparse'
import { formatMealsCsv } from './mealsCsv'

const MEAL = {
  day: '2027-01-13',
  name: 'Pad thai',
  servings: 2,
  homeCost: 600,
  outsidePrice: 1750,
  comparison: 'delivery',
  savings: 1150,
  note: '',
}

const formatCsv = (meal, options = {}) =>
  formatMealsCsv([{ ...MEAL, ...meal }], {
    currency: 'USD',
    decimalSeparator: '.',
    getHeading: (column) => column,
    ...options,
  })

const parseRow = (csv, delimiter = ',') =>
  parse(csv, { header: true, delimiter }).data[0]

test('the file starts with a UTF-8 byte order mark', () => {
  expect(Buffer.from(formatCsv({})).toString('hex', 0, 3)).toBe('efbbbf')
})

test('a meal is one row with an ISO date and its currency', () => {
  expect(formatCsv({}).split('\r\n')[1]).toBe(
    '2027-01-13,Pad thai,2,6.00,17.50,delivery,11.50,USD,'
  )
})

test('a decimal-comma region gets semicolons', () => {
  expect(formatCsv({}, { decimalSeparator: ',' }).split('\r\n')[1]).toBe(
    '2027-01-13;Pad thai;2;6,00;17,50;delivery;11,50;USD;'
  )
})

test('a currency without decimals is exported in whole units', () => {
  const csv = formatCsv({ savings: 63_000 }, { currency: 'JPY' })
  expect(parseRow(csv).savings).toBe('630')
})

describe.each([
  ['.', ','],
  [',', ';'],
])('with decimal separator "%s"', (decimalSeparator, delimiter) => {
  test.each(['寿司', 'Crème brûlée', 'hot, sweet; sour', 'a "dash"', 'a\nb'])(
    'the text %j reads back unchanged',
    (text) => {
      const csv = formatCsv({ name: text, note: text }, { decimalSeparator })
      expect(parseRow(csv, delimiter)).toMatchObject({ meal: text, note: text })
    }
  )
})

test.each(['=1+1', '+1', '-1', '@A1', '\t=1', '\r=1', '=1\n+2'])(
  'the text %j is not a formula',
  (note) => {
    expect(parseRow(formatCsv({ note })).note).toBe(`'${note}`)
  }
)

import { fitTextStyle } from './fitTextStyle'

const getFontSize = (text, fontScale) =>
  fitTextStyle('total', text, 318, fontScale).fontSize

test('a short amount keeps the size of its variant', () => {
  expect(getFontSize('$28.00', 1)).toBe(48)
})

test('a long amount shrinks', () => {
  expect(getFontSize('IDR 97,515,432.10', 1)).toBeLessThan(48)
})

test('system font scaling does not widen an amount that fills its line', () => {
  const text = 'IDR 97,515,432.10'
  expect(getFontSize(text, 1.3) * 1.3).toBeCloseTo(getFontSize(text, 1))
})

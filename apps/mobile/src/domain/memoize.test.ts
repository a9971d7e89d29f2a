import { MAX_CACHED_RESULT_COUNT, memoizeByText } from './memoize'

const createMemoized = () => memoizeByText((text) => ({ text }))

test('a repeated text returns the cached result', () => {
  const getResult = createMemoized()
  const result = getResult('rice')
  expect(getResult('salt')).toEqual({ text: 'salt' })
  expect(getResult('rice')).toBe(result)
})

test('a full cache computes an earlier text again', () => {
  const getResult = createMemoized()
  const result = getResult('rice')
  for (let index = 0; index < MAX_CACHED_RESULT_COUNT; index += 1) {
    getResult(String(index))
  }
  expect(getResult('rice')).not.toBe(result)
})

export const MAX_CACHED_RESULT_COUNT = 5000

/** Caches the results of a pure function. A full cache is emptied. */
export const memoizeByText = <Result extends object>(
  computeResult: (text: string) => Result
): ((text: string) => Readonly<Result>) => {
  const resultsByText = new Map<string, Result>()
  return (text) => {
    const cachedResult = resultsByText.get(text)
    if (cachedResult) return cachedResult

    if (resultsByText.size === MAX_CACHED_RESULT_COUNT) resultsByText.clear()
    const result = computeResult(text)
    resultsByText.set(text, result)
    return result
  }
}

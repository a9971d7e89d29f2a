import fc from 'fast-check'
import { MAX_STEP_LENGTH, splitStep } from './splitStep'

test('a step of exactly the limit stays whole', () => {
  const text = 'Stir well. '.repeat(45) + 'Done.'
  expect(splitStep(text)).toEqual([text])
  expect(text).toHaveLength(MAX_STEP_LENGTH)
})

test('a blank step gives no step', () => {
  expect(splitStep(' \n ')).toEqual([])
})

test.each([
  ['English', 'Stir the pot, then wait a while. ', '.'],
  ['quoted', 'Cook until it says “done.” ', '”'],
  ['Russian', 'Помешайте суп, затем подождите. ', '.'],
  ['Japanese', '鍋に入れて、弱火でよく煮込みます。', '。'],
  ['Hindi', 'प्याज़ को भूनें, फिर मसाले डालें। ', '।'],
  ['Urdu', 'پیاز کو بھونیں، پھر مصالحہ ڈالیں۔ ', '۔'],
  ['Hebrew', 'מערבבים היטב, ואז מחכים. ', '.'],
])('a long %s step is split at sentence ends', (_name, sentence, ending) => {
  const steps = splitStep(sentence.repeat(60))
  expect(steps.length).toBeGreaterThan(1)
  expect(new Set(steps.map((step) => step.at(-1)))).toEqual(new Set([ending]))
})

test('an abbreviation does not end a sentence', () => {
  const second = `Add 1 tbsp. oil and cook approx. 5 minutes ${'and stir '.repeat(50)}well.`
  expect(splitStep(`Heat the oven and grease a tin. ${second}`)).toEqual([
    'Heat the oven and grease a tin.',
    second,
  ])
})

test('a step without punctuation is split between words', () => {
  const words = splitStep('simmer '.repeat(200)).flatMap((step) =>
    step.split(' ')
  )
  expect(new Set(words)).toEqual(new Set(['simmer']))
})

test('a split never divides a surrogate pair', () => {
  const steps = splitStep(`a${'🍲'.repeat(400)}`)
  expect(steps.filter((step) => /\p{Cs}/u.test(step))).toEqual([])
})

test('any text keeps its characters in steps within the limit', () => {
  const unit = fc.constantFrom(
    'a',
    'B',
    '. ',
    '。',
    ' ',
    '\n',
    ',',
    '🍲',
    '\u0301'
  )
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 1500, size: 'max' }), (text) => {
      const steps = splitStep(text)
      expect(steps.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''))
      expect(
        steps.filter((step) => !step || step.length > MAX_STEP_LENGTH)
      ).toEqual([])
    }),
    { seed: 1 }
  )
})

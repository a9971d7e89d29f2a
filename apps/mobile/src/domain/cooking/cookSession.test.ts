import { resolveStepIndex } from './cookSession'

const ON_SECOND_STEP = { stepIndex: 1, stepText: 'Stir.' }

test('keeps the index of a step whose text also occurs earlier', () => {
  expect(resolveStepIndex(ON_SECOND_STEP, ['Stir.', 'Stir.'])).toBe(1)
})

test('follows a step that has moved', () => {
  expect(resolveStepIndex(ON_SECOND_STEP, ['Peel.', 'Chop.', 'Stir.'])).toBe(2)
})

test('keeps the index of a reworded step', () => {
  expect(resolveStepIndex(ON_SECOND_STEP, ['Chop.', 'Mix.', 'Eat.'])).toBe(1)
})

test('falls back to the last step of a shortened recipe', () => {
  expect(resolveStepIndex(ON_SECOND_STEP, ['Chop.'])).toBe(0)
})

test('stays on the finish page', () => {
  expect(resolveStepIndex({ stepIndex: 5, stepText: null }, ['Chop.'])).toBe(1)
})

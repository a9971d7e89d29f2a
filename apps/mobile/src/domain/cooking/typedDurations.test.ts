import { findDurations } from './findDurations'

const findMinutes = (text) =>
  findDurations(text).map(({ seconds }) => seconds / 60)

test.each([
  ['Bake 1:30 hours', [90]],
  ['Microwave 2:30 minutes', [2.5]],
  ['Bake 1.30 hrs', [90]],
  ['Bake 1.25 hours', [75]],
  ['Bake 11/2 hours', [90]],
  ['Bake 1 hour 15', [75]],
  ['Bake an hour and a quarter', [75]],
  ['Bake one hundred and twenty minutes', [120]],
  ['Simmer 2/3 mins', [2]],
  ['Boil 1 3/4 minutes', [1.75]],
  ['Cuire 35/40 min', [35]],
  ["Cuire 3/4 d'heure", [45]],
  ['Варить от 10 до 15 минут', [10]],
  ['Bake at gas 4 - 25 minutes', [25]],
  ['Bake at gas mark 4 1/2 hour', [30]],
  ['Après 1 h 50 g de beurre', [60]],
  ['Bake 1 hour, 10 minutes before the end add cheese', [60, 10]],
])('%j gives the minutes %j', (text, expected) => {
  expect(findMinutes(text)).toEqual(expected)
})

test.each([
  'Melt the 70 percent chocolate',
  'Fry 2 perch fillets',
  'Fill 2 jam jars',
  'Добавить 2 ч. л. соли',
])('%j has no duration', (text) => {
  expect(findMinutes(text)).toEqual([])
})

test.each(['Bake 1 hour 20% power', 'Chill 1 hour 10-inch pan'])(
  'the second number of %j is not minutes',
  (text) => {
    expect(findMinutes(text)).toEqual([60])
  }
)

test('a fraction before a singular minute is not a range', () => {
  expect(findMinutes('Microwave 3/4 minute')).toEqual([0.75])
})

test('a time of day is not a duration', () => {
  expect(findMinutes('Um 18:00 h servieren')).toEqual([])
})

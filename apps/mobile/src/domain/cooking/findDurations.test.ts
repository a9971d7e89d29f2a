import fc from 'fast-check'
import { findDurations, MAX_DURATION_SECONDS } from './findDurations'

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 300 }

const findMinutes = (text, language = null) =>
  findDurations(text, language).map(({ seconds }) => seconds / 60)

test.each([
  ['Simmer for 15 minutes until thick.', 15],
  ['Bake 40min.', 40],
  ['Give it a 10-minute rest.', 10],
  ['Stir for 5 or so minutes.', 5],
  ['Cook for 5 more mins.', 5],
  ['Blanch for 30 seconds.', 0.5],
  ['BAKE AT 350 FOR 1 HOUR', 60],
  ['Bake at 180°C - 20 minutes.', 20],
  ['Bake for １５ minutes.', 15],
  ['Bake for 15\u00a0minutes.', 15],
])('reads the plain duration in "%s"', (text, minutes) => {
  expect(findMinutes(text)).toEqual([minutes])
})

test.each([
  ['2 1/2 hours', 150],
  ['2-1/2 hours', 150],
  ['2½ hours', 150],
  ['2 ½ hours', 150],
  ['2.5 hours', 150],
  ['2,5 hours', 150],
  ['2 and a half hours', 150],
  ['two and a half hours', 150],
  ['.5 hours', 30],
  ['1/2 hour', 30],
  ['½ an hour', 30],
  ['¾ hr', 45],
  ['1½ minutes', 1.5],
])('reads the fraction in "%s"', (duration, minutes) => {
  expect(findMinutes(`Braise for ${duration}.`)).toEqual([minutes])
})

test.each([
  ['1 hour 15 minutes', 75],
  ['1 hour and 15 minutes', 75],
  ['1 hour, 15 minutes', 75],
  ['1 hr. 15 min', 75],
  ['1h15', 75],
  ['1 h 15', 75],
  ['1h15m', 75],
  ['2 min 30 s', 2.5],
  ['1 Stunde und 15 Minuten', 75],
])('adds the parts of "%s"', (duration, minutes) => {
  expect(findMinutes(`Bake for ${duration}.`)).toEqual([minutes])
})

test.each([
  ['five minutes', 5],
  ['fifteen minutes', 15],
  ['forty-five minutes', 45],
  ['a minute', 1],
  ['another minute', 1],
  ['half a minute', 0.5],
  ['a couple of minutes', 2],
  ['an hour', 60],
  ['half an hour', 30],
  ['a half-hour', 30],
  ['an hour and a half', 90],
  ['a quarter of an hour', 15],
  ['three quarters of an hour', 45],
])('reads the words in "%s"', (duration, minutes) => {
  expect(findMinutes(`Rest for ${duration}.`)).toEqual([minutes])
})

test.each([
  ['20 to 25 minutes', 20, 25],
  ['20-25 minutes', 20, 25],
  ['20 – 25 mins', 20, 25],
  ['20 or 25 minutes', 20, 25],
  ['between 20 and 25 minutes', 20, 25],
  ['twenty to twenty-five minutes', 20, 25],
  ['20 min-25 min', 20, 25],
  ['45 minutes to 1 hour', 45, 60],
  ['1 to 1 1/2 hours', 60, 90],
  ['1 hour 15 minutes to 1 hour 30 minutes', 75, 90],
  ['1 hour and 10-15 minutes', 70, 75],
  ['20 bis 25 Minuten', 20, 25],
  ['20 à 25 minutes', 20, 25],
  ['20〜25分', 20, 25],
])('times the lower bound of "%s"', (duration, lowerMinutes, upperMinutes) => {
  expect(findDurations(`Roast for ${duration}.`)).toEqual([
    { seconds: lowerMinutes * 60, maxSeconds: upperMinutes * 60 },
  ])
})

test.each([
  ['Ca. 20 Min. backen.', 20],
  ['Eine halbe Stunde ruhen lassen.', 30],
  ['Laisser reposer une demi-heure.', 30],
  ['Cuire 2 heures.', 120],
  ['Hornear durante una hora y media.', 90],
  ["Cuocere per mezz'ora.", 30],
  ["Riposare un'ora.", 60],
  ['Asse por 40 minutos.', 40],
  ['Laat 2 uur stoven.', 120],
  ['Piecz 2 godziny.', 120],
  ['Варить 10 минут.', 10],
  ['1時間半煮込む。', 90],
  ['弱火で10分煮る。', 10],
  ['小火煮20分钟。', 20],
  ['10분간 끓인다.', 10],
])('reads the foreign unit in "%s"', (text, minutes) => {
  expect(findMinutes(text)).toEqual([minutes])
})

test('"timer" is an hour only in Danish and Norwegian', () => {
  expect(findMinutes('Hæv i 2 timer.', 'da-DK')).toEqual([120])
  expect(findMinutes('Fold 1 time.', 'en')).toEqual([])
})

test.each([
  'Heat the oven to 180°C.',
  'Add 2 minced garlic cloves and 3 halved tomatoes.',
  'Fry a second batch.',
  'Cook for a few minutes.',
  'Cut into 4 sections.',
  "Add 2 s'mores.",
  '3分の1を加える。',
  'Wait 0 minutes.',
  'Chop in 1-second pulses.',
  'Sort the amino acids.',
  'Age it for 2000 hours.',
  '',
])('finds no timer in "%s"', (text) => {
  expect(findMinutes(text)).toEqual([])
})

test('lists several durations in order', () => {
  expect(findMinutes('Boil 10 minutes, then chill for 1 hour.')).toEqual([
    10, 60,
  ])
})

test('does not add durations across a sentence', () => {
  expect(findMinutes('Chill 1 hour. 10 minutes before, warm it.')).toEqual([
    60, 10,
  ])
})

test('lists a repeated duration once', () => {
  expect(findMinutes('Sear 3 minutes, turn and sear 3 minutes.')).toEqual([3])
})

test('any range of minutes is timed by its lower bound', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 180 }),
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom(' to ', '-', ' - ', '–', '—', ' or ', '~'),
      (lower, spread, separator) => {
        const text = `Roast for ${lower}${separator}${lower + spread} minutes.`
        expect(findMinutes(text)).toEqual([lower])
      }
    ),
    PROPERTY_OPTIONS
  )
})

test('arbitrary text gives only whole, timeable durations', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.nat(9999).map(String),
    fc.constantFrom(
      ...'½ / . , - to and half an hour min h s 分'.split(' '),
      ' '
    )
  )
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (parts) => {
      const invalid = findDurations(parts.join('')).filter(
        ({ seconds }) =>
          !Number.isInteger(seconds) ||
          seconds <= 0 ||
          seconds > MAX_DURATION_SECONDS
      )
      expect(invalid).toEqual([])
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 }
  )
})

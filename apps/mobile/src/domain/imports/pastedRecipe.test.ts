import fc from 'fast-check'
import { parsePastedRecipe } from './pastedRecipe'

const INGREDIENTS = ['200 g red lentils', '1 onion, chopped', 'salt']
const STEPS = [
  'Fry the onion until soft.',
  'Add the lentils and simmer for 20 minutes.',
]
const DAL = {
  title: 'Red lentil dal',
  names: ['red lentils', 'onion', 'salt'],
  steps: STEPS,
}

const addBullets = (lines, bullet) => lines.map((line) => `${bullet} ${line}`)
const addNumbers = (lines, format) =>
  lines.map((line, index) => `${format.replace('N', index + 1)}${line}`)

const parseLines = (...lines) => {
  const draft = parsePastedRecipe(lines.flat().join('\n'))
  return { ...draft, names: draft.ingredients.map(({ name }) => name) }
}

test.each([
  ['headings', ['Ingredients', INGREDIENTS, 'Method', STEPS]],
  ['no headings', [INGREDIENTS, STEPS]],
  ['no headings and blank lines', ['', INGREDIENTS, '', STEPS]],
  ['only an ingredients heading', ['You will need:', INGREDIENTS, STEPS]],
  ['only a steps heading', [INGREDIENTS, 'DIRECTIONS', STEPS]],
  ['bullets', [addBullets(INGREDIENTS, '•'), addBullets(STEPS, '-')]],
  ['numbers', [addNumbers(INGREDIENTS, 'N. '), addNumbers(STEPS, 'N) ')]],
  [
    'numbers on their own lines',
    [INGREDIENTS, 'Steps', addNumbers(STEPS, 'Step N\n')],
  ],
  [
    'Markdown',
    ['## Ingredients', addBullets(INGREDIENTS, '- [ ]'), '**Steps:**', STEPS],
  ],
  [
    'emoji',
    [
      '🛒 Ingredients 🛒',
      addBullets(INGREDIENTS, '✅'),
      addNumbers(STEPS, 'N\ufe0f\u20e3 '),
    ],
  ],
  [
    'ingredients on one line',
    [`Ingredients: ${INGREDIENTS.join(', ')}`, STEPS],
  ],
  ['steps before ingredients', ['Method', STEPS, 'Ingredients', INGREDIENTS]],
  [
    'chat prefixes',
    [addBullets([...INGREDIENTS, ...STEPS], '[10/01/2027, 18:02] Mum:')],
  ],
])('reads a recipe with %s', (_layout, lines) => {
  expect(parseLines('Red lentil dal', ...lines)).toMatchObject(DAL)
})

test('reads a recipe written as one paragraph', () => {
  expect(
    parseLines(`Red lentil dal: 200 g red lentils, 1 onion, salt. ${STEPS[0]}`)
  ).toMatchObject({
    ...DAL,
    steps: [STEPS[0]],
  })
})

test('reads a message in lower case without punctuation', () => {
  expect(
    parseLines('eggy bread', '2 eggs', 'bread', 'beat the eggs', 'dip and fry')
  ).toMatchObject({
    title: 'eggy bread',
    names: ['eggs', 'bread'],
    steps: ['beat the eggs', 'dip and fry'],
  })
})

test.each([
  [
    [
      'Linsensuppe',
      'Zutaten für 4 Personen:',
      '200 g Linsen',
      'Zubereitung',
      'Alles weich kochen.',
    ],
    'Linsen',
  ],
  [
    ['Linsensuppe', '4 Portionen', '200 g Linsen', 'Alles weich kochen.'],
    'Linsen',
  ],
  [
    ['味噌汁', '【材料】（4人分）', '味噌 大さじ2', '作り方', '①味噌を溶く。'],
    '味噌',
  ],
])('reads a recipe in another language: %j', (lines, name) => {
  expect(parseLines(lines)).toMatchObject({
    servings: 4,
    names: [name],
    steps: [expect.any(String)],
  })
})

test.each(['3 bean chilli', '15-minute pasta', 'Stir fry'])(
  'reads %j as the title',
  (title) => {
    expect(parseLines(title, '', INGREDIENTS, STEPS).title).toBe(title)
  }
)

test('finds the title below a greeting', () => {
  const greeting = 'Here is the one you asked for!'
  expect(
    parseLines(greeting, '', DAL.title, '', INGREDIENTS, STEPS)
  ).toMatchObject({ ...DAL, notes: greeting })
})

test('leaves the title blank when the text starts with an ingredient', () => {
  expect(parseLines(INGREDIENTS, STEPS)).toMatchObject({ ...DAL, title: '' })
})

test('reads the servings, times and link', () => {
  const details = [
    'Serves 4-6 | Prep time: 10 min | Cook time: 1 hr 5 mins',
    'Source: https://example.com/dal',
  ]
  expect(
    parseLines('Red lentil dal', details, INGREDIENTS, STEPS)
  ).toMatchObject({
    ...DAL,
    servings: 4,
    totalMinutes: 75,
    sourceUrl: 'https://example.com/dal',
  })
})

test('leaves the servings unknown when the text gives none', () => {
  expect(parseLines(INGREDIENTS, STEPS).servings).toBeNull()
})

test('keeps the introduction and tips as notes', () => {
  expect(
    parseLines(
      'Red lentil dal',
      'We make this every week.',
      INGREDIENTS,
      STEPS[0],
      'Tip: it freezes well',
      STEPS[1]
    )
  ).toMatchObject({
    ...DAL,
    notes: 'We make this every week.\nTip: it freezes well',
  })
})

test('groups the ingredients of a recipe in two parts', () => {
  const { ingredients } = parseLines(
    'Tart',
    'Pastry:',
    '200 g flour',
    'Rub and chill.',
    '',
    'Filling:',
    '3 eggs',
    'Whisk well.'
  )
  expect(ingredients).toMatchObject([
    { name: 'flour', group: 'Pastry' },
    { name: 'eggs', group: 'Filling' },
  ])
})

test('joins a step that was wrapped over several lines', () => {
  const lines = [
    '1. Warm the oil in a wide pan and cook the onion for',
    '10 minutes, stirring now and then, until it turns a deep',
    'golden brown.',
  ]
  expect(parseLines(INGREDIENTS, lines).steps).toEqual([
    lines.join(' ').slice(3),
  ])
})

test('keeps a step that starts with a number among the steps', () => {
  const lastStep = '5 minutes before the end, add the lime.'
  expect(parseLines(INGREDIENTS, STEPS, lastStep).steps).toEqual([
    ...STEPS,
    lastStep,
  ])
})

test.each(['10 minutes', 'Bake: 10 minutes'])(
  'keeps %j among the steps',
  (line) => {
    expect(parseLines(INGREDIENTS, 'Method', STEPS, line)).toMatchObject({
      steps: [...STEPS, line],
      totalMinutes: null,
    })
  }
)

test('reads a bold line among the ingredients as a group', () => {
  expect(
    parseLines('Ingredients', '**Sauce**', '1 tbsp miso').ingredients
  ).toMatchObject([{ name: 'miso', group: 'Sauce' }])
})

test.each(['#dinner #vegan', 'Makes 1.5 litres'])(
  'keeps %j as a note',
  (line) => {
    expect(parseLines(DAL.title, INGREDIENTS, STEPS, line)).toMatchObject({
      ...DAL,
      notes: line,
    })
  }
)

test('loses no line of any text', () => {
  const prefix = fc.constantFrom(
    '',
    '- ',
    '1. ',
    '2 cups ',
    '# ',
    'Mix ',
    'Tip: ',
    'Ingredients: ',
    'Method\n',
    '\n',
    'Notes\n'
  )
  const suffix = fc.constantFrom(
    '',
    '.',
    ', 2 eggs, 1 egg',
    ' (',
    ' is stirred in well!'
  )
  fc.assert(
    fc.property(
      fc.array(fc.tuple(prefix, suffix), { maxLength: 8 }),
      (parts) => {
        const words = parts.map((_, index) => `word${'abcdefgh'[index]}`)
        const text = parts
          .map(([start, end], index) => start + words[index] + end)
          .join('\n')
        const draft = JSON.stringify(parsePastedRecipe(text))
        expect(words.filter((word) => !draft.includes(word))).toEqual([])
      }
    ),
    { seed: 5, numRuns: 500 }
  )
})

test('gives no blank step for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (lines) => {
      expect(parseLines('Method', lines).steps).not.toContain('')
    }),
    { seed: 5, numRuns: 300 }
  )
})

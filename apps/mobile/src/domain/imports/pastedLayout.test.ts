import { formatIngredientLine } from '../ingredients/formatIngredient'
import { parsePastedRecipe } from './pastedRecipe'

const parseLines = (...lines) => parsePastedRecipe(lines.flat().join('\n'))

test.each([
  ['a cell to a line', ['200', 'g', 'flour', '2', 'eggs', 'salt']],
  ['amounts above names', ['200 g', 'flour', '2', 'eggs', 'salt']],
  ['amounts below names', ['flour', '200 g', 'eggs', '2', 'salt']],
  [
    'a Markdown table',
    [
      '| Amount | Item |',
      '|---|---|',
      '| 200 g | flour |',
      '| 2 | eggs |',
      '| | salt |',
    ],
  ],
  [
    'scale buttons',
    ['1x 2x 3x', 'US Customary - Metric', '200 g flour', '2 eggs', 'salt'],
  ],
  ['quoted mail', ['> 200 g flour', '> 2 eggs', '> salt']],
])('reads ingredients copied with %s', (_layout, lines) => {
  const { ingredients } = parseLines('Ingredients', lines, 'Method', 'Mix.')
  expect(ingredients.map(formatIngredientLine)).toEqual([
    '200 g flour',
    '2 eggs',
    'salt',
  ])
})

test('keeps "4 cloves" apart from the next ingredient', () => {
  expect(
    parseLines('Ingredients', '4 cloves', 'salt').ingredients
  ).toHaveLength(2)
})

test.each([
  [
    'values below labels',
    ['Prep Time', '10 mins', 'Cook Time:', '1 hr', 'Servings', '8'],
  ],
  ['no separators', ['Prep Time: 10 mins Cook Time: 1 hr Servings: 8']],
])('reads details copied with %s', (_layout, lines) => {
  expect(parseLines('Loaf', lines, 'Ingredients', '2 eggs')).toMatchObject({
    servings: 8,
    totalMinutes: 70,
    notes: '',
  })
})

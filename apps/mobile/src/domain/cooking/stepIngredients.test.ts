import { findStepIngredients } from './stepIngredients'

const findNames = (stepText, names, language = null) =>
  findStepIngredients(
    stepText,
    names.map((name) => ({ name })),
    language
  ).map(({ name }) => name)

test('matches names regardless of case, accents and plurals', () => {
  expect(
    findNames('Chop the Tomato and the jalapenos.', [
      'tomatoes',
      'jalapeño',
      'rice',
    ])
  ).toEqual(['tomatoes', 'jalapeño'])
})

test('does not match inside another word', () => {
  expect(findNames('Boil the salted water.', ['oil', 'salt'])).toEqual([])
})

test('matches the last word of a name', () => {
  expect(findNames('Heat the oil.', ['olive oil'])).toEqual(['olive oil'])
})

test('matches the food of a cut', () => {
  expect(findNames('Sear the salmon.', ['salmon fillets'])).toEqual([
    'salmon fillets',
  ])
})

test('a longer name keeps its words from a shorter one', () => {
  expect(findNames('Add the coconut milk.', ['milk', 'coconut milk'])).toEqual([
    'coconut milk',
  ])
})

test('a whole name keeps its word from a shortened one', () => {
  expect(findNames('Add the milk.', ['milk', 'coconut milk'])).toEqual(['milk'])
})

test('the last word of one name outranks the first word of another', () => {
  expect(findNames('Whip the cream.', ['cream cheese', 'heavy cream'])).toEqual(
    ['heavy cream']
  )
})

describe('a word that fits several ingredients', () => {
  const OILS = ['olive oil', 'walnut oil', 'sesame oil']

  test('is narrowed by the word before it', () => {
    expect(findNames('Whisk in the nut oil.', OILS)).toEqual(['walnut oil'])
  })

  test('is narrowed by a word from the start of a name', () => {
    expect(
      findNames('Slice the red pepper.', ['black pepper', 'red bell pepper'])
    ).toEqual(['red bell pepper'])
  })

  test('names the plain kind by itself', () => {
    expect(
      findNames('Add the sugar.', ['granulated sugar', 'powdered sugar'])
    ).toEqual(['granulated sugar'])
  })

  test('names none of them when none is the plain kind', () => {
    expect(findNames('Heat the oil.', OILS)).toEqual([])
  })

  test('names all of them in the plural', () => {
    expect(findNames('Mix the oils.', OILS)).toEqual(OILS)
  })

  test('names each line of an ingredient that is listed twice', () => {
    const names = ['olive oil', 'Olive oil']
    expect(findNames('Heat the oil.', names)).toEqual(names)
  })
})

test('a general word identifies nothing', () => {
  expect(
    findNames('Pour the sauce over the curry.', ['soy sauce', 'curry powder'])
  ).toEqual([])
})

test('ignores a note in parentheses', () => {
  expect(findNames('Add the cream.', ['cream (or yoghurt)'])).toEqual([
    'cream (or yoghurt)',
  ])
})

test('matches the first word of a name in another language', () => {
  expect(findNames('Ajouter la farine.', ['farine de blé'], 'fr')).toEqual([
    'farine de blé',
  ])
})

test('matches a name in a script without spaces', () => {
  expect(findNames('玉ねぎを炒める。', ['玉ねぎ', '人参'], 'ja')).toEqual([
    '玉ねぎ',
  ])
})

import { GENERATED_RECIPE } from '../../../test/aiRecipes'
import {
  aiInputSchema,
  commitSeparatedNames,
  listIngredients,
  parseGeneratedRecipe,
} from './aiRecipe'

const PREFERENCES = { dietaryTags: ['vegan', 'no okra'], skill: 'advanced' }

const parseInput = ({ craving = 'soup', chips = [], text = '' }) =>
  aiInputSchema.safeParse({ craving, ingredients: { chips, text } })

const createNames = (count) =>
  Array.from({ length: count }, (_, index) => `item ${index}`)

describe('ingredient chips', () => {
  test.each([
    ['rice,eggs', ['rice', 'eggs']],
    [' rice ;\n eggs ,, ', ['rice', 'eggs']],
    ['rice,2 eggs', ['rice', '2 eggs']],
    ['米、卵', ['米', '卵']],
    ['1,5 kg potatoes', ['1,5 kg potatoes']],
    ['Jalapeño, jalapeno', ['Jalapeño']],
  ])('%j lists %j', (text, expected) => {
    expect(listIngredients({ chips: [], text })).toEqual(expected)
  })

  test('a comma turns the name before it into a chip', () => {
    expect(commitSeparatedNames({ chips: ['rice'], text: 'eggs, sp' })).toEqual(
      { chips: ['rice', 'eggs'], text: 'sp' }
    )
  })

  test('a comma after a digit waits for the next key', () => {
    const entry = { chips: [], text: '1,' }
    expect(commitSeparatedNames(entry)).toEqual(entry)
  })
})

describe('aiInputSchema', () => {
  test('accepts input at the limits', () => {
    const input = { craving: ` ${'a'.repeat(200)} `, chips: createNames(50) }
    expect(parseInput(input).success).toBe(true)
  })

  test.each([
    ['cravingBlank', { craving: ' \n ' }],
    ['cravingTooLong', { craving: 'a'.repeat(201) }],
    ['tooManyIngredients', { chips: createNames(50), text: 'one more' }],
    ['ingredientTooLong', { text: 'a'.repeat(201) }],
  ])('reports %s', (expected, input) => {
    expect(parseInput(input).error.issues[0].message).toBe(expected)
  })
})

describe('parseGeneratedRecipe', () => {
  const parseRecipe = (fields) =>
    parseGeneratedRecipe({ ...GENERATED_RECIPE, ...fields }, PREFERENCES)

  test('parses each ingredient line', () => {
    expect(parseRecipe().ingredients[0]).toMatchObject({
      quantity: 2,
      unit: 'can',
      name: 'chickpeas',
      preparation: 'drained',
    })
  })

  test('converts the estimate to hundredths', () => {
    expect(parseRecipe({ costEstimate: 8.2 }).costEstimate).toBe(820)
  })

  test('tags the draft with the known dietary tags only', () => {
    expect(parseRecipe().dietaryTags).toEqual(['vegan'])
  })

  test.each([
    ['a blank title', { title: ' ' }],
    ['no ingredients', { ingredients: [] }],
    ['41 ingredients', { ingredients: createNames(41) }],
    ['no steps', { steps: [] }],
    ['31 steps', { steps: createNames(31) }],
    ['a negative cost', { costEstimate: -1 }],
  ])('rejects %s', (_name, fields) => {
    expect(parseRecipe(fields)).toBeNull()
  })
})

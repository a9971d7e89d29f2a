import { strToU8 } from 'fflate'
import {
  encodeMelaRecipe,
  PAPRIKA_RECIPE,
} from '../../../test/fixtures/recipeCollections'
import {
  MAX_RECIPE_TEXT_LENGTH,
  parseCollectionRecipe,
} from './collectionRecipe'

test('reads every field of a Paprika recipe', () => {
  expect(
    parseCollectionRecipe(strToU8(JSON.stringify(PAPRIKA_RECIPE))).draft
  ).toMatchObject({
    title: 'Käsespätzle',
    servings: 4,
    source: 'import',
    sourceUrl: 'https://example.com/spaetzle',
    totalMinutes: 80,
    dietaryTags: ['vegetarian', 'Comfort food'],
    notes: 'From the Allgäu.\n\nUse a mature cheese.',
    isFavorite: true,
    ingredients: [
      { quantity: 400, name: 'flour', group: null },
      { quantity: 4, name: 'eggs', group: null },
      { quantity: 2, name: 'onions', group: 'Topping' },
    ],
    steps: ['Beat the flour and eggs.', 'Press into boiling water.'],
  })
})

test('reads every field of a Mela recipe', () => {
  expect(parseCollectionRecipe(encodeMelaRecipe()).draft).toMatchObject({
    title: '親子丼',
    servings: 2,
    sourceUrl: null,
    totalMinutes: 65,
    dietaryTags: ['gluten-free'],
    notes: 'A rice bowl.\n\nWeeknight Japanese, page 12',
    isFavorite: true,
    ingredients: [
      { name: 'dashi', group: 'Broth' },
      { name: 'eggs', group: 'Bowl' },
    ],
    steps: ['Broth: Simmer the dashi.', 'Pour in the eggs.'],
  })
})

test.each([
  '90',
  '1:30',
  'PT1H30M',
  '1 hr 30 mins',
  '1 hour, 30 minutes',
  '1½ hours',
])('reads the time %j', (totalTime) => {
  expect(
    parseCollectionRecipe(encodeMelaRecipe({ totalTime })).draft.totalMinutes
  ).toBe(90)
})

test('keeps a yield that is not a number of servings in the notes', () => {
  expect(
    parseCollectionRecipe(encodeMelaRecipe({ yield: '0.5 litre' })).draft
  ).toMatchObject({
    servings: null,
    notes: expect.stringContaining('0.5 litre'),
  })
})

test('takes no link with another scheme as the source', () => {
  expect(
    parseCollectionRecipe(encodeMelaRecipe({ link: 'javascript:alert(1)' }))
      .draft.sourceUrl
  ).toBeNull()
})

test('reads JSON that starts with a byte order mark', () => {
  const json = Uint8Array.from([0xef, 0xbb, 0xbf, ...encodeMelaRecipe()])
  expect(parseCollectionRecipe(json).draft.title).toBe('親子丼')
})

test.each([
  ['{"title": "Dal", "ingr', 'damaged'],
  ['[]', 'notRecipe'],
  ['{"name": "some-package", "version": "1.0.0"}', 'notRecipe'],
  ['{"title": " ", "ingredients": "salt"}', 'notRecipe'],
])('rejects %j as %s', (json, error) => {
  expect(parseCollectionRecipe(strToU8(json))).toEqual({ error })
})

test('rejects a recipe whose text is over the limit', () => {
  const json = encodeMelaRecipe({ notes: 'a'.repeat(MAX_RECIPE_TEXT_LENGTH) })
  expect(parseCollectionRecipe(json)).toEqual({ error: 'tooLarge' })
})

test('reads the links and photos in the text of a Paprika recipe', () => {
  const recipe = {
    name: 'Pesto pasta',
    ingredients: '[recipe:Pesto]',
    directions: 'Toss well. [photo:1]',
  }
  expect(
    parseCollectionRecipe(strToU8(JSON.stringify(recipe))).draft
  ).toMatchObject({ ingredients: [{ name: 'Pesto' }], steps: ['Toss well.'] })
})

test('removes Markdown from an ingredient, and keeps a bold heading', () => {
  const ingredients = '**Broth**\n**1 cup** [dashi](https://example.com/dashi)'
  expect(
    parseCollectionRecipe(encodeMelaRecipe({ ingredients })).draft.ingredients
  ).toMatchObject([{ quantity: 1, name: 'dashi', group: 'Broth' }])
})

test.each([
  ['1', true],
  ['0', false],
])('reads the favourite flag %j written as text', (favorite, isFavorite) => {
  expect(parseCollectionRecipe(encodeMelaRecipe({ favorite }))).toMatchObject({
    draft: { isFavorite },
  })
})

import { createDraft } from '../../../dev/sampleData/sampleRecipes'
import {
  convertToEntries,
  convertToIngredients,
  parseEntries,
} from './ingredientEntries'

const getGroups = (entries) =>
  convertToIngredients(entries).map(({ group }) => group)

test('lines typed without a heading join the group above them', () => {
  const entries = [...parseEntries('Sauce:\n1 lime'), ...parseEntries('2 eggs')]
  expect(getGroups(entries)).toEqual(['Sauce', 'Sauce'])
})

test('a heading typed alone holds the lines typed after it', () => {
  const entries = ['1 lime', 'Topping:', '2 eggs'].flatMap(parseEntries)
  expect(getGroups(entries)).toEqual([null, 'Topping'])
})

test('a line without a group after a group survives the editor', () => {
  const { ingredients } = createDraft({
    ingredients: ['Sauce:', '1 lime', '2 eggs'],
  })
  ingredients[1].group = null
  expect(convertToIngredients(convertToEntries(ingredients))).toEqual(
    ingredients
  )
})

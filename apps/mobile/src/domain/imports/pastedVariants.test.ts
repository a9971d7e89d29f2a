import { parsePastedRecipe } from './pastedRecipe'

const listIngredients = (text) =>
  parsePastedRecipe(text).ingredients.map(({ quantity, name }) => [
    quantity,
    name,
  ])

test.each([
  'flour:\n1.5 cups\neggs:\n2',
  '1\n1/2 cups flour\n2 eggs',
  '1\n½\ncups\nflour\n2\neggs',
  '1.5 cups flour\t\t2 eggs',
])('reads the list layout %j', (list) => {
  expect(listIngredients(`Cake\nIngredients\n${list}\nMethod\nMix.`)).toEqual([
    [1.5, 'flour'],
    [2, 'eggs'],
  ])
})

test.each([',', ' • '])('splits a list on one line at %j', (separator) => {
  const list = ['2 carrots', '1 onion', '200g lentils'].join(separator)
  expect(listIngredients(`Soup\nIngredients\n${list}`)).toHaveLength(3)
})

test.each([
  'Serves - 4\nPrep time - 10 mins\nCook time - 90 mins',
  'Serves 4 Prep 10 mins Cook 1 hr 30 mins',
  'Pour 4 personnes\nPréparation : 10 min\nCuisson : 1 h 30',
])('reads the servings and times of %j', (details) => {
  expect(parsePastedRecipe(`Stew\n${details}\n\n500 g beef`)).toMatchObject({
    servings: 4,
    totalMinutes: 100,
  })
})

test('reads the servings in a title', () => {
  expect(parsePastedRecipe('Tacos (serves 4)\n\n1 lb beef').servings).toBe(4)
})

test('keeps the servings when a yield follows', () => {
  const text = 'Curry\nServes 4\n1 onion\nFry it.\nMakes 2 jars of leftovers'
  expect(parsePastedRecipe(text).servings).toBe(4)
})

test('does not read nutrition figures as ingredients', () => {
  const text = 'Oats\n450 kcal | 30g protein\n\n50g oats\n\nCarbs: 50g'
  expect(listIngredients(text)).toEqual([[50, 'oats']])
})

test('reads a food that starts with a cooking verb as an ingredient', () => {
  expect(
    listIngredients('Pulao\n1 onion\nMix vegetables - 1 cup')
  ).toHaveLength(2)
})

test('reads short numbered lines below the ingredients as steps', () => {
  const text = 'Tacos\n\n- 1 lb beef\n\n1) Brown beef\n2) Fill'
  expect(parsePastedRecipe(text).steps).toEqual(['Brown beef', 'Fill'])
})

describe.each([
  ['below a heading', 'Cake\nIngredients\n2 eggs\nMethod'],
  ['without headings', 'Cake\n\n2 eggs\n'],
])('among steps %s', (_layout, precedingText) => {
  test.each([
    'Bake - 180C for 30 min',
    'Bake- 350 for 25 mins',
    'Bake - 30 min',
    'Cook - 20 minutes',
    'Cuisson : 45 min',
    'Prep - 2 onions',
    'Portion - 2 scoops each',
  ])('%j is a step', (line) => {
    expect(parsePastedRecipe(`${precedingText}\nMix.\n${line}`)).toMatchObject({
      steps: ['Mix.', line],
      totalMinutes: null,
    })
  })

  test('a labelled total is the time of the recipe', () => {
    const text = `${precedingText}\nMix.\nTotal time - 40 min`
    expect(parsePastedRecipe(text).totalMinutes).toBe(40)
  })
})

test('keeps a first step that has a temperature and a time', () => {
  const step = 'Bake - 180C for 30 min'
  expect(parsePastedRecipe(`Cake\n\n2 eggs\n\n${step}`).steps).toEqual([step])
})

test('keeps a sentence that starts with "Makes" among the steps', () => {
  const step = 'Makes 2 layers, so divide the batter.'
  const text = `Cake\nServes 8\n2 eggs\nMethod\n${step}`
  expect(parsePastedRecipe(text).steps).toEqual([step])
})

test('does not split an ingredient from its equivalent amounts', () => {
  expect(listIngredients('Cake\n\n1 cup flour • 120 g • 4 oz')).toHaveLength(1)
})

test('does not read a group heading as the name of the amount below it', () => {
  const text = 'Stew\nIngredients\nSauce:\n200 g\nflour\n4 cloves'
  expect(listIngredients(text)).toEqual([
    [200, 'flour'],
    [4, 'cloves'],
  ])
})

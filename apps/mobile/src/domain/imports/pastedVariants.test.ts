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

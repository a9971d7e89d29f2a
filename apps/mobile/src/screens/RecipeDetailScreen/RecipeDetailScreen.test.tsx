import { screen } from '@testing-library/react-native'
import { insertPrices } from '../../../dev/sampleData/sampleRecipes'
import {
  fillField,
  findControl,
  press,
  pressInAlert,
  pressTwice,
  touchControl,
} from '../../../test/actions'
import { expectControl, expectText } from '../../../test/assertions'
import { logTestMeal } from '../../../test/mealFixtures'
import { saveTestRecipe } from '../../../test/recipeFixtures'
import { renderApp } from '../../../test/renderApp'
import { parsePastedRecipe } from '../../domain/imports/pastedRecipe'

const PILAF = {
  id: 'pilaf',
  title: 'Pilaf',
  servings: 2,
  totalMinutes: 90,
  notes: 'Freezes well.',
  ingredients: ['200 g rice', 'For the topping:', '1 leek', '1 tbsp oil'],
  steps: ['Boil the rice.', 'Fry the leek.'],
}

const openDetail = async (fields = {}) => {
  const app = await renderApp({
    seed: async (transaction, { now }) => {
      await insertPrices(transaction, { '1 kg rice': 300 }, now)
      await saveTestRecipe(transaction, { ...PILAF, ...fields })
      await logTestMeal(transaction, { name: 'Dinner', recipeId: 'pilaf' })
    },
  })
  await app.navigate('RecipeDetail', { recipeId: 'pilaf' })
  await findControl('More actions')
  return app
}

const chooseAction = async (name) => {
  await press('More actions')
  await press(name)
}

test('a recipe shows the times cooked and the savings so far', async () => {
  await openDetail()
  await expectText('Cooked once')
  await expectText('$28.00')
})

test('the stepper scales quantities into fractions', async () => {
  await openDetail()
  await press('Increase Servings')
  expect(screen.getByText('1½ tbsp oil')).toBeVisible()
})

test('the stepper scales the cost but not the cost a serving', async () => {
  await openDetail({ costEstimate: 500 })
  await press('Increase Servings')
  expect(screen.getByText('$7.50')).toBeVisible()
  expect(screen.getByText(/^\$2\.50 a serving/)).toBeVisible()
})

test('an AI total is labelled as an estimate', async () => {
  await openDetail({ source: 'ai', costEstimate: 500 })
  expect(screen.getByText('Estimated cost')).toBeVisible()
})

test('a partial sum is a hint, not a cost', async () => {
  await openDetail()
  expect(screen.getByText('At least $0.60, 1 of 3 priced')).toBeVisible()
  expect(screen.queryByText(/a serving/)).toBeNull()
})

test('pricing the rest completes the cost', async () => {
  await openDetail()
  await press('Price the rest')
  await fillField('Price paid', '0.80')
  await press('Save price')
  await screen.findByText('Price of oil')
  await fillField('Amount bought', '500')
  await press('ml')
  await fillField('Price paid', '6,76')
  await press('Save price')
  await expectText(/^\$0\.80 a serving/)
})

test('the amount bought of a measured line is not prefilled', async () => {
  await openDetail()
  await press('Price the rest')
  await press('Skip')
  await screen.findByText('Price of oil')
  expect(screen.getByLabelText('Amount bought')).toHaveDisplayValue('')
})

test('a double tap on Skip skips one price', async () => {
  await openDetail()
  await press('Price the rest')
  await touchControl('Skip')
  await screen.findByText('Price of oil')
  await touchControl('Skip', { delayMs: 150 })
  await expectText('Price of oil')
})

test('a price by weight is refused for a line by volume', async () => {
  await openDetail()
  await press('Price the rest')
  await press('Skip')
  await fillField('Unit', 'kg')
  await fillField('Price paid', '5')
  await press('Save price')
  await expectText(/^Use a volume/)
})

test('a double tap on the heart makes it a favourite', async () => {
  await openDetail()
  await pressTwice('Add to favourites')
  expect(await findControl('Remove from favourites')).toBeVisible()
})

test('a failed favourite shows an error', async () => {
  const { services } = await openDetail()
  services.databaseFile.connection.failWriteAfter(0)
  await press('Add to favourites')
  await expectText("Couldn't save that")
})

test('the shared text pastes back as the scaled recipe', async () => {
  const { services } = await openDetail({
    sourceUrl: 'https://example.com/pilaf',
  })
  await press('Increase Servings')
  await chooseAction('Share as text')
  expect(
    parsePastedRecipe(services.sharing.shareText.mock.calls[0][0])
  ).toMatchObject({
    title: 'Pilaf',
    servings: 3,
    totalMinutes: 90,
    notes: 'Freezes well.',
    steps: PILAF.steps,
    ingredients: [
      { quantity: 300, name: 'rice', group: null },
      { quantity: 1.5, group: 'For the topping' },
      { quantity: 1.5, name: 'oil' },
    ],
  })
})

test('a delete names its effects first', async () => {
  await openDetail()
  await chooseAction('Delete recipe')
  await expectText(/The meal you logged from it keeps/)
})

test('a cancelled delete keeps the recipe', async () => {
  const app = await openDetail()
  await chooseAction('Delete recipe')
  await pressInAlert('Cancel')
  await app.goBack()
  await press('Recipes')
  await expectControl(/^Pilaf/)
})

test('a deleted recipe leaves the list', async () => {
  await openDetail()
  await chooseAction('Delete recipe')
  await pressInAlert('Delete')
  await press('Recipes')
  await expectText('No recipes yet')
})

test('a failed delete keeps the recipe on screen', async () => {
  const { services } = await openDetail()
  services.databaseFile.connection.failWriteAfter(1)
  await chooseAction('Delete recipe')
  await pressInAlert('Delete')
  await expectText("Couldn't save that")
  expect(await findControl('Cook')).toBeVisible()
})

test('a recipe that no longer exists says so', async () => {
  const app = await renderApp()
  await app.navigate('RecipeDetail', { recipeId: 'deleted' })
  await expectText('This recipe was deleted')
})

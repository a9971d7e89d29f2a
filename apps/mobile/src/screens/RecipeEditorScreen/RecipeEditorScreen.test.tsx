import { screen } from '@testing-library/react-native'
import { createDraft } from '../../../dev/sampleData/sampleRecipes'
import {
  fillField,
  findControl,
  press,
  pressInAlert,
  pressTwice,
} from '../../../test/actions'
import { expectControl, expectText } from '../../../test/assertions'
import { saveTestRecipe } from '../../../test/recipeFixtures'
import { renderApp } from '../../../test/renderApp'
import { dragSheetAway } from '../../../test/sheetActions'
import IngredientText from '../../components/recipes/IngredientText'
import { openDatabase } from '../../database/database'
import { getRecipe } from '../../database/recipes/readRecipe'
import { recipes } from '../../database/schema'

jest.mock('../../components/recipes/IngredientText', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../components/recipes/IngredientText').default
  ),
}))

const openEditor = async (fields) => {
  const app = await renderApp()
  await app.navigate('RecipeEditor', fields && { draft: createDraft(fields) })
  return app
}

const readRecipes = async ({ services }) => {
  const database = await openDatabase(services.databaseFile.connection)
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.select({ id: recipes.id }).from(recipes)
    return Promise.all(rows.map(({ id }) => getRecipe(transaction, id)))
  })
}

const saveAndRead = async (app) => {
  await press('Save recipe')
  await findControl('More actions')
  return (await readRecipes(app))[0]
}

test('typed fields are saved, with lines that were not added yet', async () => {
  const app = await openEditor()
  await fillField('Title', ' Lentil  soup ')
  await fillField('Servings', '３６')
  await fillField('Total time', '1 h 30')
  await fillField('Add ingredients', '200 grams lentils\nTopping:\n1 lime')
  await fillField('Add steps', '1. Boil.\n2. Serve.')
  await fillField('Total cost', '4,50')
  await press('Vegan')
  await fillField('Other tags', 'Freezer')
  await fillField('Source link', 'example.com/soup')

  expect(await saveAndRead(app)).toMatchObject({
    title: 'Lentil soup',
    servings: 36,
    totalMinutes: 90,
    costEstimate: 450,
    dietaryTags: ['vegan', 'Freezer'],
    sourceUrl: 'https://example.com/soup',
    ingredients: [
      { quantity: 200, unit: 'g', name: 'lentils', group: null },
      { name: 'lime', group: 'Topping' },
    ],
    steps: ['Boil.', 'Serve.'],
  })
})

test.each([
  ['Title', ' ', 'Give the recipe a title'],
  ['Servings', '0', 'Enter a whole number from 1 to 999'],
  ['Total time', 'a while', 'Enter a time, like 45 min or 1 h 30'],
  ['Total cost', '-1', "A price can't be negative"],
  ['Source link', 'my aunt', 'Enter a web address, like example.com/recipe'],
])('%s "%s" is refused', async (label, text, message) => {
  await openEditor({})
  await fillField(label, text)
  await press('Save recipe')
  await expectText(message)
})

test('an imported draft is saved whole, however long', async () => {
  const fields = {
    source: 'import',
    title: 'Soup '.repeat(100).trim(),
    notes: 'Note. '.repeat(2000).trim(),
    sourceUrl: 'A cookbook, page 12',
    totalMinutes: 2895,
    ingredients: Array(41).fill('1 egg'),
    steps: Array(31).fill('Stir.'),
  }
  expect(await saveAndRead(await openEditor(fields))).toMatchObject(
    createDraft(fields)
  )
})

test('a missing yield is flagged', async () => {
  await openEditor({ servings: null })
  await expectText(/didn't say how many this serves/)
})

test('a double tap on Add adds the lines once', async () => {
  const app = await openEditor({})
  await fillField('Add ingredients', '1 leek')
  await pressTwice('Add these ingredients')
  expect((await saveAndRead(app)).ingredients).toHaveLength(1)
})

test('a double tap on Save stores one recipe', async () => {
  const app = await openEditor({})
  await pressTwice('Save recipe')
  await findControl('More actions')
  expect(await readRecipes(app)).toHaveLength(1)
})

test('each part of an ingredient is editable', async () => {
  const app = await openEditor({ ingredients: ['1 leek'] })
  await press('Edit 1 leek')
  await fillField('Name', 'rice')
  await fillField('Quantity', '1/2-1')
  await fillField('Unit', 'Cups')
  await fillField('Cost', '0.60')
  await press('Done')
  expect((await saveAndRead(app)).ingredients).toMatchObject([
    {
      originalLine: '1 leek',
      quantity: 0.5,
      quantityMax: 1,
      unit: 'cup',
      name: 'rice',
      cost: 60,
    },
  ])
})

test('typing a cost does not round the quantity', async () => {
  const app = await openEditor({ ingredients: ['113.4 g butter'] })
  await press('Edit 113 g butter')
  await fillField('Cost', '1')
  await press('Done')
  expect((await saveAndRead(app)).ingredients[0].quantity).toBe(113.4)
})

test('dragging a sheet away keeps what was typed', async () => {
  await openEditor({ steps: ['Boil.'] })
  await press('Edit step 1, Boil.')
  await fillField('What to do', 'Simmer.')
  await dragSheetAway()
  expect(await findControl('Edit step 1, Simmer.')).toBeVisible()
})

describe('dragging away an invalid ingredient', () => {
  beforeEach(async () => {
    await openEditor({ ingredients: ['1 leek'] })
    await press('Edit 1 leek')
    await fillField('Quantity', 'lots')
    await fillField('Name', 'lime')
    await dragSheetAway()
  })

  test('applies its valid fields', () => expectControl('Edit 1 lime'))

  test('names the error', () => expectText(/^Use a number/))
})

test('an ingredient can be removed', async () => {
  const app = await openEditor({ ingredients: ['1 leek', '1 lime'] })
  await press('Edit 1 leek')
  await press('Remove')
  expect((await saveAndRead(app)).ingredients).toMatchObject([{ name: 'lime' }])
})

test('an ingredient moved past a heading joins its group', async () => {
  const app = await openEditor({ ingredients: ['1 leek', 'Sauce:', '1 lime'] })
  await press('Reorder ingredients')
  await press('Move 1 leek')
  await press('Put it below group Sauce')
  expect((await saveAndRead(app)).ingredients[0]).toMatchObject({
    name: 'leek',
    group: 'Sauce',
  })
})

test('a step moves past several others at once', async () => {
  const app = await openEditor({ steps: ['Boil.', 'Serve.', 'Chop.'] })
  await press('Reorder steps')
  await press('Move step 3, Chop.')
  await press('Put it above step 1, Boil.')
  expect((await saveAndRead(app)).steps).toEqual(['Chop.', 'Boil.', 'Serve.'])
})

test('a second tap on the selected row cancels the move', async () => {
  const app = await openEditor({ steps: ['Boil.', 'Serve.'] })
  await press('Reorder steps')
  await press('Move step 2, Serve.')
  await press('Cancel moving step 2, Serve.')
  await press('Move step 1, Boil.')
  expect((await saveAndRead(app)).steps).toEqual(['Boil.', 'Serve.'])
})

test('starting to reorder formats no ingredient again', async () => {
  await openEditor({ ingredients: ['1 leek', '1 lime'] })
  await fillField('Notes', 'Rich')
  IngredientText.mockClear()
  await press('Reorder ingredients')
  expect(IngredientText).not.toHaveBeenCalled()
})

test('opening the heading of ungrouped lines does not name their group', async () => {
  const draft = createDraft({ ingredients: ['Sauce:', '1 leek', '1 lime'] })
  draft.ingredients[1].group = null
  const app = await renderApp()
  await app.navigate('RecipeEditor', { draft })
  await press('Edit group Other ingredients')
  await press('Done')
  expect((await saveAndRead(app)).ingredients[1].group).toBeNull()
})

test('a decimal comma before three digits is read by its unit', async () => {
  const app = await openEditor({ ingredients: ['1 kg beef'] })
  await press('Edit 1 kg beef')
  await fillField('Quantity', '1,250')
  await press('Done')
  expect((await saveAndRead(app)).ingredients[0].quantity).toBe(1.25)
})

test('typing renders none of 100 ingredients again', async () => {
  await openEditor({ ingredients: Array(100).fill('1 egg') })
  await fillField('Notes', 'Rich')
  IngredientText.mockClear()
  await fillField('Title', 'Omelette')
  await fillField('Add ingredients', '1 leek')
  expect(IngredientText).not.toHaveBeenCalled()
})

test('a failed save keeps the form', async () => {
  const app = await openEditor({ ingredients: ['1 leek'] })
  await fillField('Title', 'Leek soup')
  app.services.databaseFile.connection.failWriteAfter(2)
  await press('Save recipe')
  await screen.findByText("Couldn't save that")
  expect(await saveAndRead(app)).toMatchObject({ title: 'Leek soup' })
})

test('leaving an untouched draft asks first', async () => {
  await openEditor({ source: 'import' })
  await press('Close')
  await pressInAlert('Keep editing')
  expect(await findControl('Save recipe')).toBeVisible()
})

test('leaving an empty form does not ask', async () => {
  await openEditor()
  await press('Close')
  expect(screen.queryByLabelText('Title')).toBeNull()
})

test('an edit shows in the detail', async () => {
  const app = await renderApp({
    seed: (transaction) => saveTestRecipe(transaction, { id: 'soup' }),
  })
  await app.navigate('RecipeDetail', { recipeId: 'soup' })
  await press('More actions')
  await press('Edit recipe')
  await fillField('Title', 'Broth')
  await press('Save recipe')
  expect(await screen.findByRole('heading', { name: 'Broth' })).toBeVisible()
})

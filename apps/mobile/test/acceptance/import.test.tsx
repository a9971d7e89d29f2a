import { screen } from '@testing-library/react-native'
import { fillField, press } from '../actions'
import { expectDisplayValue, expectText } from '../assertions'
import {
  IMPORTED_RECIPE,
  mockServerResponse,
  PAGE_URL,
} from '../fixtures/importedRecipe'
import { renderApp } from '../renderApp'

const importPage = async (status, body) => {
  const app = await renderApp()
  mockServerResponse(app.services, status, body)
  await press('Recipes')
  await press('Add recipe')
  await press(/^Import from URL/)
  await fillField('Recipe link', PAGE_URL)
  await press('Import recipe')
  return app
}

test('AC06 a page with recipe data becomes a draft that saves as imported', async () => {
  const { services } = await importPage(200, IMPORTED_RECIPE)

  await expectDisplayValue('Red lentil dal')
  expect(screen.getByText(/red lentils/)).toBeVisible()
  expect(screen.getByText('Simmer the lentils until soft.')).toBeVisible()

  await press('Save recipe')

  await screen.findByRole('button', { name: 'Cook' })
  const { connection } = services.databaseFile
  expect(
    await connection.executeStatement(
      'SELECT title, source, source_url FROM recipes',
      []
    )
  ).toEqual([['Red lentil dal', 'import', PAGE_URL]])
})

test('AC07 a page without recipe data offers the manual editor with its URL', async () => {
  await importPage(422, { error: 'no_recipe' })

  await expectText("Couldn't read a recipe here")

  await press('Create manually')

  expect(await screen.findByLabelText('Source link')).toHaveDisplayValue(
    PAGE_URL
  )
})

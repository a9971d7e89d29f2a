import { screen } from '@testing-library/react-native'
import { fillField, findControl, press } from '../../../test/actions'
import {
  IMPORTED_RECIPE,
  mockServerResponse,
  PAGE_URL,
} from '../../../test/fixtures/importedRecipe'
import { renderApp } from '../../../test/renderApp'

const importSaveAndGoBack = async (app) => {
  mockServerResponse(app.services, 200, IMPORTED_RECIPE)
  await app.navigate('ImportRecipe', { url: PAGE_URL })
  await press('Import recipe')
  await press('Save recipe')
  await findControl('More actions')
  await press('Back')
}

test('Back from a new recipe leads to the tabs', async () => {
  await importSaveAndGoBack(await renderApp())
  expect(await findControl('Settings')).toBeVisible()
})

test.each([
  ['RecipeEditor', 'Title'],
  ['PasteRecipe', 'Recipe text'],
])('saving a shared recipe keeps the %s under it', async (route, label) => {
  const app = await renderApp()
  await app.navigate(route)
  await fillField(label, 'Half-written stew')
  await importSaveAndGoBack(app)
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(
    'Half-written stew'
  )
})

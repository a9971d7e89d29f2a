import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getStringAsync } from 'expo-clipboard'
import { insertSampleRecipes } from '../../../dev/sampleData/sampleRecipes'
import { findControl, press } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { renderApp } from '../../../test/renderApp'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }))

const seed = (transaction, { now }) =>
  insertSampleRecipes(transaction, { sampleSet: 'typical', now })

const openRecipes = async (options = { seed }) => {
  const app = await renderApp(options)
  await press('Recipes')
  return app
}

const searchFor = async (text) => {
  const field = await screen.findByLabelText('Search recipes or ingredients')
  await act(async () => fireEvent.changeText(field, text))
}

const getCardTitles = () =>
  screen
    .queryAllByRole('button', { name: /, (Manual|Imported|AI)\b/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0])

test('an empty library says so', async () => {
  await openRecipes({})
  await expectText('No recipes yet')
})

test('a card shows its source and its cost a serving', async () => {
  await openRecipes()
  expect(
    await findControl(/^Chickpea curry.*Imported, \$1\.85 a serving$/)
  ).toBeVisible()
})

test('a search finds recipes by an ingredient', async () => {
  await openRecipes()
  await searchFor('FETA')
  await waitFor(() => expect(getCardTitles()).toEqual(['Greek salad']))
})

test('a search without matches offers all recipes', async () => {
  await openRecipes()
  await searchFor('durian')
  await press('Show all recipes')
  expect(await findControl(/^Pad thai/)).toBeVisible()
})

test('filters combine', async () => {
  await openRecipes()
  await press('Favourites')
  await press('Gluten-free')
  await waitFor(() => expect(getCardTitles()).toEqual(['Chickpea curry']))
})

test('a failed read can be retried', async () => {
  const { services } = await renderApp({ seed })
  services.databaseFile.connection.setReadsFailing(true)
  await press('Recipes')
  await screen.findByText("Couldn't load this")
  services.databaseFile.connection.setReadsFailing(false)
  await press('Try again')
  expect(await findControl(/^Pad thai/)).toBeVisible()
})

test('Paste in the add sheet opens Import with the link', async () => {
  getStringAsync.mockResolvedValue('Try this: https://example.com/dal')
  await openRecipes({})
  await press('Add recipe')
  await press('Paste')
  expect(await screen.findByLabelText('Recipe link')).toHaveDisplayValue(
    'https://example.com/dal'
  )
})

test('AI has a lock badge on the free plan', async () => {
  await openRecipes({})
  await press('Add recipe')
  expect(
    await screen.findByTestId('lock-badge', { includeHiddenElements: true })
  ).toBeVisible()
})

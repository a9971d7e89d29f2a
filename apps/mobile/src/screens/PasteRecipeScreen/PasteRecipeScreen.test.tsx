import { act, screen } from '@testing-library/react-native'
import { fillField, press } from '../../../test/actions'
import { expectDisplayValue, expectText } from '../../../test/assertions'
import { renderApp } from '../../../test/renderApp'
import { MAX_PASTED_TEXT_LENGTH } from '../../domain/imports/pastedRecipe'

const NOTE = 'Pancakes\n2 eggs\n1 cup flour\nWhisk, then fry.'

const pasteText = async (text, params = undefined) => {
  const app = await renderApp()
  await app.navigate('PasteRecipe', params)
  await fillField('Recipe text', text)
  return app
}

test('opens the text as a draft without a request', async () => {
  const { services } = await pasteText(NOTE)
  await press('Review recipe')
  await expectDisplayValue('Pancakes')
  expect(services.network.fetch).not.toHaveBeenCalled()
})

test('keeps the link of a failed import', async () => {
  await pasteText(NOTE, { sourceUrl: 'https://example.com/pancakes' })
  await press('Review recipe')
  await expectDisplayValue('https://example.com/pancakes')
})

test.each([
  ['blank', ' ', 'Paste or type a recipe first'],
  [
    'oversized',
    'a'.repeat(MAX_PASTED_TEXT_LENGTH + 1),
    /under 50,000 characters/,
  ],
])('refuses %s text', async (_kind, text, message) => {
  await pasteText(text)
  await press('Review recipe')
  expect(screen.getByText(message)).toBeVisible()
})

test('hands a pasted link over to Import', async () => {
  await pasteText('https://example.com/pancakes')
  await press(/^Import the link/)
  expect(await screen.findByLabelText('Recipe link')).toHaveDisplayValue(
    'https://example.com/pancakes'
  )
})

test('asks before discarding the text', async () => {
  await pasteText(NOTE)
  await press('Back')
  await expectText('Discard your changes?')
})

test('opens for a recipe shared as text, even with a link in it', async () => {
  const { services } = await renderApp()
  await act(async () =>
    services.incomingShares.receiveText(`${NOTE}\nhttps://example.com/pancakes`)
  )
  await expectText('2 ingredients · 1 step')
})

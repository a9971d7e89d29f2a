import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { insertPrices } from '../../../dev/sampleData/sampleRecipes'
import {
  fillField,
  findControl,
  press,
  pressTwice,
} from '../../../test/actions'
import { expectText, expectTextOutsideSheet } from '../../../test/assertions'
import { renderApp } from '../../../test/renderApp'

const openPrices = async (
  prices = { '1 kg rice': 240, '6 jalapeños': 150 }
) => {
  const app = await renderApp({
    seed: (transaction, { now }) => insertPrices(transaction, prices, now),
  })
  await app.navigate('IngredientPrices')
  return app
}

const expectRows = (labels) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByRole('button', { name: /, \$[\d.]+$/ })
        .map(({ props }) => props.accessibilityLabel)
    ).toEqual(labels)
  )

test('a double tap on Save adds one price', async () => {
  await openPrices({})
  await screen.findByText('No prices yet')
  await press('Add a price')
  await fillField('Ingredient', 'Flour')
  await fillField('Amount bought', '1,5')
  await fillField('Unit', 'kilograms')
  await fillField('Price paid', '2')
  await pressTwice('Save price')
  await expectRows(['Flour, 1.5 kg, $2.00'])
})

test('a weight from a receipt keeps its three decimals', async () => {
  await openPrices()
  await press(/^rice/)
  await fillField('Amount bought', '1,250')
  await press('Save price')
  expect(await findControl('rice, 1.25 kg, $2.40')).toBeVisible()
})

test('a search ignores case and accents', async () => {
  await openPrices()
  fireEvent.changeText(
    await screen.findByLabelText('Search prices'),
    'JALAPENO'
  )
  await expectRows(['jalapeños, 6 items, $1.50'])
})

test('a renamed price leaves no copy behind', async () => {
  await openPrices({ '1 kg rice': 240 })
  await press(/^rice/)
  await fillField('Ingredient', 'basmati')
  await press('Save price')
  await expectRows(['basmati, 1 kg, $2.40'])
})

test('a blank price is refused', async () => {
  await openPrices()
  await press(/^rice/)
  await fillField('Price paid', '')
  await press('Save price')
  await expectText(/^Enter a price/)
})

test('an amount of 0 is refused', async () => {
  await openPrices()
  await press(/^rice/)
  await fillField('Amount bought', '0')
  await press('Save price')
  await expectText(/^Enter an amount/)
})

test('a deleted price can be restored', async () => {
  await openPrices({ '1 kg rice': 240 })
  await press(/^rice/)
  await press('Delete price')
  await screen.findByText('No prices yet')
  await press('Undo')
  expect(await findControl('rice, 1 kg, $2.40')).toBeVisible()
})

test('a failed save keeps the input', async () => {
  const { services } = await openPrices()
  await press(/^rice/)
  await fillField('Price paid', '3')
  services.databaseFile.connection.failWriteAfter(2)
  await press('Save price')
  await expectTextOutsideSheet("Couldn't save that")
  expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('$3.00')
})

import { FlashList } from '@shopify/flash-list'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fillField, findControl, press } from '../../../test/actions'
import { expectControl, expectText } from '../../../test/assertions'
import { listPastDays, seedMeals } from '../../../test/mealFixtures'
import { renderApp } from '../../../test/renderApp'

const MEALS = [
  { name: 'Pad thai', day: '2027-01-12' },
  { name: 'Crêpes', day: '2027-01-05', outsidePrice: 1600 },
  { name: 'Soup', day: '2026-12-31', outsidePrice: 1100 },
]

const openHistory = async (meals = MEALS) => {
  const app = await renderApp({ seed: seedMeals(meals) })
  await app.navigate('History')
}

const searchMeals = async (text) => {
  await press('Search')
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Search meals'), text)
  )
}

test('each month has a heading with its total', async () => {
  await openHistory()
  for (const text of ['January', '$38.00', 'December 2026', '$5.00']) {
    await expectText(text)
  }
})

test('the chart states its months in text', async () => {
  await openHistory()
  expect(
    await screen.findByLabelText(/Nov: \$0.00; Dec: \$5.00; Jan: \$38.00$/)
  ).toBeVisible()
})

test('the chart switches to weeks', async () => {
  await openHistory()
  await press('Weeks')
  expect(
    await screen.findByLabelText(/Jan 4: \$10.00; Jan 11: \$28.00$/)
  ).toBeVisible()
})

test('search narrows the meals and their total', async () => {
  await openHistory()
  await searchMeals('crepe')
  await expectText('$10.00')
  expect(screen.queryByText('Pad thai')).toBeNull()
})

test('a search without matches offers all meals', async () => {
  await openHistory()
  await searchMeals('sushi')
  await press('Show all meals')
  await expectText('$38.00')
})

test('an empty history offers to log a meal', async () => {
  await openHistory([])
  await expectText('No meals yet')
  await expectControl('Log a meal')
})

test("an edit changes its month's total", async () => {
  await openHistory()
  await press(/^Crêpes, /)
  await fillField('Home cost', '1')
  await press('Save changes')
  await expectText('$43.00')
})

test('a screen reader can delete a meal from the list', async () => {
  await openHistory()
  const row = await findControl(/^Crêpes, /)
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    })
  )
  await expectText('Deleted Crêpes')
  await expectText('$28.00')
})

test('the end of the list loads the next page', async () => {
  await openHistory(listPastDays(45).map((day) => ({ day })))
  await expectText('January')
  const getList = () => screen.UNSAFE_getByType(FlashList).props

  await act(async () => getList().onEndReached())

  await waitFor(() =>
    expect(getList().data.filter(({ type }) => type === 'meal')).toHaveLength(
      45
    )
  )
})

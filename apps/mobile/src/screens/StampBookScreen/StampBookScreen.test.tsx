import { act, screen } from '@testing-library/react-native'
import { press, pressTwice, touchControl } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { listPastDays, seedMeals } from '../../../test/mealFixtures'
import { renderApp } from '../../../test/renderApp'
import { preferencesChanged } from '../../store/preferences'

/** Opens a book of 5 after `mealCount` meals that each earned a stamp. */
const openBook = async (mealCount) => {
  const app = await renderApp({
    preferences: { defaultBookSize: 5 },
    seed: seedMeals(listPastDays(mealCount).map((day) => ({ day }))),
  })
  await app.navigate('StampBook')
  return app
}

test('a filling book cannot be redeemed', async () => {
  await openBook(4)
  await expectText('These meals saved you $112.00')
  expect(screen.queryByText('Redeem treat')).toBeNull()
})

test('a full book shows its pending stamps', async () => {
  await openBook(7)
  await expectText('2 stamps are waiting for your next book')
})

test('a redeem is celebrated', async () => {
  const { services } = await openBook(5)
  await press('Redeem treat')
  await expectText(/^5 home-cooked meals saved you \$140.00/)
  expect(services.haptics.play).toHaveBeenCalledWith('success')
})

test('a new size applies to the next book only', async () => {
  const { store } = await openBook(7)
  await act(async () =>
    store.dispatch(preferencesChanged({ defaultBookSize: 8 }))
  )
  await expectText('Book full · 5/5')
  await press('Redeem treat')
  await press('Enjoy my treat')
  await expectText('2/8 stamps')
})

test('two taps redeem one book when the next starts full', async () => {
  await openBook(10)
  await pressTwice('Redeem treat')
  await press('Enjoy my treat')
  await expectText('Book full · 5/5')
  expect(screen.getAllByText('Today · 5 meals')).toHaveLength(1)
})

test('a double tap on "Enjoy my treat" leaves a full next book unredeemed', async () => {
  const { services } = await openBook(10)
  await press('Redeem treat')
  await touchControl('Enjoy my treat')
  await touchControl('Redeem treat', { delayMs: 150 })
  await expectText('Book full · 5/5')
  expect(services.haptics.play).toHaveBeenCalledTimes(1)
})

test('a redeem that fails part-way leaves the book full', async () => {
  const { services } = await openBook(5)
  services.databaseFile.connection.failWriteAfter(2)
  await press('Redeem treat')
  await expectText("Couldn't save that")
  await expectText('Book full · 5/5')
})

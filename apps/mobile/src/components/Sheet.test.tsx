import BottomSheet from '@gorhom/bottom-sheet'
import { PortalProvider } from '@gorhom/portal'
import { NavigationContainer } from '@react-navigation/native'
import { render, screen, waitFor } from '@testing-library/react-native'
import { fillField, findField, press, touchControl } from '../../test/actions'
import { expectDisplayValue } from '../../test/assertions'
import { renderApp } from '../../test/renderApp'
import Sheet from './Sheet'

const Providers = ({ children }) => (
  <NavigationContainer>
    <PortalProvider>{children}</PortalProvider>
  </NavigationContainer>
)

const buildSheet = (title, onClose = () => {}) => (
  <Sheet key={title} title={title} onClose={onClose}>
    {null}
  </Sheet>
)

const getBottomSheet = () => screen.UNSAFE_getByType(BottomSheet)

test('a closing animation ends in the latest onClose', () => {
  const onClose = jest.fn()
  render(buildSheet('First'), { wrapper: Providers })
  const finishClosing = getBottomSheet().props.onClose

  screen.rerender(buildSheet('First', onClose))
  finishClosing()

  expect(onClose).toHaveBeenCalled()
})

test('a sheet that replaces another does not reuse its views', () => {
  render(buildSheet('First'), { wrapper: Providers })
  const firstView = screen.getByLabelText('First')

  screen.rerender(buildSheet('Second'))

  expect(screen.getByLabelText('Second') === firstView).toBe(false)
})

test('a double tap that closes a sheet does not switch to the tab under it', async () => {
  await renderApp()
  await press('Settings')
  await press('Appearance, Match my phone')
  await touchControl('Dark')
  await touchControl('Home', { delayMs: 150 })
  expect(screen.getByText('Delete all data')).toBeVisible()
})

describe('while another screen covers its own', () => {
  let app

  beforeEach(async () => {
    app = await renderApp()
    await press('Settings')
    await press('Treat, Coffee')
    await fillField('Treat', 'Gelato')
    await app.navigate('History')
  })

  test('a sheet is hidden', async () => {
    await screen.findByText('No meals yet')
    expect(screen.queryByText('Choose your treat')).toBeNull()
  })

  test('a sheet keeps its input', async () => {
    await app.goBack()
    await expectDisplayValue('Gelato')
  })
})

test('an open sheet hides the screens from TalkBack', async () => {
  await renderApp({ isOnboarded: false })
  await press('Currency, USD')
  expect(
    screen.getByTestId('screens', { includeHiddenElements: true })
  ).toHaveProp('importantForAccessibility', 'no-hide-descendants')
})

test('a tap on the backdrop closes a sheet', async () => {
  await renderApp({ isOnboarded: false })
  await press('Currency, USD')
  await findField('Search currencies')
  await press('Close')
  await waitFor(() =>
    expect(screen.queryByLabelText('Search currencies')).toBeNull()
  )
})

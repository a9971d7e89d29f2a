import { screen, within } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'
import { typeMeal } from '../../test/mealActions'
import { renderApp } from '../../test/renderApp'

const launchOnPhone = (height, fontScale) => {
  Dimensions.set({ window: { width: 375, height, scale: 2, fontScale } })
  return renderApp()
}

const isScrolling = (text) =>
  screen
    .UNSAFE_getAllByType(ScrollView)
    .some((scrollView) => within(scrollView).queryByText(text) !== null)

test.each([
  [844, 1, false],
  [568, 1, true],
  [844, 2, true],
])(
  'at height %i and font scale %i, the savings preview scrolls: %s',
  async (height, fontScale, expected) => {
    await launchOnPhone(height, fontScale)
    await typeMeal()
    await screen.findByText('You save')
    expect(isScrolling('You save')).toBe(expected)
  }
)

test('on a short phone, an empty Home keeps "Log a meal" in view', async () => {
  await launchOnPhone(568, 1)
  await screen.findByText('Log a meal')
  expect(isScrolling('Log a meal')).toBe(false)
})

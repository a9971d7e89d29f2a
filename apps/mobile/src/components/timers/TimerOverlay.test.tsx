import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { findControl, press } from '../../../test/actions'
import { advanceClock, openCookMode } from '../../../test/cooking'

describe('when a timer finishes while a sheet is open', () => {
  beforeEach(async () => {
    const { services } = await openCookMode()
    await press('Next')
    await press('Start 10 min timer')
    await press('Ingredients')
    advanceClock(services, 601)
    await screen.findByText("Time's up", { includeHiddenElements: true })
  })

  test('a screen reader can reach Dismiss', async () => {
    expect(await findControl('Dismiss')).toBeOnTheScreen()
  })

  test('a screen reader announces the timer', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Time's up. Curry · Step 2 (10 min)"
    )
  })

  test('the screen under the sheet stays hidden from VoiceOver', () => {
    expect(
      screen.getByTestId('screens', { includeHiddenElements: true })
    ).toHaveProp('accessibilityElementsHidden', true)
  })
})

import { act, screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { createDraft } from '../../../dev/sampleData/sampleRecipes'
import { findControl, press, pressTwice } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import {
  advanceClock,
  CURRY,
  CURRY_ID,
  openCookMode,
} from '../../../test/cooking'
import { storeSlice } from '../../../test/renderApp'
import { createTestServices } from '../../../test/testServices'
import { backupRestored } from '../../store/lifecycle'
import { recipesApi } from '../../store/recipes'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('../LogMealScreen', () => ({
  __esModule: true,
  default: function LogMealScreen({ route }) {
    return mockRenderLogMeal(route.params)
  },
}))

const mockRenderLogMeal = jest.fn(() => null)

const swipePage = (translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('step-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ])
  )

const runMutation = ({ store }, endpointName, argument) =>
  act(() =>
    store.dispatch(recipesApi.endpoints[endpointName].initiate(argument))
  )

describe('steps', () => {
  test('Next and Back move one step', async () => {
    await openCookMode()
    await press('Next')
    await press('Next')
    await press('Back')
    expect(screen.getByText(CURRY.steps[1])).toBeVisible()
  })

  test('two presses within a frame move one step', async () => {
    await openCookMode()
    await pressTwice('Next')
    await expectText('Step 2 of 3')
  })

  test('a swipe to the left shows the next step', async () => {
    await openCookMode()
    await swipePage(-120)
    await expectText('Step 2 of 3')
  })

  test('a swipe before the first step changes nothing', async () => {
    await openCookMode()
    await swipePage(120)
    await expectText('Step 1 of 3')
  })

  test('the screen is kept awake', async () => {
    useKeepAwake.mockClear()
    await openCookMode()
    expect(useKeepAwake).toHaveBeenCalled()
  })

  test('a step shows its ingredients, scaled', async () => {
    await openCookMode({ params: { servings: 3 } })
    await press('Next')
    expect(screen.getByText('600 ml coconut milk')).toBeVisible()
  })

  test('the text size is a saved preference', async () => {
    const { store } = await openCookMode()
    await press('Text size')
    await press('Increase Text size')
    expect(store.getState().preferences.cookTextScale).toBe(1.2)
  })

  test('the finish page logs the meal with its servings and plan entry', async () => {
    const params = { servings: 5, planEntryId: 'entry' }
    await openCookMode({ recipe: { steps: ['Serve.'] }, params })
    await press('Finish')
    await press('Log this meal')
    expect(mockRenderLogMeal).toHaveBeenLastCalledWith({
      recipeId: CURRY_ID,
      ...params,
    })
  })

  test('a plan entry that was left on the first step is not logged later', async () => {
    const params = { planEntryId: 'entry' }
    const app = await openCookMode({ recipe: { steps: ['Serve.'] }, params })
    await press('Close')
    await app.navigate('CookMode', { recipeId: CURRY_ID })
    await press('Finish')
    await press('Log this meal')
    expect(mockRenderLogMeal.mock.lastCall[0].planEntryId).toBeUndefined()
  })

  test('a recipe without steps can still be logged', async () => {
    await openCookMode({ recipe: { steps: [] } })
    expect(await findControl('Log this meal')).toBeVisible()
  })
})

describe('resuming', () => {
  test('a killed app reopens at the same step and servings', async () => {
    const app = await openCookMode({ params: { servings: 4 } })
    await press('Next')
    await app.restart()
    await expectText('Step 2 of 3')
    expect(screen.getByText('800 ml coconut milk')).toBeVisible()
  })

  test('checked ingredients survive a restart', async () => {
    const app = await openCookMode()
    await press('Ingredients')
    await press('200 g rice')
    await app.restart()
    await press('Ingredients')
    expect(await findControl('200 g rice')).toBeChecked()
  })

  test('a closed Cook Mode does not reopen at launch', async () => {
    const app = await openCookMode()
    await press('Close')
    await app.restart()
    expect(await findControl('Settings')).toBeVisible()
    expect(screen.queryByText('Step 1 of 3')).toBeNull()
  })

  test("yesterday's session does not reopen at launch", async () => {
    const app = await openCookMode()
    advanceClock(app.services, 20 * 3600)
    await app.restart()
    expect(await findControl('Settings')).toBeVisible()
    expect(screen.queryByText('Step 1 of 3')).toBeNull()
  })

  test('a recipe that was left midway offers to start over', async () => {
    const app = await openCookMode()
    await press('Next')
    await press('Close')
    await app.navigate('CookMode', { recipeId: CURRY_ID })
    await press('Start over')
    await expectText('Step 1 of 3')
  })

  test('a recipe that was left midway keeps its servings', async () => {
    const app = await openCookMode({ params: { servings: 4 } })
    await press('Next')
    await press('Close')
    await app.navigate('CookMode', { recipeId: CURRY_ID, servings: 2 })
    await expectText('800 ml coconut milk')
  })

  test('starting over takes the servings that were asked for', async () => {
    const app = await openCookMode()
    await press('Next')
    await press('Close')
    await app.navigate('CookMode', { recipeId: CURRY_ID, servings: 4 })
    await press('Start over')
    await expectText('2 onions')
  })

  test('starting over clears the checked ingredients', async () => {
    const app = await openCookMode()
    await press('Next')
    await press('Ingredients')
    await press('200 g rice')
    await app.restart()
    await press('Start over')
    await press('Ingredients')
    expect(await findControl('200 g rice')).not.toBeChecked()
  })

  test('a finished recipe starts at its first step next time', async () => {
    const app = await openCookMode({ recipe: { steps: ['Serve.'] } })
    await press('Finish')
    await press('Log this meal')
    await app.navigate('CookMode', { recipeId: CURRY_ID })
    await expectText('Step 1 of 1')
  })

  test('the step is followed through an edit of the recipe', async () => {
    const app = await openCookMode()
    await press('Next')
    const draft = createDraft({ ...CURRY, steps: ['Wash.', ...CURRY.steps] })
    await runMutation(app, 'saveRecipe', { id: CURRY_ID, draft })
    await expectText('Step 3 of 4')
  })

  test('a deleted recipe says so', async () => {
    const app = await openCookMode()
    await runMutation(app, 'deleteRecipe', CURRY_ID)
    await expectText('This recipe was deleted')
  })

  test('a corrupt stored session starts from the first step', async () => {
    const services = await createTestServices()
    await storeSlice(services, 'cookSession', {
      openRecipeId: CURRY_ID,
      sessions: { [CURRY_ID]: { stepIndex: 'two' } },
    })
    await openCookMode({ services })
    await expectText('Step 1 of 3')
  })

  test('restoring a backup clears the sessions', async () => {
    const { store } = await openCookMode()
    await press('Close')
    await act(async () => store.dispatch(backupRestored()))
    expect(store.getState().cookSession.sessions).toEqual({})
  })
})

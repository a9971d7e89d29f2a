import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createDraft } from '../../../dev/sampleData/sampleRecipes'
import { findControl, press, touchControl } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { advanceClock, openCookMode } from '../../../test/cooking'
import { setAppState } from '../../../test/renderApp'
import { createTestServices } from '../../../test/testServices'
import { deleteAllData } from '../../store/deleteAllData'
import { backupRestored } from '../../store/lifecycle'
import { recipesApi } from '../../store/recipes'

/** Opens step 2 and starts its 10-minute timer, on a clock that stands still. */
const startStepTimer = async ({ permission = 'granted' } = {}) => {
  const services = await createTestServices()
  let now = services.clock.getNow()
  services.clock = {
    ...services.clock,
    getNow: () => now,
    setNow: (instant) => (now = new Date(instant)),
  }
  services.timerAlerts.setPermission(permission)
  const app = await openCookMode({ services })
  await press('Next')
  await press('Start 10 min timer')
  return { ...app, timerAlerts: services.timerAlerts }
}

describe('counting down', () => {
  test('time in the background counts', async () => {
    const { services } = await startStepTimer()
    advanceClock(services, 60)
    await setAppState('background')
    advanceClock(services, 240)
    await setAppState('active')
    await expectText('5:00')
  })

  test('time while the app is killed counts', async () => {
    const app = await startStepTimer()
    advanceClock(app.services, 420)
    await app.restart()
    await expectText('3:00')
  })

  test('time while paused does not count', async () => {
    const { services } = await startStepTimer()
    advanceClock(services, 60)
    await press(/^Pause 10 min timer/)
    advanceClock(services, 900)
    await press(/^Resume 10 min timer/)
    advanceClock(services, 30)
    await expectText('8:30')
  })

  test.each([[/^Pause 10 min timer/], ['Cancel 10 min timer']])(
    'the second tap of a double tap on Start does not act as %s',
    async (label) => {
      await openCookMode()
      await press('Next')
      await touchControl('Start 10 min timer')
      await touchControl(label, { delayMs: 200 })
      expect(await findControl(/^Pause 10 min timer/)).toBeVisible()
    }
  )

  test('two timers of one recipe are told apart above the tab bar', async () => {
    await startStepTimer()
    await press('Next')
    await press('Start 12–15 min timer')
    await press('Close')
    await expectText('Step 2 · Curry')
    await expectText('Step 3 · Curry')
  })

  test('a timer stays visible beside that of another step', async () => {
    await startStepTimer()
    await press('Next')
    await press('Start 12–15 min timer')
    await expectText('12:00')
    expect(await findControl('Timer, Curry · Step 2, 10:00')).toBeVisible()
  })

  test("the step's timer is pinned when the page overflows", async () => {
    await startStepTimer()
    fireEvent(screen.getByTestId('step-scroll'), 'contentSizeChange', 320, 2000)
    expect(await findControl('Timer, Curry · Step 2, 10:00')).toBeVisible()
  })

  test('undoing a cancellation keeps the original end', async () => {
    const { services } = await startStepTimer()
    await press('Cancel 10 min timer')
    advanceClock(services, 5)
    await press('Undo')
    await expectText('9:55')
  })

  test('a timer leads back to Cook Mode from the tabs', async () => {
    await startStepTimer()
    await press('Close')
    await press(/^Timer, Curry/)
    await press('Open Curry')
    await expectText('Step 2 of 3')
  })
})

describe("another recipe's timer", () => {
  /** Cooks Dal while the timer of Curry runs, then opens and closes Curry. */
  const visitCurryFromDal = async () => {
    const app = await startStepTimer()
    await press('Close')
    const draft = createDraft({ title: 'Dal', steps: ['Rinse the lentils.'] })
    await act(() =>
      app.store.dispatch(
        recipesApi.endpoints.saveRecipe.initiate({ id: 'dal', draft })
      )
    )
    await app.navigate('CookMode', { recipeId: 'dal' })
    await expectText('Rinse the lentils.')
    await press(/^Timer, Curry/)
    await press('Open Curry')
    await expectText('Step 2 of 3')
    await press('Close')
    return app
  }

  test('closing its recipe returns to the one being cooked', async () => {
    await visitCurryFromDal()
    await expectText('Rinse the lentils.')
  })

  test('a kill afterwards resumes the one being cooked', async () => {
    await (await visitCurryFromDal()).restart()
    await expectText('Rinse the lentils.')
  })
})

describe('notifications', () => {
  test('a notification is scheduled for the end of the timer', async () => {
    const { services, timerAlerts } = await startStepTimer()
    expect(timerAlerts.getNotifications()).toEqual([
      expect.objectContaining({
        body: 'Curry · Step 2 (10 min)',
        deliverAt: services.clock.getNow().getTime() + 600_000,
      }),
    ])
  })

  test.each([
    ['pausing', () => press(/^Pause 10 min timer/)],
    ['cancelling', () => press('Cancel 10 min timer')],
    [
      'deleting all data',
      (store) => act(() => store.dispatch(deleteAllData())),
    ],
    [
      'restoring a backup',
      (store) => act(async () => store.dispatch(backupRestored())),
    ],
  ])('%s cancels the notification', async (_name, performAction) => {
    const { store, timerAlerts } = await startStepTimer()
    await performAction(store)
    await waitFor(() => expect(timerAlerts.getNotifications()).toEqual([]))
  })

  test.each([
    ['notificationsDenied', 'Notifications are off'],
    ['exactAlarmsDenied', 'Timers may ring late'],
  ])('%s is explained when a timer starts', async (permission, title) => {
    await startStepTimer({ permission })
    await expectText(title)
  })

  test('the notice goes once the permission is granted', async () => {
    await startStepTimer({ permission: 'notificationsDenied' })
    await press('Open Settings')
    await setAppState('background')
    await setAppState('active')
    expect(screen.queryByText('Notifications are off')).toBeNull()
  })
})

describe('ringing', () => {
  const finishTimer = async (options) => {
    const app = await startStepTimer(options)
    advanceClock(app.services, 600)
    await screen.findByText("Time's up")
    return app
  }

  test('a timer rings without the notification permission', async () => {
    const { timerAlerts } = await finishTimer({
      permission: 'notificationsDenied',
    })
    await waitFor(() => expect(timerAlerts.isAlarmRinging()).toBe(true))
  })

  test('a timer rings outside Cook Mode', async () => {
    const { services } = await startStepTimer()
    await press('Close')
    advanceClock(services, 600)
    await waitFor(() =>
      expect(services.timerAlerts.isAlarmRinging()).toBe(true)
    )
  })

  test('Dismiss silences the alarm', async () => {
    const { timerAlerts } = await finishTimer()
    await press('Dismiss')
    expect(timerAlerts.isAlarmRinging()).toBe(false)
    expect(await findControl('Start 10 min timer')).toBeVisible()
  })

  test('a finished timer can run for one more minute', async () => {
    await finishTimer()
    await press('1 more minute')
    await expectText('1:00')
  })

  test('a timer that ended long before the app opened is shown in silence', async () => {
    const { services, timerAlerts } = await startStepTimer()
    await setAppState('background')
    advanceClock(services, 8 * 3600)
    await setAppState('active')
    await expectText("Time's up")
    expect(timerAlerts.isAlarmRinging()).toBe(false)
  })
})

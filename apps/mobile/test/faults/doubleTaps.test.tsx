// Double taps on controls that navigate, open a system dialog or share.
// writeActions.test.tsx has those that write to the database.
import { screen, waitFor } from '@testing-library/react-native'
import { fillField, findControl, press, pressTwice } from '../actions'
import { GENERATED_RECIPE, getSentRequests, respondWith } from '../aiRecipes'
import { expectControl, expectNoControl } from '../assertions'
import { advanceClock, openCookMode } from '../cooking'
import { typeMeal } from '../mealActions'
import { createServicesWithSubscription } from '../subscriptions'
import { mountApp, renderApp } from '../renderApp'
import { createTestServices } from '../testServices'
import { seedRecords } from './seedRecords'

const launchAndPress = async (path) => {
  const app = await renderApp({ seed: seedRecords })
  for (const name of path) await press(name)
  return app
}

const TO_RECIPE = ['Recipes', /^Curry/]
const TO_ENTRY = ['Planner', /^Curry, Dinner/]

describe('navigation', () => {
  test.each([
    [[], 'Log a meal', ['LogMeal']],
    [[], 'Log Pad thai again', ['LogMeal']],
    [[], /^Pad thai, /, ['LogMeal']],
    [[], /^Saved by cooking/, ['Insights']],
    [[], 'History', ['History']],
    [[], /^1\/10 stamps/, ['StampBook']],
    [[], 'Cook Curry', ['CookMode']],
    [[], 'Log Stew', ['LogMeal']],
    [[/^Pad thai, /], 'Log this again', ['LogMeal']],
    [['Recipes'], /^Curry/, ['RecipeDetail']],
    [['Recipes', 'Add recipe'], /^Import from URL/, ['ImportRecipe']],
    [TO_RECIPE, 'Cook', ['RecipeDetail', 'CookMode']],
    [
      [...TO_RECIPE, 'More actions'],
      'Edit recipe',
      ['RecipeDetail', 'RecipeEditor'],
    ],
    [TO_ENTRY, 'Log as cooked', ['LogMeal']],
    [TO_ENTRY, 'View recipe', ['RecipeDetail']],
    [['Cook Curry', 'Finish'], 'Log this meal', ['LogMeal']],
    [['History', /^Pad thai, /], 'Close', ['History']],
    [[...TO_RECIPE, 'Cook'], 'Close', ['RecipeDetail']],
    [['History', /insights/i], 'Back', ['History']],
  ])(
    'after %p, a double tap on %p leaves the stack %j',
    async (path, control, expected) => {
      const app = await launchAndPress(path)
      await pressTwice(control)
      expect(app.getRouteNames()).toEqual(['Tabs', ...expected])
    }
  )

  test('a double tap on "Review recipe" opens one editor', async () => {
    const app = await renderApp()
    await app.navigate('PasteRecipe')
    await fillField('Recipe text', 'Pancakes\n2 eggs\nWhisk, then fry.')
    await pressTwice('Review recipe')
    expect(app.getRouteNames()).toEqual(['Tabs', 'RecipeEditor'])
  })
})

describe('system dialogs', () => {
  afterEach(() => jest.restoreAllMocks())

  test.each([
    ['Back up everything', ['Settings'], 'sharing', 'shareFile'],
    ['Export meals as CSV', ['Settings'], 'sharing', 'shareFile'],
    ['Restore a backup', ['Settings'], 'filePicker', 'pickFile'],
    ['Delete all data', ['Settings'], 'dialogs', 'show'],
    ['Japanese Yen, JPY', ['Settings', 'Currency, USD'], 'dialogs', 'show'],
    [
      'Choose a file',
      ['Settings', 'Import from Paprika or Mela'],
      'filePicker',
      'pickFile',
    ],
    ['Share as text', [...TO_RECIPE, 'More actions'], 'sharing', 'shareText'],
    ['Delete recipe', [...TO_RECIPE, 'More actions'], 'dialogs', 'show'],
  ])(
    'a double tap on "%s" opens one',
    async (control, path, serviceName, methodName) => {
      const { services } = await launchAndPress(path)
      const method = jest.spyOn(services[serviceName], methodName)
      await pressTwice(control)
      await waitFor(() => expect(method).toHaveBeenCalledTimes(1))
    }
  )

  test('a double tap on Close asks once about a changed form', async () => {
    const { services } = await renderApp()
    await typeMeal()
    const showDialog = jest.spyOn(services.dialogs, 'show')
    await pressTwice('Close')
    expect(showDialog).toHaveBeenCalledTimes(1)
  })

  test('a double tap on Restore asks the store once', async () => {
    const { services, navigate } = await renderApp()
    await navigate('Paywall')
    const restore = jest.spyOn(services.entitlements, 'restore')
    await pressTwice('Restore')
    expect(restore).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['Try again', 'databaseFile', 'open'],
    ['Share the database file', 'databaseFile', 'share'],
    ['Restore a backup', 'filePicker', 'pickFile'],
    ['Start fresh', 'dialogs', 'show'],
  ])(
    'in recovery, a double tap on "%s" acts once',
    async (control, serviceName, methodName) => {
      const services = await createTestServices()
      await services.databaseFile.connection.executeScript(
        'PRAGMA user_version = 999'
      )
      mountApp(services)
      await findControl(control)
      const method = jest.spyOn(services[serviceName], methodName).mockClear()
      await pressTwice(control)
      expect(method).toHaveBeenCalledTimes(1)
    }
  )
})

test('a double tap on "Start saving" starts one book', async () => {
  const { services } = await renderApp({ isOnboarded: false })
  await pressTwice('Start saving')
  await findControl('Settings')
  const { executeStatement } = services.databaseFile.connection
  expect(await executeStatement('SELECT id FROM stamp_books', [])).toHaveLength(
    1
  )
})

test('a double tap on Regenerate sends one more request', async () => {
  const services = await createServicesWithSubscription({ tier: 'solo' })
  respondWith(services, GENERATED_RECIPE)
  const app = await renderApp({ services, preferences: { aiConsent: true } })
  await app.navigate('AiRecipe')
  await fillField('What are you craving?', 'Stew')
  await press('Generate recipe')
  await pressTwice('Regenerate')
  await findControl('Regenerate')
  expect(getSentRequests(services)).toHaveLength(2)
})

describe('the recipe editor', () => {
  const openEditor = () =>
    launchAndPress([...TO_RECIPE, 'More actions', 'Edit recipe'])

  test('a double tap on Remove removes one ingredient', async () => {
    await openEditor()
    await press('Edit 200 g rice')
    await pressTwice('Remove')
    await expectNoControl('Edit 200 g rice')
    await expectControl('Edit 1 onion')
  })

  test('a double tap on Add adds a step once', async () => {
    await openEditor()
    await fillField('Add steps', 'Serve.')
    await pressTwice('Add these steps')
    expect(screen.getAllByRole('button', { name: /^Edit step/ })).toHaveLength(
      2
    )
  })
})

describe('timers', () => {
  const startStepTimer = async () => {
    const app = await openCookMode()
    await press('Next')
    await press('Start 10 min timer')
    return app
  }

  test('a double tap on Start starts one timer', async () => {
    const { services } = await openCookMode()
    await press('Next')
    await pressTwice('Start 10 min timer')
    expect(services.timerAlerts.getNotifications()).toHaveLength(1)
  })

  test('a double tap on Undo restores a cancelled timer once', async () => {
    const { services } = await startStepTimer()
    await press('Cancel 10 min timer')
    await pressTwice('Undo')
    await waitFor(() =>
      expect(services.timerAlerts.getNotifications()).toHaveLength(1)
    )
  })

  test('a double tap on "1 more minute" adds one minute', async () => {
    const { services } = await startStepTimer()
    advanceClock(services, 600)
    await pressTwice('1 more minute')
    await expectControl(/^Pause 10 min timer, (1:00|0:\d\d)/)
  })
})

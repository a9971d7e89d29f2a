import {
  advanceClock,
  callStandIn,
  closeSheet,
  cookRecipe,
  subscribeToPlus,
} from '../support/cooking'
import { expect, test } from '../support/fixtures'

const VARIANTS = { hasVariants: true }

const cookCurry = async (app) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await cookRecipe(app, 'Chickpea curry')
}

test('cook mode', async ({ app, capture }) => {
  await cookCurry(app)
  await capture('cook-step', VARIANTS)

  await app.tap('Ingredients')
  await app.tap('200 g rice')
  await capture('cook-ingredients', VARIANTS)
  await closeSheet(app)

  await app.tap('Next')
  await app.reload()
  await expect(app.getControl('Start over')).toBeVisible()
  await capture('cook-resumed')

  for (const label of ['Next', 'Next', 'Next', 'Next']) await app.tap(label)
  await app.tap('Text size')
  await app.tap('Increase Text size')
  await capture('cook-text-size')
  await closeSheet(app)

  await app.tap('Finish')
  await capture('cook-finished', VARIANTS)
})

test('timers', async ({ app, capture }) => {
  await cookCurry(app)
  await callStandIn(app, 'timerAlerts', 'setPermission', 'exactAlarmsDenied')
  await app.tap('Start 5 min timer')
  await capture('cook-exact-alarms-denied')

  await callStandIn(app, 'timerAlerts', 'setPermission', 'notificationsDenied')
  await app.tap('Next')
  await app.tap('Next')
  await app.tap('Start 15 min timer')
  await capture('cook-notifications-denied')

  await app.tap('Got it')
  await advanceClock(app, 20)
  await app.tap(/^Pause 15 min timer/)
  await capture('cook-timer-paused', VARIANTS)

  await app.tap('Close')
  await app.tap('Back')
  await capture('timer-dock', VARIANTS)

  await app.tap(/^Timer, /)
  await capture('timers-sheet', VARIANTS)
  await closeSheet(app)

  await advanceClock(app, 300)
  await expect(app.getText("Time's up")).toBeVisible()
  await capture('timer-finished', VARIANTS)
})

test('voice', async ({ app, capture }) => {
  await cookCurry(app)
  await subscribeToPlus(app)
  await app.tap('Next')
  await app.tap('Next')
  await app.tap('Start 15 min timer')
  await app.tap('Cook by voice')
  await capture('cook-voice-listening', VARIANTS)

  for (const activity of ['speaking', 'paused']) {
    await callStandIn(app, 'speech', 'emitActivity', activity)
    await capture(`cook-voice-${activity}`)
  }

  await callStandIn(app, 'speech', 'emitFailure', 'permissionDenied')
  await capture('cook-voice-denied', VARIANTS)

  await app.tap('Cook by voice')
  await expect(app.getControl('Turn voice off')).toBeVisible()
  await callStandIn(app, 'speech', 'emitFailure', 'dictationDisabled')
  await capture('cook-voice-dictation')

  for (const [availability, stateName] of [
    ['unsupportedDevice', 'unsupported'],
    ['languageNotInstalled', 'download'],
    ['noOfflineVoice', 'no-offline-voice'],
    ['unconfirmed', 'unconfirmed'],
  ]) {
    await callStandIn(app, 'speech', 'setAvailability', availability)
    await app.tap('Cook by voice')
    await capture(`cook-voice-${stateName}`)
  }
})

test('a long recipe', async ({ app, capture }) => {
  await app.launchOnboarded({ sampleSet: 'long' })
  await cookRecipe(app, 'Slow-braised lamb')
  await app.tap('Start 1 h timer')
  await capture('cook-long-step', VARIANTS)

  await app.tap('Next')
  await app.tap('Start 3 h 30 min timer')
  await capture('cook-long-timers', VARIANTS)

  await app.tap(/^Timer, /)
  await app.tap(/^Pause 1 h timer/)
  await app.tap(/^Pause 3 h 30 min timer/)
  await capture('timers-sheet-long', VARIANTS)
  await app.tap(/^Resume 1 h timer/)
  await app.tap(/^Resume 3 h 30 min timer/)
  await closeSheet(app)

  await app.tap('Ingredients')
  await capture('cook-long-ingredients', VARIANTS)

  await advanceClock(app, 4 * 3600)
  await expect(app.getText("Time's up")).toBeVisible()
  await capture('timers-finished-over-sheet', VARIANTS)
})

test('a recipe that cannot be cooked', async ({ app, page, capture }) => {
  await app.launchOnboarded()
  await app.navigate('RecipeEditor')
  await app.fill('Title', 'Toast')
  await app.tap('Save recipe')
  await expect(app.getControl('Log as cooked')).toBeVisible()
  const { recipeId } = await page.evaluate(
    () => globalThis.pennypotDev.navigation.getCurrentRoute().params
  )
  await app.navigate('CookMode', { recipeId })
  await capture('cook-no-steps')

  await app.navigate('CookMode', { recipeId: 'deleted' })
  await capture('cook-deleted')

  await page.evaluate(() =>
    globalThis.pennypotDev.connection.setReadsFailing(true)
  )
  await app.navigate('CookMode', { recipeId: 'unreadable' })
  await expect(app.getControl('Try again')).toBeVisible()
  await capture('cook-error')
})

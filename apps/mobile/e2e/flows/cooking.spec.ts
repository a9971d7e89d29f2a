import {
  advanceClock,
  cookRecipe,
  sayCommand,
  subscribeToPlus,
} from '../support/cooking'
import { expect, test } from '../support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded({ sampleSet: 'typical' })
  await cookRecipe(app, 'Chickpea curry')
})

test('cook by touch, through a reload, and log the meal', async ({ app }) => {
  await app.tap('Start 5 min timer')
  await app.tap('Next')
  await app.tap('Next')

  await app.reload()
  await expect(app.getText('Step 3 of 6')).toBeVisible()
  await expect(app.getControl(/^Timer, .* Step 1, [45]:/)).toBeVisible()

  await advanceClock(app, 300)
  await expect(app.getText("Time's up")).toBeVisible()
  await app.tap('Dismiss')

  for (const label of ['Next', 'Next', 'Next', 'Finish']) await app.tap(label)
  await app.tap('Log this meal')
  await expect(app.getField('What did you cook?')).toHaveValue('Chickpea curry')
})

test('a swipe changes the step', async ({ app, page }) => {
  await page.mouse.move(320, 200)
  await page.mouse.down()
  await page.mouse.move(100, 200, { steps: 10 })
  await page.mouse.up()
  await expect(app.getText('Step 2 of 6')).toBeVisible()
})

test('cook by voice commands', async ({ app, page }) => {
  await subscribeToPlus(app)
  await app.tap('Cook by voice')
  await expect(app.getText('Listening on this phone')).toBeVisible()

  await sayCommand(app, 'next step')
  await expect(app.getText('Step 2 of 6')).toBeVisible()
  await sayCommand(app, 'start timer')
  await expect(app.getControl(/^Pause 1 min timer/)).toBeVisible()
  await sayCommand(app, 'previous step')
  await expect(app.getText('Step 1 of 6')).toBeVisible()

  await advanceClock(app, 60)
  await expect(app.getText("Time's up")).toBeVisible()
  await sayCommand(app, 'stop')
  await expect(app.getText("Time's up")).toBeHidden()
  await sayCommand(app, 'stop')
  await expect(app.getControl('Cook by voice')).toBeVisible()

  expect(
    await page.evaluate(
      () => globalThis.pennypotDev.services.speech.spokenTexts
    )
  ).toEqual([
    expect.stringMatching(/^Soften the onion/),
    expect.stringMatching(/^Add the garlic/),
    'Timer started for 1 minute.',
    expect.stringMatching(/^Soften the onion/),
  ])
})

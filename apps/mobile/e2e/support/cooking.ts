import { expect } from '@playwright/test'

/** Opens Cook Mode from the detail screen of the sample recipe `title`. */
export const cookRecipe = async (app, title) => {
  await app.tap('Recipes')
  await app.tap(new RegExp(`^${title}`))
  await app.tap('Cook')
  await expect(app.getText(/^Step 1 of/)).toBeVisible()
}

/** Calls a control method of one of the dev entry's stand-ins. */
export const callStandIn = (app, serviceName, methodName, argument) =>
  app.page.evaluate(
    ([service, method, value]) =>
      globalThis.pennypotDev.services[service][method](value),
    [serviceName, methodName, argument]
  )

export const subscribeToPlus = (app) =>
  callStandIn(app, 'entitlements', 'setPlan', { tier: 'solo' })

export const sayCommand = (app, command) =>
  callStandIn(app, 'speech', 'emitCommand', command)

export const advanceClock = async (app, seconds) => {
  const now = await app.page.evaluate(() => Date.now())
  await app.page.clock.setSystemTime(now + seconds * 1000)
}

/** Taps the backdrop above a sheet. */
export const closeSheet = async (app) => {
  await app.page.mouse.click(195, 30)
  await expect(app.page.getByRole('dialog')).toBeHidden()
}

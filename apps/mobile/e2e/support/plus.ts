export const CRAVING = 'What are you craving?'
export const INGREDIENTS = 'What do you have? (optional)'

/** Calls a control method of dev/fakeEntitlements.ts. */
export const controlStore = (page, methodName, argument) =>
  page.evaluate(
    ([name, value]) =>
      globalThis.pennypotDev.services.entitlements[name](value),
    [methodName, argument]
  )

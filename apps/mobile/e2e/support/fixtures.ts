import { test as baseTest, expect } from '@playwright/test'
import { AppDriver } from './AppDriver'
import { expectAccessible, simulateSafeArea, writeScreenshots } from './capture'

export { expect }

export const test = baseTest.extend({
  /** Patterns of console errors that a test provokes on purpose. */
  expectedConsoleError: [null, { option: true }],

  app: async ({ page, expectedConsoleError }, use) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text())
    })
    await simulateSafeArea(page)

    await use(new AppDriver(page))

    expect(errors.filter((text) => !expectedConsoleError?.test(text))).toEqual(
      []
    )
  },

  /**
   * Records the state on screen. With `hasVariants`, also in dark, on a small
   * phone and with large text.
   */
  capture: async ({ page }, use, testInfo) => {
    await use((stateName, { hasVariants = false } = {}) =>
      testInfo.project.name === 'screenshots'
        ? writeScreenshots(page, stateName, hasVariants)
        : expectAccessible(page, stateName)
    )
  },
})

import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment'

const OUTPUT_DIRECTORY = '../../screenshots'

/** Time for sheets and lists to lay out again. */
const SETTLE_MS = 400

const PHONE_INSETS = { top: 47, bottom: 34 }
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 }

/** An override belongs to the CDP session that set it, so each page keeps one. */
const sessionsByPage = new WeakMap()

export const simulateSafeArea = async (page, insets = PHONE_INSETS) => {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page))
  }
  await sessionsByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets })
}

export const expectAccessible = async (page, stateName) => {
  await page.waitForTimeout(SETTLE_MS)
  const { violations } = await new AxeBuilder({ page }).analyze()
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
  expect(findings, `axe findings in ${stateName}`).toEqual([])
}

/** Doubles text as a phone would, within the limits of theme/typography.ts. */
export const enlargeText = () => {
  const elements = [
    ...document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea'
    ),
  ]
    .filter(
      (element) =>
        !element.closest(
          '[data-testid="icon"], [data-testid="day-badge"], [data-testid="fitted-text"], [role="tab"]'
        )
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight, style: element.style.cssText }
    })
  for (const { element, fontSize, lineHeight } of elements) {
    const scale = parseFloat(fontSize) >= 22 ? 1.4 : 2
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
  }
  globalThis.restoreText = () => {
    for (const { element, style } of elements) element.style.cssText = style
  }
}

export const writeScreenshots = async (page, stateName, hasVariants) => {
  const writeImage = async (variant) => {
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant}/${stateName}.png`,
    })
  }

  await writeImage('light')
  if (!hasVariants) return

  await page.emulateMedia({ colorScheme: 'dark' })
  await writeImage('dark')
  await page.emulateMedia({ colorScheme: 'light' })

  await page.setViewportSize(SMALL_PHONE_VIEWPORT)
  await simulateSafeArea(page, SMALL_PHONE_INSETS)
  await writeImage('small')
  await simulateSafeArea(page)
  await page.setViewportSize(PHONE_VIEWPORT)
  await page.waitForTimeout(SETTLE_MS)

  await page.evaluate(enlargeText)
  await writeImage('large-text')
  await page.evaluate(() => globalThis.restoreText())
}

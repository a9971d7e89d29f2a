import { expect } from '@playwright/test'
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/hooks/useDoubleTapGuard'
import { API_PORT, START_TIME, US_LOCALE } from './environment'

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'switch', 'link']

/** Drives the dev entry as a user would, and through its test handle. */
export class AppDriver {
  constructor(page) {
    this.page = page
    this.lastTapTime = 0
  }

  /** Opens a fresh install, on the onboarding screen. */
  async launch({ locale = US_LOCALE, now = START_TIME } = {}) {
    await this.page.clock.setSystemTime(now)
    await this.page.addInitScript(
      (options) => {
        globalThis.pennypotDevOptions = options
      },
      { apiPort: API_PORT, locale }
    )
    await this.page.goto('/')
    await this.hideDevMenu()
    await expect(this.getControl('Start saving')).toBeVisible()
  }

  /** Opens Home with no records, or with the `typical` or `long` sample set. */
  async launchOnboarded({ sampleSet = undefined, ...options } = {}) {
    await this.launch(options)
    if (sampleSet) {
      await this.page.evaluate(
        (name) => globalThis.pennypotDev.loadSampleData(name),
        sampleSet
      )
    } else {
      await this.tap('Start saving')
    }
    await expect(this.getControl('Settings')).toBeVisible()
  }

  async reload() {
    // redux-persist writes on the next timer tick.
    await this.page.waitForTimeout(100)
    await this.page.reload()
    await this.hideDevMenu()
  }

  async hideDevMenu() {
    await this.page.addStyleTag({
      content: '[data-testid="dev-menu"] { display: none }',
    })
  }

  /** Returns the topmost control whose name equals or matches `name`. */
  getControl(name) {
    return CONTROL_ROLES.map((role) =>
      this.page.getByRole(role, { name, exact: true })
    )
      .reduce((controls, next) => controls.or(next))
      .last()
  }

  /** Returns the topmost visible element with `text`. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last()
  }

  /** Waits until the app would not take this tap as the end of a double tap. */
  async tap(name) {
    const delayMs = this.lastTapTime + DOUBLE_TAP_TIMEOUT_MS - Date.now()
    if (delayMs > 0) await this.page.waitForTimeout(delayMs)
    await this.getControl(name).click()
    this.lastTapTime = Date.now()
  }

  async fill(label, text) {
    // A price field swaps its text on focus, which would undo fill's selection.
    await this.getField(label).focus()
    await this.getField(label).fill(text)
  }

  dismissToast() {
    return this.page.getByTestId('toast').click({ position: { x: 20, y: 20 } })
  }

  navigate(routeName, params = undefined) {
    return this.page.evaluate(
      (args) => globalThis.pennypotDev.navigation.navigate(...args),
      [routeName, params]
    )
  }

  /** Chooses `file` in the picker that tapping `controlName` opens. */
  async pickFile(controlName, file) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.tap(controlName)
    await (await chooser).setFiles(file)
  }
}

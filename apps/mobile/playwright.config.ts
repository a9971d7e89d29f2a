import { defineConfig } from '@playwright/test'
import { execSync } from 'node:child_process'
import { API_PORT, PHONE_VIEWPORT, WEB_PORT } from './e2e/support/environment'

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser')
    .toString()
    .trim()

// E2E_SKIP_EXPORT=1 reuses the last export while only tests change.
const exportCommand = process.env.E2E_SKIP_EXPORT ? '' : 'npm run export && '

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  // The files in e2e/screens visit every state. One project scans each state
  // with axe; the other writes its images.
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'accessibility',
      testDir: 'e2e/screens',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: 2,
      },
    },
  ],
  webServer: [
    {
      command: `${exportCommand}npx expo serve --port ${WEB_PORT}`,
      cwd: 'dev',
      port: WEB_PORT,
      timeout: 600_000,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
    {
      command: 'npm run dev:api',
      cwd: '../..',
      port: API_PORT,
      timeout: 120_000,
      env: { API_PORT: String(API_PORT) },
    },
  ],
})

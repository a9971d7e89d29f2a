import type { DeviceLocale } from '../src/services/locale'

export interface DevOptions {
  apiPort?: number
  locale?: Partial<DeviceLocale>
}

/** Options that a browser test sets before the page loads. */
export const devOptions: DevOptions =
  (globalThis as { pennypotDevOptions?: DevOptions }).pennypotDevOptions ?? {}

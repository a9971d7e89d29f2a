/** Publishes values to browser tests, as properties of `pennypotDev`. */
export const exposeToTests = (values: Record<string, unknown>): void => {
  const host = globalThis as { pennypotDev?: object }
  host.pennypotDev = { ...host.pennypotDev, ...values }
}

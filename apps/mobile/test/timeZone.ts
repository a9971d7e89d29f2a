import { runInThisContext } from 'node:vm'

// Jest gives tests a copy of process.env; only the original changes the zone.
const hostEnvironment = runInThisContext('process').env
const originalTimeZone = hostEnvironment.TZ

/** Changes the process time zone until the end of the current test. */
export const setTimeZone = (timeZone) => {
  hostEnvironment.TZ = timeZone
}

afterEach(() => {
  if (originalTimeZone === undefined) delete hostEnvironment.TZ
  else hostEnvironment.TZ = originalTimeZone
})

// Fails a test that logs an error or a warning, including React's act() warning.
// A test that expects such output replaces the method with jest.spyOn.
import { format } from 'node:util'

// The test renderer has no node handles, so every sheet logs this warning.
const NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!"

const loggedErrors = []

for (const method of ['error', 'warn']) {
  // Throwing here could be caught by the code that logs, so afterEach throws.
  console[method] = (...args) => {
    const message = format(...args)
    if (message === NODE_HANDLE_WARNING) return
    loggedErrors.push(new Error(`console.${method} was called: ${message}`))
  }
}

afterEach(() => {
  const [firstError] = loggedErrors.splice(0)
  if (firstError) throw firstError
})

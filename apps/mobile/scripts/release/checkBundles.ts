import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const MAX_BUNDLE_BYTES = 7_000_000
const DEV_SOURCE_PATTERN = /^\/apps\/mobile\/(dev|test|e2e)\//

const findFile = (directory: string, extension: string): string => {
  const name = readdirSync(directory).find((file) => file.endsWith(extension))
  assert.ok(name, `${directory} has no ${extension} file`)
  return join(directory, name)
}

/** Exports the production bundles and checks their content and size. */
export const checkBundles = (): void => {
  execSync('npx expo export --platform ios --platform android --source-maps')

  for (const platform of ['ios', 'android']) {
    const directory = join('dist/_expo/static/js', platform)
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(findFile(directory, '.map'), 'utf8')
    )
    // Without this, a change of the path format would pass the next check.
    assert.ok(sources.includes('/apps/mobile/src/App.tsx'))
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development code`
    )

    const { size } = statSync(findFile(directory, '.hbc'))
    console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`)
    assert.ok(
      size < MAX_BUNDLE_BYTES,
      `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`
    )
  }
}

// Regenerates the API client and the migrations, and fails if either changed.
import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const GENERATED_FILES = {
  'src/api/generated.ts': 'generate:api',
  'src/database/migrations/scripts.json': 'generate:migration',
}

for (const [path, scriptName] of Object.entries(GENERATED_FILES)) {
  const previousText = readFileSync(path, 'utf8')
  execSync(`npm run ${scriptName}`)
  if (readFileSync(path, 'utf8') !== previousText) {
    console.error(`${path} was out of date and has been regenerated`)
    process.exitCode = 1
  }
}

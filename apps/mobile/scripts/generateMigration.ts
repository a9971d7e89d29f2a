// Generates a migration for the schema's changes, then collects every migration
// into the JSON file that the app bundles. Arguments go to drizzle-kit.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const MIGRATION_DIRECTORY = 'src/database/migrations'

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], {
  stdio: 'inherit',
})

const scripts = readdirSync(MIGRATION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'))

writeFileSync(
  join(MIGRATION_DIRECTORY, 'scripts.json'),
  `${JSON.stringify(scripts, null, 2)}\n`
)

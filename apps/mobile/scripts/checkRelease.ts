// Builds what can be built without the platform SDKs, and checks the result.
import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { checkBundles } from './release/checkBundles'
import { checkNativeProjects } from './release/checkNativeProjects'

Object.assign(process.env, parseEnv(readFileSync('.env.example', 'utf8')), {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
})

checkNativeProjects()
checkBundles()

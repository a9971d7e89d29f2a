import Constants from 'expo-constants'
import type { AppConfig } from '../src/services/appConfig'
import { devOptions } from './devOptions'

// The dev API runs on the machine that serves the bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'
const apiPort =
  devOptions.apiPort ?? Constants.expoConfig?.extra?.apiPort ?? 8000

export const devConfig: AppConfig = {
  apiUrl: `http://${apiHost}:${apiPort}`,
  aiProviderName: 'Example AI',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
}

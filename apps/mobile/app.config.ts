import 'tsx/cjs'
import type { ConfigContext } from 'expo/config'
import { readAppConfig } from './src/services/appConfig'

export default ({ config }: ConfigContext) => {
  // A missing setting fails the release build instead of the app's launch.
  if (process.env.NODE_ENV === 'production') readAppConfig()
  return config
}

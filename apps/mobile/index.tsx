import { registerRootComponent } from 'expo'
import App from './src/App'
import { readAppConfig } from './src/services/appConfig'
import { startCrashReports } from './src/services/crashReports'
import { createStandardServices } from './src/services/createStandardServices'
import { createEntitlementService } from './src/services/entitlements/createEntitlementService'
import { createIncomingShareService } from './src/services/incomingShares/createIncomingShareService'
import type { Services } from './src/services/services'
import { createSpeechService } from './src/services/speech/createSpeechService'
import { createTimerAlertService } from './src/services/timerAlerts/createTimerAlertService'

const standardServices = createStandardServices()

const services: Services = {
  ...standardServices,
  crashReports: startCrashReports(
    process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    standardServices.network
  ),
  config: readAppConfig(),
  entitlements: createEntitlementService(),
  incomingShares: createIncomingShareService(),
  speech: createSpeechService(),
  timerAlerts: createTimerAlertService(),
}

registerRootComponent(() => <App services={services} />)

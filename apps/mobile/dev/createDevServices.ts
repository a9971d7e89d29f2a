import { isRunningInExpoGo } from 'expo'
import { Platform } from 'react-native'
import { createStandardServices } from '../src/services/createStandardServices'
import type { Services } from '../src/services/services'
import { devConfig } from './devConfig'
import { createFakeEntitlements } from './fakeEntitlements'
import { createFakeIncomingShares } from './fakeIncomingShares'
import { createFakeSpeech } from './fakeSpeech'
import { createFakeTimerAlerts } from './fakeTimerAlerts'
import { createPreviewServices } from './preview/createPreviewServices'

/** Importing these modules throws without the app's own native build. */
const loadNativeServices = async (): Promise<Partial<Services>> => {
  const [shares, speech, alerts] = await Promise.all([
    import('../src/services/incomingShares/createIncomingShareService'),
    import('../src/services/speech/createSpeechService'),
    import('../src/services/timerAlerts/createTimerAlertService'),
  ])
  return {
    incomingShares: shares.createIncomingShareService(),
    speech: speech.createSpeechService(),
    timerAlerts: alerts.createTimerAlertService(),
  }
}

/** Uses a stand-in for whatever the current runtime cannot do. */
export const createDevServices = async (): Promise<Services> => {
  const standardServices = createStandardServices()
  const services: Services = {
    ...standardServices,
    config: devConfig,
    crashReports: { reportRenderError: () => undefined },
    entitlements: createFakeEntitlements({
      storage: standardServices.keyValueStorage,
    }),
    incomingShares: createFakeIncomingShares(),
    speech: createFakeSpeech(),
    timerAlerts: createFakeTimerAlerts(),
  }
  if (Platform.OS === 'web') return createPreviewServices(services)
  if (isRunningInExpoGo()) return services
  return { ...services, ...(await loadNativeServices()) }
}

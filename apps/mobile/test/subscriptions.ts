import { createEntitlement } from '../dev/fakeEntitlements'
import { storeSlice } from './renderApp'
import { createTestServices } from './testServices'

/**
 * Creates the services of a phone whose store holds `plan`, and which cached
 * it at an earlier launch. Pass the result to renderApp.
 */
export const createServicesWithSubscription = async (
  plan,
  serviceOptions = {}
) => {
  const services = await createTestServices(serviceOptions)
  const cached = createEntitlement(plan, services.clock.getNow())
  services.entitlements.setPlan(cached)
  await storeSlice(services, 'entitlement', { cached })
  return services
}

/** Puts the phone in airplane mode: no connection and no store. */
export const goOffline = (services) => {
  services.network.isOnline.mockReturnValue(false)
  services.entitlements.setAvailability('failing')
}

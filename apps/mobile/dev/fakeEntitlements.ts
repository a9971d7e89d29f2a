import type { EntitlementService } from '../src/services/entitlements'

export const createFakeEntitlements = (): EntitlementService => ({})

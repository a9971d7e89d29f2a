import type { EntitlementService } from '.'

export const createEntitlementService = (): EntitlementService => ({})

export const useEntitlementRefresh = (): void => {}

export type EntitlementService = object

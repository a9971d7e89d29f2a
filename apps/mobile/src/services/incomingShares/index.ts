export type IncomingShareService = object

import type { IncomingShareService } from '../src/services/incomingShares'

export const createFakeIncomingShares = (): IncomingShareService => ({})

import type { IncomingShareService } from '.'

export const createIncomingShareService = (): IncomingShareService => ({})

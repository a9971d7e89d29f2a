import {
  createShareBuffer,
  type ShareBuffer,
} from '../src/services/incomingShares/shareBuffer'

/** `receiveText` stands in for the share sheet and for deep links. */
export const createFakeIncomingShares = (): ShareBuffer => createShareBuffer()

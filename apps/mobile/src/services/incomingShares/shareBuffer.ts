import type { IncomingShareService } from '.'

export interface ShareBuffer extends IncomingShareService {
  receiveText(text: string): void
}

/** Holds the latest share while nothing listens: at launch and in onboarding. */
export const createShareBuffer = (): ShareBuffer => {
  let currentListener: ((text: string) => void) | null = null
  let pendingText: string | null = null

  const deliverPendingText = (): void => {
    if (currentListener === null || pendingText === null) return
    const text = pendingText
    pendingText = null
    currentListener(text)
  }

  return {
    receiveText: (text) => {
      pendingText = text
      deliverPendingText()
    },
    subscribe: (listener) => {
      currentListener = listener
      deliverPendingText()
      return () => {
        currentListener = null
      }
    },
  }
}

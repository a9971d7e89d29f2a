import Bugsnag, { type Event } from '@bugsnag/expo'
import type { NetworkService } from './network'

export interface CrashReportService {
  /** Reports an error that only the error boundary caught. */
  reportRenderError(error: unknown): void
}

const REDACTED = '[REDACTED]'

/** Leaves error classes, stack frames, and app and device versions. */
const redactEvent = (event: Event): void => {
  for (const error of event.errors) error.errorMessage = REDACTED
  event.breadcrumbs = []
  event.context = undefined
  event.device.id = undefined
  event.request.clientIp = REDACTED
  event.setUser(REDACTED)
}

/** Starts Bugsnag for unhandled errors. Without `apiKey`, reports nothing. */
export const startCrashReports = (
  apiKey: string | undefined,
  network: Pick<NetworkService, 'isOnline'>
): CrashReportService => {
  if (!apiKey) return { reportRenderError: () => undefined }

  let renderError: unknown

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    // Metadata can hold the value of a rejected promise.
    redactedKeys: [/.*/],
    onError: (event) => {
      redactEvent(event)
      event.unhandled ||= event.originalError === renderError
      // Bugsnag would queue an offline report on disk; drop it instead.
      return event.unhandled && network.isOnline()
    },
  })

  return {
    reportRenderError: (error) => {
      renderError = error
      Bugsnag.notify(error as Error)
    },
  }
}

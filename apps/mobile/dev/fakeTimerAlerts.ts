import type { TimerAlertService } from '../src/services/timerAlerts'

export const createFakeTimerAlerts = (): TimerAlertService => ({})

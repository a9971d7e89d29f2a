import type { TimerAlertService } from '.'

export const createTimerAlertService = (): TimerAlertService => ({})

export type TimerAlertService = object

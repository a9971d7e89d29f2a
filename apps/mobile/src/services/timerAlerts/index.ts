export type TimerAlertPermission =
  | 'granted'
  | 'notificationsDenied'
  /** Android may deliver the notification minutes late. */
  | 'exactAlarmsDenied'

export interface TimerNotification {
  id: string
  title: string
  body: string
  /** Epoch milliseconds. */
  deliverAt: number
}

export interface TimerAlertService {
  getPermission(): Promise<TimerAlertPermission>
  /** Shows the system prompt, unless it has been answered before. */
  requestPermission(): Promise<TimerAlertPermission>
  openSettings(permission: TimerAlertPermission): Promise<void>
  /** Schedules `notifications`, and cancels or removes every other one. */
  setNotifications(notifications: TimerNotification[]): Promise<void>
  /** Sounds and vibrates in the app until the returned function is called. */
  startAlarm(): () => void
}

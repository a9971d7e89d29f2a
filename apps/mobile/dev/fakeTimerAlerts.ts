import type {
  TimerAlertPermission,
  TimerAlertService,
  TimerNotification,
} from '../src/services/timerAlerts'

export interface FakeTimerAlerts extends TimerAlertService {
  getNotifications(): TimerNotification[]
  isAlarmRinging(): boolean
  setPermission(permission: TimerAlertPermission): void
}

/** Records what a phone would schedule and play. */
export const createFakeTimerAlerts = (): FakeTimerAlerts => {
  let permission: TimerAlertPermission = 'granted'
  let notifications: TimerNotification[] = []
  let isRinging = false

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => {
      permission = 'granted'
    },
    setNotifications: async (value) => {
      notifications = value
    },
    startAlarm: () => {
      isRinging = true
      return () => {
        isRinging = false
      }
    },

    getNotifications: () => notifications,
    isAlarmRinging: () => isRinging,
    setPermission: (value) => {
      permission = value
    },
  }
}

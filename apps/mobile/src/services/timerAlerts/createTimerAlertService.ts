import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type {
  TimerAlertPermission,
  TimerAlertService,
  TimerNotification,
} from '.'
import { ExactAlarms } from '../../../modules/exact-alarms'
import { createTaskQueue } from '../../domain/taskQueue'
import { i18n } from '../../locales/i18n'
import { configureAlarmAudio, startAlarm } from './alarm'

const CHANNEL_ID = 'timers'

/** Bundled by the expo-notifications plugin in app.json. */
const SOUND_FILE_NAME = 'timer_alarm.wav'

/** iOS rounds a trigger down to a whole second and rejects one in the past. */
const MIN_LEAD_TIME_MS = 1500

/** Returns the channel as the user has configured it; null on iOS. */
const createChannel = async () =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('cook.timers.title'),
        importance: Notifications.AndroidImportance.HIGH,
        sound: SOUND_FILE_NAME,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: [0, 600, 300, 600, 300, 600],
      })
    : null

const getPermission = async (): Promise<TimerAlertPermission> => {
  const channel = await createChannel()
  const { granted } = await Notifications.getPermissionsAsync()
  const isChannelOff =
    channel?.importance === Notifications.AndroidImportance.NONE
  if (!granted || isChannelOff) return 'notificationsDenied'
  return ExactAlarms?.canScheduleExactAlarms() === false
    ? 'exactAlarmsDenied'
    : 'granted'
}

const requestPermission = async (): Promise<TimerAlertPermission> => {
  // Android shows its prompt only once a channel exists.
  await createChannel()
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    })
  }
  return getPermission()
}

/** An existing request with the same identifier is replaced. */
const scheduleNotification = ({
  id,
  title,
  body,
  deliverAt,
}: TimerNotification): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: SOUND_FILE_NAME,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(deliverAt, Date.now() + MIN_LEAD_TIME_MS),
      channelId: CHANNEL_ID,
    },
  })

const replaceNotifications = async (
  notifications: TimerNotification[]
): Promise<void> => {
  const isObsolete = (identifier: string): boolean =>
    !notifications.some(({ id }) => id === identifier)

  const scheduled = await Notifications.getAllScheduledNotificationsAsync()
  for (const { identifier } of scheduled) {
    if (!isObsolete(identifier)) continue
    await Notifications.cancelScheduledNotificationAsync(identifier)
  }
  const presented = await Notifications.getPresentedNotificationsAsync()
  for (const { request } of presented) {
    if (!isObsolete(request.identifier)) continue
    await Notifications.dismissNotificationAsync(request.identifier)
  }
  for (const notification of notifications) {
    if (notification.deliverAt <= Date.now()) continue
    await createChannel()
    await scheduleNotification(notification)
  }
}

export const createTimerAlertService = (): TimerAlertService => {
  const enqueueTask = createTaskQueue()
  // A failure leaves the default category, which still sounds unless silenced.
  configureAlarmAudio().catch(() => undefined)
  // In the foreground the app rings by itself.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission,
    requestPermission,
    openSettings: async (permission) =>
      permission === 'exactAlarmsDenied'
        ? ExactAlarms?.openSettings()
        : Linking.openSettings(),
    // Queued, so that a quick pause cannot overtake the start before it.
    setNotifications: (notifications) =>
      enqueueTask(() => replaceNotifications(notifications)),
    startAlarm,
  }
}

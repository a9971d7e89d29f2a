import { createAudioPlayer } from 'expo-audio'
import * as Notifications from 'expo-notifications'
import { Platform, Vibration } from 'react-native'
import { ExactAlarms } from '../../../modules/exact-alarms'
import { createTimerAlertService } from './createTimerAlertService'

const mockScheduledRequests = new Map()

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [
    ...mockScheduledRequests.values(),
  ],
  scheduleNotificationAsync: async (request) =>
    mockScheduledRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) =>
    mockScheduledRequests.delete(identifier),
}))
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}))
jest.mock('../../../modules/exact-alarms', () => ({
  ExactAlarms: { canScheduleExactAlarms: jest.fn(), openSettings: jest.fn() },
}))
jest.mock('../../../assets/timer_alarm.wav', () => 1)

const createNotification = (id, delayMs = 60_000) => ({
  id,
  title: "Time's up",
  body: 'Soup',
  deliverAt: Date.now() + delayMs,
})

const mockPlayer = () => {
  const player = {
    currentTime: 0,
    seekTo: jest.fn(),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  }
  createAudioPlayer.mockReturnValue(player)
  return player
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Vibration, 'vibrate').mockImplementation()
  jest.spyOn(Vibration, 'cancel').mockImplementation()
  mockScheduledRequests.clear()
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: 6 })
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true })
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([])
  ExactAlarms.canScheduleExactAlarms.mockReturnValue(true)
})

afterEach(() => jest.useRealTimers())

describe('permission', () => {
  test('the channel exists before the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ canAskAgain: true })
    await createTimerAlertService().requestPermission()
    expect(
      Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]
    ).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]
    )
  })

  test('a refusal is reported', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false })
    expect(await createTimerAlertService().requestPermission()).toBe(
      'notificationsDenied'
    )
  })

  test('a channel that was turned off counts as a refusal', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    })
    expect(await createTimerAlertService().getPermission()).toBe(
      'notificationsDenied'
    )
  })

  test('a missing exact-alarm permission is reported', async () => {
    ExactAlarms.canScheduleExactAlarms.mockReturnValue(false)
    expect(await createTimerAlertService().getPermission()).toBe(
      'exactAlarmsDenied'
    )
  })
})

describe('notifications', () => {
  test('a timer is scheduled on a high-importance channel', async () => {
    const notification = createNotification('rice')
    await createTimerAlertService().setNotifications([notification])

    const [channelId, channel] =
      Notifications.setNotificationChannelAsync.mock.lastCall
    expect(channel.importance).toBe(Notifications.AndroidImportance.HIGH)
    expect(mockScheduledRequests.get('rice').trigger).toEqual({
      type: 'date',
      date: notification.deliverAt,
      channelId,
    })
  })

  test('a cancellation right after a start leaves nothing scheduled', async () => {
    const service = createTimerAlertService()
    await Promise.all([
      service.setNotifications([createNotification('rice')]),
      service.setNotifications([]),
    ])
    expect(mockScheduledRequests.size).toBe(0)
  })

  test('only the timer that is gone is cancelled', async () => {
    const service = createTimerAlertService()
    await service.setNotifications(
      ['rice', 'egg'].map((id) => createNotification(id))
    )
    await service.setNotifications([createNotification('egg')])
    expect([...mockScheduledRequests.keys()]).toEqual(['egg'])
  })

  test('a timer that has ended is not scheduled again', async () => {
    await createTimerAlertService().setNotifications([
      createNotification('rice', -1000),
    ])
    expect(mockScheduledRequests.size).toBe(0)
  })

  test('dismissing a timer removes its delivered notification', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'rice' } },
    ])
    await createTimerAlertService().setNotifications([])
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('rice')
  })
})

describe('alarm', () => {
  test('it sounds and vibrates until it is stopped', async () => {
    const player = mockPlayer()
    const stopAlarm = createTimerAlertService().startAlarm()
    await jest.advanceTimersByTimeAsync(7000)
    stopAlarm()
    await jest.advanceTimersByTimeAsync(7000)
    expect(player.play).toHaveBeenCalledTimes(3)
    expect(Vibration.vibrate).toHaveBeenCalledTimes(3)
  })

  test('it keeps vibrating while playback fails', async () => {
    mockPlayer().play.mockImplementation(() => {
      throw new Error('Session activation failed')
    })
    createTimerAlertService().startAlarm()
    await jest.advanceTimersByTimeAsync(4000)
    expect(Vibration.vibrate).toHaveBeenCalledTimes(2)
  })
})

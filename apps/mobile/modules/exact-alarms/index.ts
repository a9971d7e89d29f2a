import { requireOptionalNativeModule } from 'expo'

interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean
  /** Opens the app's "Alarms & reminders" page. */
  openSettings(): void
}

/** Android's exact-alarm permission. Null on iOS, where every alarm is exact. */
export const ExactAlarms =
  requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms')

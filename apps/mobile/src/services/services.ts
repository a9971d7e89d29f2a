import type { Storage } from 'redux-persist'
import type { AppConfig } from './appConfig'
import type { ClockService } from './clock'
import type { CrashReportService } from './crashReports'
import type { DatabaseFileService } from './databaseFile'
import type { DatePickerComponent } from './DatePicker'
import type { DialogService } from './dialogs'
import type { EntitlementService } from './entitlements'
import type { FilePickerService } from './filePicker'
import type { HapticService } from './haptics'
import type { IncomingShareService } from './incomingShares'
import type { LocaleService } from './locale'
import type { NetworkService } from './network'
import type { SharingService } from './sharing'
import type { SpeechService } from './speech'
import type { SystemAppearanceService } from './systemAppearance'
import type { TemporaryFileService } from './temporaryFiles'
import type { TimerAlertService } from './timerAlerts'

/** Everything outside the app's own code. An entry point supplies it. */
export interface Services {
  config: AppConfig
  clock: ClockService
  crashReports: CrashReportService
  databaseFile: DatabaseFileService
  DatePicker: DatePickerComponent
  dialogs: DialogService
  entitlements: EntitlementService
  filePicker: FilePickerService
  haptics: HapticService
  incomingShares: IncomingShareService
  keyValueStorage: Storage
  locale: LocaleService
  network: NetworkService
  sharing: SharingService
  speech: SpeechService
  systemAppearance: SystemAppearanceService
  temporaryFiles: TemporaryFileService
  timerAlerts: TimerAlertService
}

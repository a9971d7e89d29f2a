import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../components/toast/showToast'
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type ProgressListener,
} from '../database/backup/backupFormat'
import {
  parseBackup,
  type Backup,
  type BackupError,
} from '../database/backup/parseBackup'
import { getCalendarDay } from '../domain/calendar'
import { formatDay, formatMoney } from '../domain/intl'
import { calculateSavings } from '../domain/savings/meal'
import type { FilePickerService } from '../services/filePicker'
import { useServices } from '../services/ServicesContext'
import { createProgressReporter } from './createProgressReporter'
import { useConfirm } from './useConfirm'
import { useSingleFlight } from './useSingleFlight'

type RestoreError = BackupError | 'tooLarge' | 'unreadable' | 'writeFailed'

const pickBackup = async (
  filePicker: FilePickerService,
  onProgress: ProgressListener
): Promise<{ backup?: Backup; error?: RestoreError }> => {
  try {
    const file = await filePicker.pickFile()
    if (!file) return {}
    await onProgress(0)
    try {
      if (file.byteCount > MAX_BACKUP_BYTES) return { error: 'tooLarge' }
      const bytes = await file.readBytes(0, file.byteCount)
      return await parseBackup(bytes, onProgress)
    } finally {
      file.release()
    }
  } catch {
    return { error: 'unreadable' }
  }
}

interface BackupRestore {
  startRestore(): Promise<void>
  /** Null while no file is being read or written. */
  progress: number | null
}

/**
 * Picks a file, validates it, shows what it holds and asks, then hands it to
 * `applyBackup`. It needs no store, so the recovery screen can use it.
 */
export const useBackupRestore = (
  applyBackup: (backup: Backup, onProgress: ProgressListener) => Promise<void>
): BackupRestore => {
  const { t, i18n } = useTranslation()
  const { dialogs, filePicker, locale } = useServices()
  const confirm = useConfirm()
  const [progress, setProgress] = useState<number | null>(null)

  const showError = (error: RestoreError): Promise<unknown> =>
    dialogs.show({
      title: t('backup.errorTitle'),
      message: t(`backup.errors.${error}`, { limit: MAX_BACKUP_MEGABYTES }),
      cancelLabel: t('common.close'),
      actions: [],
    })

  const describeBackup = ({
    createdAt,
    preferences,
    records,
  }: Backup): string => {
    const day = getCalendarDay(new Date(createdAt))
    const total = records.meals.reduce(
      (sum, meal) => sum + calculateSavings(meal.homeCost, meal.outsidePrice),
      0
    )
    return t('backup.summary', {
      date: formatDay(day, 'dayMonthYear', i18n.language),
      meals: t('common.mealCount', { count: records.meals.length }),
      recipes: t('backup.recipeCount', { count: records.recipes.length }),
      total: formatMoney(total, preferences.currency, locale.getLocale()),
    })
  }

  const [startRestore] = useSingleFlight(async () => {
    const { backup, error } = await pickBackup(
      filePicker,
      createProgressReporter(setProgress)
    )
    setProgress(null)
    if (error) return showError(error)
    if (!backup) return

    const isConfirmed = await confirm({
      title: t('backup.confirmTitle'),
      message: describeBackup(backup),
      confirmLabel: t('backup.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return

    setProgress(0)
    try {
      await applyBackup(backup, createProgressReporter(setProgress))
      showToast({ title: t('backup.restored') })
    } catch {
      void showError('writeFailed')
    } finally {
      setProgress(null)
    }
  })

  return { startRestore, progress }
}

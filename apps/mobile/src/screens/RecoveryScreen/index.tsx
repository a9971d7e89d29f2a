import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import ProgressOverlay from '../../components/ProgressOverlay'
import Screen from '../../components/Screen'
import { showFailureToast } from '../../components/toast/showToast'
import { NewerDatabaseError } from '../../database/migrate'
import { useBackupRestore } from '../../hooks/useBackupRestore'
import { useConfirm } from '../../hooks/useConfirm'
import { useServices } from '../../services/ServicesContext'
import { restoreIntoNewDatabase } from '../../store/backup'

interface Props {
  error: unknown
  onRetry: () => Promise<void>
}

/** Replaces the app when the database cannot be opened. */
const RecoveryScreen = ({ error, onRetry }: Props) => {
  const { t } = useTranslation()
  const services = useServices()
  const confirm = useConfirm()
  const isNewer = error instanceof NewerDatabaseError

  const { startRestore, progress } = useBackupRestore(
    async (backup, onProgress) => {
      await restoreIntoNewDatabase(services, backup, onProgress)
      await onRetry()
    }
  )

  const shareDatabase = (): Promise<void> =>
    services.databaseFile.share().catch(() => showFailureToast('shareFailed'))

  const startFresh = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('backup.recovery.startFreshTitle'),
      message: t('backup.recovery.startFreshMessage'),
      confirmLabel: t('backup.recovery.startFresh'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await services.databaseFile
      .archive()
      .then(onRetry, () => showFailureToast('saveFailed'))
  }

  return (
    <Screen>
      <EmptyState
        icon={isNewer ? 'cloud-download-outline' : 'file-tray-full-outline'}
        title={t(`backup.recovery.${isNewer ? 'newerTitle' : 'title'}`)}
        message={t(`backup.recovery.${isNewer ? 'newerMessage' : 'message'}`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="secondary"
          label={t('backup.recovery.share')}
          onPress={shareDatabase}
        />
        <Button
          variant="secondary"
          label={t('backup.restore')}
          onPress={startRestore}
        />
        <Button
          variant="plain"
          label={t('backup.recovery.startFresh')}
          onPress={startFresh}
        />
      </EmptyState>
      <ProgressOverlay title={t('backup.restoring')} progress={progress} />
    </Screen>
  )
}

export default RecoveryScreen

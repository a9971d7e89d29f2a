import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import ProgressOverlay from '../../components/ProgressOverlay'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import { showFailureToast } from '../../components/toast/showToast'
import { useServices } from '../../services/ServicesContext'
import { shareBackup } from '../../store/backup'
import { deleteAllData } from '../../store/deleteAllData'
import { useAppDispatch } from '../../store/hooks'
import { useShareProgress } from './useShareProgress'

const DeleteAllGroup = () => {
  const { t } = useTranslation()
  const { dialogs } = useServices()
  const dispatch = useAppDispatch()
  const backupExport = useShareProgress(shareBackup)

  const confirmDeletion = async (): Promise<void> => {
    const choice = await dialogs.show({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      cancelLabel: t('common.cancel'),
      actions: [
        { value: 'backUp', label: t('settings.backUpFirst') },
        {
          value: 'delete',
          label: t('settings.deleteEverything'),
          isDestructive: true,
        },
      ],
    })
    // The share sheet does not tell whether the file was saved, so a backup
    // never continues into the deletion by itself.
    if (choice === 'backUp') await backupExport.startSharing()
    if (choice === 'delete') {
      await dispatch(deleteAllData()).catch(() =>
        showFailureToast('saveFailed')
      )
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconBadge name="trash-outline" tone="danger" />}
          title={t('settings.deleteAll')}
          titleColor="danger"
          trailing={null}
          onPress={confirmDeletion}
        />
      </RowGroup>
      <ProgressOverlay
        title={t('backup.backingUp')}
        progress={backupExport.progress}
      />
    </>
  )
}

export default DeleteAllGroup

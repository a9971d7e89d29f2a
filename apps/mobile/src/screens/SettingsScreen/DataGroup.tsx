import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import ProgressOverlay from '../../components/ProgressOverlay'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import { useBackupRestore } from '../../hooks/useBackupRestore'
import { restoreBackup, shareBackup } from '../../store/backup'
import { shareMealsCsv } from '../../store/csvExport'
import { useAppDispatch } from '../../store/hooks'
import { useShareProgress } from './useShareProgress'

const DataGroup = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const backupExport = useShareProgress(shareBackup)
  const csvExport = useShareProgress(shareMealsCsv)
  const restore = useBackupRestore((backup, onProgress) =>
    dispatch(restoreBackup(backup, onProgress))
  )

  return (
    <>
      <RowGroup
        title={t('settings.groups.data')}
        footer={t('settings.dataHint')}
      >
        <Row
          leading={<IconBadge name="archive-outline" />}
          title={t('backup.backUp')}
          onPress={backupExport.startSharing}
        />
        <Row
          leading={<IconBadge name="refresh-outline" />}
          title={t('backup.restore')}
          onPress={restore.startRestore}
        />
        <Row
          leading={<IconBadge name="download-outline" />}
          title={t('settings.importCollection')}
          onPress={() => navigation.navigate('CollectionImport')}
        />
        <Row
          leading={<IconBadge name="grid-outline" />}
          title={t('settings.exportCsv')}
          onPress={csvExport.startSharing}
        />
      </RowGroup>
      <ProgressOverlay
        title={t('backup.backingUp')}
        progress={backupExport.progress}
      />
      <ProgressOverlay
        title={t('backup.restoring')}
        progress={restore.progress}
      />
      <ProgressOverlay
        title={t('settings.exporting')}
        progress={csvExport.progress}
      />
    </>
  )
}

export default DataGroup

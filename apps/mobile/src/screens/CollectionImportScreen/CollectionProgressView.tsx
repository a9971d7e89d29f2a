import { useKeepAwake } from 'expo-keep-awake'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/EmptyState'
import ProgressBar from '../../components/ProgressBar'
import Text from '../../components/Text'
import type { CollectionProgress } from '../../database/imports/importCollection'

const CollectionProgressView = ({
  progress,
}: {
  progress: CollectionProgress
}) => {
  const { t } = useTranslation()
  // A locked phone suspends the app, and the import with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const title = t('imports.collection.importing')
  return (
    <EmptyState
      icon="library-outline"
      title={title}
      message={t('imports.collection.keepOpen')}
    >
      <ProgressBar label={title} progress={progress.fraction} color="accent" />
      <Text variant="caption" color="textMuted" align="center" isTabular>
        {t('imports.collection.importedSoFar', {
          count: progress.importedCount,
        })}
      </Text>
    </EmptyState>
  )
}

export default CollectionProgressView

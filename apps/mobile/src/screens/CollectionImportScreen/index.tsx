import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import type { StackScreenProps } from '../../navigation/routes'
import CollectionIntroduction from './CollectionIntroduction'
import CollectionProgressView from './CollectionProgressView'
import CollectionReportView from './CollectionReportView'
import { useCollectionImport } from './useCollectionImport'

const CollectionImportScreen = ({
  navigation,
}: StackScreenProps<'CollectionImport'>) => {
  const { t } = useTranslation()
  const { state, chooseFile, stopImport } = useCollectionImport()
  const header = <ScreenHeader title={t('imports.collection.title')} />

  if (state.status === 'idle') {
    return (
      <Screen
        header={header}
        footer={
          <Button
            key="choose"
            label={t('imports.collection.choose')}
            icon="folder-open-outline"
            onPress={chooseFile}
          />
        }
      >
        <CollectionIntroduction />
      </Screen>
    )
  }

  if (state.status === 'importing') {
    return (
      <Screen
        header={header}
        footer={
          <Button
            key="stop"
            label={t('imports.collection.stop')}
            variant="neutral"
            onPress={stopImport}
          />
        }
      >
        <CollectionProgressView progress={state.progress} />
      </Screen>
    )
  }

  const { report } = state
  const hasRecipes = report.importedCount + report.duplicateCount > 0
  return (
    <Screen
      header={header}
      isScrollable={false}
      hasFooterDivider={report.failures.length > 0}
      footer={
        <>
          {hasRecipes && (
            <Button
              label={t('imports.collection.seeRecipes')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Recipes' })}
            />
          )}
          <Button
            label={t('imports.collection.chooseAnother')}
            variant={hasRecipes ? 'secondary' : 'primary'}
            onPress={chooseFile}
          />
        </>
      }
    >
      <CollectionReportView report={report} />
    </Screen>
  )
}

export default CollectionImportScreen

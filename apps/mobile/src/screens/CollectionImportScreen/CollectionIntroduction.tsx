import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/EmptyState'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import { LIMITS } from './limits'

const SOURCE_APPS = ['paprika', 'mela'] as const

const CollectionIntroduction = () => {
  const { t } = useTranslation()
  return (
    <>
      <EmptyState
        icon="library-outline"
        title={t('imports.collection.heading')}
        message={t('imports.collection.introduction')}
      />
      <RowGroup
        title={t('imports.collection.howToExport')}
        footer={t('imports.collection.limits', LIMITS)}
      >
        {SOURCE_APPS.map((sourceApp) => (
          <Row
            key={sourceApp}
            title={t(`imports.collection.${sourceApp}.title`)}
            subtitle={t(`imports.collection.${sourceApp}.message`)}
            isTitleStrong
            leading={<IconBadge name="document-outline" />}
          />
        ))}
      </RowGroup>
    </>
  )
}

export default CollectionIntroduction

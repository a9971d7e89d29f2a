import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Notice from '../../components/Notice'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'

const TIPS = [
  { key: 'recipeOnly', icon: 'list-outline' },
  { key: 'review', icon: 'create-outline' },
  { key: 'share', icon: 'share-outline' },
] as const

const ImportTips = () => {
  const { t } = useTranslation()
  return (
    <>
      <Notice icon="cloud-outline" message={t('imports.link.privacy')} />
      <RowGroup title={t('imports.link.tips.title')}>
        {TIPS.map(({ key, icon }) => (
          <Row
            key={key}
            title={t(`imports.link.tips.${key}.title`)}
            subtitle={t(`imports.link.tips.${key}.message`)}
            isTitleStrong
            leading={<IconBadge name={icon} />}
          />
        ))}
      </RowGroup>
    </>
  )
}

export default ImportTips

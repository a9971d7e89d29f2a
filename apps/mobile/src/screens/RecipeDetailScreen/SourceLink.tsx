import { useTranslation } from 'react-i18next'
import Icon from '../../components/Icon'
import { openLink } from '../../components/openLink'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { findLink } from '../../domain/imports/link'
import { getSourceHost } from '../../domain/recipes/sourceUrl'
import { styles } from './styles'

/** Extends the one-line link to the minimum touch size. */
const HIT_SLOP = { top: 13, bottom: 13 }

/** Opens the recipe's page. A collection's source may be text, such as a book. */
const SourceLink = ({ sourceUrl }: { sourceUrl: string }) => {
  const { t } = useTranslation()
  const link = findLink(sourceUrl)
  if ('error' in link) {
    return (
      <Text variant="caption" color="textMuted" style={styles.sourceLink}>
        {sourceUrl}
      </Text>
    )
  }

  const site = getSourceHost(link.url)
  return (
    <Touchable
      role="link"
      aria-label={t('recipes.detail.openSource', { site })}
      hitSlop={HIT_SLOP}
      onPress={() => openLink(link.url)}
      style={styles.sourceLink}
    >
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        style={styles.sourceName}
      >
        {site}
      </Text>
      <Icon name="open-outline" size={14} color="textMuted" />
    </Touchable>
  )
}

export default SourceLink

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import DishTile from '../../components/DishTile'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import {
  MAX_PASTED_TEXT_LENGTH,
  parsePastedRecipe,
} from '../../domain/imports/pastedRecipe'
import { getSourceHost } from '../../domain/recipes/sourceUrl'

interface Props {
  text: string
  onImportLink: (url: string) => void
}

/** Sums up what `text` will become, before the cook leaves it. */
const PastePreview = ({ text, onImportLink }: Props) => {
  const { t } = useTranslation()
  const draft = useMemo(
    () =>
      text.trim() === '' || text.length > MAX_PASTED_TEXT_LENGTH
        ? null
        : parsePastedRecipe(text),
    [text]
  )
  if (!draft) return null

  const { title, servings, ingredients, steps, sourceUrl } = draft
  if (sourceUrl && ingredients.length + steps.length === 0) {
    return (
      <RowGroup title={t('imports.text.onlyLink')}>
        <Row
          title={t('imports.text.importLink')}
          subtitle={getSourceHost(sourceUrl)}
          isTitleStrong
          leading={<IconBadge name="link" />}
          onPress={() => onImportLink(sourceUrl)}
        />
      </RowGroup>
    )
  }

  const summary = [
    t('imports.text.ingredientCount', { count: ingredients.length }),
    t('imports.text.stepCount', { count: steps.length }),
    servings !== null && t('common.servingCount', { count: servings }),
  ]
  return (
    <RowGroup
      title={t('imports.text.found')}
      footer={t('imports.text.foundHint')}
    >
      <Row
        title={title || t('imports.text.untitled')}
        subtitle={summary.filter(Boolean).join(' · ')}
        isTitleStrong
        leading={<DishTile title={title} />}
      />
    </RowGroup>
  )
}

export default PastePreview

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import type { RecipeFilter } from '../../domain/recipes/recipe'
import { toggleTag } from '../../domain/recipes/tags'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useListRecipeTagsQuery } from '../../store/recipes'

interface Props extends Pick<RecipeFilter, 'isFavoritesOnly' | 'tags'> {
  onChange: (changes: Partial<RecipeFilter>) => void
}

const FilterChips = ({ isFavoritesOnly, tags, onChange }: Props) => {
  const { t } = useTranslation()
  const { formatTag } = useRecipeFormat()
  const { data: usedTags = [] } = useListRecipeTagsQuery()
  // A selected tag keeps its chip after its last recipe has lost it.
  const shownTags = [...new Set([...usedTags, ...tags])]

  return (
    <ChipRow>
      <Chip
        label={t('recipes.filters.all')}
        isSelected={!isFavoritesOnly && tags.length === 0}
        onPress={() => onChange({ isFavoritesOnly: false, tags: [] })}
      />
      <Chip
        label={t('recipes.filters.favorites')}
        isSelected={isFavoritesOnly}
        onPress={() => onChange({ isFavoritesOnly: !isFavoritesOnly })}
      />
      {shownTags.map((tag) => (
        <Chip
          key={tag}
          label={formatTag(tag)}
          isSelected={tags.includes(tag)}
          onPress={() => onChange({ tags: toggleTag(tags, tag) })}
        />
      ))}
    </ChipRow>
  )
}

export default memo(FilterChips)

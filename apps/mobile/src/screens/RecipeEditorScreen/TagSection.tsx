import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import Section from '../../components/Section'
import { DIETARY_TAGS, SKILL_LEVELS } from '../../domain/recipes/recipe'
import { normalizeTags, parseTags, toggleTag } from '../../domain/recipes/tags'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import PendingField from './PendingField'
import type { RecipeControl } from './recipeSchema'

const TagSection = ({ control }: { control: RecipeControl }) => {
  const { t } = useTranslation()
  const { formatTag } = useRecipeFormat()
  const { field: tags } = useController({ control, name: 'dietaryTags' })
  const { field: skill } = useController({ control, name: 'skill' })
  // A deselected tag keeps its chip, so that a second tap restores it.
  const [initialTags] = useState(tags.value)
  const shownTags = [
    ...new Set([...DIETARY_TAGS, ...initialTags, ...tags.value]),
  ]

  return (
    <>
      <Section title={t('recipes.editor.tags')}>
        <ChipRow isWrapping>
          {shownTags.map((tag) => (
            <Chip
              key={tag}
              label={formatTag(tag)}
              isSelected={tags.value.includes(tag)}
              onPress={() => tags.onChange(toggleTag(tags.value, tag))}
            />
          ))}
        </ChipRow>
      </Section>
      <PendingField
        control={control}
        name="pendingTags"
        label={t('recipes.editor.otherTags')}
        placeholder={t('recipes.editor.otherTagsPlaceholder')}
        addLabel={t('recipes.editor.addTags')}
        onAdd={(text) =>
          tags.onChange(normalizeTags([...tags.value, ...parseTags(text)]))
        }
      />
      <Section title={t('recipes.editor.skill')}>
        <ChipRow isWrapping>
          {SKILL_LEVELS.map((level) => (
            <Chip
              key={level}
              label={t(`common.skillLevels.${level}`)}
              isSelected={skill.value === level}
              onPress={() =>
                skill.onChange(skill.value === level ? null : level)
              }
            />
          ))}
        </ChipRow>
      </Section>
    </>
  )
}

export default TagSection

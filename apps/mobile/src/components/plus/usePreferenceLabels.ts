import { useTranslation } from 'react-i18next'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useStoredPreferences } from '../../store/preferences'

/** Returns the diet and skill level as the cook reads them: Vegan, Beginner. */
export const usePreferenceLabels = (): string[] => {
  const { t } = useTranslation()
  const { formatTag } = useRecipeFormat()
  const { dietaryTags, skill } = useStoredPreferences()
  const diet =
    dietaryTags.length > 0 ? dietaryTags.map(formatTag) : [t('plus.ai.anyDiet')]
  return [...diet, t(`common.skillLevels.${skill}`)]
}

import { useTranslation } from 'react-i18next'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import { groupIngredients } from '../../domain/recipes/groupIngredients'
import type { Recipe } from '../../domain/recipes/recipe'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'

const formatSection = (heading: string, lines: string[]): string =>
  lines.length === 0 ? '' : [heading, ...lines].join('\n')

/** Returns a function that writes a recipe as text that Paste text reads back. */
export const useRecipeText = (): ((recipe: Recipe) => string) => {
  const { t } = useTranslation()
  const { formatDuration } = useRecipeFormat()

  return (recipe) =>
    [
      [
        recipe.title,
        `${t('common.servings')}: ${recipe.servings}`,
        recipe.totalMinutes &&
          `${t('recipes.editor.totalMinutes')}: ${formatDuration(recipe.totalMinutes)}`,
      ]
        .filter(Boolean)
        .join('\n'),
      formatSection(
        t('recipes.ingredients'),
        groupIngredients(recipe.ingredients).flatMap(
          ({ name, lines }, index) => [
            ...(name === null && index === 0
              ? []
              : [`${name ?? t('recipes.editor.noGroup')}:`]),
            ...lines.map((line) => `- ${formatIngredientLine(line)}`),
          ]
        )
      ),
      formatSection(
        t('recipes.steps'),
        recipe.steps.map((step, index) => `${index + 1}. ${step}`)
      ),
      formatSection(t('recipes.notes'), recipe.notes ? [recipe.notes] : []),
      recipe.sourceUrl,
    ]
      .filter(Boolean)
      .join('\n\n')
}

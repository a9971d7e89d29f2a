import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import ControlledField from '../../components/ControlledField'
import FieldRow from '../../components/FieldRow'
import Notice from '../../components/Notice'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import Section from '../../components/Section'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import IngredientSection from './IngredientSection'
import StepSection from './StepSection'
import { styles } from './styles'
import TagSection from './TagSection'
import { useRecipeForm } from './useRecipeForm'

interface Props {
  draft: RecipeDraft
  /** The stored recipe that `draft` was read from. */
  recipeId?: string
}

const RecipeForm = ({ draft, recipeId }: Props) => {
  const { t } = useTranslation()
  const form = useRecipeForm(draft, recipeId)
  const { control } = form
  const newTitleKey = form.isUnsavedDraft ? 'reviewTitle' : 'newTitle'

  return (
    <Screen
      header={
        <ScreenHeader
          exit="close"
          title={t(`recipes.editor.${recipeId ? 'editTitle' : newTitleKey}`)}
        />
      }
      footer={
        <Button label={t('recipes.editor.save')} onPress={form.submitRecipe} />
      }
    >
      <ControlledField
        control={control}
        name="title"
        label={t('recipes.editor.title')}
        placeholder={t('recipes.editor.titlePlaceholder')}
        variant="headline"
      />
      <FieldRow>
        <ControlledField
          control={control}
          name="servings"
          label={t('common.servings')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <ControlledField
          control={control}
          name="totalMinutes"
          label={t('recipes.editor.totalMinutes')}
          placeholder={t('recipes.editor.timePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      {draft.servings === null && (
        <Notice tone="accent" message={t('recipes.editor.yieldMissing')} />
      )}

      <IngredientSection
        control={control}
        amountInput={form.amountInput}
        rows={form.ingredientRows}
        setRows={form.setIngredientRows}
      />
      <StepSection
        control={control}
        rows={form.stepRows}
        setRows={form.setStepRows}
      />
      <TagSection control={control} />

      <Section title={t('recipes.editor.details')}>
        <ControlledField
          control={control}
          name="notes"
          label={t('recipes.notes')}
          placeholder={t('recipes.editor.notesPlaceholder')}
          multiline
          style={styles.textArea}
        />
      </Section>
      <ControlledField
        control={control}
        name="sourceUrl"
        label={t('recipes.editor.sourceUrl')}
        placeholder={t('recipes.editor.sourceUrlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  )
}

export default RecipeForm

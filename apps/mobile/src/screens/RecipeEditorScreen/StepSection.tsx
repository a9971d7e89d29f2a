import { memo, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import StepInstruction from '../../components/recipes/StepInstruction'
import { parseSteps } from '../../domain/recipes/parseSteps'
import { MAX_STEP_LENGTH, splitStep } from '../../domain/recipes/splitStep'
import EditableList, { type RowsProps } from './EditableList'
import PendingField from './PendingField'
import type { RecipeControl } from './recipeSchema'
import { createRows } from './rows'
import { styles } from './styles'
import TextSheet from './TextSheet'

interface Props extends RowsProps<string> {
  control: RecipeControl
}

const renderStep = (text: string, index: number) => (
  <StepInstruction number={index + 1} text={text} />
)

const StepSection = ({ control, rows, setRows }: Props) => {
  const { t } = useTranslation()
  const getLabel = useCallback(
    (text: string, index: number) =>
      t('recipes.editor.stepLabel', { number: index + 1, text }),
    [t]
  )

  return (
    <>
      <EditableList
        title={t('recipes.steps')}
        reorderLabel={t('recipes.editor.reorderSteps')}
        rows={rows}
        setRows={setRows}
        getLabel={getLabel}
        renderContent={renderStep}
        renderSheet={({ value, onClose }, index) => (
          <TextSheet
            title={t('recipes.step', { number: index + 1 })}
            label={t('recipes.editor.stepText')}
            hint={t('recipes.editor.longStep', { limit: MAX_STEP_LENGTH })}
            multiline
            style={styles.stepText}
            initialText={value}
            onClose={(text) => onClose(splitStep(text))}
          />
        )}
      />
      <PendingField
        control={control}
        name="pendingSteps"
        label={t('recipes.editor.stepLines')}
        placeholder={t('recipes.editor.stepPlaceholder')}
        hint={t('recipes.editor.stepHint')}
        addLabel={t('recipes.editor.addStepLines')}
        multiline
        onAdd={(text) =>
          setRows((current) => [...current, ...createRows(parseSteps(text))])
        }
      />
    </>
  )
}

export default memo(StepSection)

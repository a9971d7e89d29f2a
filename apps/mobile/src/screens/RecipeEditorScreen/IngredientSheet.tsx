import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'
import ControlledField from '../../components/ControlledField'
import FieldRow from '../../components/FieldRow'
import Text from '../../components/Text'
import { showToast } from '../../components/toast/showToast'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import type { LineEntry } from '../../domain/recipes/ingredientEntries'
import type { IngredientDraft } from '../../domain/recipes/recipe'
import { useAmountInput } from '../../hooks/useAmountInput'
import { useFormat } from '../../hooks/useFormat'
import type { RowSheetProps } from './EditableList'
import { createIngredientSchema, formatQuantityField } from './ingredientSchema'
import RowSheet from './RowSheet'

interface Props extends RowSheetProps<LineEntry> {
  /** The line's cost at the remembered price. */
  rememberedCost: number | null
}

const IngredientSheet = ({ value: entry, rememberedCost, onClose }: Props) => {
  const { t } = useTranslation()
  const { formatComputedMoney } = useFormat()
  const { line } = entry
  const amountInput = useAmountInput(line.cost ?? 0)

  const schema = createIngredientSchema(t, amountInput, line)
  const defaultValues = {
    quantityText: formatQuantityField(line),
    unit: line.unit,
    name: line.name,
    packageSize: line.packageSize ?? '',
    preparation: line.preparation ?? '',
    cost: line.cost === null ? '' : amountInput.formatInput(line.cost),
  }
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  })

  const applyLine = (editedLine: IngredientDraft): void => {
    const isUnchanged = shallowEqual(editedLine, line)
    onClose([isUnchanged ? entry : { ...entry, line: editedLine }])
  }

  /** An invalid field keeps its previous value, and a toast says why. */
  const applyValidFields = (): void => {
    const values = { ...getValues() }
    const issues = schema.safeParse(values).error?.issues ?? []
    for (const { path, message } of issues) {
      const fieldName = path[0] as keyof typeof values
      values[fieldName] = defaultValues[fieldName]
      showToast({
        tone: 'error',
        title: t('recipes.editor.changeSkipped'),
        message,
      })
    }
    const { data } = schema.safeParse(values)
    if (data) applyLine(data)
    else onClose([entry])
  }

  return (
    <RowSheet
      title={t('recipes.editor.ingredient')}
      onDone={handleSubmit(applyLine)}
      onDismiss={applyValidFields}
      onRemove={() => onClose([])}
    >
      {line.originalLine !== formatIngredientLine(line) && (
        <Text variant="caption" color="textMuted">
          {t('recipes.editor.originalLine', { line: line.originalLine })}
        </Text>
      )}
      <ControlledField
        control={control}
        name="name"
        label={t('recipes.editor.name')}
        autoCapitalize="none"
      />
      <FieldRow>
        <ControlledField
          control={control}
          name="quantityText"
          label={t('recipes.editor.quantity')}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
        />
        <ControlledField
          control={control}
          name="unit"
          label={t('recipes.editor.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <ControlledField
          control={control}
          name="preparation"
          label={t('recipes.editor.preparation')}
          placeholder={t('recipes.editor.preparationPlaceholder')}
          autoCapitalize="none"
        />
        <ControlledField
          control={control}
          name="packageSize"
          label={t('recipes.editor.packageSize')}
          placeholder={t('recipes.editor.packageSizePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      <ControlledField
        control={control}
        name="cost"
        amountInput={amountInput}
        label={t('recipes.editor.cost')}
        placeholder={
          rememberedCost === null
            ? t('recipes.editor.optional')
            : formatComputedMoney(rememberedCost)
        }
        hint={t(
          rememberedCost === null
            ? 'recipes.editor.costHint'
            : 'recipes.editor.rememberedCostHint'
        )}
      />
    </RowSheet>
  )
}

export default IngredientSheet

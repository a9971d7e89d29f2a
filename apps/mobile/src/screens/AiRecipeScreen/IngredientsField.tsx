import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import IconButton from '../../components/IconButton'
import TextField from '../../components/TextField'
import {
  commitSeparatedNames,
  listIngredients,
  MAX_INGREDIENT_COUNT,
  MAX_AI_TEXT_LENGTH,
  type AiFormValues,
  type AiInput,
  type AiInputError,
} from '../../domain/plus/aiRecipe'

interface Props {
  control: Control<AiFormValues, unknown, AiInput>
}

/** A text field whose names become chips at a comma, on Return or on Add. */
const IngredientsField = ({ control }: Props) => {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'ingredients' })
  const { ref, value: entry, onChange, onBlur } = field
  const error = fieldState.error?.message as AiInputError | undefined

  const commitText = (): void =>
    onChange({ chips: listIngredients(entry), text: '' })

  const removeChip = (name: string): void =>
    onChange({ ...entry, chips: entry.chips.filter((chip) => chip !== name) })

  return (
    <>
      <TextField
        ref={ref}
        label={t('plus.ai.ingredients')}
        placeholder={t(
          entry.chips.length > 0
            ? 'plus.ai.moreIngredientsPlaceholder'
            : 'plus.ai.ingredientsPlaceholder'
        )}
        error={
          error &&
          t(`plus.ai.inputErrors.${error}`, {
            maxCount: MAX_INGREDIENT_COUNT,
            maxLength: MAX_AI_TEXT_LENGTH,
          })
        }
        value={entry.text}
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) =>
          onChange(commitSeparatedNames({ ...entry, text }))
        }
        onSubmitEditing={commitText}
        onBlur={onBlur}
        trailing={
          <IconButton
            isFilled
            icon="add"
            label={t('plus.ai.addIngredient')}
            isDisabled={entry.text.trim() === ''}
            onPress={commitText}
          />
        }
      />
      {entry.chips.length > 0 && (
        <ChipRow isWrapping>
          {entry.chips.map((name) => (
            <Chip
              key={name}
              label={name}
              trailingIcon="close"
              accessibilityLabel={t('plus.ai.removeIngredient', { name })}
              onPress={() => removeChip(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}

export default IngredientsField

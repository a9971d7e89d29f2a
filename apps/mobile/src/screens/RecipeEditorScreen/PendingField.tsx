import { useRef } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import TextField, { type TextFieldProps } from '../../components/TextField'
import type { RecipeControl } from './recipeSchema'
import { styles } from './styles'

interface Props extends TextFieldProps {
  control: RecipeControl
  name: 'pendingIngredients' | 'pendingSteps' | 'pendingTags'
  addLabel: string
  onAdd: (text: string) => void
}

/** Takes typed or pasted text, and hands it to its list on Add. */
const PendingField = ({ control, name, addLabel, onAdd, ...props }: Props) => {
  const { t } = useTranslation()
  const { field } = useController({ control, name })
  const textRef = useRef(field.value)

  const addText = (): void => {
    // Unlike `field.value`, this is already empty for a second tap.
    const text = textRef.current
    textRef.current = ''
    field.onChange('')
    if (text.trim() !== '') onAdd(text)
  }

  return (
    <TextField
      value={field.value}
      onChangeText={(text) => {
        textRef.current = text
        field.onChange(text)
      }}
      onSubmitEditing={props.multiline ? undefined : addText}
      style={props.multiline && styles.textArea}
      trailing={
        field.value.trim() !== '' && (
          <Button
            isCompact
            variant="secondary"
            label={t('recipes.editor.add')}
            accessibilityLabel={addLabel}
            onPress={addText}
          />
        )
      }
      {...props}
    />
  )
}

export default PendingField

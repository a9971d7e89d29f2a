import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import TextField from '../../components/TextField'
import {
  MAX_AI_TEXT_LENGTH,
  type AiFormValues,
  type AiInput,
  type AiInputError,
} from '../../domain/plus/aiRecipe'
import { collapseWhitespace } from '../../domain/text'
import { styles } from './styles'

const IDEAS = ['spicy', 'pasta', 'light', 'budget'] as const

/** The length from which the field counts characters. */
const COUNTER_THRESHOLD = 150

interface Props {
  control: Control<AiFormValues, unknown, AiInput>
}

const CravingField = ({ control }: Props) => {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'craving' })
  const { ref, value, onChange, onBlur } = field
  const error = fieldState.error?.message as AiInputError | undefined
  const lengths = {
    length: collapseWhitespace(value).length,
    maxLength: MAX_AI_TEXT_LENGTH,
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('plus.ai.craving')}
        placeholder={t('plus.ai.cravingPlaceholder')}
        hint={
          lengths.length >= COUNTER_THRESHOLD
            ? t('plus.ai.characterCount', lengths)
            : undefined
        }
        error={error && t(`plus.ai.inputErrors.${error}`, lengths)}
        value={value}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.cravingInput}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {value === '' && (
        <ChipRow isWrapping>
          {IDEAS.map((idea) => (
            <Chip
              key={idea}
              label={t(`plus.ai.ideas.${idea}`)}
              onPress={() => onChange(t(`plus.ai.ideas.${idea}`))}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}

export default CravingField

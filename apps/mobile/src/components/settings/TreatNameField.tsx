import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  MAX_TREAT_NAME_LENGTH,
  preferencesSchema,
} from '../../domain/preferences'
import Chip from '../Chip'
import ChipRow from '../ChipRow'
import TextField from '../TextField'

export const treatNameFormSchema = preferencesSchema.pick({ treatName: true })

interface Props {
  control: Control<{ treatName: string }>
}

const TreatNameField = ({ control }: Props) => {
  const { t } = useTranslation()
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'treatName' })

  const errorMessage =
    error?.type === 'too_big'
      ? t('settings.treatNameTooLong', { count: MAX_TREAT_NAME_LENGTH })
      : t('settings.treatNameBlank')

  return (
    <>
      <TextField
        label={t('settings.treatName')}
        hint={t('settings.treatHint')}
        variant="headline"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        error={error && errorMessage}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <ChipRow>
        {t('settings.treatIdeas', { returnObjects: true }).map((idea) => (
          <Chip
            key={idea}
            label={idea}
            isSelected={idea === value}
            onPress={() => onChange(idea)}
          />
        ))}
      </ChipRow>
    </>
  )
}

export default TreatNameField

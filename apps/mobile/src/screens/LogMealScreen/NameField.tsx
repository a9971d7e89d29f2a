import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import TextField from '../../components/TextField'
import DishSuggestions from './DishSuggestions'
import type { MealFormController } from './useMealForm'

interface Props extends Pick<
  MealFormController,
  'form' | 'dishName' | 'selectDish'
> {
  isEditing: boolean
}

const NameField = ({ form, dishName, selectDish, isEditing }: Props) => {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control: form.control, name: 'name' })

  return (
    <>
      <TextField
        ref={ref}
        label={t('savings.form.name')}
        placeholder={t('savings.form.namePlaceholder')}
        variant="headline"
        autoFocus={form.formState.defaultValues?.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        value={value}
        error={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('homeCost')}
      />
      {(!isEditing || isDirty) && (
        <DishSuggestions
          name={value}
          selectedName={dishName}
          onSelect={selectDish}
        />
      )}
    </>
  )
}

export default NameField

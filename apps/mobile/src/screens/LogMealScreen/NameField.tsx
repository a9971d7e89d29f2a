import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import ControlledField from '../../components/ControlledField'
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
  const { control } = form
  const initialName = form.formState.defaultValues?.name
  const name = useWatch({ control, name: 'name' })

  return (
    <>
      <ControlledField
        control={control}
        name="name"
        label={t('savings.form.name')}
        placeholder={t('savings.form.namePlaceholder')}
        variant="headline"
        autoFocus={initialName === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('homeCost')}
      />
      {(!isEditing || name !== initialName) && (
        <DishSuggestions
          name={name}
          selectedName={dishName}
          onSelect={selectDish}
        />
      )}
    </>
  )
}

export default NameField

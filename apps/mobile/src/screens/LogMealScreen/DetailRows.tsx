import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import ControlledField from '../../components/ControlledField'
import RowGroup from '../../components/RowGroup'
import ServingsRow from '../../components/ServingsRow'
import { MAX_MEAL_SERVINGS, type Meal } from '../../domain/savings/meal'
import DateRow from './DateRow'
import RecipeRow from './RecipeRow'
import type { MealFormController } from './useMealForm'

interface Props extends MealFormController {
  storedMeal: Meal | null
}

const DetailRows = ({
  form,
  storedMeal,
  changeServings,
  linkRecipe,
  unlinkRecipe,
}: Props) => {
  const { t } = useTranslation()
  const servings = useWatch({ control: form.control, name: 'servings' })
  return (
    <RowGroup>
      <ServingsRow
        servings={servings}
        max={MAX_MEAL_SERVINGS}
        onChange={changeServings}
      />
      <DateRow form={form} storedMeal={storedMeal} />
      <RecipeRow
        form={form}
        linkRecipe={linkRecipe}
        unlinkRecipe={unlinkRecipe}
      />
      <ControlledField
        control={form.control}
        name="note"
        label={t('savings.form.note')}
        placeholder={t('savings.form.notePlaceholder')}
        multiline
      />
    </RowGroup>
  )
}

export default DetailRows

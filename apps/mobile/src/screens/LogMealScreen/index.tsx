import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import { generateId } from '../../database/generateId'
import type { StackScreenProps } from '../../navigation/routes'
import { useGetMealPrefillQuery } from '../../store/mealPrefill'
import MealForm from './MealForm'

const LogMealScreen = ({ route, navigation }: StackScreenProps<'LogMeal'>) => {
  const { t } = useTranslation()
  // The id exists before the first save, so a second save edits that meal.
  const source = useMemo(
    () => ({ ...route.params, formId: generateId() }),
    [route.params]
  )
  const prefillQuery = useGetMealPrefillQuery(source)
  const prefill = prefillQuery.currentData
  const title = t(source.mealId ? 'savings.form.editTitle' : 'savings.logMeal')

  if (prefill && (prefill.storedMeal || !source.mealId)) {
    return (
      <MealForm
        key={source.formId}
        title={title}
        mealId={source.mealId ?? source.formId}
        prefill={prefill}
      />
    )
  }
  return (
    <Screen header={<ScreenHeader title={title} exit="close" />}>
      {prefill ? (
        <EmptyState icon="trash-outline" title={t('savings.form.missingTitle')}>
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={prefillQuery} />
      )}
    </Screen>
  )
}

export default LogMealScreen

import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import IconButton from '../../components/IconButton'
import { useMealWrites } from '../../components/savings/useMealWrites'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import type { MealPrefill } from '../../database/savings/prefill'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import DetailRows from './DetailRows'
import type { ParsedMealForm } from './formSchema'
import NameField from './NameField'
import PriceSection from './PriceSection'
import SavingsPreview from './SavingsPreview'
import { useMealForm } from './useMealForm'

interface Props {
  title: string
  /** The stored meal's id, or the id that a new meal will get. */
  mealId: string
  prefill: MealPrefill
}

const MealForm = ({ title, mealId, prefill }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const controller = useMealForm(mealId, prefill)
  const { saveMeal, deleteMeal } = useMealWrites()
  const { form, amountInput } = controller
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const { storedMeal, planEntryId } = prefill
  const isEditing = storedMeal !== null
  // Pinned with the button, the preview would leave no room above the keyboard.
  const isPreviewInline = useIsCompactHeight()

  const writeAndClose = async (
    write: () => Promise<boolean>
  ): Promise<void> => {
    // A second tap can arrive while the screen slides away.
    if (!navigation.isFocused() || !(await write())) return
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
  }

  const submitMeal = ({
    recipe,
    homeCostBasis,
    outsidePriceBasis,
    ...fields
  }: ParsedMealForm): Promise<void> =>
    writeAndClose(() =>
      saveMeal(
        { ...fields, id: mealId, recipeId: recipe?.id ?? null, planEntryId },
        !isEditing
      )
    )

  const preview = (
    <SavingsPreview
      form={form}
      amountInput={amountInput}
      mealId={mealId}
      storedMeal={storedMeal}
    />
  )

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          exit="close"
          actions={
            isEditing && (
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('savings.form.delete')}
                onPress={() => writeAndClose(() => deleteMeal(mealId))}
              />
            )
          }
        />
      }
      footer={
        <>
          {!isPreviewInline && preview}
          <Button
            label={t(
              isEditing ? 'savings.form.saveChanges' : 'savings.form.save'
            )}
            onPress={form.handleSubmit(submitMeal)}
          />
        </>
      }
    >
      <NameField {...controller} isEditing={isEditing} />
      <PriceSection form={form} amountInput={amountInput} />
      {isPreviewInline && preview}
      <DetailRows {...controller} storedMeal={storedMeal} />
      {isEditing && (
        <Button
          variant="plain"
          icon="repeat"
          label={t('savings.form.logAgain')}
          onPress={() =>
            navigation.isFocused() &&
            navigation.dispatch(
              StackActions.replace('LogMeal', { repeatMealId: mealId })
            )
          }
        />
      )}
    </Screen>
  )
}

export default MealForm

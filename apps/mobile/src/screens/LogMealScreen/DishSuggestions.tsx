import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import { MAX_MEAL_NAME_LENGTH } from '../../domain/savings/meal'
import type { MealSource } from '../../domain/savings/prefill'
import { useGetDishSuggestionsQuery } from '../../store/mealPrefill'

interface Props {
  /** The text of the name field. */
  name: string
  /** The name of the dish that filled the form, if any. */
  selectedName: string
  onSelect: (source: MealSource) => Promise<void>
}

/** Dishes that match a typed name; recent dishes while none is typed. */
const DishSuggestions = ({ name, selectedName, onSelect }: Props) => {
  const { t } = useTranslation()
  const isSelected = name === selectedName
  const search = useDeferredValue(
    isSelected ? '' : name.slice(0, MAX_MEAL_NAME_LENGTH)
  )
  const { data: suggestions = [] } = useGetDishSuggestionsQuery(search)
  if (suggestions.length === 0) return null

  return (
    <ChipRow>
      {suggestions.map(({ name: label, ...source }) => (
        <Chip
          key={'recipeId' in source ? source.recipeId : source.repeatMealId}
          label={label}
          accessibilityLabel={t('savings.form.suggestionLabel', {
            name: label,
          })}
          isSelected={isSelected && label === name}
          onPress={() => onSelect(source)}
        />
      ))}
    </ChipRow>
  )
}

export default DishSuggestions

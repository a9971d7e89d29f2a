import { useTranslation } from 'react-i18next'
import ChoiceRow from '../../components/ChoiceRow'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import { RECIPE_SORTS, type RecipeSort } from '../../domain/recipes/recipe'

interface Props {
  sort: RecipeSort
  onSelect: (sort: RecipeSort) => void
  onClose: () => void
}

const SortSheet = ({ sort, onSelect, onClose }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet title={t('recipes.sort.title')} onClose={onClose}>
      <RowGroup>
        {RECIPE_SORTS.map((option) => (
          <ChoiceRow
            key={option}
            title={t(`recipes.sort.${option}`)}
            isSelected={option === sort}
            onPress={() => onSelect(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

export default SortSheet

import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  DEFAULT_RECIPE_FILTER,
  type RecipeSummary,
} from '../../domain/recipes/recipe'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useListRecipesInfiniteQuery } from '../../store/recipes'
import Button from '../Button'
import DishTile from '../DishTile'
import Icon from '../Icon'
import QueryFallback from '../QueryFallback'
import Row from '../Row'
import RowGroup from '../RowGroup'
import SearchField from '../SearchField'
import Text from '../Text'

interface Props {
  onSelect: (recipe: RecipeSummary) => unknown
  selectedId?: string | null
  /** The text of the caller's own field, in place of the picker's. */
  searchText?: string
}

interface RowsProps extends Omit<Props, 'searchText'> {
  pages: RecipeSummary[][]
}

const RecipeRows = memo(function RecipeRows({
  pages,
  selectedId,
  onSelect,
}: RowsProps) {
  const { formatDuration, formatServingCost } = useRecipeFormat()
  return (
    <RowGroup>
      {pages.flat().map((recipe) => (
        <Row
          key={recipe.id}
          title={recipe.title}
          subtitle={[
            recipe.totalMinutes && formatDuration(recipe.totalMinutes),
            formatServingCost(recipe),
          ]
            .filter(Boolean)
            .join(' · ')}
          accessibilityLabel={recipe.title}
          leading={<DishTile title={recipe.title} imageUrl={recipe.imageUrl} />}
          trailing={
            recipe.id === selectedId ? (
              <Icon name="checkmark-circle" size={24} color="accent" />
            ) : null
          }
          onPress={() => onSelect(recipe)}
        />
      ))}
    </RowGroup>
  )
})

/** A searchable list of recipes, most cooked first, for a tall Sheet. */
const RecipeSelector = ({ searchText: callerText, ...rowProps }: Props) => {
  const { t } = useTranslation()
  const [typedText, setTypedText] = useState('')
  const searchText = (callerText ?? typedText).trim()
  const query = useListRecipesInfiniteQuery({
    ...DEFAULT_RECIPE_FILTER,
    sort: 'mostCooked',
    searchText,
  })
  const pages = query.isError ? undefined : query.data?.pages

  return (
    <>
      {callerText === undefined && (
        <SearchField
          label={t('recipes.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      {pages === undefined ? (
        <QueryFallback query={query} />
      ) : pages[0]?.length ? (
        <RecipeRows pages={pages} {...rowProps} />
      ) : (
        <Text color="textMuted" align="center">
          {searchText === ''
            ? `${t('recipes.empty.title')}. ${t('recipes.empty.picker')}`
            : t('recipes.noMatches.title')}
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('recipes.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  )
}

export default RecipeSelector

import { memo, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  DEFAULT_RECIPE_FILTER,
  type RecipeSummary,
} from '../../domain/recipes/recipe'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useListRecipesInfiniteQuery } from '../../store/recipes'
import { SPACING } from '../../theme/metrics'
import DishTile from '../DishTile'
import EmptyState from '../EmptyState'
import Icon from '../Icon'
import QueryFallback from '../QueryFallback'
import Row from '../Row'
import SearchField from '../SearchField'
import SheetList from '../SheetList'
import Text from '../Text'

interface RowProps {
  recipe: RecipeSummary
  isSelected: boolean
  onSelect: (recipe: RecipeSummary) => unknown
}

const RecipeRow = memo(function RecipeRow({
  recipe,
  isSelected,
  onSelect,
}: RowProps) {
  const { formatDuration, formatServingCost } = useRecipeFormat()
  return (
    <Row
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
        isSelected ? (
          <Icon name="checkmark-circle" size={24} color="accent" />
        ) : null
      }
      onPress={() => onSelect(recipe)}
    />
  )
})

interface Props extends Pick<RowProps, 'onSelect'> {
  selectedId?: string | null
  /** The text of the caller's own field, in place of the selector's. */
  searchText?: string
  /** Scrolls with the recipes, above them. */
  header?: ReactElement | null
}

/** A searchable list of recipes, most cooked first, for a tall Sheet. */
const RecipeSelector = ({
  searchText: callerText,
  selectedId,
  header,
  onSelect,
}: Props) => {
  const { t } = useTranslation()
  const [typedText, setTypedText] = useState('')
  const searchText = (callerText ?? typedText).trim()
  const query = useListRecipesInfiniteQuery({
    ...DEFAULT_RECIPE_FILTER,
    sort: 'mostCooked',
    searchText,
  })
  const pages = query.isError ? undefined : query.data?.pages
  const recipes = useMemo(() => pages?.flat() ?? [], [pages])

  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="book-outline"
        title={t('recipes.empty.title')}
        message={t('recipes.empty.picker')}
      />
    ) : (
      <Text color="textMuted" align="center" style={styles.noMatches}>
        {t('recipes.noMatches.title')}
      </Text>
    )

  return (
    <>
      {callerText === undefined && (
        <SearchField
          label={t('recipes.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      <SheetList
        items={recipes}
        searchText={searchText}
        keyExtractor={({ id }) => id}
        renderRow={(recipe) => (
          <RecipeRow
            recipe={recipe}
            isSelected={recipe.id === selectedId}
            onSelect={onSelect}
          />
        )}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          pages ? emptyState : <QueryFallback query={query} />
        }
      />
    </>
  )
}

export default RecipeSelector

const styles = StyleSheet.create({ noMatches: { padding: SPACING.xl } })

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GroupedIngredient } from '../../domain/ingredients/ingredient'
import { groupIngredients } from '../../domain/recipes/groupIngredients'
import { SPACING } from '../../theme/metrics'
import RowGroup from '../RowGroup'
import IngredientText from './IngredientText'

interface Props<Line> {
  ingredients: readonly Line[]
  renderTrailing?: (ingredient: Line) => ReactNode
}

/** Read-only ingredients, one card a group. */
const IngredientList = <Line extends GroupedIngredient>({
  ingredients,
  renderTrailing,
}: Props<Line>) => (
  <View style={styles.list}>
    {groupIngredients(ingredients).map(({ name, lines }, groupIndex) => (
      <RowGroup key={groupIndex} title={name ?? undefined}>
        {lines.map((ingredient, index) => (
          <View key={index} accessible style={styles.row}>
            <IngredientText ingredient={ingredient} />
            {renderTrailing?.(ingredient)}
          </View>
        ))}
      </RowGroup>
    ))}
  </View>
)

export default IngredientList

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
})

import { Text as NativeText, StyleSheet } from 'react-native'
import {
  formatAmount,
  formatIngredientLine,
} from '../../domain/ingredients/formatIngredient'
import type { ParsedIngredient } from '../../domain/ingredients/ingredient'
import { FONTS } from '../../theme/typography'
import Text from '../Text'

interface Props {
  ingredient: ParsedIngredient
  isStruckThrough?: boolean
}

/** An ingredient's line with its amount in bold. */
const IngredientText = ({ ingredient, isStruckThrough }: Props) => {
  const line = formatIngredientLine(ingredient)
  // In "2 large cloves garlic" a word parts the quantity from its unit.
  const amount =
    [ingredient, { ...ingredient, unit: '' }]
      .map((candidate) => formatAmount(candidate))
      .find((text) => line.startsWith(text)) ?? ''
  return (
    <Text
      color={isStruckThrough ? 'textMuted' : 'text'}
      style={[styles.line, isStruckThrough && styles.struckLine]}
    >
      <NativeText style={styles.amount}>{amount}</NativeText>
      {line.slice(amount.length)}
    </Text>
  )
}

export default IngredientText

const styles = StyleSheet.create({
  line: { flex: 1 },
  struckLine: { textDecorationLine: 'line-through' },
  amount: { fontFamily: FONTS.semibold },
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import IngredientText from '../../components/recipes/IngredientText'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import Stepper from '../../components/Stepper'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import { groupIngredients } from '../../domain/recipes/groupIngredients'
import {
  MAX_RECIPE_SERVINGS,
  type IngredientDraft,
} from '../../domain/recipes/recipe'
import { styles } from './styles'

interface Props {
  /** Already scaled to `servings`. */
  ingredients: IngredientDraft[]
  servings: number
  checkedKeys: string[]
  onChange: (changes: {
    servings?: number
    checkedIngredientKeys?: string[]
  }) => void
  onClose: () => void
}

const IngredientSheet = ({
  ingredients,
  servings,
  checkedKeys,
  onChange,
  onClose,
}: Props) => {
  const { t } = useTranslation()
  const items = ingredients.map((ingredient, index) => {
    // After an edit, a check never moves to a different ingredient.
    const key = `${index}:${ingredient.name}`
    return {
      key,
      group: ingredient.group,
      ingredient,
      isChecked: checkedKeys.includes(key),
    }
  })

  const toggleKey = (key: string): void =>
    onChange({
      checkedIngredientKeys: checkedKeys.includes(key)
        ? checkedKeys.filter((checkedKey) => checkedKey !== key)
        : [...checkedKeys, key],
    })

  return (
    <Sheet title={t('cook.ingredients.title')} onClose={onClose}>
      {items.length === 0 ? (
        <Text color="textMuted">{t('cook.ingredients.empty')}</Text>
      ) : (
        <View style={styles.ingredientSummary}>
          <Text color="textMuted">
            {t('cook.ingredients.checkedCount', {
              checkedCount: items.filter(({ isChecked }) => isChecked).length,
              count: items.length,
            })}
          </Text>
          <Stepper
            label={t('common.servings')}
            value={servings}
            valueText={t('common.servingCount', { count: servings })}
            min={1}
            max={MAX_RECIPE_SERVINGS}
            onChange={(value) => onChange({ servings: value })}
          />
        </View>
      )}
      {groupIngredients(items).map(({ name, lines }, groupIndex) => (
        <RowGroup key={groupIndex} title={name ?? undefined}>
          {lines.map(({ key, ingredient, isChecked }) => (
            <Touchable
              key={key}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={formatIngredientLine(ingredient)}
              onPress={() => toggleKey(key)}
              style={styles.ingredientRow}
            >
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isChecked ? 'savings' : 'outline'}
              />
              <IngredientText
                ingredient={ingredient}
                isStruckThrough={isChecked}
              />
            </Touchable>
          ))}
        </RowGroup>
      ))}
    </Sheet>
  )
}

export default IngredientSheet

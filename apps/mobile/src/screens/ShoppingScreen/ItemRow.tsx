import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { isUnpriced } from '../../domain/shopping/itemCost'
import {
  formatItem,
  formatItemAmount,
  getExtraQuantity,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem'
import type { OpenSheet } from './ShoppingSheet'
import { useStyles } from './styles'

interface Props {
  item: ShoppingItem
  isInBasket: boolean
  onToggle: (item: ShoppingItem) => void
  onOpenSheet: (sheet: OpenSheet) => void
}

const ItemRow = ({ item, isInBasket, onToggle, onOpenSheet }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { id: itemId, name, isChecked } = item
  const color = isChecked ? 'textMuted' : 'text'
  const amount = formatItemAmount(item)

  const extraQuantity = getExtraQuantity(item)
  const extraText =
    extraQuantity !== null &&
    t('shopping.item.moreNeeded', {
      amount: formatItemAmount(item, extraQuantity),
    })
  const detail =
    item.source === 'plan'
      ? !isInBasket && item.recipes.map(({ title }) => title).join(', ')
      : item.note

  return (
    <View style={styles.item}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={[formatItem(item), extraText, detail]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onToggle(item)}
        style={styles.itemToggle}
      >
        <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="checkmark" size={16} color="surface" />}
        </View>
        <View style={styles.itemText}>
          <Text color={color} style={isChecked && styles.checkedText}>
            {name}
            {amount !== '' && (
              <Text variant="bodyStrong" color={color}>
                {` ${amount}`}
              </Text>
            )}
          </Text>
          {extraText && (
            <Text variant="captionStrong" color="accent">
              {extraText}
            </Text>
          )}
          {!!detail && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      {isChecked && isUnpriced(item) && (
        <IconButton
          icon="pricetag-outline"
          label={t('shopping.item.addPriceFor', { name })}
          onPress={() => onOpenSheet({ name: 'price', itemId })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="outline"
        label={t('shopping.item.options', { name: formatItem(item) })}
        onPress={() => onOpenSheet({ name: 'item', itemId })}
      />
    </View>
  )
}

export default memo(ItemRow)

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import Notice from '../../components/Notice'
import ProgressBar from '../../components/ProgressBar'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { tallyItemCosts } from '../../domain/shopping/itemCost'
import type { ShoppingItem } from '../../domain/shopping/shoppingItem'
import { useFormat } from '../../hooks/useFormat'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useStyles } from './styles'

interface Props {
  items: ShoppingItem[]
  onPriceItems: () => void
}

/** A complete sum, or a hint that opens the items that have no price. */
const ExpectedTotal = ({ items, onPriceItems }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatComputedMoney } = useFormat()
  const { formatPartialCost } = useRecipeFormat()
  const tally = tallyItemCosts(items)

  if (tally.lineCount === 0) return null
  if (tally.pricedCount === tally.lineCount) {
    return (
      <Text variant="captionStrong">
        {t('shopping.total.complete', {
          amount: formatComputedMoney(tally.knownSum),
        })}
      </Text>
    )
  }
  const label =
    tally.pricedCount > 0 ? formatPartialCost(tally) : t('shopping.total.none')
  return (
    <Touchable
      aria-label={label}
      onPress={onPriceItems}
      style={styles.totalButton}
    >
      <Text variant="caption" color="accent" style={styles.totalLabel}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  )
}

const ListProgress = ({ items, onPriceItems }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const count = items.length
  const checkedCount = items.filter(({ isChecked }) => isChecked).length
  const label = t('shopping.progress', { checkedCount, count })

  return (
    <View style={styles.progress}>
      <View style={styles.progressLabels}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <ExpectedTotal items={items} onPriceItems={onPriceItems} />
      </View>
      <ProgressBar label={label} progress={checkedCount / count} />
      {checkedCount === count && (
        <View style={styles.block}>
          <Notice tone="savings" message={t('shopping.allChecked')} />
        </View>
      )}
    </View>
  )
}

export default ListProgress

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { SubscriptionOffer } from '../../services/entitlements'
import { useStyles } from './styles'

interface Props {
  offer: SubscriptionOffer
  isSelected: boolean
  isCurrent: boolean
  onPress: () => void
}

const OfferCard = ({ offer, isSelected, isCurrent, onPress }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { tier, price } = offer
  const name = t(`plus.tiers.${tier}.name`)
  const description = isCurrent
    ? t('plus.paywall.currentPlan')
    : t(`plus.tiers.${tier}.audience`)

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('plus.paywall.planLabel', { name, description, price })}
      onPress={onPress}
      style={[styles.offerCard, isSelected && styles.selectedOfferCard]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accent' : 'outline'}
      />
      <View style={styles.planText}>
        <View style={styles.planLine}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="headline" isTabular>
            {price}
          </Text>
        </View>
        <View style={styles.planDetails}>
          <Text
            variant="caption"
            color={isCurrent ? 'savings' : 'textMuted'}
            style={styles.planText}
          >
            {description}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('plus.paywall.perMonth')}
          </Text>
        </View>
      </View>
    </Touchable>
  )
}

export default OfferCard

import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import Card from '../../components/Card'
import Text from '../../components/Text'
import type { PaidTier } from '../../domain/plus/entitlement'
import type { SubscriptionOffer } from '../../services/entitlements'
import { useServices } from '../../services/ServicesContext'
import { useTheme } from '../../theme/theme'
import OfferCard from './OfferCard'
import { useStyles } from './styles'

interface Props {
  /** Undefined while the store's prices load. */
  offers: SubscriptionOffer[] | undefined
  selectedTier: PaidTier | undefined
  activeTier: PaidTier | undefined
  onSelect: (tier: PaidTier) => void
}

const OfferPicker = ({ offers, selectedTier, activeTier, onSelect }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const { storeName } = useServices().entitlements

  if (!offers) {
    return (
      <Card role="status" style={styles.loadingCard}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
        <Text color="textMuted">{t('plus.paywall.loadingPrices')}</Text>
      </Card>
    )
  }

  return (
    <View style={styles.plans}>
      <View
        role="radiogroup"
        aria-label={t('plus.paywall.plans')}
        style={styles.plans}
      >
        {offers.map((offer) => (
          <OfferCard
            key={offer.tier}
            offer={offer}
            isSelected={offer.tier === selectedTier}
            isCurrent={offer.tier === activeTier}
            onPress={() => onSelect(offer.tier)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t(`plus.paywall.familyNote.${storeName}`)}
      </Text>
    </View>
  )
}

export default OfferPicker

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Logo from '../../components/Logo'
import Tag from '../../components/Tag'
import Text from '../../components/Text'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import { useServices } from '../../services/ServicesContext'
import { useEntitlement, useSubscriptionStatus } from '../../store/entitlement'
import { useStyles } from './styles'
import { useExpiryDate } from './useExpiryDate'

/** The title, the current plan, and when it renews or ends. */
const SubscriptionHero = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { storeName } = useServices().entitlements
  const status = useSubscriptionStatus()
  const renewal = useEntitlement()?.renewal
  const date = useExpiryDate()
  const isCompactHeight = useIsCompactHeight()
  const showsDate = status.state === 'active' && date !== null

  return (
    <View style={styles.hero}>
      {!isCompactHeight && <Logo size={64} />}
      <Text role="heading" variant="title" align="center">
        {t('plus.name')}
      </Text>
      <Text color="textMuted" align="center">
        {status.state === 'free'
          ? t('plus.paywall.status.free')
          : t(`plus.paywall.status.${status.state}`, {
              tier: t(`plus.tiers.${status.tier}.name`),
            })}
      </Text>
      {showsDate && (renewal === 'automatic' || renewal === 'cancelled') && (
        <Tag
          tone={renewal === 'automatic' ? 'savings' : 'accent'}
          label={t(`plus.paywall.renewal.${storeName}.${renewal}`, { date })}
        />
      )}
    </View>
  )
}

export default SubscriptionHero

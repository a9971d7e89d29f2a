import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import Text from '../../components/Text'
import type { PaidTier } from '../../domain/plus/entitlement'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import type { StackScreenProps } from '../../navigation/routes'
import {
  refreshEntitlement,
  useEntitlement,
  useSubscriptionStatus,
} from '../../store/entitlement'
import { useAppDispatch } from '../../store/hooks'
import { useGetSubscriptionOffersQuery } from '../../store/subscriptionOffers'
import FeatureList from './FeatureList'
import FooterLinks from './FooterLinks'
import OutcomeNotice from './OutcomeNotice'
import SubscriptionHero from './SubscriptionHero'
import SubscriptionNotice from './SubscriptionNotice'
import OfferPicker from './OfferPicker'
import { useStyles } from './styles'
import { useStoreActions } from './useStoreActions'

const PaywallScreen = ({ navigation, route }: StackScreenProps<'Paywall'>) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const storeLabel = useStoreLabel()
  const status = useSubscriptionStatus()
  const entitlement = useEntitlement()
  const offersQuery = useGetSubscriptionOffersQuery()
  const [chosenTier, setChosenTier] = useState<PaidTier>()

  useEffect(() => void dispatch(refreshEntitlement()), [dispatch])

  const leavePaywall = (): void => {
    // The cook may have closed the screen while the store was answering.
    if (!navigation.isFocused()) return
    if (route.params?.next) navigation.replace(route.params.next)
    else navigation.goBack()
  }
  const actions = useStoreActions(leavePaywall)

  const retryStore = (): Promise<unknown> =>
    Promise.all([offersQuery.refetch(), dispatch(refreshEntitlement())])

  const activeTier = status.state === 'active' ? status.tier : undefined
  const isFamilyMember = !!activeTier && !!entitlement?.isFamilyMember
  const offers = offersQuery.data
  const offer =
    offers?.find(({ tier }) => tier === (chosenTier ?? activeTier)) ??
    offers?.[0]
  const showsCurrentPlan = !!activeTier && (!offer || offer.tier === activeTier)

  const renderMainButton = () => {
    if (isFamilyMember) {
      return <Button label={t('common.done')} onPress={leavePaywall} />
    }
    if (showsCurrentPlan) {
      return (
        <Button
          label={t('plus.paywall.manageSubscription')}
          onPress={actions.manageSubscription}
        />
      )
    }
    if (!offer) {
      return offersQuery.isError ? (
        <Button label={t('common.retry')} onPress={retryStore} />
      ) : (
        <Button
          label={t('plus.paywall.subscribe')}
          isDisabled
          onPress={() => undefined}
        />
      )
    }
    return (
      <Button
        label={t(`plus.paywall.${activeTier ? 'switchFor' : 'subscribeFor'}`, {
          price: offer.price,
        })}
        onPress={() => actions.buyPlan(offer.tier)}
      />
    )
  }

  const outcome =
    actions.failure ?? (actions.isPurchasePending ? 'pending' : null)
  const isSelling = !isFamilyMember && !showsCurrentPlan

  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <SubscriptionHero />
      <SubscriptionNotice isStoreUnavailable={offersQuery.isError} />
      <FeatureList />
      {!isFamilyMember && !offersQuery.isError && (
        <OfferPicker
          offers={offers}
          selectedTier={offer?.tier}
          activeTier={activeTier}
          onSelect={setChosenTier}
        />
      )}
      {/* Not pinned, so that a small screen shows any warning before the button. */}
      <View style={styles.actions}>
        {outcome && <OutcomeNotice outcome={outcome} />}
        {renderMainButton()}
        {isSelling && offer && (
          <Text variant="caption" color="textMuted" align="center">
            {t('plus.paywall.renewalTerms', { store: storeLabel })}
          </Text>
        )}
        <FooterLinks
          onRestore={actions.restoreSubscription}
          onManage={isSelling ? actions.manageSubscription : undefined}
        />
      </View>
    </Screen>
  )
}

export default PaywallScreen

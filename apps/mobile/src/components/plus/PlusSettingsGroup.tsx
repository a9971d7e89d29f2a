import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSubscriptionStatus } from '../../store/entitlement'
import IconBadge from '../IconBadge'
import Row from '../Row'
import RowGroup from '../RowGroup'

/** The Plan and Preferences rows of Settings. */
const PlusSettingsGroup = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useSubscriptionStatus()

  return (
    <RowGroup title={t('plus.name')}>
      <Row
        leading={<IconBadge name="sparkles-outline" />}
        title={t('plus.settings.plan')}
        value={
          status.state === 'active'
            ? t(`plus.tiers.${status.tier}.name`)
            : t(`plus.settings.states.${status.state}`)
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <Row
        leading={<IconBadge name="options-outline" />}
        title={t('plus.preferences.title')}
        subtitle={t('plus.settings.preferencesHint')}
        onPress={() => navigation.navigate('Preferences')}
      />
    </RowGroup>
  )
}

export default PlusSettingsGroup

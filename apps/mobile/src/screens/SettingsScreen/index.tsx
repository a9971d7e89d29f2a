import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import Icon from '../../components/Icon'
import IconBadge from '../../components/IconBadge'
import { openLink } from '../../components/openLink'
import PlusSettingsGroup from '../../components/plus/PlusSettingsGroup'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import TabHeader from '../../components/TabHeader'
import { useServices } from '../../services/ServicesContext'
import DataGroup from './DataGroup'
import DeleteAllGroup from './DeleteAllGroup'
import DisplayGroup from './DisplayGroup'
import MoneyGroup from './MoneyGroup'
import StampBookGroup from './StampBookGroup'

const SettingsScreen = () => {
  const { t } = useTranslation()
  const { config } = useServices()

  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <PlusSettingsGroup />
      <MoneyGroup />
      <StampBookGroup />
      <DisplayGroup />
      <DataGroup />
      <RowGroup title={t('settings.groups.about')}>
        <Row
          role="link"
          leading={<IconBadge name="shield-checkmark-outline" />}
          title={t('settings.privacy')}
          trailing={<Icon name="open-outline" size={18} color="textMuted" />}
          onPress={() => openLink(config.privacyUrl)}
        />
        <Row
          leading={<IconBadge name="information-circle-outline" />}
          title={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
      <DeleteAllGroup />
    </Screen>
  )
}

export default SettingsScreen

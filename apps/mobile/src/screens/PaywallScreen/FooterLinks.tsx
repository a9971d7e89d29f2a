import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import Button from '../../components/Button'
import { showToast } from '../../components/toast/showToast'
import { useServices } from '../../services/ServicesContext'
import { useStyles } from './styles'

interface Props {
  onRestore: () => unknown
  /** Without it, the Manage link is left out. */
  onManage?: () => unknown
}

const FooterLinks = ({ onRestore, onManage }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { config } = useServices()

  const openPage = async (url: string): Promise<void> => {
    try {
      await Linking.openURL(url)
    } catch {
      showToast({ tone: 'error', title: t('plus.paywall.linkFailed') })
    }
  }

  const links = [
    { name: 'restore', onPress: onRestore },
    { name: 'manage', onPress: onManage },
    { name: 'terms', onPress: () => openPage(config.termsUrl) },
    { name: 'privacy', onPress: () => openPage(config.privacyUrl) },
  ] as const

  return (
    <View style={styles.links}>
      {links.map(
        ({ name, onPress }) =>
          onPress && (
            <Button
              key={name}
              variant="plain"
              label={t(`plus.paywall.${name}`)}
              onPress={onPress}
              style={styles.link}
            />
          )
      )}
    </View>
  )
}

export default FooterLinks

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import { openLink } from '../../components/openLink'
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

  const links = [
    { name: 'restore', onPress: onRestore },
    { name: 'manage', onPress: onManage },
    { name: 'terms', onPress: () => openLink(config.termsUrl) },
    { name: 'privacy', onPress: () => openLink(config.privacyUrl) },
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

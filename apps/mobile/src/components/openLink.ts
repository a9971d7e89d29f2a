import { Linking } from 'react-native'
import { i18n } from '../locales/i18n'
import { showToast } from './toast/showToast'

/** Opens `url` in the browser, or shows a toast if no app can open it. */
export const openLink = (url: string): Promise<unknown> =>
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', title: i18n.t('common.linkFailed') })
  )

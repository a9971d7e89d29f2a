import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { Linking } from 'react-native'
import type { IncomingShareService } from '.'
import { readImportDeepLink } from '../../domain/imports/link'
import { createShareBuffer } from './shareBuffer'

/** expo-sharing opens this after storing what was shared. */
const SHARE_URL_PREFIX = 'pennypot://expo-sharing'

// getResolvedSharedPayloadsAsync is not used, since it would fetch the link.
const takeSharedText = (): string | null => {
  const payloads = getSharedPayloads()
  clearSharedPayloads()
  const texts = payloads
    .filter(({ shareType }) => shareType === 'url' || shareType === 'text')
    .map(({ value }) => value)
  return texts.join('\n') || null
}

export const createIncomingShareService = (): IncomingShareService => {
  const buffer = createShareBuffer()

  const handleUrl = (url: string | null): void => {
    if (url === null) return
    const text = url.startsWith(SHARE_URL_PREFIX)
      ? takeSharedText()
      : readImportDeepLink(url)
    if (text !== null) buffer.receiveText(text)
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url))
  void Linking.getInitialURL().then(handleUrl)
  return buffer
}

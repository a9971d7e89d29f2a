import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useServices } from '../../services/ServicesContext'
import type { VoiceFailure } from '../../services/speech'
import DismissibleNotice, { type NoticeAction } from './DismissibleNotice'
import type { VoiceControl } from './useVoiceSession'

interface Props {
  failure: VoiceFailure
  voice: VoiceControl
}

/** Says why voice is off, and offers the remedy where there is one. */
const VoiceNotice = ({ failure, voice }: Props) => {
  const { t } = useTranslation()
  const { speech } = useServices()
  const [downloadStatus, setDownloadStatus] = useState<'pending' | 'failed'>()

  const downloadLanguage = async (): Promise<void> => {
    try {
      await speech.downloadLanguage()
    } catch {
      return setDownloadStatus('failed')
    }
    // Android may have only scheduled the download; starting checks again.
    setDownloadStatus('pending')
    await voice.start()
  }

  const retryAction = { label: t('common.retry'), onPress: voice.start }
  const actions: Record<VoiceFailure, NoticeAction | undefined> = {
    permissionDenied: {
      label: t('cook.openSettings'),
      onPress: () => Linking.openSettings(),
    },
    languageNotInstalled:
      downloadStatus === 'pending'
        ? retryAction
        : { label: t('cook.voice.download'), onPress: downloadLanguage },
    dictationDisabled: retryAction,
    noOfflineVoice: retryAction,
    unconfirmed: retryAction,
    unsupportedDevice: undefined,
  }

  return (
    <DismissibleNotice
      icon="mic-off"
      title={t(`cook.voice.failure.${failure}.title`)}
      message={t(
        downloadStatus
          ? `cook.voice.downloadStatus.${downloadStatus}`
          : `cook.voice.failure.${failure}.message`
      )}
      action={actions[failure]}
      onDismiss={voice.clearFailure}
    />
  )
}

export default VoiceNotice

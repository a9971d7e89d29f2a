import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import { useServices } from '../../services/ServicesContext'
import type { VoiceAvailability } from '../../services/speech'

/** What Plus unlocks. It warns before purchase if voice cannot run here. */
const FeatureList = () => {
  const { t } = useTranslation()
  const { speech } = useServices()
  const [voice, setVoice] = useState<VoiceAvailability>('available')

  useEffect(() => void speech.getAvailability().then(setVoice), [speech])

  return (
    <RowGroup>
      <Row
        isTitleStrong
        leading={<IconBadge name="sparkles" />}
        title={t('plus.paywall.features.ai.title')}
        subtitle={t('plus.paywall.features.ai.description')}
      />
      <Row
        isTitleStrong
        leading={
          voice === 'available' ? (
            <IconBadge name="mic" />
          ) : (
            <IconBadge name="mic-off" tone="danger" />
          )
        }
        title={t('plus.paywall.features.voice.title')}
        subtitle={
          voice === 'available'
            ? t('plus.paywall.features.voice.description')
            : t(`plus.paywall.voiceWarnings.${voice}`)
        }
      />
      <Row
        isTitleStrong
        leading={<IconBadge name="infinite" tone="savings" />}
        title={t('plus.paywall.features.free.title')}
        subtitle={t('plus.paywall.features.free.description')}
      />
    </RowGroup>
  )
}

export default FeatureList

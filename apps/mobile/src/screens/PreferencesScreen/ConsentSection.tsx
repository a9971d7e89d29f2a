import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import ConsentSheet from '../../components/plus/ConsentSheet'
import RowGroup from '../../components/RowGroup'
import SwitchRow from '../../components/SwitchRow'
import { getCalendarDay } from '../../domain/calendar'
import { useFormat } from '../../hooks/useFormat'
import { useServices } from '../../services/ServicesContext'
import { setAiConsent } from '../../store/aiRecipe'
import { useAppDispatch } from '../../store/hooks'
import { useStoredPreferences } from '../../store/preferences'

/** Revoking takes effect at once; giving consent goes through the sheet. */
const ConsentSection = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { formatDay } = useFormat()
  const provider = useServices().config.aiProviderName
  const { aiConsent, aiConsentAt } = useStoredPreferences()
  const [isAsking, setIsAsking] = useState(false)
  const closeSheet = (): void => setIsAsking(false)

  const describeConsent = (): string | undefined => {
    if (!aiConsent) return t('plus.preferences.consentMissing')
    if (aiConsentAt === null) return undefined
    const day = getCalendarDay(new Date(aiConsentAt))
    return t('plus.preferences.consentGiven', {
      date: formatDay(day, 'dayMonthYear'),
    })
  }

  return (
    <>
      <RowGroup
        title={t('plus.preferences.privacy')}
        footer={t('plus.preferences.consentFooter', { provider })}
      >
        <SwitchRow
          title={t('plus.preferences.consent')}
          subtitle={describeConsent()}
          isOn={aiConsent}
          onChange={(isOn) =>
            isOn ? setIsAsking(true) : dispatch(setAiConsent(false))
          }
        />
      </RowGroup>
      {isAsking && <ConsentSheet onAgree={closeSheet} onDecline={closeSheet} />}
    </>
  )
}

export default ConsentSection

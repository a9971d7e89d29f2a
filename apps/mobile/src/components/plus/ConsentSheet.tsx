import { useTranslation } from 'react-i18next'
import type { AiInput } from '../../domain/plus/aiRecipe'
import { useStoreLabel } from '../../hooks/useStoreLabel'
import { useServices } from '../../services/ServicesContext'
import { setAiConsent } from '../../store/aiRecipe'
import { useAppDispatch } from '../../store/hooks'
import { useStoredPreferences } from '../../store/preferences'
import Button from '../Button'
import IconBadge from '../IconBadge'
import Row from '../Row'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import Text from '../Text'
import { usePreferenceLabels } from './usePreferenceLabels'

interface Props {
  /** The request that is waiting for consent, if there is one. */
  input?: AiInput
  /** Called after consent has been recorded. */
  onAgree: () => unknown
  /** Also called when the sheet is dismissed. */
  onDecline: () => void
}

/** Lists everything that an AI request sends, and asks for consent. */
const ConsentSheet = ({ input, onAgree, onDecline }: Props) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const provider = useServices().config.aiProviderName
  const store = useStoreLabel()
  const { currency } = useStoredPreferences()
  const preferenceLabels = usePreferenceLabels()

  const ingredientText = input
    ? input.ingredients.join(', ') || t('plus.consent.noIngredients')
    : t('plus.consent.ingredientsExample')

  const recordConsent = (): unknown => {
    dispatch(setAiConsent(true))
    return onAgree()
  }

  // Decline is last, where a double tap on Generate would land.
  const buttons = (
    <>
      <Button label={t('plus.consent.agree')} onPress={recordConsent} />
      <Button
        variant="secondary"
        label={t('plus.consent.decline')}
        onPress={onDecline}
      />
    </>
  )

  return (
    <Sheet title={t('plus.consent.title')} footer={buttons} onClose={onDecline}>
      <Text color="textMuted">{t('plus.consent.intro', { provider })}</Text>
      <RowGroup>
        <Row
          isTitleStrong
          leading={<IconBadge name="restaurant-outline" />}
          title={t('plus.consent.craving')}
          subtitle={input?.craving ?? t('plus.consent.cravingExample')}
        />
        <Row
          isTitleStrong
          leading={<IconBadge name="basket-outline" />}
          title={t('plus.consent.ingredients')}
          subtitle={ingredientText}
        />
        <Row
          isTitleStrong
          leading={<IconBadge name="options-outline" />}
          title={t('plus.consent.preferences')}
          subtitle={[
            ...preferenceLabels,
            t('plus.consent.currency', { currency }),
          ].join(' · ')}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t('plus.consent.footer', { store })}
      </Text>
    </Sheet>
  )
}

export default ConsentSheet

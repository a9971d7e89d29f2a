import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Logo from '../../components/Logo'
import ProgressOverlay from '../../components/ProgressOverlay'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import BookSizeRow from '../../components/settings/BookSizeRow'
import CurrencySheet from '../../components/settings/CurrencySheet'
import TreatNameField, {
  treatNameFormSchema,
} from '../../components/settings/TreatNameField'
import Text from '../../components/Text'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { useBackupRestore } from '../../hooks/useBackupRestore'
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight'
import { restoreBackup } from '../../store/backup'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import { useStartFirstBookMutation } from '../../store/onboarding'
import { styles } from './styles'

const OnboardingScreen = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { currency, defaultBookSize, treatName } = useStoredPreferences()
  const [startFirstBook] = useStartFirstBookMutation()
  const isCompactHeight = useIsCompactHeight()
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(treatNameFormSchema),
    defaultValues: { treatName },
  })

  const { startRestore, progress } = useBackupRestore((backup, onProgress) =>
    dispatch(restoreBackup(backup, onProgress))
  )

  const completeOnboarding = handleSubmit(async (values) => {
    dispatch(preferencesChanged(values))
    await awaitWrite(startFirstBook({ ...values, size: defaultBookSize }))
  })

  return (
    <Screen
      footer={
        <>
          <Button label={t('onboarding.start')} onPress={completeOnboarding} />
          <Button
            variant="plain"
            label={t('backup.restore')}
            onPress={startRestore}
          />
        </>
      }
    >
      <View style={styles.hero}>
        {!isCompactHeight && <Logo size={80} />}
        <Text role="heading" variant="title" align="center">
          {t('onboarding.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('onboarding.intro')}
        </Text>
      </View>
      <RowGroup>
        <Row
          title={t('settings.currency')}
          value={currency}
          onPress={() => setIsChoosingCurrency(true)}
        />
        <BookSizeRow
          size={defaultBookSize}
          onChange={(size) =>
            dispatch(preferencesChanged({ defaultBookSize: size }))
          }
        />
      </RowGroup>
      <TreatNameField control={control} />
      <Text variant="caption" color="textMuted" align="center">
        {t('onboarding.privacy')}
      </Text>
      <ProgressOverlay title={t('backup.restoring')} progress={progress} />
      {isChoosingCurrency && (
        <CurrencySheet
          currency={currency}
          onSelect={(selectedCurrency) => {
            dispatch(preferencesChanged({ currency: selectedCurrency }))
            setIsChoosingCurrency(false)
          }}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </Screen>
  )
}

export default OnboardingScreen

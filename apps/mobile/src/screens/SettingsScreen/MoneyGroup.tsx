import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import CurrencySheet from '../../components/settings/CurrencySheet'
import { formatMoney } from '../../domain/intl'
import { useConfirm } from '../../hooks/useConfirm'
import { useDeviceLocale } from '../../store/device'
import { useAppDispatch } from '../../store/hooks'
import { useGetSavingsTotalQuery } from '../../store/meals'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'

const MoneyGroup = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { currency } = useStoredPreferences()
  const locale = useDeviceLocale()
  const total = useGetSavingsTotalQuery().data?.savings ?? 0
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false)

  const changeCurrency = async (newCurrency: string): Promise<void> => {
    setIsChoosingCurrency(false)
    if (newCurrency === currency) return
    const isConfirmed = await confirm({
      title: t('settings.changeCurrencyTitle', { currency: newCurrency }),
      message: t('settings.changeCurrencyMessage', {
        before: formatMoney(total, currency, locale),
        after: formatMoney(total, newCurrency, locale),
      }),
      confirmLabel: t('settings.changeCurrency'),
    })
    if (isConfirmed) dispatch(preferencesChanged({ currency: newCurrency }))
  }

  return (
    <>
      <RowGroup title={t('settings.groups.money')}>
        <Row
          leading={<IconBadge name="cash-outline" />}
          title={t('settings.currency')}
          value={currency}
          onPress={() => setIsChoosingCurrency(true)}
        />
        <Row
          leading={<IconBadge name="pricetags-outline" />}
          title={t('settings.ingredientPrices')}
          onPress={() => navigation.navigate('IngredientPrices')}
        />
      </RowGroup>
      {isChoosingCurrency && (
        <CurrencySheet
          currency={currency}
          onSelect={changeCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  )
}

export default MoneyGroup

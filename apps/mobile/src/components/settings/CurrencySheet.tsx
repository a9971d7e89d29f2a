import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { foldText } from '../../domain/text'
import ChoiceRow from '../ChoiceRow'
import EmptyState from '../EmptyState'
import SearchField from '../SearchField'
import Sheet from '../Sheet'
import SheetList from '../SheetList'

interface Props {
  currency: string
  onSelect: (currency: string) => unknown
  onClose: () => void
}

/** Listed before the other currencies. */
const COMMON_CURRENCIES =
  'USD EUR GBP CAD AUD NZD JPY CHF SEK NOK DKK PLN INR BRL MXN'.split(' ')

const CurrencyList = ({ currency, onSelect }: Omit<Props, 'onClose'>) => {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const names: Record<string, string> = t('currencies', { returnObjects: true })

  const foldedQuery = foldText(query)
  const codes = [
    ...new Set([currency, ...COMMON_CURRENCIES, ...Object.keys(names)]),
  ].filter((code) => foldText(`${code} ${names[code]}`).includes(foldedQuery))

  return (
    <>
      <SearchField
        label={t('settings.searchCurrencies')}
        value={query}
        onChangeText={setQuery}
      />
      <SheetList
        items={codes}
        searchText={foldedQuery}
        keyExtractor={(code) => code}
        renderRow={(code) => (
          <ChoiceRow
            title={names[code] ?? code}
            value={code}
            isSelected={code === currency}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('settings.noCurrencies.title')}
            message={t('settings.noCurrencies.message')}
          />
        }
      />
    </>
  )
}

const CurrencySheet = ({ onClose, ...listProps }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet isTall title={t('settings.currency')} onClose={onClose}>
      <CurrencyList {...listProps} />
    </Sheet>
  )
}

export default CurrencySheet

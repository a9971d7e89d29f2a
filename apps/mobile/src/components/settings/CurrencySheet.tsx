import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { foldText } from '../../domain/text'
import ChoiceRow from '../ChoiceRow'
import RowGroup from '../RowGroup'
import SearchField from '../SearchField'
import Sheet from '../Sheet'
import Text from '../Text'

interface Props {
  currency: string
  onSelect: (currency: string) => unknown
  onClose: () => void
}

/** Listed before anything is typed. */
const COMMON_CURRENCIES =
  'USD EUR GBP CAD AUD NZD JPY CHF SEK NOK DKK PLN INR BRL MXN'.split(' ')

const MAX_MATCH_COUNT = 30

const CurrencyList = ({ currency, onSelect }: Omit<Props, 'onClose'>) => {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const names: Record<string, string> = t('currencies', { returnObjects: true })

  const foldedQuery = foldText(query)
  const codes =
    foldedQuery === ''
      ? [...new Set([currency, ...COMMON_CURRENCIES])]
      : Object.keys(names)
          .filter((code) =>
            foldText(`${code} ${names[code]}`).includes(foldedQuery)
          )
          .slice(0, MAX_MATCH_COUNT)

  return (
    <>
      <SearchField
        label={t('settings.searchCurrencies')}
        value={query}
        onChangeText={setQuery}
      />
      <RowGroup>
        {codes.map((code) => (
          <ChoiceRow
            key={code}
            title={names[code] ?? code}
            value={code}
            isSelected={code === currency}
            onPress={() => onSelect(code)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t(
          codes.length === 0
            ? 'settings.noCurrencies'
            : 'settings.moreCurrencies'
        )}
      </Text>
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

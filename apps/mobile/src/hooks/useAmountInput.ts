import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatMoney, formatPlainAmount, roundAmount } from '../domain/intl'
import { getAmountLimit } from '../domain/money/currency'
import {
  parseAmount,
  type AmountError,
  type AmountResult,
} from '../domain/money/parseAmount'
import { useDeviceLocale } from '../store/device'
import { useAppSelector } from '../store/hooks'

export interface AmountInput {
  parseAmount(text: string): AmountResult
  /** Returns the text that a field holds for `amount`; it parses back. */
  formatInput(amount: number): string
  /** Rounds a computed amount to the currency's smallest unit. */
  roundAmount(amount: number): number
  describeError(error: AmountError): string
}

const EXAMPLE_AMOUNT = 650

/**
 * Reads and writes price fields in the chosen currency. `storedAmount` raises
 * the limit, so that a record stays editable after a currency change.
 */
export const useAmountInput = (storedAmount = 0): AmountInput => {
  const { t } = useTranslation()
  const currency = useAppSelector((state) => state.preferences.currency)
  const locale = useDeviceLocale()

  return useMemo(() => {
    const { decimalSeparator } = locale
    const limit = Math.max(getAmountLimit(currency), storedAmount)
    const formatInput = (amount: number): string =>
      formatPlainAmount(amount, currency, decimalSeparator)
    return {
      parseAmount: (text) => parseAmount(text, { decimalSeparator, limit }),
      formatInput,
      roundAmount: (amount) => roundAmount(amount, currency),
      describeError: (error) =>
        t(`common.amountErrors.${error}`, {
          example: formatInput(EXAMPLE_AMOUNT),
          limit: formatMoney(limit, currency, locale),
        }),
    }
  }, [t, currency, locale, storedAmount])
}

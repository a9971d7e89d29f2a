import { useState } from 'react'
import type { AmountInput } from '../hooks/useAmountInput'
import { useFormat } from '../hooks/useFormat'
import TextField, { type TextFieldProps } from './TextField'

interface Props extends TextFieldProps {
  /** The text as typed. */
  value: string
  amountInput: AmountInput
}

/** A price field. Out of focus, it shows the amount that it understood. */
const AmountField = ({
  value,
  amountInput,
  onFocus,
  onBlur,
  ...props
}: Props) => {
  const { formatMoney } = useFormat()
  const [isFocused, setIsFocused] = useState(false)
  const { amount } = amountInput.parseAmount(value)

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      placeholder={formatMoney(0)}
      value={isFocused || amount === undefined ? value : formatMoney(amount)}
      onFocus={(event) => {
        setIsFocused(true)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
      {...props}
    />
  )
}

export default AmountField

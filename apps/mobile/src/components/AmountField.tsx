import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react'
import type { TextInput } from 'react-native'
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
  ref,
  onFocus,
  onBlur,
  ...props
}: Props) => {
  const { formatMoney } = useFormat()
  const [isFocused, setIsFocused] = useState(false)
  const { amount } = amountInput.parseAmount(value)
  const inputRef = useRef<TextInput>(null)
  useImperativeHandle(ref, () => inputRef.current as TextInput)

  // Focus replaces the text, which drops the selection of `selectTextOnFocus`.
  // A browser has no `setSelection`, and selects after the replacement.
  const selectText = useEffectEvent(() =>
    inputRef.current?.setSelection?.(0, value.length)
  )
  useEffect(() => {
    if (isFocused) selectText()
  }, [isFocused])

  return (
    <TextField
      ref={inputRef}
      inputMode="decimal"
      selectTextOnFocus
      // A blank price is not 0, so the placeholder shows no digit.
      placeholder={formatMoney(0).replace(/\p{Nd}/gu, '–')}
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

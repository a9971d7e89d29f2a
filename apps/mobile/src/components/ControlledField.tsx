import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import type { AmountInput } from '../hooks/useAmountInput'
import AmountField from './AmountField'
import TextField, { type TextFieldProps } from './TextField'

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  /** Makes it a price field. */
  amountInput?: AmountInput
}

/** A form's text or price field. Typing in it re-renders nothing else. */
const ControlledField = <Values extends FieldValues, Output>({
  control,
  name,
  amountInput,
  ...props
}: Props<Values, Output>) => {
  const { field, fieldState } = useController({ control, name })
  const fieldProps = {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    ...props,
  }
  return amountInput ? (
    <AmountField amountInput={amountInput} {...fieldProps} />
  ) : (
    <TextField {...fieldProps} />
  )
}

export default ControlledField

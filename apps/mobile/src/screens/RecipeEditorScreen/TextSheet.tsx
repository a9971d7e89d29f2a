import { useForm } from 'react-hook-form'
import ControlledField from '../../components/ControlledField'
import type { TextFieldProps } from '../../components/TextField'
import RowSheet from './RowSheet'

interface Props extends TextFieldProps {
  title: string
  initialText: string
  /** Receives the trimmed text, which is empty after Remove. */
  onClose: (text: string) => void
}

/** Edits a row that is one text: a step or a group's name. */
const TextSheet = ({ title, initialText, onClose, ...fieldProps }: Props) => {
  const { control, getValues } = useForm({
    defaultValues: { text: initialText },
  })
  const applyText = (): void => onClose(getValues('text').trim())
  return (
    <RowSheet
      title={title}
      onDone={applyText}
      onDismiss={applyText}
      onRemove={() => onClose('')}
    >
      <ControlledField control={control} name="text" {...fieldProps} />
    </RowSheet>
  )
}

export default TextSheet

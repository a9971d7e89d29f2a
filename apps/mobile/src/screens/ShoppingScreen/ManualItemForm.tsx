import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import TextField from '../../components/TextField'
import { awaitWrite } from '../../components/toast/awaitWrite'
import {
  MAX_ITEM_LINE_LENGTH,
  type ManualItemRecord,
} from '../../domain/shopping/shoppingItem'
import { useSaveManualItemMutation } from '../../store/shopping'
import { useItemLineField } from './useItemLineField'

interface Props {
  record: ManualItemRecord
  onChangeText: (text: string) => void
  onSaved: () => void
}

const ManualItemForm = ({ record, onChangeText, onSaved }: Props) => {
  const { t } = useTranslation()
  const [saveManualItem] = useSaveManualItemMutation()
  const field = useItemLineField(record.line, async (line) => {
    if (!(await awaitWrite(saveManualItem({ ...record, line })))) return false
    onSaved()
    return true
  })

  return (
    <TextField
      label={t('shopping.line.label')}
      autoCapitalize="none"
      returnKeyType="done"
      value={field.text}
      error={field.error}
      maxLength={MAX_ITEM_LINE_LENGTH}
      onChangeText={(text) => {
        field.changeText(text)
        onChangeText(text)
      }}
      onSubmitEditing={field.submitLine}
      trailing={
        field.isDirty && (
          <Button
            isCompact
            label={t('common.save')}
            onPress={field.submitLine}
          />
        )
      }
    />
  )
}

export default ManualItemForm

import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import TextField from '../../components/TextField'
import { awaitWrite } from '../../components/toast/showToast'
import type { ManualItemRecord } from '../../domain/shopping/shoppingItem'
import { useSaveManualItemMutation } from '../../store/shopping'
import { useItemLineField } from './useItemLineField'

interface Props {
  record: ManualItemRecord
  onSaved: () => void
}

const ManualItemForm = ({ record, onSaved }: Props) => {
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
      onChangeText={field.changeText}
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

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import TreatNameField, {
  treatNameFormSchema,
} from '../../components/settings/TreatNameField'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import { useRenameCurrentTreatMutation } from '../../store/stamps'

const TreatNameForm = ({ onSaved }: { onSaved: () => void }) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [renameCurrentTreat] = useRenameCurrentTreatMutation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(treatNameFormSchema),
    defaultValues: { treatName: useStoredPreferences().treatName },
  })

  const saveTreatName = handleSubmit(async ({ treatName }) => {
    if (!(await awaitWrite(renameCurrentTreat(treatName)))) return
    dispatch(preferencesChanged({ treatName }))
    onSaved()
  })

  return (
    <>
      <TreatNameField control={control} />
      <Button label={t('common.save')} onPress={saveTreatName} />
    </>
  )
}

export default TreatNameForm

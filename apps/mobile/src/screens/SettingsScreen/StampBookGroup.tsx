import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import BookSizeRow from '../../components/settings/BookSizeRow'
import Sheet from '../../components/Sheet'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import TreatNameForm from './TreatNameForm'

const StampBookGroup = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { defaultBookSize, treatName } = useStoredPreferences()
  const [isEditingTreat, setIsEditingTreat] = useState(false)
  const closeSheet = (): void => setIsEditingTreat(false)

  return (
    <>
      <RowGroup
        title={t('settings.groups.stampBook')}
        footer={t('settings.bookSizeHint')}
      >
        <Row
          leading={<IconBadge name="gift-outline" />}
          title={t('settings.treatName')}
          value={treatName}
          onPress={() => setIsEditingTreat(true)}
        />
        <BookSizeRow
          leading={<IconBadge name="ribbon-outline" />}
          size={defaultBookSize}
          onChange={(size) =>
            dispatch(preferencesChanged({ defaultBookSize: size }))
          }
        />
      </RowGroup>
      {isEditingTreat && (
        <Sheet title={t('settings.treatTitle')} onClose={closeSheet}>
          <TreatNameForm onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  )
}

export default StampBookGroup
